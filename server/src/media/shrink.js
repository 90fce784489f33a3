// @ts-check
// A program that writes an image, as a JPEG of at most the given side, to standard output.
// It is JavaScript because Node runs it as it stands, also when the server runs from source.
import { readFile } from 'node:fs/promises';
import { constants, getPriority, setPriority } from 'node:os';
import sharp from 'sharp';

const [path = '', format, side] = process.argv.slice(2);

/** sharp can't decode HEIC, but reads the pixels where libheif leaves them, with no copy. */
async function openHeic() {
  const heif = (await import('libheif-js/wasm-bundle.js')).default;
  const context = heif.heif_context_alloc();
  heif.heif_context_read_from_memory(context, await readFile(path));
  const { channels } = await heif.heif_js_decode_image2(
    heif.heif_js_context_get_primary_image_handle(context),
    heif.heif_colorspace.heif_colorspace_RGB,
    heif.heif_chroma.heif_chroma_interleaved_RGBA,
  );
  const [{ data, stride, width, height }] = channels;
  return sharp(data, {
    raw: { width: stride / 4, height, channels: 4 },
  }).extract({ left: 0, top: 0, width, height });
}

setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

const image =
  format === 'heif'
    ? await openHeic()
    : sharp(path, { failOn: 'error', autoOrient: true });

process.stdout.write(
  await image
    .flatten({ background: 'white' })
    .resize(Number(side), Number(side), {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer(),
);
