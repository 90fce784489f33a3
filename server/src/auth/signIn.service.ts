import { Injectable } from '@nestjs/common';
import type {
  CodeInput,
  CodeRequired,
  ResetInput,
  Session,
  SignInInput,
  SignUpInput,
} from '@chulgo/domain';
import { now } from '../db/clock';
import { Database } from '../db/database';
import { accounts } from '../db/schema';
import { invalid, Refusal } from '../http/refusal';
import { offerConfirmation, orderCode, redeemCode } from './codes';
import { Hasher } from './hasher';
import { lockAddress } from './holder';
import { rememberNetwork } from './knownNetworks';
import { Passwords, setPassword, unlessRefused } from './passwords.service';
import { quotas, refill } from './quotas';
import { endSessions, openSession } from './sessions';

/** The ways in, for someone who has no session. */
@Injectable()
export class SignInService {
  constructor(
    private readonly db: Database,
    private readonly hasher: Hasher,
    private readonly passwords: Passwords,
  ) {}

  async signUp(input: SignUpInput, network: string): Promise<Session> {
    const { email, name, phone, dealership, brandAffiliation } = input;
    const hash = await this.hasher.hashNew(input.password);
    return this.db.system(async tx => {
      await lockAddress(tx, email);
      const [created] = await tx
        .insert(accounts)
        .values({
          email,
          name,
          phone,
          dealership,
          brandAffiliation,
          specialtyBrands: [brandAffiliation],
          language: input.language,
          consentedAt: now,
        })
        .onConflictDoNothing()
        .returning({ id: accounts.id });
      if (!created) {
        throw invalid({ email: 'taken' });
      }
      await setPassword(tx, created.id, hash);
      await offerConfirmation(tx, email);
      return openSession(tx, created.id, network);
    });
  }

  signIn(
    { email, password, code = '' }: SignInInput,
    network: string,
  ): Promise<Session | CodeRequired> {
    if (!password) {
      return this.signInByCode(email, code, network);
    }
    const ifWrong = new Refusal('invalid_credentials');
    return this.passwords.check<Session | CodeRequired>(
      { email, password, network, ifWrong },
      async (tx, { id, role }) => {
        const use = role === 'reviewer' ? 'secondStep' : 'signin';
        if (role === 'reviewer' && !code) {
          await orderCode(tx, email, use);
          return { codeRequired: true };
        }
        if (code && !(await redeemCode(tx, email, use, code))) {
          return ifWrong;
        }
        return openSession(tx, id, network);
      },
    );
  }

  requestCode({ email, purpose }: CodeInput): Promise<void> {
    return this.db.system(tx => orderCode(tx, email, purpose));
  }

  async resetPassword(
    { email, code, password }: ResetInput,
    network: string,
  ): Promise<void> {
    // First, so that a refused password doesn't use up the code.
    const hash = await this.hasher.hashNew(password);
    unlessRefused(
      await this.db.system(async tx => {
        const holder = await redeemCode(tx, email, 'reset', code);
        if (!holder) {
          return new Refusal('invalid_credentials');
        }
        return Promise.all([
          setPassword(tx, holder.id, hash),
          endSessions(tx, holder.id),
          // Whoever forgot a password has often guessed at it, and should get in with the new one.
          refill(tx, quotas.wrongPasswords(email, network)),
          rememberNetwork(tx, holder.id, network),
        ]);
      }),
    );
  }

  private async signInByCode(email: string, code: string, network: string) {
    return unlessRefused(
      await this.db.system(async tx => {
        const holder = await redeemCode(tx, email, 'signin', code);
        return holder?.role === 'dealer'
          ? openSession(tx, holder.id, network)
          : new Refusal('invalid_credentials');
      }),
    );
  }
}
