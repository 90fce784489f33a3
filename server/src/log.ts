import pino from 'pino';

export interface Log extends pino.Logger {}
/** The class gives Nest a token, so a service can ask for `Log` by type. */
export abstract class Log {}

/**
 * An error's kind and place, without its message: the messages of Drizzle,
 * PostgreSQL and mail servers quote the values that they were given.
 */
function withoutValues(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    stack: error.stack
      ?.replace(error.message, '')
      .split(/\n\s+at /)
      .slice(1),
    cause: error.cause ? withoutValues(error.cause) : undefined,
  };
}

export function createLog(
  level: pino.LevelWithSilent,
  destination: pino.DestinationStream = pino.destination({
    sync: false,
    minLength: 8192,
    periodicFlush: 100,
  }),
): Log {
  return pino({ level, serializers: { err: withoutValues } }, destination);
}
