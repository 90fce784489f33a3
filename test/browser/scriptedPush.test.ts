import { expect, test } from 'vitest';
import { usePhones } from '../support/browser';
import { useServer } from '../support/server';

const server = useServer();
const openPhone = usePhones(server);

test('the scripted gateway emits from its hook and on its timer, as far as the dealer opted in', async () => {
  const { id: requestId } = await (await server.partner()).request();
  const dealer = await server.dealer({
    pushOptIn: { newRequest: true, selection: false },
  });
  const phone = await openPhone({ as: dealer });
  await phone.isLive();
  await phone.sees('Hyundai Grandeur');

  for (const type of ['selection', 'newRequest']) {
    await phone.emitPush({
      id: type,
      type,
      title: type,
      body: '',
      requestId,
      dealId: null,
    });
  }
  expect(await phone.pushes()).toMatchObject([{ id: 'newRequest' }]);

  await phone.set({ pushTimer: true });
  await phone.tap(/^Scripted push/);
  await phone.sees('What the customer wants');
});
