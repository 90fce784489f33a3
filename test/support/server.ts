import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, inject, vi } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/postgres';
import { startSmtpInbox } from '../../dev/smtpInbox';
import { Database } from '../../server/src/db/database';
import { createLog } from '../../server/src/log';
import { startServer } from '../../server/src/server';
import { readSettings } from '../../server/src/settings';
import { actorsOf } from './actors';
import { randomName } from './samples';

/** Gives a test file a server of its own, with a new database, media folder and SMTP inbox. */
export function useServer(settings = {}) {
  const databaseName = randomName('chulgo_test');
  const taken = new Set();
  let inbox;
  let running;

  const server = {
    url: '',
    /** The settings, as environment variables. */
    env: undefined,
    app: undefined,
    db: undefined,
    mails: [],
    logs: [],
    /** Runs SQL as the database's owner, and gives the rows. */
    sql: async (text, values = []) =>
      (await server.db.pool.query(text, values)).rows,
    /** Waits for the next mail to an address. Each mail is given once. */
    nextMail: (address, pattern = /./) =>
      vi.waitUntil(
        () => {
          const mail = server.mails.find(
            each =>
              !taken.has(each) &&
              each.to.includes(address) &&
              pattern.test(each.text),
          );
          taken.add(mail);
          return mail;
        },
        { timeout: 20_000, interval: 25 },
      ),
    nextCode: async address =>
      (await server.nextMail(address, /\d{6}/)).text.match(/\d{6}/)[0],
  };

  beforeAll(async () => {
    inbox = await startSmtpInbox(0, server.mails);
    server.env = {
      DATABASE_URL: await createDatabase(
        databaseName,
        inject('templateDatabase'),
      ),
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Chulgo <operations@example.com>',
      MEDIA_DIR: await mkdtemp(join(tmpdir(), 'chulgo-media-')),
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: '100000',
      ...settings,
    };
    const log = createLog('info', { write: line => server.logs.push(line) });
    running = await startServer(readSettings(server.env), log);
    server.url = running.url;
    server.app = running.app;
    server.db = new Database(server.env.DATABASE_URL, 3);
  });

  afterAll(async () => {
    for (const line of server.logs.filter(each =>
      each.includes('"msg":"internal"'),
    )) {
      console.error(line);
    }
    await running?.close();
    await Promise.all([server.db?.pool.end(), inbox.close()]);
    await rm(server.env.MEDIA_DIR, { recursive: true, force: true });
    await dropDatabase(databaseName);
  });

  return Object.assign(server, actorsOf(server));
}
