import { setTimeout as sleep } from 'node:timers/promises';
import { allPages, clientOf } from '../../support/client';

/** Keeps a feed as a phone does: it fetches once a stream is open, and after that only listens. */
export function watchFeed({ site, history, chance }, dealer) {
  let stream, fetched;
  let watching = true;

  async function connect() {
    fetched = undefined;
    const { url } = chance.oneOf(site.nodes).toClients;
    const client = clientOf(url, dealer.token);
    stream = await client.stream();
    history.streams.push({ actorId: dealer.id, stream });
    fetched = await allPages(client, '/requests?limit=100');
  }

  async function stayConnected() {
    while (watching) {
      if (!stream || stream.closed) {
        await connect().catch(() => stream?.close());
      }
      await sleep(chance.between(200, 1_000));
    }
    stream?.close();
  }
  const stopped = stayConnected();

  return {
    dealer,
    /** The ids of the requests shown at `instant`, or nothing while it is offline. */
    idsAt(instant) {
      if (!fetched || stream.closed) {
        return undefined;
      }
      const heard = name =>
        stream.events.flatMap(({ event, data }) =>
          event === name ? data : [],
        );
      const ids = new Set(
        [...fetched, ...heard('newRequest')]
          .filter(({ deadline }) => deadline > instant)
          .map(({ id }) => id),
      );
      heard('requestChanged').forEach(({ id }) => ids.delete(id));
      return [...ids];
    },
    stop() {
      watching = false;
      return stopped;
    },
  };
}
