import { expect } from 'vitest';
import { allPages, clientOf, outcome } from '../../support/client';
import { inSeconds } from '../../support/samples';

const eventually = (read, minutes = 1) =>
  expect.poll(read, { timeout: minutes * 60_000, interval: 500 });

/** More calls at once than a pool has connections, so that no dead one goes untried. */
export async function expectServersReady({ nodes }) {
  const probes = nodes.flatMap(({ server }) =>
    Array(30).fill(clientOf(server.url)),
  );
  await eventually(() =>
    Promise.all(probes.map(({ get }) => outcome(get('/health/ready')))),
  ).toEqual(probes.map(() => '200'));
}

export async function expectQueuesEmpty({ sql }) {
  const backlog = `select
    (select count(*)::int from graphile_worker.jobs) as jobs,
    (select count(*)::int from webhooks) as webhooks,
    (select count(*)::int from requests where status = 'open' and deadline < now() + interval '1 minute') as closing`;
  await eventually(() => sql(backlog), 10).toEqual([
    { jobs: 0, webhooks: 0, closing: 0 },
  ]);
}

export async function expectFeedsCurrent(feeds) {
  const differences = async ({ dealer, idsAt }) => {
    const rows = await allPages(dealer, '/requests?limit=100');
    const served = rows.map(({ id }) => id);
    const shown = idsAt(inSeconds(0)) ?? [];
    return {
      missing: served.filter(id => !shown.includes(id)),
      stale: shown.filter(id => !served.includes(id)),
    };
  };
  for (const feed of feeds) {
    await eventually(() => differences(feed)).toEqual({
      missing: [],
      stale: [],
    });
  }
}
