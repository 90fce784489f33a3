import { expect, test } from 'vitest';
import { apply, uploadIdCard } from '../support/applicants';
import { usePhones } from '../support/browser';
import { ok } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();
const openPhone = usePhones(server);

async function applicant(name) {
  const dealer = await server.dealer({ status: 'draft', name });
  const idCardPath = await uploadIdCard(dealer);
  await ok(apply(dealer, idCardPath));
  return { ...dealer, idCardPath };
}

const isDisabled = (phone, name) =>
  expect.poll(() => phone.control(name).isDisabled());

test('a reviewer rejects in one tap, then sees what the resubmission changed', async () => {
  const dealer = await applicant('최유진');
  await server.dealer({ phone: dealer.phone });
  await server.sql(
    "update accounts set submitted_at = now() - interval '26.5 hours' where id = $1",
    [dealer.id],
  );
  const phone = await openPhone({ as: await server.reviewer() });
  await phone.sees('Waiting 1 day 2 hr');
  await phone.tap(/최유진/);
  await phone.sees('This phone number is on another account.');
  await phone.tap('Open Employee ID');
  await phone.tap('Rotate');
  await phone.tap('Close');

  await phone.tap('Reject');
  await phone.sees('Reject this application?');
  await phone.tap('Reject');
  await phone.sees('This is required.');
  await phone.tap('Dealership differs from the ID');
  await phone.tap('Reject');
  await phone.sees('No applications are waiting');

  await ok(apply(dealer, dealer.idCardPath, { dealership: '현대 서초지점' }));
  await phone.restart();
  await phone.tap(/Resubmitted/);
  await phone.sees(
    'Dealership differs from the ID',
    'Was 현대 강남지점',
    'Same photo',
  );
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Approve');
  await phone.sees('Approve 최유진?');
  await phone.tap('Approve');
  await phone.sees('No applications are waiting');
  expect((await ok(dealer.get('/me'))).status).toBe('approved');
});

test('a change by the applicant, or a colleague’s decision, stops an approval', async () => {
  const dealer = await applicant('한지우');
  const phone = await openPhone({ as: await server.reviewer() });
  async function approve(name, meanwhile) {
    await phone.tap('Approve');
    await phone.sees(`Approve ${name}?`);
    await ok(meanwhile());
    await phone.tap('Approve');
  }
  await phone.tap(/한지우/);
  await approve('한지우', () =>
    apply(dealer, dealer.idCardPath, { name: '한지호' }),
  );
  await phone.sees('한지호', /has just changed this/);
  await isDisabled(phone, 'Approve').toBe(true);

  await phone.tap('I have read it again');
  const colleague = await server.reviewer();
  await approve('한지호', () =>
    colleague.post(`/review/dealers/${dealer.id}/reject`, {
      revision: 2,
      reason: 'Expired ID',
    }),
  );
  await phone.sees('This application has already been decided.', 'Rejected');
});

test('a reviewer finds a dealer, suspends them, frees their customers and reinstates them', async () => {
  const dealer = await server.dealer({ name: '오태양' });
  await (await server.partner()).award(dealer);
  const phone = await openPhone({ as: await server.reviewer() });
  await phone.tap('Dealers');
  await phone.tap('Suspended');
  await phone.tap('Clear filters');
  await phone.fill({ 'Search dealers': dealer.phone.slice(3) });
  await phone.sees('오태양');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap(/오태양/);

  await phone.tap('Suspend');
  await phone.fill({ Reason: 'Bait quotes' });
  await phone.tap('Suspend');
  await phone.sees('Suspended by a reviewer', '“Bait quotes”');
  await phone.tap('Cancel live deals');
  await phone.fill({ Reason: 'The dealer is suspended' });
  await phone.tap('Cancel live deals');
  await phone.sees('Won a deal', 'Cancelled by a reviewer');
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.set({ offline: true });
  await isDisabled(phone, 'Reinstate').toBe(true);
  await phone.set({ offline: false });
  await phone.tap('Reinstate');
  await phone.sees('Reinstate 오태양?');
  await phone.tap('Reinstate');
  await phone.sees('Reinstated by a reviewer');

  await phone.tap('Back');
  await phone.tap('Sign out');
  await phone.sees('Sign out of Chulgo?');
  await phone.tap('Sign out');
  await phone.sees('Sign in');
});
