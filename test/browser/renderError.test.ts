import { test } from 'vitest';
import en from '../../i18n/en/common';
import { usePhones } from '../support/browser';
import { breakDashboard } from '../support/renderError';
import { useServer } from '../support/server';

const server = useServer();
const openPhone = usePhones(server);

test('a render error shows the recovery screen, which leads back to a working app', async () => {
  const partner = await server.partner();
  await partner.request();
  const phone = await openPhone({ as: await server.dealer() });
  await phone.sees(/Grandeur/);

  await breakDashboard(phone);
  await phone.tap('Dashboard');
  await phone.sees(en.crashTitle, en.crashDetail);

  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.tap(en.crashAction);
  await phone.sees(/Grandeur/);
  await phone.tap('Dashboard');
  await phone.sees('Response rate');
});
