import sharp from 'sharp';
import { untilLoaded } from './camera';
import { openDeal } from './market';

const screen = { width: 390, height: 880 };
const bezel = 8;
const gap = 32;

const svg = (width, height, shapes) =>
  Buffer.from(`<svg width="${width}" height="${height}">${shapes}</svg>`);

async function framed(picture) {
  const { width, height } = screen;
  const outer = { width: width + 2 * bezel, height: height + 2 * bezel };
  const outline = paint =>
    svg(
      outer.width,
      outer.height,
      `<rect x="${bezel / 2}" y="${bezel / 2}" rx="28" ${paint}
        width="${width + bezel}" height="${height + bezel}"/>`,
    );
  return sharp(picture)
    .extend(bezel)
    .composite([
      { input: outline(''), blend: 'dest-in' },
      {
        input: outline(`fill="none" stroke="#2A3A44" stroke-width="${bezel}"`),
      },
    ])
    .toBuffer();
}

async function sideBySide(pictures) {
  const step = screen.width + 2 * bezel + gap;
  const phones = await Promise.all(pictures.map(framed));
  return sharp(svg(phones.length * step - gap, screen.height + 2 * bezel, ''))
    .composite(
      phones.map((input, index) => ({ input, left: index * step, top: 0 })),
    )
    .png({ palette: true, dither: 0 });
}

/** The feed, the bid form, a deal and the dashboard, as four phones. */
export async function readmePicture({ market, openPhone, t }) {
  const dealer = await market.sample('dealer');
  const partner = await market.partner();
  await partner.request({ trim: 'Calligraphy Black Ink' });
  const phone = await openPhone({ as: dealer, ...screen });
  const pictures = [];
  async function take() {
    await untilLoaded(phone);
    pictures.push(await phone.screenshot());
  }

  await phone.sees(/Black Ink/);
  await take();

  await phone.tap(/Black Ink/);
  await phone.tap(t('bids.detail.bid'));
  await phone.fill({
    [t('bids.field.residualValue')]: '54',
    [t('bids.field.discount')]: '100만',
    [t('bids.field.monthlyPayment')]: '798,000',
  });
  await take();

  await phone.tap(new RegExp(`^${t('common.tabs.customers')}`));
  await openDeal({ phone, t }, dealer, 'checklist');
  await take();

  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.tap(t('common.tabs.dashboard'));
  await phone.sees(t('dashboard.trend.title'));
  await take();
  return sideBySide(pictures);
}
