import type { Me } from '@chulgo/domain';
import { hasId, meColumns } from '../accounts/accountView';
import { accounts } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { voidCodes } from './codes';
import { lockAddress } from './holder';

/** Gives a locked account another e-mail address. Gives nothing if someone else holds it. */
export async function moveAddress(
  tx: Transaction,
  accountId: string,
  address: Pick<Me, 'email' | 'emailConfirmed'>,
): Promise<Me | undefined> {
  const holder = await lockAddress(tx, address.email);
  if (holder && holder.id !== accountId) {
    return undefined;
  }
  const [[moved]] = await Promise.all([
    tx
      .update(accounts)
      .set(address)
      .where(hasId(accountId))
      .returning(meColumns),
    voidCodes(tx, accountId),
  ]);
  return moved;
}
