import { readFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { mediaIdOf } from '@chulgo/domain';
import { ok } from './client';

export const red = [220, 40, 40];
export const blue = [40, 80, 200];

/** Red on the left and blue on the right. */
export const redAndBlue = (width = 128, height = 64) =>
  sharp(
    Buffer.from(`<svg width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="rgb(${blue})"/>
      <rect width="50%" height="100%" fill="rgb(${red})"/>
    </svg>`),
  );

/** `redAndBlue` in Display P3, encoded by libheif's `heif-enc`, since sharp can't write HEIC. */
export const heic = readFileSync(new URL('./redAndBlue.heic', import.meta.url));

/** Whatever the bytes are, they are sent as a JPEG. */
export function tryUpload(client, bytes, query = 'kind=delivery') {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpg' }), 'photo.jpg');
  return client.post(`/media?${query}`, form);
}

export async function uploadPhoto(client, kind = 'delivery') {
  const bytes = await redAndBlue().jpeg().toBuffer();
  const { path } = await ok(tryUpload(client, bytes, `kind=${kind}`));
  return { path, id: mediaIdOf(path) };
}

/** The names in a server's media folder that belong to a photo. */
export async function filesOf({ env }, { id }) {
  const names = await readdir(env.MEDIA_DIR, { recursive: true });
  return names.filter(name => name.includes(id));
}
