import { setTimeout as sleep } from 'node:timers/promises';
import {
  Injectable,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import pg from 'pg';
import {
  BehaviorSubject,
  filter,
  firstValueFrom,
  Observable,
  retry,
  share,
  type Subscription,
} from 'rxjs';
import { connectionConfig } from '../db/connection';
import { Database } from '../db/database';
import { Log } from '../log';
import { Settings } from '../settings';
import { eventChannel, type ServerEvent } from './publish';

const pingMs = 1_000;
const missedPingsAllowed = 3;
const reconnectMs = 500;

/** Hears what every server publishes, over one connection of its own. */
@Injectable()
export class Events implements OnModuleInit, OnModuleDestroy {
  /** While this is false, events are being missed. */
  readonly listening = new BehaviorSubject(false);

  readonly heard = new Observable<ServerEvent>(subscriber => {
    const client = new pg.Client({
      ...connectionConfig(this.settings.DATABASE_URL),
      application_name: 'chulgo events',
    });
    const fail = (error: unknown) => {
      if (!subscriber.closed && this.listening.value) {
        this.log.warn(
          { err: error },
          'lost the connection that listens for events',
        );
      }
      subscriber.error(error);
    };
    // Whatever silenced this connection has most likely silenced the others.
    const hangUp = () => {
      client.connection.stream.destroy();
      this.db.hangUpAll();
    };
    const listen = async () => {
      await client.connect();
      // Repeating LISTEN is harmless, and shows up a connection that was cut in silence.
      while (!subscriber.closed) {
        // Counted in ticks, so that a stall of this process isn't taken for the database's silence.
        let missed = 0;
        const silence = setInterval(
          () => ++missed === missedPingsAllowed && hangUp(),
          pingMs,
        );
        await client
          .query(`listen ${eventChannel}`)
          .finally(() => clearInterval(silence));
        this.listening.next(true);
        await sleep(pingMs, undefined, { ref: false });
      }
    };
    client
      .on('error', fail)
      .on(
        'notification',
        ({ payload }) => payload && subscriber.next(JSON.parse(payload)),
      );
    listen().catch(fail);
    return () => {
      this.listening.next(false);
      client.connection.stream.destroy();
    };
  }).pipe(retry({ delay: reconnectMs }), share());

  private subscription?: Subscription;

  constructor(
    private readonly settings: Settings,
    private readonly db: Database,
    private readonly log: Log,
  ) {}

  async onModuleInit(): Promise<void> {
    this.subscription = this.heard.subscribe();
    await firstValueFrom(this.listening.pipe(filter(Boolean)));
  }

  onModuleDestroy(): void {
    this.subscription?.unsubscribe();
  }
}
