import { Injectable } from '@nestjs/common';
import { not, sql, type SQL, type Table } from 'drizzle-orm';
import { Database } from '../db/database';
import { webhooks } from '../db/schema';
import { Converter } from '../media/converter';
import { Streams } from '../stream/streams.service';
import { hasFailed } from '../webhooks/outbox';

type Reading = [
  name: string,
  help: string,
  read: () => number | Promise<number>,
];

/** What is read at each scrape. */
@Injectable()
export class Gauges {
  readonly all: Reading[];

  constructor(db: Database, streams: Streams, converter: Converter) {
    // In an outage these have no value, and the other figures are still served.
    const count = (rows: Table | SQL, where?: SQL) => () =>
      db.system(tx => tx.$count(sql`${rows}`, where)).catch(() => NaN);
    const jobs = sql`graphile_worker.jobs`;
    this.all = [
      ['streams_open', 'Streams on this server', () => streams.count],
      ['photos_waiting', 'Uploads queued here', () => converter.waiting],
      [
        'database_waiting',
        'Calls waiting for a connection',
        () => db.pool.waitingCount,
      ],
      ['jobs_queued', 'Jobs of all servers', count(jobs)],
      [
        'jobs_failing',
        'Jobs whose last try failed',
        count(jobs, sql`last_error is not null`),
      ],
      [
        'webhooks_queued',
        'Webhooks still being tried',
        count(webhooks, not(hasFailed)),
      ],
      [
        'webhooks_failed',
        'Webhooks out of retries',
        count(webhooks, hasFailed),
      ],
    ];
  }
}
