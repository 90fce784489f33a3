import { expect, test } from 'vitest';
import { usePhones } from '../support/browser';
import { ok } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();
const openPhone = usePhones(server);

test('the inbox keeps what a dealer missed, and a tap opens the request or the deal', async () => {
  const [partner, reviewer, dealer, rival] = await Promise.all([
    server.partner(),
    server.reviewer(),
    server.dealer(),
    server.dealer(),
  ]);
  await ok(
    reviewer.post(`/review/dealers/${dealer.id}/suspend`, {
      reason: 'Bait quotes',
    }),
  );
  await ok(reviewer.post(`/review/dealers/${dealer.id}/reinstate`));
  const lost = await partner.request({ model: 'Kona' });
  await dealer.bid(lost, { monthlyPayment: 900_000 });
  await partner.select(await rival.bid(lost));
  const { request } = await partner.award(dealer);
  await ok(
    partner.post(`/partner/requests/${request.id}/cancellation`, {
      reason: 'Moving abroad',
    }),
  );

  const phone = await openPhone({ as: dealer });
  await phone.tap('Profile, 5 waiting');
  await phone.tap('Inbox, 5 unread');
  await phone.sees(
    'Your account was suspended',
    'Reason: Bait quotes',
    'Your account was reinstated',
    'Your bid was selected',
  );
  await phone.control('Profile').waitFor();
  expect(await phone.text('New').count()).toBe(5);
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.tap(/Another bid was selected, Hyundai Kona/);
  await phone.sees(/2nd lowest payment of 2/);
  await phone.tap('Back');
  await phone.tap(/The customer cancelled the deal.*Moving abroad/);
  await phone.sees('김민준');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Inbox');
  await phone.sees('Your bid was selected');
  await phone.seesNo('New');
});

test('a result stays unread while the inbox is open in another tab', async () => {
  const [partner, dealer] = await Promise.all([
    server.partner(),
    server.dealer(),
  ]);
  const phone = await openPhone({ as: dealer });
  await phone.isLive();
  await phone.tap('Profile');
  await phone.tap('Inbox');
  await phone.sees('No news yet');
  await phone.tap('Requests');

  const request = await partner.request();
  await dealer.bid(request);
  await ok(partner.delete(`/partner/requests/${request.id}`));
  await phone.control('Profile, 1 waiting').waitFor();
  expect(await ok(dealer.get('/notifications'))).toMatchObject({
    unreadCount: 1,
  });
  await phone.tap('Profile, 1 waiting');
  await phone.control(/^No bid was selected.*, New,/).waitFor();
  await phone.control('Profile').waitFor();
});
