import type { Command } from 'commander';
import { and, eq, gt, gte, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import { dateSchema, emailSchema, idSchema, kstMidnight } from '@chulgo/domain';
import type { Database } from '../db/database';
import { accounts, auditLog } from '../db/schema';
import { isAnyOf } from '../db/select';
import type { Transaction } from '../db/transaction';
import { OperatorError } from '../operatorError';
import { action, print } from './action';

const filterSchema = z.object({
  since: dateSchema
    .transform(date => new Date(kstMidnight(date)).toISOString())
    .optional(),
  about: z.union([idSchema, emailSchema]).optional(),
});
type Filter = z.infer<typeof filterSchema>;

const subjects = alias(accounts, 'subjects');

/** An address can have several: a removed reviewer's row keeps it. */
async function idsOf(tx: Transaction, about: string): Promise<string[]> {
  if (!about.includes('@')) {
    return [about];
  }
  const holders = await tx
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.email, about));
  if (holders.length === 0) {
    throw new OperatorError(`No account has the address ${about}`);
  }
  return holders.map(holder => holder.id);
}

async function matching(tx: Transaction, { since, about }: Filter) {
  const { createdAt, actorId, subjectId } = auditLog;
  const ids = about ? await idsOf(tx, about) : undefined;
  return and(
    since ? gte(createdAt, since) : undefined,
    ids && or(isAnyOf(actorId, ids), isAnyOf(subjectId, ids)),
  );
}

function selectPage(tx: Transaction, wanted: SQL | undefined, after: number) {
  const { id, createdAt, actorId, subjectId } = auditLog;
  return tx
    .select({
      id,
      at: createdAt,
      actor: sql`case when ${actorId} is null then 'admin command'
        when ${accounts.email} = '' then 'deleted account' else ${accounts.email} end`,
      actorId,
      action: auditLog.action,
      subject: sql`nullif(${subjects.email}, '')`,
      subjectId,
    })
    .from(auditLog)
    .leftJoin(accounts, eq(accounts.id, actorId))
    .leftJoin(subjects, eq(subjects.id, subjectId))
    .where(and(gt(id, after), wanted))
    .orderBy(id)
    .limit(5_000);
}

async function printLog(db: Database, filter: Filter): Promise<void> {
  const wanted = await db.system(tx => matching(tx, filter));
  let next: number | undefined = 0;
  while (next !== undefined) {
    const after: number = next;
    const page = await db.system(tx => selectPage(tx, wanted, after));
    page.forEach(print);
    next = page.at(-1)?.id;
  }
}

export function addAuditCommand(program: Command): void {
  program
    .command('audit-log')
    .description('print the audit log, oldest first')
    .option('--since <date>', 'YYYY-MM-DD, in KST')
    .option(
      '--about <who>',
      "an account's address, or the id of an account, deal or partner",
    )
    .action(action(filterSchema, printLog));
}
