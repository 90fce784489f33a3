import type { Socket } from 'node:net';
import type { FastifyReply } from 'fastify';
import type { StreamEvent } from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { commonHeadersOf } from '../http/adapter';

// Beyond what the kernel holds. A client this far behind has stopped reading.
const maxUnsentBytes = 64 * 1024;

export const heartbeat = Buffer.from(':\n\n');

/** JSON escapes line breaks, so no text can start an event of its own. */
export function encodeEvent({ event, data }: StreamEvent): Buffer {
  return Buffer.from(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
}

export function withStreamHeaders(reply: FastifyReply): FastifyReply {
  return reply.headers({
    'content-type': 'text/event-stream; charset=utf-8',
    connection: 'close',
    'x-accel-buffering': 'no',
  });
}

/** One phone's server-sent events. */
export class EventStream {
  private readonly socket: Socket;

  constructor(readonly caller: Caller, reply: FastifyReply) {
    this.socket = reply.request.socket;
    withStreamHeaders(reply).hijack();
    for (const [name, value = ''] of Object.entries(commonHeadersOf(reply))) {
      reply.raw.setHeader(name, value);
    }
    // Without chunks the body is bare bytes, so one buffer serves every socket.
    reply.raw.removeHeader('transfer-encoding');
    reply.raw.write(heartbeat);
  }

  send(bytes: Buffer): void {
    if (this.socket.writableLength > maxUnsentBytes) {
      this.close();
    } else {
      this.socket.write(bytes);
    }
  }

  close(): void {
    this.socket.destroy();
  }
}
