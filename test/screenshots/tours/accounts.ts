const whole = { whole: true };

export async function signingIn({ open, t }) {
  const { phone, shoot, tap, sees, visit } = await open();
  await sees('auth.tagline');
  await shoot('sign-in');

  await phone.fill({
    [t('auth.email')]: 'seojun.park@example.com',
    [t('auth.password')]: 'not this one',
  });
  await tap('auth.signIn');
  await sees('errors.failure.invalid_credentials');
  await shoot('sign-in-refused');
  await tap('auth.method.code');
  await tap('auth.code.send');
  await sees('auth.code.sent');
  await shoot('sign-in-code');
  await tap('auth.method.password');

  await tap('auth.forgot');
  await tap('auth.code.send');
  await sees('auth.code.sent');
  await shoot('reset-password');
  await tap('common.back');

  await tap('auth.signUp.title');
  await visit('auth.signUp.readNotice', 'privacy', 'common.back');
  await tap('auth.signUp.action');
  await shoot('sign-up-errors', whole);
}

export async function applying({ market, open }) {
  const draft = await open(await market.sample('draft'));
  await draft.sees('application.upload.title');
  await draft.shoot('id-upload', whole);

  const pending = await open(
    await market.dealer({ status: 'pending', emailConfirmed: false }),
  );
  await pending.sees('application.pending.title');
  await pending.shoot('pending', whole);
  await pending.visit('auth.correct.open', 'correct-email', 'common.cancel');

  const rejected = await open(await market.sample('rejected'));
  await rejected.sees('application.rejected.title');
  await rejected.shoot('rejected');
  await rejected.tap('application.editAndResubmit');
  await rejected.shoot('edit-application', whole);

  const suspended = await open(await market.sample('suspended'));
  await suspended.sees('application.suspended.title');
  await suspended.shoot('suspended');
}

export async function profile({ market, open, t }) {
  const { phone, shoot, tap, sees, tab, visit } = await open(
    await market.sample('dealer'),
    { controls: { denyNotifications: true } },
  );
  await tab('profile');
  await shoot('profile', whole);
  await tap('profile.edit');
  await shoot('edit-profile', whole);
  await phone.fill({
    [t('profile.intro')]: '출고까지 책임집니다. '.repeat(45),
  });
  await tap('common.save');
  await sees('errors.field.too_long');
  await shoot('edit-profile-refused');
  await visit('common.back', 'discard-changes', 'common.discard');
  await visit('profile.password.title', 'change-password', 'common.back');
  await visit('auth.delete.action', 'delete-account', 'common.cancel');
  await phone.tap(new RegExp(`^${t('inbox.title')}`));
  await shoot('inbox');
}
