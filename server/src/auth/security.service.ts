import { Injectable } from '@nestjs/common';
import type {
  ConfirmInput,
  DeleteAccountInput,
  EmailInput,
  Me,
  PasswordInput,
} from '@chulgo/domain';
import { eraseAccount } from '../accounts/eraseAccount';
import { MeService } from '../accounts/me.service';
import { hasId } from '../accounts/accountView';
import type { Caller } from '../db/caller';
import { Database } from '../db/database';
import { accounts } from '../db/schema';
import { invalid, Refusal } from '../http/refusal';
import { offerConfirmation, redeemCode } from './codes';
import { Hasher } from './hasher';
import { moveAddress } from './moveAddress';
import { Passwords, setPassword, unlessRefused } from './passwords.service';
import { endSessions } from './sessions';

/** What a signed-in caller does to their own sessions and credentials. */
@Injectable()
export class SecurityService {
  constructor(
    private readonly db: Database,
    private readonly hasher: Hasher,
    private readonly passwords: Passwords,
    private readonly me: MeService,
  ) {}

  async signOut(caller: Caller): Promise<void> {
    const { id } = await this.db.identify(caller);
    await this.db.system(tx => endSessions(tx, id, { just: caller }));
  }

  async signOutOthers(caller: Caller): Promise<void> {
    const { id } = await this.db.identify(caller);
    await this.db.system(tx => endSessions(tx, id, { except: caller }));
  }

  async confirmEmail(caller: Caller, { code }: ConfirmInput): Promise<void> {
    const { id, email } = await this.me.read(caller);
    unlessRefused(
      await this.db.system(async tx => {
        const holder = await redeemCode(tx, email, 'confirm', code);
        return holder?.id === id
          ? tx.update(accounts).set({ emailConfirmed: true }).where(hasId(id))
          : invalid({ code: 'wrong_code' });
      }),
    );
  }

  async changeEmail(
    caller: Caller,
    { email, password }: EmailInput,
    network: string,
  ): Promise<Me> {
    const attempt = await this.attemptBy(caller, network, password);
    return this.passwords.check(attempt, async (tx, { id, emailConfirmed }) => {
      if (emailConfirmed) {
        throw new Refusal('conflict', {
          message: 'The address is already confirmed',
        });
      }
      const moved = await moveAddress(tx, id, { email, emailConfirmed });
      if (!moved) {
        throw invalid({ email: 'taken' });
      }
      await offerConfirmation(tx, email);
      return moved;
    });
  }

  async changePassword(
    caller: Caller,
    { currentPassword, password }: PasswordInput,
    network: string,
  ): Promise<void> {
    const attempt = await this.attemptBy(
      caller,
      network,
      currentPassword,
      'currentPassword',
    );
    const hash = await this.hasher.hashNew(password);
    await this.passwords.check(attempt, async (tx, { id }) => {
      await setPassword(tx, id, hash);
      await endSessions(tx, id, { except: caller });
    });
  }

  async deleteAccount(
    caller: Caller,
    { password }: DeleteAccountInput,
    network: string,
  ): Promise<void> {
    const attempt = await this.attemptBy(caller, network, password);
    await this.passwords.check(attempt, (tx, { id }) => eraseAccount(tx, id));
  }

  /** A wrong password is a field's error here, since a 401 would sign the caller out. */
  private async attemptBy(
    caller: Caller,
    network: string,
    password: string,
    field = 'password',
  ) {
    const { email } = await this.me.read(caller);
    const ifWrong = invalid({ [field]: 'wrong_password' });
    return { email, password, network, ifWrong };
  }
}
