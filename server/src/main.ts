import { setTimeout as sleep } from 'node:timers/promises';
import { exitWith } from './operatorError';
import { startServer } from './server';
import { readSettings } from './settings';

// A stalled call must not hold up a restart. What is cut off is rolled back or retried, as after a crash.
const shutdownMs = 25_000;

try {
  const server = await startServer(readSettings(process.env));
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () =>
      Promise.race([server.close(), sleep(shutdownMs)]).then(
        () => process.exit(0),
        exitWith,
      ),
    );
  }
} catch (error) {
  exitWith(error);
}
