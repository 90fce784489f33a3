import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import {
  rateOf,
  responseSpeeds,
  stretchesOf,
  trendStarts,
  trendSteps,
  type Metrics,
  type Period,
  type Stretch,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { readClock } from '../db/clock';
import { Database } from '../db/database';
import { accounts, callerId } from '../db/schema';
import { only } from '../db/select';
import type { Transaction } from '../db/transaction';
import {
  countBidsByPoint,
  countConversions,
  countWinsByPoint,
} from './breakdown.queries';
import {
  countBids,
  countDeals,
  countRequests,
  sumRevenueAllTime,
} from './figures.queries';
import { toInstant, valuesOf } from './stretch';

@Injectable()
export class MetricsService {
  constructor(private readonly db: Database) {}

  read(caller: Caller, period: Period): Promise<Metrics> {
    return this.db.as(caller, async tx =>
      this.asOf(tx, period, Date.parse(await readClock(tx))),
    );
  }

  async asOf(tx: Transaction, period: Period, now: number): Promise<Metrics> {
    const dealer = only(
      await tx
        .select({
          specialtyBrands: accounts.specialtyBrands,
          approvedAt: accounts.firstApprovedAt,
        })
        .from(accounts)
        .where(eq(accounts.id, callerId)),
    );
    const stretches = stretchesOf(period, now);
    const [current, previous, allTime, trend, conversions] = await Promise.all([
      this.figures(tx, stretches.current, dealer),
      this.figures(tx, stretches.previous, dealer),
      sumRevenueAllTime(tx).then(only),
      this.trend(
        tx,
        stretches.current,
        trendStarts(period, now).map(toInstant),
      ),
      this.conversions(tx, stretches.current),
    ]);
    return {
      period,
      ...current,
      ...allTime,
      previous,
      trendStep: trendSteps[period],
      trend,
      ...conversions,
    };
  }

  private async figures(
    tx: Transaction,
    stretch: Stretch,
    dealer: { specialtyBrands: string[]; approvedAt: string | null },
  ) {
    const values = { ...valuesOf(stretch), ...dealer };
    const approvedAt = new Date(dealer.approvedAt ?? 0).getTime();
    const sinceApproval = Math.min(
      Math.max(stretch.start, approvedAt),
      stretch.end,
    );
    const [
      { offered },
      { bids, avgResponseMin, onMatchingBeforeApproval, onOthers },
      won,
    ] = await Promise.all([
      countRequests(tx, { ...values, start: toInstant(sinceApproval) }).then(
        only,
      ),
      countBids(tx, values).then(only),
      countDeals(tx, values).then(only),
    ]);
    const matchingRequests = offered + onMatchingBeforeApproval;
    return {
      ...won,
      bids,
      avgResponseMin,
      matchingRequests,
      requestsSeen: matchingRequests + onOthers,
      responseRate: rateOf(bids, matchingRequests),
      conversionRate: rateOf(won.selected, bids),
    };
  }

  private async trend(
    tx: Transaction,
    stretch: Stretch,
    starts: string[],
  ): Promise<Metrics['trend']> {
    const values = { ...valuesOf(stretch), starts };
    const [bids, wins] = await Promise.all([
      countBidsByPoint(tx, values),
      countWinsByPoint(tx, values),
    ]);
    return starts.map((start, index) => {
      const countIn = (rows: typeof bids) =>
        rows.find(({ point }) => point === index)?.count ?? 0;
      return { start, bids: countIn(bids), selected: countIn(wins) };
    });
  }

  private async conversions(tx: Transaction, stretch: Stretch) {
    const rows = await countConversions(tx, valuesOf(stretch));
    const by = <Key>(
      keyOf: (row: (typeof rows)[number]) => Key | null | undefined,
    ) =>
      rows.flatMap(row => {
        const { bids, selected } = row;
        const key = keyOf(row);
        return key
          ? [{ key, bids, selected, conversionRate: rateOf(selected, bids) }]
          : [];
      });
    return {
      byProduct: by(row => row.product),
      byBrand: by(row => row.brand),
      bySpeed: by(row =>
        row.speed === null ? null : responseSpeeds[row.speed],
      ),
    };
  }
}
