import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Metadata, type SharpOptions } from 'sharp';
import { limits } from '@chulgo/domain';
import { Refusal } from '../http/refusal';
import { heicToJpeg } from './heic';

export interface Photo {
  full: Buffer;
  thumb: Buffer;
}

const acceptedType = /^image\/(jpeg|a?png|webp|hei[cf](-sequence)?)$/;
const signatureBytes = 4096;
const thumbSide = 480;

// Some phones write JPEGs that decode well but draw a warning.
const reading: SharpOptions = { failOn: 'error', autoOrient: true };

// No image is opened twice, so the cache would only hold memory.
sharp.cache(false);

function refuseDamaged(): never {
  throw new Refusal('unsupported_image', {
    message: 'The image is damaged or incomplete',
  });
}

/** Reads the header alone. Other formats that sharp knows, such as SVG, never reach it. */
export async function inspect(bytes: Buffer): Promise<Metadata> {
  const type = await fileTypeFromBuffer(
    bytes.subarray(0, signatureBytes),
  ).catch(() => undefined);
  if (!acceptedType.test(type?.mime ?? '')) {
    throw new Refusal('unsupported_image');
  }
  const header = await sharp(bytes, { ...reading, limitInputPixels: false })
    .metadata()
    .catch(refuseDamaged);
  if (header.width * header.height > limits.imagePixels) {
    throw new Refusal('too_large', {
      message: `An image has at most ${limits.imagePixels / 1e6} megapixels`,
    });
  }
  return header;
}

/** sharp converts to sRGB and drops all metadata, unless it is told not to. */
function jpegWithin(side: number, bytes: Buffer): Promise<Buffer> {
  return sharp(bytes, reading)
    .flatten({ background: 'white' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .timeout({ seconds: 60 })
    .toBuffer();
}

export async function convert(bytes: Buffer, header: Metadata): Promise<Photo> {
  const readable =
    header.format === 'heif'
      ? await heicToJpeg(bytes, header.icc).catch(refuseDamaged)
      : bytes;
  const full = await jpegWithin(limits.imageSide, readable).catch(
    refuseDamaged,
  );
  return { full, thumb: await jpegWithin(thumbSide, full) };
}
