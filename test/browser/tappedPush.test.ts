import { expect, test } from 'vitest';
import { usePhones } from '../support/browser';
import { useServer } from '../support/server';

const server = useServer();
const openPhone = usePhones(server);

test('a tapped push opens its request or its deal, with the list to go back to', async () => {
  const [dealer, partner] = await Promise.all([
    server.dealer(),
    server.partner(),
  ]);
  const request = await partner.request({ notes: 'White, please' });
  const won = await partner.award(dealer, {
    customer: { phone: '01023456789' },
  });
  const phone = await openPhone({ as: dealer });
  async function tapPush(type, requestId, dealId) {
    const push = {
      id: type,
      type,
      title: 'Chulgo',
      body: '',
      requestId,
      dealId,
    };
    await phone.emitPush(push);
    await expect.poll(() => phone.pushes()).toContainEqual(push);
    await phone.tapPush(push);
  }
  await phone.tap('Dashboard');

  await tapPush('newRequest', request.id, null);
  await phone.sees('White, please');

  await tapPush('selection', won.request.id, won.dealId);
  await phone.sees('010-2345-6789');
  await phone.tap('Back');
  await phone.sees('By stage');
  expect(
    await phone.control(/^Customers, 1 waiting/).getAttribute('aria-selected'),
  ).toBe('true');
});
