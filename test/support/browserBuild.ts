import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '../../dev/vite/builtApp';
import { findChromium } from '../../dev/chromium';
import { randomName } from './samples';

/** Vitest's global set-up: builds the app once for all browser tests of a run. */
export default async function setup(project) {
  const chromiumPath = findChromium();
  if (!chromiumPath) {
    console.error(
      'Chromium was not found: put it on PATH, or set CHROMIUM_PATH to a Chromium or Chrome program.',
    );
    // Undoes the set-ups that ran before this one.
    await project.vitest.close();
    process.exit(1);
  }

  const outDir = join(tmpdir(), randomName('chulgo_browser'));
  await buildApp(outDir);
  project.provide('browser', { chromiumPath, outDir });
  return () => rm(outDir, { recursive: true });
}
