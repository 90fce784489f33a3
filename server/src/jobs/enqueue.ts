import { sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Transaction } from '../db/transaction';

/** A kind of job. Its payload holds ids, never private data. */
export interface Job<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
}

/** Each job runs at least once, on some server, if the transaction commits. */
export function enqueue<Payload>(
  tx: Transaction,
  job: Job<Payload>,
  ...payloads: Payload[]
) {
  return tx.execute(
    sql`select app.enqueue(${
      job.name
    }, value) from json_array_elements(${JSON.stringify(payloads)}::json)`,
  );
}
