import { sql, type Placeholder } from 'drizzle-orm';
import { Transaction } from './transaction';

type Values = Record<string, unknown>;

interface Preparable<Result> {
  prepare(name: string): { execute(values?: Values): Promise<Result> };
}

let running: Transaction | undefined;

const relay = new Transaction((query, values) => {
  if (!running) {
    throw new Error('A prepared query ran outside its transaction');
  }
  return running.send(query, values);
});

/**
 * Builds a query's SQL once instead of on every call, which is most of what
 * Drizzle costs. Mark its values with `sql.placeholder`. It is sent when it is
 * called, so it goes ahead of plain queries that wait in the same `Promise.all`.
 */
export function prepared<Result>(
  build: (db: Transaction) => Preparable<Result>,
) {
  const statement = build(relay).prepare('');
  return (tx: Transaction, values?: Values): Promise<Result> => {
    running = tx;
    try {
      return statement.execute(values);
    } finally {
      running = undefined;
    }
  };
}

/** A placeholder for each value that is not `undefined`. */
export type Given<Name extends string> = Partial<Record<Name, Placeholder>>;

export function givenOf<Name extends string>(values: Record<Name, unknown>) {
  const given: Given<Name> = {};
  for (const name in values) {
    if (values[name] !== undefined) {
      given[name] = sql.placeholder(name);
    }
  }
  return given;
}

/** An empty list is a filter that is not in use. */
export const unlessEmpty = (list?: string[]) =>
  list?.length ? list : undefined;

/** For a query with optional parts: prepares one statement for each set of values that is given. */
export function preparedByShape<Name extends string, Result>(
  build: (db: Transaction, given: Given<Name>) => Preparable<Result>,
) {
  const statements = new Map<string, ReturnType<typeof prepared<Result>>>();
  return (tx: Transaction, values: Record<Name, unknown>): Promise<Result> => {
    const given = givenOf(values);
    const shape = Object.keys(given).join();
    const run = statements.get(shape) ?? prepared(db => build(db, given));
    statements.set(shape, run);
    return run(tx, values);
  };
}
