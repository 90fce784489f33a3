import {
  Injectable,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { concatMap, interval, Subscription } from 'rxjs';
import { Database } from '../db/database';
import { only } from '../db/select';
import { Events } from '../events/events.service';
import type { ServerEvent } from '../events/publish';
import { Log } from '../log';
import { selectRequest } from '../requests/requestView';
import { encodeEvent, heartbeat } from './eventStream';
import { Streams } from './streams.service';

const heartbeatMs = 15_000;

/**
 * Passes events on to streams, in order. Whenever one may have been missed, a
 * suspension perhaps, every stream is closed: phones then come back and fetch again.
 */
@Injectable()
export class Relay implements OnModuleInit, OnModuleDestroy {
  private readonly running = new Subscription();

  constructor(
    private readonly db: Database,
    private readonly events: Events,
    private readonly streams: Streams,
    private readonly log: Log,
  ) {}

  onModuleInit(): void {
    const { events, streams, running } = this;
    const giveUp = (error: unknown) => {
      this.log.error({ err: error }, 'could not relay an event');
      streams.closeAll();
    };
    running.add(
      events.heard
        .pipe(concatMap(event => this.pass(event).catch(giveUp)))
        .subscribe(),
    );
    running.add(
      events.listening.subscribe(listening => listening || streams.closeAll()),
    );
    running.add(
      interval(heartbeatMs).subscribe(() => streams.sendToAll(heartbeat)),
    );
  }

  onModuleDestroy(): void {
    this.running.unsubscribe();
  }

  beforeApplicationShutdown(): void {
    this.streams.closeAll();
  }

  private async pass(event: ServerEvent): Promise<void> {
    switch (event.type) {
      case 'newRequest': {
        const request = only(
          await this.db.system(tx => selectRequest(tx, event)),
        );
        if (request.status === 'open') {
          this.streams.sendToAll(
            encodeEvent({
              event: event.type,
              data: { ...request, myBidStatus: null },
            }),
          );
        }
        return;
      }
      case 'requestChanged':
        return this.streams.sendToAll(
          encodeEvent({
            event: event.type,
            data: { id: event.id, status: event.status },
          }),
        );
      case 'notification':
        return this.streams.sendTo(
          event.accountId,
          encodeEvent({
            event: event.notification.type,
            data: event.notification,
          }),
        );
      case 'accessChanged':
        return this.streams.recheck(event.accountId);
    }
  }
}
