import { expect, test } from 'vitest';
import { apply, uploadIdCard } from '../support/applicants';
import { usePhones } from '../support/browser';
import { ok, outcome } from '../support/client';
import { useServer } from '../support/server';
import { signUpAndApply } from '../support/signUp';

const server = useServer();
const openPhone = usePhones(server);

test('Acceptance 1, pending access: a new dealer waits, and cannot reach Requests', async () => {
  const phone = await openPhone();
  const account = await signUpAndApply(phone, '정도윤');

  await phone.sees('Pending Status');
  await phone.seesNo('Requests');

  await phone.restart();
  await phone.sees('Pending Status');
  await phone.seesNo('Requests');
  const { token, me } = await ok(server.client().post('/auth/signin', account));
  expect(me.status).toBe('pending');
  expect(await outcome(server.client(token).get('/requests'))).toBe(
    '403 not_approved',
  );
});

test('Acceptance 2, rejection: the dealer sees the reason, resubmits and is pending again', async () => {
  const dealer = await server.dealer({ status: 'draft', name: '최수아' });
  const blurry = await uploadIdCard(dealer);
  await ok(apply(dealer, blurry));
  const me = () => ok(dealer.get('/me'));
  const phone = await openPhone({ as: dealer });
  await phone.sees('Pending Status');

  const desk = await openPhone({ as: await server.reviewer() });
  await desk.tap(/최수아/);
  await desk.seesPicture('Employee ID');
  await desk.tap('Reject');
  await desk.fill({ Reason: 'Blurry ID' });
  await desk.tap('Reject');

  await phone.sees('Blurry ID');
  expect(await me()).toMatchObject({ status: 'rejected' });
  await phone.tap('Edit and resubmit');
  await phone.tap('Take photo');
  await phone.pickPhotos('ID card');
  await phone.seesNo('Camera');
  await phone.tap('Resubmit');

  await phone.sees('Pending Status');
  await phone.seesNo('Blurry ID');
  expect(await me()).toMatchObject({
    status: 'pending',
    idCardPath: expect.not.stringContaining(blurry),
  });
});
