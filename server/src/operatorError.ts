/** A problem that the operator can mend. Its message is all that they need to see. */
export class OperatorError extends Error {}

export function exitWith(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
