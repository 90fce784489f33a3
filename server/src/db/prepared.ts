import { Transaction } from './transaction';

let running: Transaction | undefined;

const relay = new Transaction((query, values) => {
  if (!running) {
    throw new Error('A prepared query ran outside its transaction');
  }
  return running.send(query, values);
});

interface Statement<Result> {
  execute(values?: Record<string, unknown>): Promise<Result>;
}

/**
 * Builds a query's SQL once instead of on every call, which is most of what
 * Drizzle costs. Mark its values with `sql.placeholder`.
 */
export function prepared<Result>(
  build: (db: Transaction) => { prepare(name: string): Statement<Result> },
) {
  const statement = build(relay).prepare('');
  return (
    tx: Transaction,
    values?: Record<string, unknown>,
  ): Promise<Result> => {
    running = tx;
    try {
      return statement.execute(values);
    } finally {
      running = undefined;
    }
  };
}
