import { untilLoaded } from './camera';

/** Turns off the app's timeouts, since the pictures of a wait can take longer than they allow. */
export const waitForever = page =>
  page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }),
  );

/** Opens a screen with its calls unanswered, then failed, then answered and the network cut. */
export async function shootLoadStates(
  name,
  { as, calls, reach, whole },
  { market, open, t },
) {
  const held = [];
  let answer = call => held.push(call);
  const ownCalls = new RegExp(`/api${calls.source}(\\?|$)`);
  const account =
    as === 'reviewer'
      ? await market.reviewer()
      : as && (await market.sample(as));
  const tour = await open(account, {
    async beforeLaunch(page) {
      await waitForever(page);
      await page.route(ownCalls, call => answer(call));
    },
  });
  const { phone, shoot, sees } = tour;

  await reach?.({ ...tour, t });
  await phone.page.getByRole('progressbar').first().waitFor();
  await shoot(`${name}-loading`, { loading: true, whole });

  answer = call => call.fulfill({ status: 500 });
  await Promise.all(held.map(answer));
  await sees('common.loadFailed');
  await shoot(`${name}-error`, { whole });

  answer = call => call.continue();
  // A return to the app fetches again. Retry could vanish under the tap, on a screen that polls.
  await phone.page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await phone.seesNo(t('common.loadFailed'));
  await untilLoaded(phone);
  await phone.set({ offline: true });
  await sees('common.offline');
  await shoot(`${name}-offline`);
}
