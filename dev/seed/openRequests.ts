import { and, eq, gt } from 'drizzle-orm';
import { hourMs, minuteMs } from '@chulgo/domain';
import { requests } from '../../server/src/db/schema';
import type { Transaction } from '../../server/src/db/transaction';
import { mainDealer } from '../sample/accounts';
import { between, chance } from '../sample/chance';
import { sampleRequest } from '../sample/requests';
import { openAuction, type Market } from './auction';
import { insertAuctions } from './insertAuctions';
import { iso } from './rows';

/** More than a page of the feed. */
const openCount = 40;

/** Replaces the requests that have closed since the last run. */
export async function topUpOpenRequests(tx: Transaction, market: Market) {
  const { now } = market;
  const stillOpen = await tx.$count(
    requests,
    and(eq(requests.status, 'open'), gt(requests.deadline, iso(now))),
  );
  const auctions = Array.from(
    { length: Math.max(0, openCount - stillOpen) },
    () => {
      // Half an hour to five days are left.
      const input = sampleRequest(now + 2 ** between(-1, 7) * hourMs);
      const bidders = market.bidders.filter(
        ({ email, specialtyBrands }) =>
          specialtyBrands.includes(input.brand) &&
          chance(email === mainDealer.email ? 0.2 : 0.6),
      );
      return openAuction(
        { ...market, bidders },
        input,
        now - between(1, 3 * 24 * 60) * minuteMs,
      );
    },
  );
  await insertAuctions(tx, auctions);
}
