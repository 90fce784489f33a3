import { execFile, type ExecFileException } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { Metadata } from 'sharp';
import { limits } from '@chulgo/domain';
import { Refusal } from '../http/refusal';
import { refuseDamaged } from './convert';

const program = fileURLToPath(new URL('./shrink.js', import.meta.url));

const maxSegmentBytes = 0xffff;

/** Names the colours that a JPEG's pixels are in. sharp can only convert to a profile, not assign one. */
function tagged(jpeg: Buffer, profile: Buffer): Buffer {
  const head = Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1');
  const length = head.length - 2 + profile.length;
  if (length > maxSegmentBytes) {
    return jpeg;
  }
  head.writeUInt16BE(length, 2);
  return Buffer.concat([jpeg.subarray(0, 2), head, profile, jpeg.subarray(2)]);
}

function refuse({ code }: ExecFileException): never {
  if (code === 1) {
    refuseDamaged();
  }
  // It was killed or never started, which says nothing about the photo.
  throw new Refusal('unavailable');
}

/** Scales an image down in a process of its own, which yields to the server and gives all its memory back. */
export async function shrinkApart(
  path: string,
  { format, icc }: Metadata,
): Promise<Buffer> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [program, path, format, String(limits.imageSide)],
    { encoding: 'buffer', maxBuffer: Infinity, timeout: 90_000 },
  ).catch(refuse);
  return format === 'heif' && icc ? tagged(stdout, icc) : stdout;
}
