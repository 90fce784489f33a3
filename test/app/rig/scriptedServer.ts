import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { errorStatuses } from '@chulgo/domain';
import { start } from './samples';

export const refuse = code => (_call, response) => {
  response.statusCode = errorStatuses[code];
  return { code, message: code };
};

/** A route that keeps its answer back until `release` is called. */
export function heldBack(route) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const held = async (call, response) => {
    const answer = route(call, response);
    await released;
    return answer;
  };
  return Object.assign(held, { release });
}

/** A real HTTP server whose answers a test writes. An account's token is its id. */
export async function startScriptedServer() {
  const startedAt = performance.now();
  const server = {
    url: '',
    reachable: true,
    accounts: new Map(),
    requests: [],
    streams: new Set(),
    calls: [],
    now: () => start + Math.round(performance.now() - startedAt),
    callsTo: route => server.calls.filter(call => call.route.startsWith(route)),
    write: bytes => server.streams.forEach(stream => stream.write(bytes)),
    emit: (event, data) =>
      server.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`),
    dropStreams: () => server.streams.forEach(stream => stream.destroy()),
    stop: () => http.close().closeAllConnections(),
    routes: {
      'GET /health/live': () => ({}),
      'POST /auth/signout': () => '',
      'GET /me': ({ token }) => server.accounts.get(token),
      'GET /requests': ({ query }) => {
        const rows = server.requests.filter(
          row => !query.brand || row.brand === query.brand,
        );
        const from = rows.findIndex(row => row.id === query.cursor) + 1;
        const items = rows.slice(from, from + Number(query.limit));
        return {
          items,
          nextCursor: items.at(-1) === rows.at(-1) ? null : items.at(-1).id,
        };
      },
      'GET /requests/stream': async (_call, response) => {
        server.streams.add(response);
        response.write(':\n\n');
        await once(response, 'close');
        server.streams.delete(response);
      },
    },
  };

  const http = createServer(async (request, response) => {
    if (!server.reachable) {
      response.destroy();
      return;
    }
    const url = new URL(request.url, server.url);
    const body = await text(request).catch(() => '');
    const call = {
      route: `${request.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      token: request.headers.authorization?.replace('Bearer ', ''),
      contentType: request.headers['content-type'],
      body: body ? JSON.parse(body) : undefined,
    };
    server.calls.push(call);
    response.setHeader('X-Server-Time', server.now());
    const route =
      call.token && !server.accounts.has(call.token)
        ? refuse('unauthenticated')
        : server.routes[call.route] ?? refuse('not_found');
    const answer = await route(call, response);
    response.end(typeof answer === 'string' ? answer : JSON.stringify(answer));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  server.url = `http://127.0.0.1:${http.address().port}`;
  return server;
}
