import { eq } from 'drizzle-orm';
import { lockAddress, type Holder } from '../auth/holder';
import { moveAddress } from '../auth/moveAddress';
import { endSessions } from '../auth/sessions';
import { audit } from '../audit/audit';
import { accounts } from '../db/schema';
import { only } from '../db/select';
import type { Transaction } from '../db/transaction';
import { OperatorError } from '../operatorError';
import { eraseAccount } from './eraseAccount';

const taken = (email: string) =>
  new OperatorError(`${email} already has an account`);

async function lockExisting(
  tx: Transaction,
  email: string,
  role: Holder['role'],
): Promise<string> {
  const holder = await lockAddress(tx, email);
  if (holder?.role !== role) {
    throw new OperatorError(`No ${role} has the address ${email}`);
  }
  return holder.id;
}

/** The reviewer has no password until they set one through the reset flow. */
export async function addReviewer(
  tx: Transaction,
  { email, name }: { email: string; name: string },
): Promise<void> {
  if (await lockAddress(tx, email)) {
    throw taken(email);
  }
  const { id } = only(
    await tx
      .insert(accounts)
      .values({
        email,
        name,
        role: 'reviewer',
        status: 'approved',
        emailConfirmed: true,
      })
      .returning({ id: accounts.id }),
  );
  await audit(tx, 'addReviewer', id);
}

export async function removeReviewer(
  tx: Transaction,
  email: string,
): Promise<void> {
  const id = await lockExisting(tx, email, 'reviewer');
  const isTheirs = eq(accounts.id, id);
  const { name } = only(
    await tx.select({ name: accounts.name }).from(accounts).where(isTheirs),
  );
  await eraseAccount(tx, id);
  // The audit log must still tell who made their decisions.
  await tx.update(accounts).set({ name, email }).where(isTheirs);
  await audit(tx, 'removeReviewer', id);
}

/** The operator vouches for the new address, so the dealer can reset the password through it. */
export async function correctEmail(
  tx: Transaction,
  from: string,
  to: string,
): Promise<void> {
  const id = await lockExisting(tx, from, 'dealer');
  if (!(await moveAddress(tx, id, { email: to, emailConfirmed: true }))) {
    throw taken(to);
  }
  await endSessions(tx, id);
  await audit(tx, 'correctEmail', id);
}
