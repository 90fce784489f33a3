import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { limits } from '@chulgo/domain';
import { ok, outcome } from '../support/client';
import { blue, heic, red, redAndBlue, tryUpload } from '../support/photos';
import { useServer } from '../support/server';

const server = useServer();
let dealer;

beforeAll(async () => {
  dealer = await server.dealer();
});

const blank = (width, height, background = 'white') =>
  sharp({ create: { width, height, channels: 4, background } });

const padded = (bytes, length) => Buffer.concat([bytes], length);

async function stored(bytes, query = '') {
  const { path } = await ok(tryUpload(dealer, await bytes));
  const { headers, body } = await dealer.get(path + query);
  expect(headers.get('content-type')).toBe('image/jpeg');
  const header = await sharp(body).metadata();
  const pixels = await sharp(body).raw().toBuffer();
  return {
    ...header,
    first: [...pixels.subarray(0, 3)],
    last: [...pixels.subarray(-3)],
  };
}

/** Within five levels on each channel. */
const about = colour => colour.map(level => expect.closeTo(level, -1));

test.each([
  [
    'a JPEG with a location',
    () =>
      redAndBlue()
        .withExif({
          IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 30/1 0/1' },
        })
        .jpeg()
        .toBuffer(),
  ],
  [
    'a wide-gamut JPEG',
    () => redAndBlue().withIccProfile('p3').jpeg().toBuffer(),
  ],
  ['a PNG', () => redAndBlue().png().toBuffer()],
  ['a 16-bit PNG', () => redAndBlue().toColourspace('rgb16').png().toBuffer()],
  ['a WebP', () => redAndBlue().webp().toBuffer()],
  ['a wide-gamut HEIC named .jpg', () => heic],
  [
    'a file of exactly the limit',
    async () => padded(await redAndBlue().jpeg().toBuffer(), limits.imageBytes),
  ],
])('%s becomes an sRGB JPEG with no metadata', async (_, draw) => {
  const photo = await stored(draw());
  expect(photo).toMatchObject({
    format: 'jpeg',
    space: 'srgb',
    width: 128,
    height: 64,
    first: about(red),
    last: about(blue),
  });
  expect(photo.exif ?? photo.icc ?? photo.xmp ?? photo.iptc).toBeUndefined();
});

test('CMYK keeps its colours, and transparency becomes white', async () => {
  const tan = [180, 140, 100];
  const cmyk = blank(16, 16, `rgb(${tan})`)
    .removeAlpha()
    .withIccProfile('cmyk')
    .toColourspace('cmyk');
  const { first } = await stored(cmyk.jpeg().toBuffer());
  // Inks can't give every colour exactly.
  expect(Math.hypot(...first.map((level, at) => level - tan[at]))).toBeLessThan(
    15,
  );
  const clear = await stored(blank(16, 16, '#00000000').png().toBuffer());
  expect(clear.first).toEqual([255, 255, 255]);
});

test.each([false, true])(
  'a large sideways photo is stood up and scaled down (progressive: %s)',
  async progressive => {
    const sideways = redAndBlue(4000, 2000)
      .withMetadata({ orientation: 8 })
      .jpeg({ progressive })
      .toBuffer();
    const upright = { first: about(blue), last: about(red) };
    expect(await stored(sideways)).toMatchObject({
      width: 1280,
      height: 2560,
      ...upright,
    });
    expect(await stored(sideways, '?size=thumb')).toMatchObject({
      width: 240,
      height: 480,
      ...upright,
    });
  },
);

test('what is too large, damaged or of another format is refused, and nothing is kept', async () => {
  const sender = await server.dealer();
  const jpeg = await redAndBlue(1600, 1200).jpeg().toBuffer();
  const answers = files =>
    Promise.all(
      files.map(async file => outcome(tryUpload(sender, await file))),
    );

  const tooLarge = [
    padded(jpeg, limits.imageBytes + 1),
    padded(jpeg, limits.imageBytes * 2),
    blank(8001, 8000).jpeg({ optimiseCoding: false }).toBuffer(),
  ];
  expect(await answers(tooLarge)).toEqual(tooLarge.map(() => '413 too_large'));

  const unreadable = [
    '',
    'plain text',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ...['gif', 'tiff', 'avif'].map(format =>
      redAndBlue().toFormat(format).toBuffer(),
    ),
    jpeg.subarray(0, jpeg.length / 2),
    heic.subarray(0, -40),
  ];
  expect(await answers(unreadable)).toEqual(
    unreadable.map(() => '415 unsupported_image'),
  );
  expect(
    await server.sql('select from media where owner_id = $1', [sender.id]),
  ).toEqual([]);
});

test('a part with no type or file name arrives whole, and a broken form is named as such', async () => {
  const png = await redAndBlue().png().toBuffer();
  const part = name => [
    `--b\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n`,
    png,
    '\r\n',
  ];
  const send = (pieces, path = '/media?kind=delivery') =>
    dealer.call(
      'POST',
      path,
      Buffer.concat(pieces.map(piece => Buffer.from(piece))),
      {
        'content-type': 'multipart/form-data; boundary=b',
      },
    );
  const end = '--b--\r\n';

  expect(await outcome(send([...part('other'), ...part('file'), end]))).toBe(
    '201',
  );
  expect(await outcome(send(part('file')))).toBe('400 malformed');
  expect(await outcome(send([]))).toBe('400 malformed');
  expect(await outcome(send([...part('file'), end], '/templates'))).toBe(
    '400 malformed',
  );
  expect((await send([...part('photo'), end])).body.fields).toEqual({
    file: 'required',
  });
  expect(
    (await send([...part('file'), ...part('file'), end])).body.fields,
  ).toEqual({ file: 'too_many' });
  expect((await dealer.post('/media?kind=delivery', {})).body.fields).toEqual({
    file: 'required',
  });
});
