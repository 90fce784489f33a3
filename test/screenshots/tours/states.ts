import { breakDashboard } from '../../support/renderError';

export async function empty({ market, open, t }) {
  const { phone, shoot, tap, sees, tab, visit } = await open(
    await market.dealer(),
  );
  await visit('requests.myBids', 'my-bids-empty', 'common.back');
  await visit('requests.templates', 'templates-empty', 'common.back');
  await tab('customers');
  await shoot('customers-empty');
  await tap('customers.views.today');
  await shoot('customers-today-empty');
  await phone.fill({ [t('customers.search')]: '0000' });
  await sees('customers.noMatch.title');
  await shoot('customers-no-match');
  await tab('dashboard');
  await shoot('dashboard-empty', { whole: true });
  await tab('profile');
  await visit('inbox.title', 'inbox-empty', 'common.back');
}

export async function recovery({ market, open }) {
  const { phone, shoot, sees, tab } = await open(await market.dealer());
  await breakDashboard(phone);
  await tab('dashboard');
  await sees('common.crashTitle');
  await shoot('recovery');
}
