import { once } from 'node:events';
import { connect, createServer } from 'node:net';

// Longer than the database lets a transaction idle, so its own timeout is what frees the locks.
const farEndNoticesMs = 20_000;

/** A loopback TCP proxy in front of `target`, whose connections can be made to fail. */
export async function startProxy(target) {
  const url = new URL(target);
  const targetPort = Number(url.port);
  const links = new Set();
  let state = 'open';

  const server = createServer({ noDelay: true }, near => {
    if (state === 'refusing') {
      near.resetAndDestroy();
      return;
    }
    const far = connect({ port: targetPort, host: '127.0.0.1', noDelay: true });
    const link = { near, far, greeting: '', silent: false };
    links.add(link);
    near.once('data', bytes => (link.greeting = String(bytes)));
    near.once('close', () => links.delete(link));
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from
        .on('data', bytes => link.silent || to.write(bytes))
        .on('close', () => link.silent || to.destroySoon())
        .on('error', () => {});
      if (state === 'stalled') {
        from.pause();
      }
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.port = server.address().port;

  const sockets = () => [...links].flatMap(({ near, far }) => [near, far]);
  const cut = () => sockets().forEach(socket => socket.destroy());

  return {
    url: url.href.replace(/\/$/, ''),
    cut,
    refuse() {
      state = 'refusing';
      cut();
    },
    /** Holds every byte back until `restore`. */
    stall() {
      state = 'stalled';
      sockets().forEach(socket => socket.pause());
    },
    restore() {
      state = 'open';
      sockets().forEach(socket => socket.resume());
    },
    /** As a firewall that forgets connections: their bytes vanish for good, and the caller is never told. */
    silence(greeting = '') {
      for (const link of links) {
        if (link.greeting.includes(greeting)) {
          link.silent = true;
          setTimeout(() => link.far.destroy(), farEndNoticesMs).unref();
        }
      }
    },
    close() {
      server.close();
      cut();
    },
  };
}
