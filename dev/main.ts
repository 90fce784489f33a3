import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { exitWith, OperatorError } from '../server/src/operatorError';
import { startServer } from '../server/src/server';
import { readSettings, type Settings } from '../server/src/settings';
import { databaseUrl } from './postgres';
import { writeDrawnPhotos } from './seed/photos';
import { databaseNameOf, prepareDatabase } from './seed/prepareDatabase';
import { startSmtpInbox } from './smtpInbox';
import { devRoutes } from './vite/devRoutes';
import { phoneNetwork } from './vite/phoneNetwork';
import { startPage } from './vite/startPage';

/** Checked before the database is touched, since the usual cause is a run that still uses it. */
async function assertPortIsFree({ HOST, PORT }: Settings) {
  const probe = createServer().listen(PORT, HOST);
  await once(probe, 'listening').catch(() => {
    throw new OperatorError(
      `Port ${PORT} is not free: stop the program that uses it, or set PORT to another`,
    );
  });
  await once(probe.close(), 'close');
}

async function start() {
  const inbox = await startSmtpInbox();
  const settings = readSettings({
    LOG_LEVEL: 'error',
    SUPPORT_EMAIL: 'operations@chulgo.example',
    ...process.env,
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Chulgo <operations@chulgo.example>',
    MEDIA_DIR: join(
      import.meta.dirname,
      '../.cache/media',
      databaseNameOf(databaseUrl),
    ),
  });
  await assertPortIsFree(settings);
  const simulator = await prepareDatabase(databaseUrl);
  const api = await startServer(settings);
  await writeDrawnPhotos(api);
  const page = await startPage([
    phoneNetwork(() => api.url),
    devRoutes(api, simulator, inbox.mails),
  ]);

  console.log(`Chulgo is running at ${page.url} (Ctrl-C stops it)`);

  // npm passes on the terminal's signal, so it can come twice.
  await new Promise(stop => process.on('SIGINT', stop).on('SIGTERM', stop));
  await page.close();
  await api.close();
  await inbox.close();
}

await start().then(() => process.exit(0), exitWith);
