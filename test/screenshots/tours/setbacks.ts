import { waitForever } from '../loadStates';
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
    controls: { denyCamera: true },
    beforeLaunch: waitForever,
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
    const { phone, shoot } = await open(account, {
      beforeLaunch: page =>
        page.route(/\/api\/(requests|review\/applications)(\?|$)/, noRows),
    });
    await phone.page.getByRole('tablist').waitFor();
    await shoot(state);
  }
}

export async function interrupted({ market, open }) {
  const [dealer, partner] = await Promise.all([
    market.dealer(),
    market.partner(),
  ]);
  const request = await partner.request({ model: 'Staria' });
  const { phone, shoot, tap, sees } = await open(dealer);
  await phone.isLive();
  await phone.tap(/Staria/);
  await tap('bids.detail.bid');
  await sees('bids.form.first.send');
  await partner.delete(`/partner/requests/${request.id}`);
  await sees('errors.failure.request_closed');
  await shoot('bid-form-locked');
  await tap('common.back');
  await sees('bids.detail.gone');
  await shoot('request-closed');

  await dealer.post('/auth/signout');
  await sees('auth.sessionEnded');
  await shoot('session-ended');
}
