import { sql } from 'drizzle-orm';
import { accounts } from '../db/schema';

/** An unconfirmed address may be a stranger's. */
export const isMailable = sql`${accounts.emailConfirmed} and ${accounts.deletedAt} is null`;
