import { expect, test } from 'vitest';
import { usePhones } from '../support/browser';
import { useServer } from '../support/server';

const server = useServer();
const openPhone = usePhones(server);

test('a tab keeps its place while another is open, and a second tap leads back to its list', async () => {
  const partner = await server.partner();
  await partner.request({ notes: 'White, please' });
  const phone = await openPhone({ as: await server.dealer() });
  const tab = name => phone.page.getByRole('tab', { name });
  const chosenTab = () =>
    phone.page.getByRole('tab', { selected: true }).getAttribute('aria-label');

  await phone.page.getByTestId('request').click();
  await phone.sees('White, please');
  await tab('Profile').click();
  await phone.sees('How customers see you');
  expect(await chosenTab()).toMatch(/^Profile/);

  await tab('Requests').click();
  await phone.sees('White, please');
  expect(await chosenTab()).toBe('Requests');

  await tab('Requests').click();
  await phone.sees('Not bid yet');
  await phone.seesNo('White, please');
});
