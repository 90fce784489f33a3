import axe from 'axe-core';
import type { Locator, Page } from 'playwright-core';
import { vi } from 'vitest';
import type { Controls } from '../../dev/browser/controls';
import type { PushMessage } from '../../device/push';

/** A string must match whole. Use a pattern to match a part. */
type Name = string | RegExp;

const tappable = [
  'button',
  'tab',
  'link',
  'checkbox',
  'radio',
  'switch',
] as const;

/** One phone in a browser test, driven by what its user sees. */
export class Phone {
  /** Uncaught errors. A test that expects one takes it out. */
  readonly errors: string[] = [];
  private hasStream = false;

  constructor(readonly page: Page) {
    page.on('pageerror', error =>
      this.errors.push(error.stack ?? error.message),
    );
    page.on('response', answer => {
      this.hasStream ||=
        answer.ok() && answer.url().endsWith('/requests/stream');
    });
  }

  async launch(url: string) {
    this.hasStream = false;
    await this.page.goto(url);
    await this.page.waitForFunction(() => window.phone);
  }

  /** A cold start: storage, the token, local files and the controls stay. */
  restart() {
    return this.launch(this.page.url());
  }

  /** Waits until the app has opened its stream, so that it hears of what happens next. */
  isLive() {
    return vi.waitUntil(() => this.hasStream, { timeout: 20_000 });
  }

  close() {
    return this.page.context().close();
  }

  text(text: Name) {
    return this.inFront(this.page.getByText(text, { exact: true }));
  }

  field(label: Name) {
    return this.inFront(
      this.page
        .getByLabel(label, { exact: true })
        .and(this.page.locator('input, textarea, select')),
    ).last();
  }

  /** Of several with one name, this is the one on top, as in a dialog. */
  control(name: Name) {
    return tappable
      .map(role => this.page.getByRole(role, { name, exact: true }))
      .reduce((all, one) => all.or(one))
      .last();
  }

  tap(name: Name) {
    return this.control(name).click();
  }

  /** Types into each labelled field, or picks from it if it is a picker. */
  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) {
      const field = this.field(label);
      const isPicker = await field.evaluate(node => node.tagName === 'SELECT');
      await (isPicker ? field.selectOption(value) : field.fill(value));
    }
  }

  /** Waits until each text is on the screen. */
  async sees(...texts: Name[]) {
    for (const text of texts) {
      await this.text(text).first().waitFor();
    }
  }

  /** Waits until all of the text is in view, with no scrolling by the user. */
  seesUnscrolled(text: Name) {
    const isInView = node =>
      new Promise(resolve => {
        const observer = new IntersectionObserver(([{ intersectionRatio }]) => {
          observer.disconnect();
          resolve(intersectionRatio > 0.99);
        });
        observer.observe(node);
      });
    return vi.waitUntil(() => this.text(text).first().evaluate(isInView), {
      timeout: 20_000,
    });
  }

  /** Waits until the text is gone. First wait for the screen that would hold it. */
  seesNo(text: Name) {
    return this.text(text).first().waitFor({ state: 'detached' });
  }

  /** Waits until the picture with this label has really decoded. */
  seesPicture(name: Name) {
    return this.inFront(this.page.getByLabel(name, { exact: true }))
      .locator('img')
      .first()
      .evaluate(image => image.decode());
  }

  set(changes: Partial<Controls>) {
    return this.page.evaluate(next => window.phone.setControls(next), changes);
  }

  /** Answers the open photo picker with drawings from the phone's album. */
  async pickPhotos(...titles: string[]) {
    const picker = this.page.locator('dialog[open]');
    for (const name of titles) {
      await picker.getByRole('checkbox', { name }).check();
    }
    await picker.getByRole('button', { name: 'Use' }).click();
  }

  /** Answers the open photo picker with paths, or with `{ name, mimeType, buffer }`. */
  pickFiles(...files) {
    return this.page.locator('dialog[open] [type=file]').setInputFiles(files);
  }

  /** Answers the open date picker. */
  async pickDate(date: string) {
    await this.page.locator('dialog[open] [type=date]').fill(date);
    await this.page.locator('dialog[open] [type=submit]').click();
  }

  pushes(): Promise<PushMessage[]> {
    return this.page.evaluate(() => window.phone.pushes());
  }

  tapPush({ id }: PushMessage) {
    return this.page.evaluate(pushId => window.phone.tapPush(pushId), id);
  }

  emitPush(message: PushMessage) {
    return this.page.evaluate(push => window.phone.emitPush(push), message);
  }

  /** Calls, texts, mails, shares and visits to Settings, as `{ to, value }`. */
  handedOver() {
    return this.page.evaluate(() => window.phone.handedOver());
  }

  countFiles() {
    return this.page.evaluate(() => window.phone.countFiles());
  }

  /** All that the app keeps in the phone's storage. */
  stored(): Promise<Record<string, string>> {
    return this.page.evaluate(async () => {
      const { getAllKeys, getItem } = window.phone.storage;
      const keys = await getAllKeys();
      return Object.fromEntries(
        await Promise.all(keys.map(async key => [key, await getItem(key)])),
      );
    });
  }

  store(key: string, value: string) {
    return this.page.evaluate(
      entry => window.phone.storage.setItem(...entry),
      [key, value],
    );
  }

  /** What axe-core finds serious or critical on this screen. */
  async accessibilityFaults(): Promise<string[]> {
    await this.page.evaluate(axe.source);
    const { violations } = await this.page.evaluate(() =>
      window.axe.run({ exclude: ['#banners'] }),
    );
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }

  screenshot(path: string) {
    return this.page.screenshot({ path, animations: 'disabled' });
  }

  /** The navigator keeps covered screens mounted, and hides them from a screen reader. */
  private inFront(locator: Locator) {
    return locator.and(this.page.locator(':visible:not([aria-hidden=true] *)'));
  }
}
