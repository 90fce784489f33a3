import { auditLog, callerId } from '../db/schema';
import type { Transaction } from '../db/transaction';

type Action = (typeof auditLog.$inferInsert)['action'];

/** Records the caller's action in the transaction that performs it. */
export function audit(tx: Transaction, action: Action, subjectId: string) {
  return tx.insert(auditLog).values({ actorId: callerId, action, subjectId });
}
