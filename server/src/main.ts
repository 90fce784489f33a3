import { exitWith } from './operatorError';
import { startServer } from './server';
import { readSettings } from './settings';

try {
  const server = await startServer(readSettings(process.env));
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () =>
      server.close().then(() => process.exit(0), exitWith),
    );
  }
} catch (error) {
  exitWith(error);
}
