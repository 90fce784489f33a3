// @ts-check
// A program: HEIC on standard input, a JPEG of at most the given side on standard output.
// The decoder is slow WebAssembly that never gives memory back, so each photo gets a process.
// It is JavaScript because Node runs it as it stands, also when the server runs from source.
import { constants, setPriority } from 'node:os';
import { buffer } from 'node:stream/consumers';
import decode from 'heic-decode';
import sharp from 'sharp';

setPriority(constants.priority.PRIORITY_LOW);

const side = Number(process.argv[2]);
const { data, width, height } = await decode({
  buffer: await buffer(process.stdin),
});
process.stdout.write(
  await sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: 'white' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer(),
);
