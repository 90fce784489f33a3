import { expect, test } from 'vitest';
import en from '../../i18n/en';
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

test('on a small phone, a tap on the open tab returns to its top, and a filter’s error is in view', async () => {
  const phone = await openPhone({
    as: await server.dealer(),
    width: 320,
    height: 568,
  });
  const tab = name => phone.page.getByRole('tab', { name }).click();
  await tab('Profile');
  await phone.text('Delete account').scrollIntoViewIfNeeded();
  await tab('Profile');
  await phone.seesUnscrolled('How customers see you');

  await tab('Requests');
  await phone.tap(/^Filters/);
  await phone.fill({
    [en.requests.minPrice]: '6000만',
    [en.requests.maxPrice]: '3000만',
  });
  await phone.tap('Apply');
  await phone.seesUnscrolled(en.errors.field.below_minimum_price);
});
