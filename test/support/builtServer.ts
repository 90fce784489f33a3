import { execFile, spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { setTimeout as sleep } from 'node:timers/promises';
import { createDatabase, dropDatabase } from '../../dev/postgres';
import { startSmtpInbox } from '../../dev/smtpInbox';
import { Database } from '../../server/src/db/database';
import { randomName } from './samples';

export const projectRoot = fileURLToPath(new URL('../..', import.meta.url));

export const run = promisify(execFile);

/** A port below those that the system hands out, so it stays free while its server restarts. */
export async function freePort() {
  const port = randomInt(20_000, 32_000);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch {
    return freePort();
  }
  await once(probe.close(), 'close');
  return port;
}

/** Runs the built admin command, and gives each line that it prints, parsed. */
export async function admin(DATABASE_URL, ...args) {
  const { stdout } = await run(
    process.execPath,
    ['server/dist/admin.js', ...args],
    { cwd: projectRoot, env: { DATABASE_URL } },
  );
  return stdout
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line));
}

/** Starts the built server. It can be stopped, by any signal, and started again on the same port. */
export async function startBuiltServer(env) {
  const port = await freePort();
  let exited;
  const isReady = () =>
    fetch(`${server.url}/health/ready`).then(
      response => response.ok,
      () => false,
    );

  const server = {
    port,
    url: `http://127.0.0.1:${port}`,
    /** Every line of standard output and error, over all starts. */
    logs: [],
    process: undefined,
    async start() {
      const child = spawn(process.execPath, ['server/dist/main.js'], {
        cwd: projectRoot,
        env: { ...env, PORT: String(port) },
      });
      server.process = child;
      let ended = false;
      exited = once(child, 'close').finally(() => (ended = true));
      for (const input of [child.stdout, child.stderr]) {
        createInterface({ input }).on('line', line => server.logs.push(line));
      }
      while (!(await isReady())) {
        if (ended) {
          throw new Error(`No start: ${server.logs.slice(-20).join('\n')}`);
        }
        await sleep(50);
      }
    },
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      server.process.kill(signal);
      return (await exited)[0];
    },
  };
  await server.start();
  return server;
}

/** What built servers share: a migrated database, a media folder and an SMTP inbox. */
export async function createSite(settings = {}) {
  const databaseName = randomName('chulgo_site');
  const inbox = await startSmtpInbox();
  const env = {
    DATABASE_URL: await createDatabase(databaseName),
    DATABASE_POOL_SIZE: '5',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Chulgo <operations@example.com>',
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'chulgo-media-')),
    RATE_LIMIT_PER_MINUTE: '100000',
    ...settings,
  };
  await admin(env.DATABASE_URL, 'migrate');
  const db = new Database(env.DATABASE_URL, 3);
  const servers = [];

  return {
    env,
    db,
    mails: inbox.mails,
    sql: async (text, values = []) => (await db.pool.query(text, values)).rows,
    async startServer(own = {}) {
      const server = await startBuiltServer({ ...env, ...own });
      servers.push(server);
      return server;
    },
    async close() {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      await Promise.all([db.pool.end(), inbox.close()]);
      await rm(env.MEDIA_DIR, { recursive: true, force: true });
      await dropDatabase(databaseName);
    },
  };
}
