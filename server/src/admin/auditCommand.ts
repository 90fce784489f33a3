import type { Command } from 'commander';
import { and, eq, gt, gte, or, sql } from 'drizzle-orm';
import * as z from 'zod';
import { dateSchema, idSchema, kstMidnight } from '@chulgo/domain';
import type { Database } from '../db/database';
import { accounts, auditLog } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { action, print } from './action';

const filterSchema = z.object({
  since: dateSchema
    .transform(date => new Date(kstMidnight(date)).toISOString())
    .optional(),
  about: idSchema.optional(),
});
type Filter = z.infer<typeof filterSchema>;

function selectPage(tx: Transaction, { since, about }: Filter, after: number) {
  const { id, createdAt, actorId, subjectId } = auditLog;
  return tx
    .select({
      id,
      at: createdAt,
      actor: sql`coalesce(${accounts.email}, 'admin command')`,
      actorId,
      action: auditLog.action,
      subjectId,
    })
    .from(auditLog)
    .leftJoin(accounts, eq(accounts.id, actorId))
    .where(
      and(
        gt(id, after),
        since ? gte(createdAt, since) : undefined,
        about ? or(eq(actorId, about), eq(subjectId, about)) : undefined,
      ),
    )
    .orderBy(id)
    .limit(5_000);
}

async function printLog(db: Database, filter: Filter): Promise<void> {
  let next: number | undefined = 0;
  while (next !== undefined) {
    const after: number = next;
    const page = await db.system(tx => selectPage(tx, filter, after));
    page.forEach(print);
    next = page.at(-1)?.id;
  }
}

export function addAuditCommand(program: Command): void {
  program
    .command('audit-log')
    .description('print the audit log, oldest first')
    .option('--since <date>', 'YYYY-MM-DD, in KST')
    .option('--about <id>', 'an account, deal or partner')
    .action(action(filterSchema, printLog));
}
