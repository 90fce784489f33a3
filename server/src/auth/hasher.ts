import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import { invalid, Refusal } from '../http/refusal';
import { onSpareCore } from '../spareCores';
import { isCommonPassword } from './commonPasswords';

// Argon2id is the library's default algorithm.
export const hashCost = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const maxWaiting = 200;

@Injectable()
export class Hasher {
  async hashNew(password: string): Promise<string> {
    if (isCommonPassword(password)) {
      throw invalid({ password: 'password_common' });
    }
    return this.inTurn(() => hash(password, hashCost));
  }

  /** Takes as long when there is no hash, so the time doesn't show who has an account. */
  matches(stored: string | null, password: string): Promise<boolean> {
    return this.inTurn(() =>
      stored
        ? verify(stored, password)
        : hash(password, hashCost).then(() => false),
    );
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return onSpareCore.pendingCount < maxWaiting
      ? onSpareCore(work)
      : Promise.reject(new Refusal('unavailable', { retryAfterSeconds: 5 }));
  }
}
