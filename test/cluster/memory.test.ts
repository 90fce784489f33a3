import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { limits } from '@chulgo/domain';
import { actorsOf } from '../support/actors';
import { createSite, run } from '../support/builtServer';
import { outcome } from '../support/client';
import { redAndBlue, tryUpload } from '../support/photos';

/** 8,000 pixels a side, encoded by libheif's `heif-enc`. */
const largestHeic = readFileSync(new URL('./mostPixels.heic', import.meta.url));

let site;
let server;
let actors;

beforeAll(async () => {
  site = await createSite();
  server = await site.startServer();
  actors = actorsOf({ url: server.url, db: site.db });
});

afterAll(() => site?.close());

/** The most that the server and its photo process held together while `work` ran. */
async function peakBytesDuring(work) {
  const pid = String(server.process.pid);
  let [peak, running] = [0, true];
  const stop = () => (running = false);
  work.then(stop, stop);
  while (running) {
    const { stdout } = await run('ps', [
      '-o',
      'rss=',
      '-p',
      pid,
      '--ppid',
      pid,
    ]);
    const kilobytes = stdout.match(/\d+/g).map(Number);
    peak = Math.max(peak, kilobytes.reduce((a, b) => a + b) * 1024);
  }
  return peak;
}

test('twenty of the largest uploads, among calls past the limits, stay within 1 GB', async () => {
  const [dealer, careless] = [await actors.dealer(), await actors.dealer()];
  const request = await (await actors.partner()).request();
  const [jpeg, progressive, png] = await Promise.all([
    redAndBlue(4032, 3024).jpeg().toBuffer(),
    redAndBlue(8000, 8000).jpeg({ progressive: true }).toBuffer(),
    redAndBlue(8000, 8000).png().toBuffer(),
  ]);
  const largest = [largestHeic, progressive, png, largestHeic]
    .concat(Array(16).fill(jpeg))
    .map(bytes =>
      Buffer.concat([bytes], bytes === jpeg ? limits.imageBytes : undefined),
    );
  const tooLarge = Buffer.concat([jpeg], limits.imageBytes * 2);
  const comment = 'x'.repeat(limits.bodyBytes * 10);

  const uploads = Promise.all(
    largest.map(bytes => outcome(tryUpload(dealer, bytes))),
  );
  const peak = peakBytesDuring(uploads);
  const refusals = Promise.all(
    Array.from({ length: 10 }, () => [
      outcome(tryUpload(careless, tooLarge)),
      outcome(careless.put(`/requests/${request.id}/bid`, { comment })),
    ]).flat(),
  );

  expect(await Promise.race([uploads, refusals])).toEqual(
    Array(20).fill('413 too_large'),
  );
  expect(await Promise.race([uploads, dealer.bid(request)])).toMatchObject({
    status: 'submitted',
  });
  expect(await uploads).toEqual(Array(20).fill('201'));
  console.info(`Peak memory: ${Math.round((await peak) / 2 ** 20)} MB`);
  expect(await peak).toBeLessThan(2 ** 30);
});
