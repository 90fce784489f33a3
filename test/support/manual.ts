import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { projectRoot, run } from './builtServer';

/** The shell blocks of a page under docs/, from a heading on. */
export function commandsIn(page, heading = '') {
  const text = readFileSync(join(projectRoot, 'docs', page), 'utf8');
  const blocks = text
    .slice(text.indexOf(`# ${heading}`))
    .matchAll(/^```sh\n(.*?)^```/gms);
  return Array.from(blocks, ([, commands]) => commands);
}

/** Runs a block as a reader would, and gives what it prints. */
export async function follow(commands, variables, cwd = projectRoot) {
  const env = { PATH: process.env.PATH, ...variables };
  return (await run('sh', ['-euc', commands], { cwd, env })).stdout;
}
