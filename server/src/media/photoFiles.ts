import {
  access,
  constants,
  mkdir,
  open,
  rm,
  writeFile,
} from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable, StreamableFile, type OnModuleInit } from '@nestjs/common';
import { OperatorError } from '../operatorError';
import { Settings } from '../settings';
import type { Photo } from './convert';

interface Place {
  id: string;
  ownerId: string;
}

const sizes = ['full', 'thumb'] as const;

// A repeated upload writes the same bytes again, and must not empty the file first.
const overwriteInPlace = constants.O_WRONLY + constants.O_CREAT;

/** A new file's name is durable only once its folder is. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform !== 'win32') {
    const folder = await open(path);
    await folder.sync().finally(() => folder.close());
  }
}

/** `MEDIA_DIR`, with a folder for each account. */
@Injectable()
export class PhotoFiles implements OnModuleInit {
  private readonly root: string;

  constructor(settings: Settings) {
    this.root = settings.MEDIA_DIR;
  }

  async onModuleInit(): Promise<void> {
    try {
      await mkdir(this.root, { recursive: true, mode: 0o750 });
      await access(this.root, constants.W_OK);
    } catch (error) {
      throw new OperatorError(`MEDIA_DIR must be a writable folder: ${error}`);
    }
  }

  /** Once this returns, the photo survives a power cut. */
  async write(place: Place, photo: Photo): Promise<void> {
    const folder = join(this.root, place.ownerId);
    await mkdir(folder, { recursive: true, mode: 0o750 });
    for (const size of sizes) {
      await writeFile(this.pathOf(place, size), photo[size], {
        flag: overwriteInPlace,
        mode: 0o640,
        flush: true,
      });
    }
    await Promise.all([folder, this.root].map(flushFolder));
  }

  async read(place: Place, size: keyof Photo): Promise<StreamableFile> {
    const file = await open(this.pathOf(place, size));
    const { size: length } = await file.stat();
    return new StreamableFile(file.createReadStream(), {
      type: 'image/jpeg',
      length,
    });
  }

  async remove(place: Place): Promise<void> {
    for (const size of sizes) {
      await rm(this.pathOf(place, size), { force: true });
    }
  }

  private pathOf({ id, ownerId }: Place, size: keyof Photo): string {
    return join(this.root, ownerId, `${id}.${size}.jpg`);
  }
}
