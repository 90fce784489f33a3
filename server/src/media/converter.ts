import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { Injectable } from '@nestjs/common';
import { fileTypeFromBuffer } from 'file-type';
import PQueue from 'p-queue';
import type { Metadata } from 'sharp';
import { limits } from '@chulgo/domain';
import { Refusal } from '../http/refusal';
import { onSpareCore } from '../spareCores';
import { convert, inspect, type Photo } from './convert';
import { shrinkApart } from './shrinkApart';
import type { Upload } from './upload';

const acceptedType = /^image\/(jpeg|a?png|webp|hei[cf](-sequence)?)$/;

/** Other formats that sharp knows, such as SVG, must never reach it. */
async function checkSignature(path: string): Promise<void> {
  const start = await buffer(createReadStream(path, { end: 4095 }));
  const type = await fileTypeFromBuffer(start).catch(() => undefined);
  if (!acceptedType.test(type?.mime ?? '')) {
    throw new Refusal('unsupported_image');
  }
}

/** A plain JPEG of any size is read a few lines at a time. Other kinds may be held whole. */
function isHeavy({ format, isProgressive, width, height }: Metadata): boolean {
  const streams = format === 'jpeg' && !isProgressive;
  return (
    format === 'heif' || (!streams && width * height > limits.imageSide ** 2)
  );
}

/**
 * Converts photos in turn. A heavy one can take seconds and hundreds
 * of megabytes, so those go one by one, and hold up only each other.
 */
@Injectable()
export class Converter {
  // Photos wait here rather than for the core, so a sign-in is never behind all of them.
  private readonly light = new PQueue({ concurrency: onSpareCore.concurrency });
  private readonly heavy = new PQueue({ concurrency: 1 });

  get waiting(): number {
    return this.light.size + this.heavy.size;
  }

  async convert(upload: Upload): Promise<Photo> {
    const { path } = upload;
    await checkSignature(path);
    const header = await inspect(path);
    return isHeavy(header)
      ? this.inTurn(this.heavy, upload, () =>
          shrinkApart(path, header).then(convert),
        )
      : this.inTurn(this.light, upload, () => onSpareCore(convert, path));
  }

  private inTurn(
    lane: PQueue,
    { isGivenUp }: Upload,
    work: () => Promise<Photo>,
  ): Promise<Photo> {
    const busy = new Refusal('unavailable', {
      message: 'Too many photos are waiting. Try again shortly',
      retryAfterSeconds: 10,
    });
    if (lane.size >= limits.waitingUploads) {
      throw busy;
    }
    return lane.add(() => (isGivenUp() ? Promise.reject(busy) : work()));
  }
}
