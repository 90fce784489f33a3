import { desc, eq, max, sql } from 'drizzle-orm';
import type { Connect, Plugin } from 'vite';
import { Database } from '../../server/src/db/database';
import { bids, requests } from '../../server/src/db/schema';
import { partnerRequestColumns } from '../../server/src/partner/requestRow';
import type { RunningServer } from '../../server/src/server';
import type { Simulator } from '../seed/seed';
import type { Mail } from '../mail';
import { forward } from './forward';

const listLength = 50;

function json(read: () => Promise<unknown>): Connect.NextHandleFunction {
  return (_, reply, next) =>
    read().then(
      body =>
        reply
          .setHeader('content-type', 'application/json')
          .end(JSON.stringify(body)),
      next,
    );
}

/** A real customer product keeps its own list of requests, so the partner API has none. */
function lastActiveRequests(db: Database, partnerId: string) {
  return db.system(tx =>
    tx
      .select(partnerRequestColumns)
      .from(requests)
      .leftJoin(bids, eq(bids.requestId, requests.id))
      .where(eq(requests.partnerId, partnerId))
      .groupBy(requests.id)
      .orderBy(
        desc(sql`coalesce(${max(bids.updatedAt)}, ${requests.createdAt})`),
      )
      .limit(listLength),
  );
}

/** What the dev page calls. `/dev/as-partner` is the API with the simulator's key added. */
export function devRoutes(
  api: RunningServer,
  simulator: Simulator,
  mails: Mail[],
): Plugin {
  return {
    name: 'dev-routes',
    configureServer({ middlewares }) {
      middlewares.use(
        '/dev/mails',
        json(async () => mails.slice(-listLength).reverse()),
      );
      middlewares.use(
        '/dev/requests',
        json(() => lastActiveRequests(api.app.get(Database), simulator.id)),
      );
      middlewares.use('/dev/as-partner', (call, reply) =>
        forward(call, reply, api.url + call.url, {
          authorization: `Bearer ${simulator.key}`,
        }),
      );
    },
  };
}
