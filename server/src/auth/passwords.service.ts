import { Injectable } from '@nestjs/common';
import { Database } from '../db/database';
import { passwords } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { Refusal } from '../http/refusal';
import { Hasher } from './hasher';
import { lockAddress, selectHolder, type Holder } from './holder';
import { isKnownNetwork } from './knownNetworks';
import { quotas, requireRoom, spend, type Quota } from './quotas';

interface PasswordAttempt {
  email: string;
  password: string;
  network: string;
  ifWrong: Refusal;
}

export function setPassword(tx: Transaction, accountId: string, hash: string) {
  return tx
    .insert(passwords)
    .values({ accountId, hash })
    .onConflictDoUpdate({ target: passwords.accountId, set: { hash } });
}

/** A transaction returns its refusal when a wrong guess must stay counted. Throwing it would roll that back. */
export function unlessRefused<Result>(outcome: Result | Refusal): Result {
  if (outcome instanceof Refusal) {
    throw outcome;
  }
  return outcome;
}

@Injectable()
export class Passwords {
  constructor(private readonly db: Database, private readonly hasher: Hasher) {}

  /**
   * Runs `work`, with the account locked, if the password is right. No connection
   * is held while hashing, so the quotas are checked again before the verdict is
   * given: however many guesses run at once, only the allowed number learn theirs.
   */
  async check<Result>(
    { email, password, network, ifWrong }: PasswordAttempt,
    work: (tx: Transaction, holder: Holder) => Promise<Result | Refusal>,
  ): Promise<Result> {
    const { hash, counted } = await this.db.system(tx =>
      this.admit(tx, email, network),
    );
    const matches = await this.hasher.matches(hash, password);
    return unlessRefused(
      await this.db.system(async tx => {
        const holder = await lockAddress(tx, email);
        await requireRoom(tx, ...counted);
        // A reset may have come in between.
        if (matches && holder?.passwordHash === hash) {
          return work(tx, holder);
        }
        await spend(tx, ...counted);
        return ifWrong;
      }),
    );
  }

  private async admit(tx: Transaction, email: string, network: string) {
    const [holder] = await selectHolder(tx, { email });
    const counted: Quota[] = [quotas.wrongPasswords(email, network)];
    if (!(await isKnownNetwork(tx, holder?.id, network))) {
      counted.push(quotas.wrongPasswordsFromNewNetworks(email));
    }
    await requireRoom(tx, ...counted);
    return { hash: holder?.passwordHash ?? null, counted };
  }
}
