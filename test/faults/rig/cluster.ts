import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chown, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { vi } from 'vitest';
import { maintain } from '../../../dev/postgres';
import { freePort, run } from '../../support/builtServer';
import { randomPassword } from '../../support/samples';

const debianFolder = '/usr/lib/postgresql';

const outputOf = async (program, ...args) =>
  (await run(program, args)).stdout.trim();

async function findPrograms() {
  const versions = await readdir(debianFolder).catch(() => []);
  const found = [
    await outputOf('pg_config', '--bindir').catch(() => ''),
    ...versions.reverse().map(version => join(debianFolder, version, 'bin')),
  ].find(folder => existsSync(join(folder, 'initdb')));
  if (!found) {
    throw new Error('No initdb: put PostgreSQL’s pg_config on the PATH');
  }
  return found;
}

/** PostgreSQL refuses to run as root. */
async function ownerFor(folder) {
  if (process.getuid() !== 0) {
    return {};
  }
  const uid = Number(await outputOf('id', '-u', 'postgres'));
  const gid = Number(await outputOf('id', '-g', 'postgres'));
  await chown(folder, uid, gid);
  return { uid, gid };
}

/** A PostgreSQL cluster in a temporary folder, which nothing else uses and so may be crashed. */
export async function startCluster() {
  const programs = await findPrograms();
  const cwd = await mkdtemp(join(tmpdir(), 'chulgo-cluster-'));
  const options = { cwd, ...(await ownerFor(cwd)) };
  const password = randomPassword();
  await writeFile(join(cwd, 'password'), password);
  await run(
    join(programs, 'initdb'),
    '-D data -U owner -A scram-sha-256 --pwfile password --no-locale --no-sync'.split(
      ' ',
    ),
    options,
  );
  const port = await freePort();
  const url = `postgres://owner:${password}@127.0.0.1:${port}/postgres`;
  let postmaster, exited;

  async function start() {
    postmaster = spawn(
      join(programs, 'postgres'),
      ['-D', 'data', '-h', '127.0.0.1', '-p', `${port}`, '-k', '', '-N', '200'],
      { ...options, stdio: 'ignore' },
    );
    exited = once(postmaster, 'exit');
    await vi.waitFor(() => maintain('select', [], url), { timeout: 120_000 });
  }

  /** Every process quits at once, with no checkpoint, so the next start must replay the log. */
  async function crash() {
    postmaster.kill('SIGQUIT');
    await exited;
  }

  await start();
  return {
    url,
    start,
    crash,
    async close() {
      await crash();
      await rm(cwd, { recursive: true });
    },
  };
}
