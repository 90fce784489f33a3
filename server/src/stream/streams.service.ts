import { Injectable } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { limits } from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Database } from '../db/database';
import { Events } from '../events/events.service';
import { Refusal } from '../http/refusal';
import { EventStream, withStreamHeaders } from './eventStream';

const anyAccount = '*';

/** The streams that are open on this server. */
@Injectable()
export class Streams {
  private readonly all = new Set<EventStream>();
  private readonly byAccount = new Map<string, Set<EventStream>>();
  /** For each stream that is being opened, the accounts whose access has changed meanwhile. */
  private readonly opening = new Set<Set<string>>();

  constructor(private readonly db: Database, private readonly events: Events) {}

  get count(): number {
    return this.all.size;
  }

  async open(caller: Caller, reply: FastifyReply): Promise<void> {
    const changed = new Set<string>();
    this.opening.add(changed);
    const { id } = await this.db
      .identify(caller)
      .finally(() => this.opening.delete(changed));
    if (changed.has(id) || changed.has(anyAccount)) {
      return this.open(caller, reply);
    }
    if (!this.events.listening.value) {
      throw new Refusal('unavailable');
    }
    const ofAccount = this.byAccount.get(id) ?? new Set();
    if (ofAccount.size >= limits.streamsPerAccount) {
      throw new Refusal('rate_limited', {
        message: `An account holds at most ${limits.streamsPerAccount} streams`,
        retryAfterSeconds: 30,
      });
    }
    const { socket, method } = reply.request;
    // Fastify sends a HEAD to the route of its GET.
    if (method === 'HEAD') {
      withStreamHeaders(reply).send();
      return;
    }
    if (socket.destroyed) {
      return;
    }
    const stream = new EventStream(caller, reply);
    this.all.add(stream);
    this.byAccount.set(id, ofAccount.add(stream));
    socket.once('close', () => {
      this.all.delete(stream);
      ofAccount.delete(stream);
      if (ofAccount.size === 0) {
        this.byAccount.delete(id);
      }
    });
  }

  sendToAll(bytes: Buffer): void {
    this.all.forEach(stream => stream.send(bytes));
  }

  sendTo(accountId: string, bytes: Buffer): void {
    this.byAccount.get(accountId)?.forEach(stream => stream.send(bytes));
  }

  /** Closes those of the account's streams that could not be opened now. */
  async recheck(accountId: string): Promise<void> {
    this.opening.forEach(changed => changed.add(accountId));
    const streams = [...(this.byAccount.get(accountId) ?? [])];
    await Promise.all(
      streams.map(stream =>
        this.db.identify(stream.caller).catch(() => stream.close()),
      ),
    );
  }

  closeAll(): void {
    this.opening.forEach(changed => changed.add(anyAccount));
    this.all.forEach(stream => stream.close());
  }
}
