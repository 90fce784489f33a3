import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { deservesMail } from '@chulgo/domain';
import { Database } from '../db/database';
import { accounts, notifications } from '../db/schema';
import { Jobs } from '../jobs/jobs.service';
import { Mailer } from '../mail/mailer';
import { isMailable } from './isMailable';
import { notificationLetter } from './notificationLetter';
import { mailNotificationJob } from './notify';

/** Mails inbox entries, because nothing can wake an app that the phone has closed. */
@Injectable()
export class NotificationMail implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
    private readonly mailer: Mailer,
  ) {}

  onModuleInit(): void {
    this.jobs.handle(mailNotificationJob, ({ id }) => this.send(id));
  }

  private async send(id: string): Promise<void> {
    const { email, language, status, pushOptIn } = accounts;
    const [row] = await this.db.system(tx =>
      tx
        .select({
          notification: notifications,
          dealer: { email, language, status, pushOptIn },
        })
        .from(notifications)
        .innerJoin(accounts, eq(accounts.id, notifications.accountId))
        .where(and(eq(notifications.id, id), isMailable)),
    );
    if (row && deservesMail(row.notification, row.dealer)) {
      await this.mailer.send(
        row.dealer.email,
        notificationLetter(row.notification, row.dealer.language),
      );
    }
  }
}
