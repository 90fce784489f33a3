import { ok } from '../../support/client';

const whole = { whole: true };

export async function feed({ market, open, t }) {
  const { phone, shoot, tap, sees, visit } = await open(
    await market.sample('dealer'),
  );
  await phone.page.getByTestId('request').first().waitFor();
  await shoot('feed');
  await visit('requests.myBids', 'my-bids', 'common.back');

  await tap('requests.filters');
  await tap('labels.product.rental');
  await shoot('filter-sheet');
  await tap('requests.apply');
  await phone.fill({ [t('requests.search')]: 'Pony' });
  await sees('requests.noMatch');
  await shoot('feed-no-match');

  await tap('requests.templates');
  await shoot('templates');
  await visit('templates.new', 'template-form', 'common.back', whole);
}

export async function bidding({ market, open, t }) {
  const dealer = await market.sample('dealer');
  const partner = await market.partner();
  const request = await partner.request({
    downPayment: 5_000_000,
    notes: '개인사업자입니다. 검정 외장으로 이번 달 안에 출고받고 싶어요.',
  });
  const { phone, shoot, tap, sees, visit } = await open(dealer);
  await phone.page.getByTestId('request').first().click();
  await shoot('request', whole);

  await tap('bids.detail.bid');
  await visit('bids.form.loadTemplate', 'template-picker', 'common.close');
  await tap('bids.form.first.send');
  await shoot('bid-form-refused');
  await phone.fill({ [t('bids.field.monthlyPayment')]: '135만' });
  await visit('bids.form.first.send', 'bid-no-residual', 'common.keepEditing');
  await phone.tap('리스 36개월 기본');
  await visit('bids.form.saveAsTemplate', 'template-name', 'common.cancel');
  await phone.fill({ [t('bids.field.monthlyPayment')]: '65,000' });
  await visit('bids.form.first.send', 'bid-doubts', 'common.keepEditing');
  await phone.fill({ [t('bids.field.monthlyPayment')]: '65만' });
  await phone.tap(new RegExp(t('bids.calculator.title')));
  await phone.fill({ [t('bids.calculator.rate')]: '5.9' });
  await shoot('bid-form', whole);

  await tap('bids.form.first.send');
  await sees('bids.detail.edit');
  await shoot('request-with-bid', whole);
  await visit('bids.withdraw.action', 'withdraw-bid', 'common.cancel');

  const { myBid } = await ok(dealer.get(`/requests/${request.id}`));
  await partner.select(myBid);
  await sees('bids.outcome.won');
  await shoot('request-won');

  await tap('bids.outcome.openDeal');
  await tap('customers.cancel.action');
  await tap('customers.cancel.reasons.declined');
  await shoot('cancel-deal');
  await tap('customers.cancel.action');
  await sees('customers.cancel.by.dealer');
  await shoot('deal-cancelled');
}
