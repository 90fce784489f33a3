import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { like } from 'drizzle-orm';
import sharp from 'sharp';
import type { MediaKind } from '@chulgo/domain';
import { Database } from '../../server/src/db/database';
import { media } from '../../server/src/db/schema';
import { convert } from '../../server/src/media/convert';
import { PhotoFiles } from '../../server/src/media/photoFiles';
import type { RunningServer } from '../../server/src/server';
import { iso } from './rows';

const kinds = {
  idCard: 'idCard',
  portrait: 'profile',
  carSide: 'delivery',
} satisfies Record<string, MediaKind>;

/** A row for one of the drawings in `dev/photos`. Its hash names the drawing. */
export function drawnPhoto(
  drawing: keyof typeof kinds,
  ownerId: string,
  at: number,
) {
  const id = randomUUID();
  return {
    id,
    ownerId,
    kind: kinds[drawing],
    contentHash: `${drawing}:${id}`,
    attachedAt: iso(at),
    createdAt: iso(at),
  };
}

/** Gives each such row its files, unless it has them. Another clone may have seeded the database. */
export async function writeDrawnPhotos({ app }: Pick<RunningServer, 'app'>) {
  const files = app.get(PhotoFiles);
  for (const drawing of Object.keys(kinds)) {
    const svg = await readFile(
      new URL(`../photos/${drawing}.svg`, import.meta.url),
    );
    const png = await sharp(svg).png().toBuffer();
    const photo = await convert(png);
    const rows = await app.get(Database).system(tx =>
      tx
        .select()
        .from(media)
        .where(like(media.contentHash, `${drawing}:%`)),
    );
    await Promise.all(
      rows.map(row =>
        files.read(row, 'thumb').then(
          present => present.getStream().destroy(),
          () => files.write(row, photo),
        ),
      ),
    );
  }
}
