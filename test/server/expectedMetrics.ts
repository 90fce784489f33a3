// The metrics, worked out from a history with no code of the product's.
import { expect } from 'vitest';

const hour = 3_600_000;
const day = 24 * hour;
const seoul = new Intl.DateTimeFormat('en', {
  timeZone: 'Asia/Seoul',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  weekday: 'short',
});

const calendarAt = time =>
  Object.fromEntries(
    seoul
      .formatToParts(time)
      .map(({ type, value }) => [type, Number(value) || value]),
  );

/** Walks back a day at a time, until it stands on the period's first. */
function startOf(period, now) {
  const today = calendarAt(now);
  const order = (date, monthsBack = 0) =>
    (date.year * 12 + date.month - monthsBack) * 100 + date.day;
  const isFirst = {
    today: () => true,
    week: time => calendarAt(time).weekday === 'Mon',
    month: time => calendarAt(time).day === 1,
    '3months': time => order(calendarAt(time - day)) <= order(today, 3),
  }[period];
  let start = Date.UTC(today.year, today.month - 1, today.day, -9);
  while (!isFirst(start)) {
    start -= day;
  }
  return start;
}

const sum = values => values.reduce((a, b) => a + b, 0);
const minutesToBid = ({ bid, posted }) => (bid.at - posted) / 60_000;
const revenueOf = entries =>
  sum(
    entries
      .filter(({ deal }) =>
        [
          'contract',
          'deliveryDate',
          'checklist',
          'photos',
          'delivered',
        ].includes(deal.stage),
      )
      .map(({ bid }) => bid.payment),
  );

function during(history, from, to) {
  const inside = time => time >= from && time <= to;
  return {
    inside,
    bidOn: history.filter(
      ({ bid }) => bid && bid.status !== 'withdrawn' && inside(bid.at),
    ),
    won: history.filter(({ deal }) => inside(deal.at)),
  };
}

function figures({ history, specialtyBrands, approvedAt }, from, to) {
  const { inside, bidOn, won } = during(history, from, to);
  const matching = history.filter(
    entry =>
      inside(entry.posted) &&
      specialtyBrands.includes(entry.brand) &&
      (entry.posted >= approvedAt || bidOn.includes(entry)),
  );
  return {
    requestsSeen: new Set([...matching, ...bidOn]).size,
    bids: bidOn.length,
    selected: won.length,
    delivered: history.filter(
      ({ deal }) => deal.stage === 'delivered' && inside(deal.changedAt),
    ).length,
    responseRate: matching.length ? bidOn.length / matching.length : null,
    conversionRate: bidOn.length ? won.length / bidOn.length : null,
    avgResponseMin: bidOn.length
      ? expect.closeTo(sum(bidOn.map(minutesToBid)) / bidOn.length, 6)
      : null,
    expectedRevenue: revenueOf(won),
  };
}

function conversions(
  bidOn,
  keyOf,
  keys = [...new Set(bidOn.map(keyOf))].sort(),
) {
  return keys.flatMap(key => {
    const group = bidOn.filter(entry => keyOf(entry) === key);
    const selected = group.filter(({ deal }) => deal).length;
    return group.length
      ? {
          key,
          bids: group.length,
          selected,
          conversionRate: selected / group.length,
        }
      : [];
  });
}

export function expectedMetrics(dealer, period, now) {
  const start = startOf(period, now);
  const before = startOf(period, start - 1);
  const { bidOn } = during(dealer.history, start, now);

  const points = [];
  for (let time = start; time <= now; time += period === 'today' ? hour : day) {
    if (
      period !== '3months' ||
      time === start ||
      calendarAt(time).weekday === 'Mon'
    ) {
      points.push(time);
    }
  }
  const speeds = {
    under10min: 10,
    under1hour: 60,
    under6hours: 360,
    later: Infinity,
  };
  const mostBidsFirst = (a, b) => b.bids - a.bids;

  return {
    ...figures(dealer, start, now),
    previous: figures(
      dealer,
      before,
      Math.min(before + now - start, start - 1),
    ),
    expectedRevenueAllTime: revenueOf(dealer.history),
    trend: points.map((time, index) => {
      const point = during(
        dealer.history,
        time,
        (points[index + 1] ?? Infinity) - 1,
      );
      return {
        start: new Date(time).toISOString(),
        bids: point.bidOn.length,
        selected: point.won.length,
      };
    }),
    byProduct: conversions(bidOn, entry => entry.productType).sort(
      mostBidsFirst,
    ),
    byBrand: conversions(bidOn, entry => entry.brand).sort(mostBidsFirst),
    bySpeed: conversions(
      bidOn,
      entry =>
        Object.keys(speeds).find(key => minutesToBid(entry) < speeds[key]),
      Object.keys(speeds),
    ),
  };
}
