import { rm } from 'node:fs/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dropDatabase, urlOfDatabase } from '../../dev/postgres';
import { launchChromium } from '../support/browser';
import { inDays } from '../support/deals';
import { runDev } from '../support/devCommand';
import { Phone } from '../support/phone';
import { randomName } from '../support/samples';
import { signUpAndApply } from '../support/signUp';

const database = randomName('chulgo_test');
const markup = '<b>새 딜러</b> & "100%"';
let dev;
let browser;

beforeAll(async () => {
  dev = runDev({ DATABASE_URL: urlOfDatabase(database) });
  browser = await launchChromium();
});

afterAll(async () => {
  await Promise.all([browser.close(), dev.interrupt()]);
  await dropDatabase(database);
  await rm(`.cache/media/${database}`, { recursive: true, force: true });
});

test('under npm run dev, a newcomer follows the guide from sign-up to a delivered deal', async () => {
  const address = await dev.address();
  const page = await browser.newPage({
    viewport: { width: 1440, height: 900 },
    locale: 'en-US',
  });
  const errors = [];
  page.on('pageerror', error => errors.push(error));
  // Only a development build has React's warnings. The browser logs each failed call here too.
  page.on('console', entry => {
    if (
      entry.type() === 'error' &&
      !entry.text().startsWith('Failed to load resource')
    ) {
      errors.push(entry.text());
    }
  });
  // The first visit waits for Vite to bundle the libraries.
  page.setDefaultTimeout(90_000);
  await page.goto(address);
  for (const name of ['A', 'B']) {
    await page.frameLocator(`[name=${name}]`).getByText('Sign up').waitFor();
  }
  page.setDefaultTimeout(20_000);
  const [phone, desk] = ['A', 'B'].map(name => new Phone(page.frame(name)));
  const open = name => page.getByRole('tab', { name }).click();

  await signUpAndApply(phone, markup);

  await open('Accounts');
  await page
    .getByRole('listitem')
    .filter({ hasText: 'reviewer@' })
    .getByText('Fill in B')
    .click();
  await desk.tap('Sign in');
  await desk.sees('Six-digit code');
  await page
    .locator('footer', { hasText: 'reviewer@' })
    .getByText('Fill in B')
    .click();
  await desk.tap('Sign in');
  await desk.tap(/최수아/);
  await desk.seesPicture('Employee ID');
  await desk.tap('Back');
  await desk.tap(/새 딜러/);
  await desk.tap('Approve');
  await desk.sees(`Approve ${markup}?`);
  await desk.tap('Approve');
  await phone.sees('My bids');

  await open('Customer');
  await page.getByLabel('Notes for the dealers').fill(markup);
  await page.getByText('Post request').click();
  await phone.page.locator('#banners button', { hasText: 'Grandeur' }).click();
  await phone.sees(markup);
  await phone.tap('Bid');
  await phone.tap('Payment calculator');
  await phone.fill({
    'Residual value': '50',
    'Yearly rate': '6',
    Comment: markup,
  });
  await phone.tap(/^Use ₩/);
  await phone.tap('Submit bid');

  const bid = page.getByRole('article', { name: `Bid from ${markup}` });
  await bid.getByText(markup, { exact: true }).waitFor();
  await bid.getByRole('button', { name: 'Select' }).click();

  await phone.tap(/^Customers/);
  await phone.tap(/^., Hyundai Grandeur/);
  await phone.tap('Next stage');
  for (const date of [/^Contract date/, /^Delivery date/]) {
    await phone.tap(date);
    await phone.pickDate(inDays(1));
    await phone.tap('Next stage');
  }
  await phone.sees('Step 4 of 5');
  await phone.tap('Next stage');

  const controls = page.getByRole('region', { name: 'Phone A' });
  await controls.getByText('Settings').click();
  await controls.getByLabel('Fail uploads').check();
  await phone.tap('Take photo');
  await phone.pickPhotos('Car front');
  await phone.sees('Upload failed');
  await controls.getByText('Settings').click();
  await controls.getByLabel('Fail uploads').uncheck();
  await phone.tap('Retry');
  await phone.seesPicture('Delivery photo 1');
  await phone.tap('Complete');
  await page.getByText('Delivered', { exact: true }).waitFor();

  await phone.tap('Dashboard');
  await phone.page
    .getByTestId('trend')
    .locator('path')
    .first()
    .waitFor({ state: 'attached' });

  await phone.tap(/^Profile/);
  await controls.getByText('Settings').click();
  await controls.getByLabel('Deny notifications').check();
  await phone.sees('Notifications are off');

  await desk.tap('Sign out');
  await desk.sees('Sign out of Chulgo?');
  await desk.tap('Sign out');
  await desk.sees('Sign up');
  await open('Accounts');
  await page
    .getByRole('listitem')
    .filter({ hasText: 'newcomer@' })
    .getByText('Fill in B')
    .click();
  await desk.tap('Sign in');
  await desk.tap('Dashboard');
  await desk.control(/^Response rate, —,/).waitFor();

  expect(errors).toEqual([]);
  const { code, lines } = await dev.interrupt();
  // Vite's first bundling shares the server's process. On a slow machine, a job that it starves times out and runs again.
  const isStarvedJob = line => /ConnectionLost.*"msg":"job failed"/.test(line);
  expect({ code, lines: lines.filter(line => !isStarvedJob(line)) }).toEqual({
    code: 0,
    lines: [expect.stringContaining(address)],
  });
}, 300_000);
