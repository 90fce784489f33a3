import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { limits } from '@chulgo/domain';

const program = fileURLToPath(new URL('./heicToJpeg.js', import.meta.url));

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

/** sharp reads a HEIC's header, colour profile included, but can't decode its pixels. */
export async function heicToJpeg(
  heic: Buffer,
  profile?: Buffer,
): Promise<Buffer> {
  const converting = promisify(execFile)(
    process.execPath,
    [program, String(limits.imageSide)],
    { encoding: 'buffer', maxBuffer: Infinity, timeout: 90_000 },
  );
  // If the program ends before it has read everything, its exit code says so.
  converting.child.stdin?.on('error', () => {}).end(heic);
  const { stdout } = await converting;
  return profile ? tagged(stdout, profile) : stdout;
}
