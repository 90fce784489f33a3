import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError } from 'fastify';
import { errorStatuses } from '@chulgo/domain';
import { Refusal } from './refusal';

const refusals: Record<string, Refusal> = {
  HPE_HEADER_OVERFLOW: new Refusal('too_large', {
    message: 'The URL and headers are too large',
  }),
  HPE_INVALID_URL: new Refusal('malformed', {
    message: 'The URL must be percent-encoded',
  }),
  ERR_HTTP_REQUEST_TIMEOUT: new Refusal('unavailable', {
    message: 'The call took too long to arrive',
  }),
};

/** Answers what Node's parser gave up on. There is no reply object by then, only the socket. */
export function refuseBrokenHttp(error: ConnectionError, socket: Socket): void {
  const refusal = refusals[error.code] ?? new Refusal('malformed');
  const status = errorStatuses[refusal.code];
  const body = JSON.stringify(refusal.body);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'connection: close',
    'content-type: application/json',
    `content-length: ${Buffer.byteLength(body)}`,
    `x-server-time: ${Date.now()}`,
    ...(refusal.code === 'unavailable' ? ['retry-after: 2'] : []),
  ];
  if (socket.writable) {
    socket.write([...head, '', body].join('\r\n'));
  }
  socket.destroy();
}
