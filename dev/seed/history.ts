import { addDays, dayMs, hourMs, kstDate, kstMidnight } from '@chulgo/domain';
import type { Transaction } from '../../server/src/db/transaction';
import { mainDealer, rivalDealer } from '../sample/accounts';
import { between, chance, oneOf } from '../sample/chance';
import { sampleRequest } from '../sample/requests';
import { vehicles } from '../sample/vehicles';
import type { Bidder } from './accounts';
import { endAuction, openAuction, type Market } from './auction';
import { insertAuctions } from './insertAuctions';

const historyDays = 93;
const requestsPerDay = 5;

/** Wins of these ages, in days, put a deal at each stage and something in Today. */
const liveDealAges = [0.02, 1, 3, 5, 9, 10];

/** Customers mostly take the lowest payment, and some choose no one. */
function choiceAmong<Offer extends { monthlyPayment: number }>(
  offers: Offer[],
) {
  const [lowest, next = lowest] = offers.toSorted(
    (a, b) => a.monthlyPayment - b.monthlyPayment,
  );
  const preferred = chance(0.7) ? lowest : next;
  return chance(0.75) ? preferred : undefined;
}

function pastAuction(market: Market, endedAt: number, favourite?: Bidder) {
  const vehicle = oneOf(
    vehicles.filter(
      ({ brand }) => favourite?.specialtyBrands.includes(brand) ?? true,
    ),
  );
  const bidders = market.bidders.filter(
    bidder =>
      bidder === favourite ||
      (bidder.specialtyBrands.includes(vehicle.brand) && chance(0.7)),
  );
  const postedAt = endedAt - between(3, 5) * hourMs;
  const auction = openAuction(
    { ...market, bidders },
    sampleRequest(postedAt + dayMs, vehicle),
    postedAt,
  );
  const winner = favourite
    ? auction.bids.find(({ dealerId }) => dealerId === favourite.id)
    : choiceAmong(auction.bids);
  return endAuction(auction, winner, endedAt, market.now);
}

export async function addHistory(tx: Transaction, market: Market) {
  const { now, bidders } = market;
  const everyday = Array.from({ length: historyDays * requestsPerDay }, () => {
    const date = addDays(kstDate(now), -Math.floor(between(0, historyDays)));
    return kstMidnight(date) + between(12, 21) * hourMs;
  })
    .filter(endedAt => endedAt < now)
    .map(endedAt => pastAuction(market, endedAt));
  const staged = bidders
    .filter(({ email }) =>
      [mainDealer.email, rivalDealer.email].includes(email),
    )
    .flatMap(bidder =>
      liveDealAges.map(age => pastAuction(market, now - age * dayMs, bidder)),
    );

  await insertAuctions(tx, [...everyday, ...staged]);
}
