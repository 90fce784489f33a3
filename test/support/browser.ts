import { randomUUID } from 'node:crypto';
import { chromium, type Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, inject } from 'vitest';
import type { Controls } from '../../dev/browser/controls';
import { storageKeys } from '../../dev/browser/storageKeys';
import { chromiumArgs } from '../../dev/chromium';
import { serveApp } from '../../dev/vite/builtApp';
import { limitIntlToHermes } from '../../dev/hermesIntl';
import { intlMissingFromHermes } from '../../dev/missingIntl.js';
import { Phone } from './phone';

interface PhoneOptions {
  /** The account whose session the phone restores at launch. */
  as?: { token: string };
  width?: number;
  height?: number;
  language?: 'en' | 'ko';
  colorScheme?: 'light' | 'dark';
  timeZone?: string;
  /** How far the phone's clock runs ahead of the server's. */
  clockSkewMs?: number;
  textScale?: number;
  /** Gives the screen a status bar and a home bar to stay clear of. */
  notch?: boolean;
  controls?: Partial<Controls>;
  /** For routes and scripts that must be there for the first call. */
  beforeLaunch?(page: Page): Promise<unknown>;
}

export function launchChromium() {
  return chromium.launch({
    executablePath: inject('browser').chromiumPath,
    // A page lives too briefly to repay the optimising compilers.
    args: [...chromiumArgs, '--js-flags=--no-maglev --no-turbofan'],
  });
}

/**
 * Gives a test file phones that run the app against `server`. They close after
 * each test, which fails if the app threw an error that it did not catch.
 */
export function usePhones(server: { url: string }) {
  const phones: Phone[] = [];
  let browser;
  let site;

  beforeAll(async () => {
    const { outDir } = inject('browser');
    [browser, site] = await Promise.all([
      launchChromium(),
      serveApp(outDir, () => server.url),
    ]);
  });

  afterEach(async ({ task }) => {
    const used = phones.splice(0);
    for (const [index, phone] of used.entries()) {
      if (task.result?.state === 'fail' && !phone.page.isClosed()) {
        const path = `.cache/failures/${task.id}-${index}.png`;
        await phone.screenshot(path);
        console.error(`The screen at the failure: ${path}`);
      }
      await phone.close();
    }
    expect(
      used.flatMap(phone => phone.errors),
      'uncaught errors',
    ).toEqual([]);
  });

  afterAll(async () => {
    await browser?.close();
    await site?.close();
  });

  return async function openPhone(options: PhoneOptions = {}) {
    const { width = 390, height = 844, language = 'en' } = options;
    const name = randomUUID();
    const { origin } = new URL(site.resolvedUrls.local[0]);
    const keys = storageKeys(name);
    const localStorage = [
      { name: keys.controls, value: JSON.stringify(options.controls) },
      { name: keys.token, value: options.as?.token },
    ].filter(({ value }) => value);

    const context = await browser.newContext({
      viewport: { width, height },
      locale: { en: 'en-US', ko: 'ko-KR' }[language],
      colorScheme: options.colorScheme ?? 'light',
      timezoneId: options.timeZone ?? 'Asia/Seoul',
      // Only a mobile page obeys `text-size-adjust`.
      isMobile: Boolean(options.textScale),
      storageState: { cookies: [], origins: [{ origin, localStorage }] },
    });
    context.setDefaultTimeout(20_000);
    await context.addInitScript(limitIntlToHermes, intlMissingFromHermes);
    if (options.clockSkewMs) {
      await context.clock.setSystemTime(Date.now() + options.clockSkewMs);
    }
    if (options.textScale) {
      await context.addInitScript(scaleText, options.textScale);
    }

    const phone = new Phone(await context.newPage());
    phones.push(phone);
    if (options.notch) {
      const devtools = await context.newCDPSession(phone.page);
      await devtools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top: 47, bottom: 34 },
      });
    }
    await options.beforeLaunch?.(phone.page);
    await phone.launch(`${origin}/browser/?phone=${name}`);
    return phone;
  };
}

/** Runs in the page. As on a phone, icons and tabs keep their size. */
function scaleText(scale: number) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    body * { text-size-adjust: ${scale * 100}% }
    body [style*=Ionicons], body [role=tablist] * { text-size-adjust: 100% }
  `);
  document.adoptedStyleSheets.push(sheet);
}
