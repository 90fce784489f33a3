const whole = { whole: true };

export async function signingIn({ open, t }) {
  const { phone, shoot, tap, sees, visit } = await open();
  await sees('auth.tagline');
  await shoot('sign-in');

  await tap('auth.forgot');
  await phone.fill({ [t('auth.email')]: 'seojun.park@example.com' });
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
  const { phone, shoot, tab, visit } = await open(
    await market.sample('dealer'),
    { denyNotifications: true },
  );
  await tab('profile');
  await shoot('profile', whole);
  await visit('profile.edit', 'edit-profile', 'common.back', whole);
  await visit('profile.password.title', 'change-password', 'common.back');
  await visit('auth.delete.action', 'delete-account', 'common.cancel');
  await phone.tap(new RegExp(`^${t('inbox.title')}`));
  await shoot('inbox');
}
