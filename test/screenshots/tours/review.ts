export async function reviewing({ market, open, t }) {
  const { phone, shoot, tap, sees, tab, visit } = await open(
    await market.reviewer(),
  );
  await phone.sees('최수아');
  await shoot('review-queue');

  await phone.tap(/최수아/);
  await shoot('review-application', { whole: true });
  await visit('review.reject.action', 'review-reject', 'common.cancel');
  await tap('photos.open', { name: t('application.idCard') });
  await shoot('photo-viewer');
  await tap('common.close');

  await tab('dealers');
  await shoot('review-dealers');
  await tap('labels.dealerStatus.suspended');
  await phone.tap(/강현우/);
  await shoot('review-dealer', { whole: true });
  await tap('common.back');
  await phone.fill({ [t('review.dealers.search')]: 'Nobody' });
  await sees('review.dealers.noMatchTitle');
  await shoot('review-dealers-no-match');
}
