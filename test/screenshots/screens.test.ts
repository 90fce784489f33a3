import { describe, expect, test } from 'vitest';
import { languages } from '@chulgo/domain';
import { i18n } from '../../i18n';
import { usePhones } from '../support/browser';
import { openWithCamera } from './camera';
import { loadingScreens } from './loadingScreens';
import { shootLoadStates } from './loadStates';
import { useMarket } from './market';
import { readmePicture } from './readmePicture';
import * as accounts from './tours/accounts';
import * as bidding from './tours/bidding';
import * as deals from './tours/deals';
import * as review from './tours/review';
import * as setbacks from './tours/setbacks';
import * as states from './tours/states';

const market = useMarket();
const openPhone = usePhones(market);
const tours = {
  ...accounts,
  ...bidding,
  ...deals,
  ...review,
  ...setbacks,
  ...states,
};

test('the picture in the README', async () => {
  const t = i18n.getFixedT('en');
  const picture = await readmePicture({ market, openPhone, t });
  const { size } = await picture.toFile('docs/screens.png');
  expect(size).toBeLessThan(300_000);
});

describe.each(languages)('%s', language => {
  const t = i18n.getFixedT(language);

  async function open(as = undefined, options = {}) {
    const { phone, shoot } = await openWithCamera(openPhone, {
      as,
      language,
      ...options,
    });
    const tap = (key, values = {}) => phone.tap(t(key, values));
    const sees = (key, values = {}) => phone.sees(t(key, values));
    const tab = name =>
      phone.page.getByRole('tab', { name: t(`common.tabs.${name}`) }).click();

    /** Opens a screen or a dialog, shoots it and leaves it. */
    async function visit(key, state, wayOut, shot = {}) {
      await tap(key);
      await shoot(state, shot);
      await tap(wayOut);
    }
    return { phone, shoot, tap, sees, tab, visit };
  }

  test.each(Object.keys(tours))('%s', name => tours[name]({ market, open, t }));

  test.each(Object.keys(loadingScreens))(
    '%s while loading, failed and offline',
    name => shootLoadStates(name, loadingScreens[name], { market, open, t }),
  );
});
