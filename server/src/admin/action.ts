import type * as z from 'zod';
import { fieldErrorsOf } from '@chulgo/domain';
import { Database } from '../db/database';
import { assertMigrated } from '../db/migrate';
import { OperatorError } from '../operatorError';
import { readDatabaseUrl } from '../settings';

/** All output is JSON, one value a line. */
export function print(value: object): void {
  console.log(JSON.stringify(value));
}

/** A command's action. Its options are read by the rules that the API uses. */
export function action<Options>(
  schema: z.ZodType<Options>,
  work: (db: Database, options: Options) => Promise<unknown>,
) {
  return async (given: unknown): Promise<void> => {
    const options = schema.safeParse(given);
    if (!options.success) {
      const problems = Object.keys(fieldErrorsOf(options.error)).map(
        name => `--${name} is not valid. See --help`,
      );
      throw new OperatorError(problems.join('\n'));
    }
    const url = readDatabaseUrl(process.env);
    await assertMigrated(url);
    const db = new Database(url);
    await work(db, options.data).finally(() => db.pool.end());
  };
}
