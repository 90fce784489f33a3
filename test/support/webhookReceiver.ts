import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { freePort } from './builtServer';

/** A partner's endpoint on loopback. It can be stopped, and started again at the same address. */
export async function startReceiver(answer = response => response.end()) {
  const port = await freePort();
  const calls = [];
  const server = createServer((request, response) =>
    text(request).then(
      body => {
        calls.push({ url: request.url, headers: request.headers, body });
        receiver.answer(response);
      },
      () => response.destroy(),
    ),
  );
  const receiver = {
    url: `http://127.0.0.1:${port}/hooks`,
    answer,
    calls,
    /** Every body received. Throws if a signature is wrong. */
    verified: secret =>
      calls.map(({ body, headers }) =>
        new Webhook(secret).verify(body, headers),
      ),
    start: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    stop: () => server.close().closeAllConnections(),
  };
  await receiver.start();
  return receiver;
}
