import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createSite } from '../support/builtServer';

test('a call whose body never comes does not keep a server from stopping', async () => {
  const site = await createSite();
  onTestFinished(site.close);
  const server = await site.startServer();
  const socket = connect(server.port, '127.0.0.1').on('error', () => {});
  socket.write(
    'POST /auth/signin HTTP/1.1\r\nHost: x\r\nContent-Length: 99\r\nExpect: 100-continue\r\n\r\n',
  );
  await once(socket, 'data');

  expect(await server.stop('SIGTERM')).toBe(0);
});
