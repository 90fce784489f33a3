import {
  request,
  type IncomingMessage,
  type OutgoingHttpHeaders,
  type ServerResponse,
} from 'node:http';

/** Streams a call to `url` and its answer back. When either side breaks, so does the other. */
export function forward(
  call: IncomingMessage,
  reply: ServerResponse,
  url: string,
  headers: OutgoingHttpHeaders = {},
): void {
  const upstream = request(
    url,
    { method: call.method, headers: { ...call.headers, ...headers } },
    answer => {
      reply.writeHead(answer.statusCode ?? 502, answer.headers).flushHeaders();
      answer.on('error', () => reply.destroy()).pipe(reply);
    },
  );
  upstream.on('error', () => reply.headersSent || reply.destroy());
  reply.on('close', () => reply.writableFinished || upstream.destroy());
  // A browser reads an early refusal only once its whole body has been taken.
  upstream.on('close', () => call.resume());
  call.pipe(upstream);
}
