import pg from 'pg';
import { isErrorCode, type ErrorCode } from '@chulgo/domain';

export class ConnectionLost extends Error {
  constructor(cause: unknown) {
    super('The database did not answer', { cause });
  }
}

export function isFromDatabase(error: unknown): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError;
}

/** Drizzle wraps the driver's errors. */
function driverErrorOf(
  error: unknown,
): pg.DatabaseError | ConnectionLost | undefined {
  if (isFromDatabase(error) || error instanceof ConnectionLost) {
    return error;
  }
  return error instanceof Error ? driverErrorOf(error.cause) : undefined;
}

const raisedByAppRefuse = 'CH001';
// Lost connections, read-only standbys, idle and statement timeouts, deadlocks, lack of resources, shutdowns.
const passingTrouble = /^(08|25006|25P03|40|53|55|57|58)/;

/** The API's code for a database error, unless the error is a fault of ours. */
export function errorCodeOf(error: unknown): ErrorCode | undefined {
  const cause = driverErrorOf(error);
  if (
    cause instanceof ConnectionLost ||
    passingTrouble.test(cause?.code ?? '')
  ) {
    return 'unavailable';
  }
  return cause?.code === raisedByAppRefuse && isErrorCode(cause.message)
    ? cause.message
    : undefined;
}
