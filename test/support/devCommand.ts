import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { vi } from 'vitest';

/** Runs what `npm run dev` runs, with the API on a free port unless `settings` name one. */
export function runDev(settings) {
  const child = spawn(
    process.execPath,
    ['--import', './dev/typescript.js', 'dev/main.ts'],
    {
      env: { ...process.env, NODE_ENV: undefined, PORT: '0', ...settings },
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const ended = once(child, 'close').then(([code]) => ({
    code,
    lines: output.trimEnd().split('\n'),
  }));

  function printedAddress() {
    if (child.exitCode !== null) {
      throw new Error(`npm run dev stopped: ${output}`);
    }
    return output.match(/running at (\S+)/)?.[1];
  }

  return {
    ended,
    address: () => vi.waitUntil(printedAddress, { timeout: 110_000 }),
    interrupt() {
      child.kill('SIGINT');
      return ended;
    },
  };
}
