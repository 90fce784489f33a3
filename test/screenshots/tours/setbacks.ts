import { openDeal } from '../market';

const whole = { whole: true };

export async function losing({ market, open, t }) {
  const [dealer, rival, partner] = await Promise.all([
    market.dealer(),
    market.dealer(),
    market.partner(),
  ]);
  const [lost, expired] = [
    await partner.request({ model: 'Tucson' }),
    await partner.request({ model: 'Kona' }),
  ];
  await Promise.all([dealer.bid(lost), dealer.bid(expired)]);
  await partner.select(await rival.bid(lost, { monthlyPayment: 870_000 }));
  await partner.delete(`/partner/requests/${expired.id}`);
  await partner.award(dealer);

  const { phone, shoot, tap, tab, visit } = await open(dealer);
  await tap('requests.myBids');
  for (const [state, { model }] of Object.entries({ lost, expired })) {
    await phone.tap(new RegExp(model));
    await shoot(`request-${state}`);
    await tap('common.back');
  }
  await tab('dashboard');
  await phone.tap(new RegExp(`^${t('dashboard.funnel.selected')},`));
  await shoot('deals-won');
  await tab('profile');
  await visit('auth.signOut.action', 'sign-out', 'common.cancel');
}

export async function uploading({ market, open, t }) {
  const dealer = await market.sample('dealer');
  const { phone, shoot, tap, tab, sees, visit } = await open(dealer, {
    denyCamera: true,
  });
  await tab('customers');
  await openDeal({ phone, t }, dealer, 'photos');
  await tap('photos.camera');
  await sees('photos.denied.camera');
  await shoot('camera-denied', whole);

  const held = [];
  await phone.page.route(/\/media\?kind/, call => held.push(call));
  await tap('photos.library');
  await phone.pickPhotos('Keys');
  await sees('photos.uploading');
  await shoot('uploading', { ...whole, loading: true });
  await Promise.all(held.map(call => call.fulfill({ status: 502 })));
  await sees('photos.uploadFailed');
  await shoot('upload-failed', whole);
  await visit('photos.discard', 'discard-photo', 'common.cancel');
}

export async function nothingWaiting({ market, open }) {
  const noRows = async call =>
    call.fulfill({
      response: await call.fetch(),
      json: { items: [], nextCursor: null },
    });
  for (const [state, account] of [
    ['feed-empty', await market.dealer()],
    ['review-queue-empty', await market.reviewer()],
  ]) {
    const { phone, shoot } = await open(account);
    await phone.page
      .context()
      .route(/\/(requests|review\/applications)(\?|$)/, noRows);
    await phone.page.reload();
    await phone.page.getByRole('tablist').waitFor();
    await phone.page
      .getByTestId('request')
      .first()
      .waitFor({ state: 'hidden' });
    await shoot(state);
  }
}
