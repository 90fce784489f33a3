import { liveStages } from '@chulgo/domain';
import { openDeal } from '../market';

export async function customers({ market, open, t }) {
  const dealer = await market.sample('dealer');
  const { phone, shoot, tap, tab } = await open(dealer);
  await tab('customers');
  await shoot('customers');
  await phone.tap(new RegExp(`^${t('customers.views.today')}`));
  await shoot('customers-today');

  for (const stage of [...liveStages, 'delivered']) {
    await openDeal({ phone, t }, dealer, stage);
    await shoot(`deal-${stage}`, { whole: stage === 'checklist' });
    await tap('common.back');
  }
}

export async function dashboard({ market, open, t }) {
  const { phone, shoot, tab } = await open(await market.sample('dealer'));
  await tab('dashboard');
  await shoot('dashboard', { whole: true });
  await phone.tap(new RegExp(`^${t('dashboard.metric.responseRate.title')}`));
  await shoot('dashboard-formula');
}
