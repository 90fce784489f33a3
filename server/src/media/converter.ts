import { Injectable } from '@nestjs/common';
import PQueue from 'p-queue';
import { limits } from '@chulgo/domain';
import { Refusal } from '../http/refusal';
import { convert, inspect, type Photo } from './convert';
import type { Upload } from './upload';

/**
 * Converts a few photos at a time. What the app has scaled down goes in the
 * light lane. A camera's original can take hundreds of megabytes, so those go
 * one by one, and hold up only each other.
 */
@Injectable()
export class Converter {
  private readonly light = new PQueue({ concurrency: 2 });
  private readonly heavy = new PQueue({ concurrency: 1 });

  get waiting(): number {
    return this.light.size + this.heavy.size;
  }

  async convert(upload: Upload): Promise<Photo> {
    const header = await this.inTurn(this.light, upload, inspect);
    const isHeavy =
      header.format === 'heif' ||
      header.width * header.height > limits.imageSide ** 2;
    return this.inTurn(isHeavy ? this.heavy : this.light, upload, bytes =>
      convert(bytes, header),
    );
  }

  private inTurn<Result>(
    lane: PQueue,
    upload: Upload,
    work: (bytes: Buffer) => Promise<Result>,
  ): Promise<Result> {
    if (lane.size >= limits.waitingUploads) {
      throw new Refusal('unavailable', {
        message: 'Too many photos are waiting. Try again shortly',
        retryAfterSeconds: 10,
      });
    }
    return lane.add(async () => work(await upload.read()));
  }
}
