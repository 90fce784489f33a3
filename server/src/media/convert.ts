import sharp, { type Metadata, type SharpOptions } from 'sharp';
import { limits } from '@chulgo/domain';
import { Refusal } from '../http/refusal';

export interface Photo {
  full: Buffer;
  thumb: Buffer;
}

/** An image's bytes, or its file's path. */
type Source = Buffer | string;

const thumbSide = 480;

// Some phones write JPEGs that decode well but draw a warning.
const reading: SharpOptions = { failOn: 'error', autoOrient: true };

// Optimised coding gives smaller files, but holds the whole image in memory.
const writing = { quality: 85, optimiseCoding: false };

// No image is opened twice, so the cache would only hold memory.
sharp.cache(false);

export function refuseDamaged(): never {
  throw new Refusal('unsupported_image', {
    message: 'The image is damaged or incomplete',
  });
}

/** Reads the header alone. */
export async function inspect(source: Source): Promise<Metadata> {
  const header = await sharp(source, { ...reading, limitInputPixels: false })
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
function jpegWithin(side: number, source: Source): Promise<Buffer> {
  return sharp(source, reading)
    .flatten({ background: 'white' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg(writing)
    .timeout({ seconds: 60 })
    .toBuffer();
}

export async function convert(source: Source): Promise<Photo> {
  const full = await jpegWithin(limits.imageSide, source).catch(refuseDamaged);
  return { full, thumb: await jpegWithin(thumbSide, full) };
}
