import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../db/database';
import { accounts, codes } from '../db/schema';
import { Jobs } from '../jobs/jobs.service';
import { Mailer } from '../mail/mailer';
import { supportEmailOf } from '../mail/supportEmail';
import { Settings } from '../settings';
import { codeLetter, unconfirmedLetter } from './codeLetters';
import { mailCodeJob, makeCode } from './codes';

/** Decides what an order for a code is answered with, out of sight of whoever placed it. */
@Injectable()
export class CodeMail implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
    private readonly mailer: Mailer,
    private readonly settings: Settings,
  ) {}

  onModuleInit(): void {
    this.jobs.handle(mailCodeJob, ({ id }) => this.answer(id));
  }

  private async answer(id: string): Promise<void> {
    const [order] = await this.db.system(tx =>
      tx
        .select({
          use: codes.use,
          role: accounts.role,
          email: accounts.email,
          confirmed: accounts.emailConfirmed,
          language: accounts.language,
        })
        .from(codes)
        .innerJoin(accounts, eq(accounts.id, codes.accountId))
        .where(eq(codes.id, id)),
    );
    if (!order) {
      return;
    }
    const { use, role, email, confirmed, language } = order;
    if (
      (use === 'confirm' && confirmed) ||
      (use === 'signin' && role === 'reviewer')
    ) {
      return;
    }
    if (use !== 'confirm' && !confirmed) {
      const support = supportEmailOf(this.settings);
      return this.mailer.send(email, unconfirmedLetter(language, support));
    }
    const code = await this.db.system(tx => makeCode(tx, id));
    if (code) {
      await this.mailer.send(email, codeLetter(language, use, code));
    }
  }
}
