import { breakDashboard } from '../../support/renderError';

export async function empty({ market, open }) {
  const { shoot, tab, visit } = await open(await market.dealer());
  await visit('requests.myBids', 'my-bids-empty', 'common.back');
  await visit('requests.templates', 'templates-empty', 'common.back');
  await tab('customers');
  await shoot('customers-empty');
  await tab('dashboard');
  await shoot('dashboard-empty', { whole: true });
  await tab('profile');
  await visit('inbox.title', 'inbox-empty', 'common.back');
}

export async function trouble({ market, open }) {
  const { phone, shoot, sees, tab } = await open(await market.sample('dealer'));
  await phone.isLive();

  const held = [];
  await phone.page.route('**/api/metrics*', call => held.push(call));
  await tab('dashboard');
  await shoot('loading', { loading: true });

  const fail = call => call.fulfill({ status: 500 });
  await phone.page.route('**/api/metrics*', fail);
  await Promise.all(held.map(fail));
  await sees('common.loadFailed');
  await shoot('error');

  await tab('requests');
  await phone.set({ offline: true });
  await sees('common.offline');
  await shoot('feed-offline');
  await phone.page.getByTestId('request').first().click();
  await shoot('request-offline');
}

export async function recovery({ market, open }) {
  const { phone, shoot, sees, tab } = await open(await market.dealer());
  await breakDashboard(phone);
  await tab('dashboard');
  await sees('common.crashTitle');
  await shoot('recovery');
}
