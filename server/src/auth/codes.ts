import { randomInt, randomUUID } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import * as z from 'zod';
import { idSchema } from '@chulgo/domain';
import { now } from '../db/clock';
import { codes, type CodeUse } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { enqueue } from '../jobs/enqueue';
import { lockAddress, type Holder } from './holder';
import {
  inMinutes,
  quotas,
  requireRoom,
  secondsUntilRoom,
  spend,
} from './quotas';
import { fingerprint } from './tokens';

export const codeMinutes = 10;
const triesPerCode = 5;

export const mailCodeJob = {
  name: 'mailCode',
  payload: z.object({ id: idSchema }),
};

const isFresh = gt(codes.expiresAt, now);

/**
 * Voids the address's code for this use, and queues the mail that brings the
 * next. It does the same work for an address with no account.
 */
export async function orderCode(
  tx: Transaction,
  email: string,
  use: CodeUse,
): Promise<void> {
  const quota = quotas.mailedCodes(email, use);
  const holder = await lockAddress(tx, email);
  await requireRoom(tx, quota);
  const order = {
    id: randomUUID(),
    accountId: holder?.id ?? null,
    hash: null,
    tries: 0,
    expiresAt: inMinutes(codeMinutes),
  };
  await Promise.all([
    tx
      .insert(codes)
      .values({ ...order, key: fingerprint(email, use), use })
      .onConflictDoUpdate({ target: codes.key, set: order }),
    spend(tx, quota),
    enqueue(tx, mailCodeJob, { id: order.id }),
  ]);
}

/** For a new address. A stranger who has used up its mails must not keep it from being taken. */
export async function offerConfirmation(
  tx: Transaction,
  email: string,
): Promise<void> {
  await lockAddress(tx, email);
  if (!(await secondsUntilRoom(tx, quotas.mailedCodes(email, 'confirm')))) {
    await orderCode(tx, email, 'confirm');
  }
}

/** Gives an order its code, unless it has lapsed or a newer one has replaced it. */
export async function makeCode(
  tx: Transaction,
  id: string,
): Promise<string | undefined> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const { rowCount } = await tx
    .update(codes)
    .set({
      hash: fingerprint(id, code),
      tries: 0,
      expiresAt: inMinutes(codeMinutes),
    })
    .where(and(eq(codes.id, id), isFresh));
  return rowCount ? code : undefined;
}

/** Uses up a right code, and gives its account, locked. A wrong one is counted, so commit either way. */
export async function redeemCode(
  tx: Transaction,
  email: string,
  use: CodeUse,
  code: string,
): Promise<Holder | undefined> {
  const quota = quotas.wrongCodes(email, use);
  const holder = await lockAddress(tx, email);
  await requireRoom(tx, quota);
  const [live] = await tx
    .update(codes)
    .set({ tries: sql`${codes.tries} + 1` })
    .where(
      and(
        eq(codes.key, fingerprint(email, use)),
        lt(codes.tries, triesPerCode),
        isFresh,
      ),
    )
    .returning();
  if (!live || live.hash !== fingerprint(live.id, code)) {
    await spend(tx, quota);
    return undefined;
  }
  await tx.delete(codes).where(eq(codes.id, live.id));
  return holder;
}

/** Whenever an account leaves an address, so that no code follows the address to its next holder. */
export function voidCodes(tx: Transaction, accountId: string) {
  return tx.delete(codes).where(eq(codes.accountId, accountId));
}
