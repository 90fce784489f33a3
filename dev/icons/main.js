// Draws every icon of both native projects from the one mark.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { markDrawable, tileSvg } from './mark.js';

const androidResources = 'android/app/src/main/res';
const iosAssets = 'ios/Chulgo/Images.xcassets';
const densities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const square = { scale: 0.72, radius: 0 };
const rounded = { scale: 0.72, radius: 22 };
const disc = { scale: 0.66, radius: 50 };

const tile = (shape, pixels) =>
  sharp(Buffer.from(tileSvg(shape)))
    .resize(pixels)
    .png({ compressionLevel: 9 });

async function write(path, content) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

async function drawAndroid() {
  for (const [density, factor] of Object.entries(densities)) {
    const folder = `${androidResources}/mipmap-${density}`;
    await write(`${folder}/ic_launcher.png`, tile(rounded, 48 * factor));
    await write(`${folder}/ic_launcher_round.png`, tile(disc, 48 * factor));
  }
  // A launcher may cut away all but the middle 66 of an adaptive icon's 108.
  await write(
    `${androidResources}/drawable/ic_launcher_foreground.xml`,
    markDrawable({ dp: 108, scale: 0.45 }),
  );
  await write(
    `${androidResources}/drawable/ic_notification.xml`,
    markDrawable({ dp: 24, scale: 1, monochrome: true }),
  );
}

async function writeImageSet(name, entries) {
  const images = [];
  for (const { picture, ...image } of entries) {
    await write(`${iosAssets}/${name}/${image.filename}`, picture);
    images.push(image);
  }
  const contents = { images, info: { author: 'xcode', version: 1 } };
  await write(
    `${iosAssets}/${name}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function drawIos() {
  const appIcon = (idiom, points, scale) => ({
    idiom,
    size: `${points}x${points}`,
    scale: `${scale}x`,
    filename: `icon-${points}@${scale}x.png`,
    // The App Store refuses an icon that has an alpha channel.
    picture: tile(square, points * scale).removeAlpha(),
  });
  await writeImageSet('AppIcon.appiconset', [
    ...[20, 29, 40, 60].flatMap(points =>
      [2, 3].map(scale => appIcon('iphone', points, scale)),
    ),
    appIcon('ios-marketing', 1024, 1),
  ]);
  await writeImageSet(
    'LaunchMark.imageset',
    [2, 3].map(scale => ({
      idiom: 'universal',
      scale: `${scale}x`,
      filename: `mark@${scale}x.png`,
      picture: tile(rounded, 96 * scale),
    })),
  );
}

await drawAndroid();
await drawIos();
