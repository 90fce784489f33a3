import { sql } from 'drizzle-orm';
import { bigint, customType, uuid } from 'drizzle-orm/pg-core';

/** An instant as the API sends it. Milliseconds, so that a cursor holds it exactly. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

export const id = () =>
  uuid()
    .primaryKey()
    .default(sql`app.new_id()`);

export const stamp = () =>
  instant()
    .notNull()
    .default(sql`now()`);

export const won = () => bigint({ mode: 'number' });
