import { expect } from 'vitest';

const small = { width: 320, height: 680 };
const large = { width: 430, height: 932 };
const longestPicture = 2600;

/** In an order that changes one thing at a time, and ends where a tour goes on. */
const views = [
  { name: '320-light', size: small, colorScheme: 'light', audit: true },
  { name: '320-text200', size: small, colorScheme: 'light', largeText: true },
  { name: '320-dark', size: small, colorScheme: 'dark' },
  { name: '430-dark', size: large, colorScheme: 'dark', audit: true },
  { name: '430-light', size: large, colorScheme: 'light' },
];

/** Runs in the page, where `textScale` has added the last style sheet. */
function enlargeText(enlarged) {
  document.adoptedStyleSheets.at(-1).disabled = !enlarged;
  window.visualViewport.dispatchEvent(new Event('resize'));
}

/** Runs in the page. `Text` caps its 25-point variants at 150%, which a browser ignores. */
function capLargestText() {
  const { selectorText } = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .find(rule => rule.style?.fontSize === '25px');
  document.adoptedStyleSheets
    .at(-1)
    .insertRule(`body ${selectorText} { text-size-adjust: 150% }`);
}

/** Runs in the page: how much of the screen in front is scrolled out of sight. */
function hiddenHeight() {
  return Math.max(
    0,
    ...[...document.querySelectorAll('div:not([aria-hidden=true] *)')]
      .filter(box => getComputedStyle(box).overflowY === 'auto')
      .map(box => box.scrollHeight - box.clientHeight),
  );
}

/** Runs in the page: waits until fonts and photos are in, and two frames have changed nothing. */
async function settle() {
  await document.fonts.ready;
  await Promise.allSettled([...document.images].map(image => image.decode()));
  let stillFrames = 0;
  const changes = new MutationObserver(records => {
    if (records.some(({ target }) => !target.closest('[role=progressbar]'))) {
      stillFrames = 0;
    }
  });
  changes.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  while (stillFrames++ < 3) {
    await new Promise(requestAnimationFrame);
  }
  changes.disconnect();
}

export async function untilLoaded({ page }) {
  await page.evaluate(settle);
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  await page.evaluate(settle);
}

/**
 * Opens a phone with a `shoot`, which saves the screen in every view and has
 * axe-core check it in both themes. A state is reached once, and the phone
 * then changes size, theme and text size around it.
 */
export async function openWithCamera(openPhone, options) {
  const phone = await openPhone({
    ...large,
    notch: true,
    textScale: 2,
    ...options,
  });
  const { page } = phone;
  await page.evaluate(capLargestText);
  await page.evaluate(enlargeText, false);
  await page.addStyleTag({ content: '#banners { display: none }' });

  /** `whole` lengthens the narrow light pictures until nothing is left to scroll. */
  async function shoot(state, { whole = false, loading = false } = {}) {
    if (!loading) {
      await untilLoaded(phone);
    }
    for (const { name, size, colorScheme, largeText, audit } of views) {
      const path = `screenshots/${options.language}/${state}.${name}.png`;
      await Promise.all([
        page.setViewportSize(size),
        page.emulateMedia({ colorScheme }),
        page.evaluate(enlargeText, largeText),
      ]);
      await page.evaluate(settle);
      if (audit) {
        expect.soft(await phone.accessibilityFaults(), path).toEqual([]);
      }
      if (whole && size === small && colorScheme === 'light') {
        const height = size.height + (await page.evaluate(hiddenHeight));
        await page.setViewportSize({
          ...size,
          height: Math.min(height, longestPicture),
        });
        await page.evaluate(settle);
      }
      await phone.screenshot(path);
    }
  }

  return { phone, shoot };
}
