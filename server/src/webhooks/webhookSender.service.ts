import { setMaxListeners } from 'node:events';
import {
  Injectable,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { Agent } from 'undici';
import { Database } from '../db/database';
import { Jobs } from '../jobs/jobs.service';
import { Log } from '../log';
import { Endpoint } from './endpoint';
import {
  answerSeconds,
  batchSize,
  leaseBatch,
  selectEndpoint,
  selectPartnersWithWork,
  settleBatch,
} from './outbox';

/**
 * Empties the outbox, with one loop for each partner, so that none waits for
 * another. No database connection is held while an endpoint is thinking.
 */
@Injectable()
export class WebhookSender implements OnModuleInit, OnModuleDestroy {
  private readonly http = new Agent({ connectTimeout: 5_000 });
  private readonly loops = new Map<string, Promise<unknown>>();
  private stopping = false;

  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
    private readonly log: Log,
  ) {}

  onModuleInit(): void {
    this.jobs.repeat('webhooks', 500, () => this.startLoops());
  }

  /** Calls in flight are cut off, and another server retries them. */
  async onModuleDestroy(): Promise<void> {
    this.stopping = true;
    await this.http.destroy();
    await Promise.all(this.loops.values());
  }

  private async startLoops(): Promise<void> {
    for (const { id } of await this.db.system(selectPartnersWithWork)) {
      if (!this.loops.has(id)) {
        const loop = this.sendAll(id)
          .catch(err => this.log.error({ job: 'webhooks', err }, 'job failed'))
          .finally(() => this.loops.delete(id));
        this.loops.set(id, loop);
      }
    }
  }

  /** Goes straight on only while most are delivered, so a dead endpoint costs one batch a round. */
  private async sendAll(partnerId: string): Promise<void> {
    let delivered = batchSize;
    while (!this.stopping && delivered > batchSize / 2) {
      delivered = await this.sendBatch(partnerId);
    }
  }

  private async sendBatch(partnerId: string): Promise<number> {
    const [[target], batch] = await this.db.system(tx =>
      Promise.all([
        selectEndpoint(tx, { partnerId }),
        leaseBatch(tx, { partnerId }),
      ]),
    );
    if (!target || batch.length === 0) {
      return 0;
    }
    const endpoint = new Endpoint(this.http, target);
    const timeUp = AbortSignal.timeout(answerSeconds * 1000);
    setMaxListeners(batchSize, timeUp);
    const delivered: string[] = [];
    const errors = new Map<string, unknown>();
    await Promise.all(
      batch.map(delivery =>
        endpoint.post(delivery, timeUp).then(
          () => delivered.push(delivery.id),
          error => errors.set(delivery.id, error),
        ),
      ),
    );
    if (errors.size > 0) {
      const [err] = errors.values();
      this.log.warn({ partnerId, count: errors.size, err }, 'webhooks failed');
    }
    await this.db.system(tx => settleBatch(tx, delivered, [...errors.keys()]));
    return delivered.length;
  }
}
