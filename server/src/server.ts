import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module';
import { assertMigrated } from './db/migrate';
import { createAdapter } from './http/adapter';
import { OpenApiController } from './http/openApi.controller';
import { createLog, type Log } from './log';
import { OperatorError } from './operatorError';
import type { Settings } from './settings';

export interface RunningServer {
  url: string;
  app: NestFastifyApplication;
  /** Closes streams, lets calls and jobs in flight finish, then lets go of the database. */
  close(): Promise<void>;
}

/** Production, development and tests all start the server here. */
export async function startServer(
  settings: Settings,
  log: Log = createLog(settings.LOG_LEVEL),
): Promise<RunningServer> {
  await assertMigrated(settings.DATABASE_URL);
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.using(settings, log),
    createAdapter(settings, log),
    { logger: false, bodyParser: false, abortOnError: false },
  );
  app.get(OpenApiController).describe(app);
  await app.init();
  try {
    await app.listen({
      host: settings.HOST,
      port: settings.PORT,
      backlog: 4096,
    });
  } catch (error) {
    await app.close();
    throw new OperatorError(`Cannot listen on HOST and PORT: ${error}`, {
      cause: error,
    });
  }
  return { url: await app.getUrl(), app, close: () => app.close() };
}
