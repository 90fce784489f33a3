import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, desc, eq, exists, isNull, or, sql } from 'drizzle-orm';
import { quoteRequestSchema } from '@chulgo/domain';
import { now } from '../db/clock';
import { Database } from '../db/database';
import { accounts, bids, requestDigests, requests } from '../db/schema';
import { columnsIn } from '../db/select';
import type { Transaction } from '../db/transaction';
import { Jobs } from '../jobs/jobs.service';
import { Mailer } from '../mail/mailer';
import { digestLetter } from './digestLetter';
import { isMailable } from './isMailable';

const mailsAtOnce = 10;
const batchesPerRound = 50;
const requestsListed = 20;

const isDue = sql`${requestDigests.sentAt} <= ${now} - interval '10 minutes'`;

// A request waits ten seconds, longer than any transaction, so no older one can still appear.
const isNewToDealer = sql`${requests.brand} = any(${accounts.specialtyBrands})
  and ${requests.createdAt} > greatest(${requestDigests.coveredUntil}, ${now} - interval '1 hour')
  and ${requests.createdAt} < ${now} - interval '10 seconds'
  and ${requests.status} = 'open' and ${requests.deadline} > ${now}
  and not exists (
    select from ${bids}
    where ${bids.requestId} = ${requests.id} and ${bids.dealerId} = ${accounts.id}
  )`;

/** Mails new requests for their specialty brands to the dealers who asked for that. */
@Injectable()
export class RequestDigest implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
    private readonly mailer: Mailer,
  ) {}

  onModuleInit(): void {
    this.jobs.repeat('requestDigest', 10_000, () => this.sendDue());
  }

  async sendDue(): Promise<void> {
    for (let batch = 0; batch < batchesPerRound; batch++) {
      const claimed = await this.db.system(tx => this.claim(tx));
      if (claimed.length === 0) {
        return;
      }
      await Promise.all(claimed.map(({ accountId }) => this.send(accountId)));
    }
  }

  /** Only one server can move `sentAt`. If its mail then fails, the next one covers the same requests. */
  private claim(tx: Transaction) {
    const waiting = tx
      .select({
        accountId: accounts.id,
        sentAt: now.as('sent_at'),
        coveredUntil: requestDigests.coveredUntil,
      })
      .from(accounts)
      .leftJoin(requestDigests, eq(requestDigests.accountId, accounts.id))
      .where(
        and(
          eq(accounts.mailMatchingRequests, true),
          eq(accounts.status, 'approved'),
          isMailable,
          or(isNull(requestDigests.sentAt), isDue),
          exists(
            tx.select({ id: requests.id }).from(requests).where(isNewToDealer),
          ),
        ),
      )
      // In one order, so that two servers can't deadlock.
      .orderBy(accounts.id)
      .limit(mailsAtOnce);
    return tx
      .insert(requestDigests)
      .select(waiting)
      .onConflictDoUpdate({
        target: requestDigests.accountId,
        set: { sentAt: now },
        setWhere: isDue,
      })
      .returning({ accountId: requestDigests.accountId });
  }

  private async send(accountId: string): Promise<void> {
    const isTheirs = eq(requestDigests.accountId, accountId);
    const rows = await this.db.system(tx =>
      tx
        .select({
          ...columnsIn(requests, quoteRequestSchema),
          total: sql`count(*) over ()`.mapWith(Number),
          email: accounts.email,
          language: accounts.language,
        })
        .from(requestDigests)
        .innerJoin(accounts, eq(accounts.id, requestDigests.accountId))
        .innerJoin(requests, isNewToDealer)
        .where(isTheirs)
        .orderBy(desc(requests.createdAt))
        .limit(requestsListed),
    );
    const [newest] = rows;
    if (newest) {
      const { email, language, total, createdAt } = newest;
      await this.mailer.send(email, digestLetter(rows, total, language));
      await this.db.system(tx =>
        tx
          .update(requestDigests)
          .set({ sentAt: now, coveredUntil: createdAt })
          .where(isTheirs),
      );
    }
  }
}
