import { beforeEach, vi } from 'vitest';
import { addDays, kstDate, minuteMs, stages } from '@chulgo/domain';
import { ok } from './client';

/** A KST date, counted from today. */
export const inDays = days => addDays(kstDate(Date.now()), days);

/** For tests that count days: one that could straddle KST midnight waits for the new day. */
export function keepClearOfMidnight() {
  const timeout = 3 * minuteMs;
  const isClear = () => kstDate(Date.now() + 2 * minuteMs) === inDays(0);
  beforeEach(async () => {
    await vi.waitUntil(isClear, { timeout, interval: 500 });
  }, timeout);
}

/** The id of an upload that has a row and no file: enough for tests that never open it. */
export async function uploadRow(server, owner, kind = 'delivery') {
  const [{ id }] = await server.sql(
    `insert into media (owner_id, kind, content_hash) values ($1, $2, '') returning id`,
    [owner.id, kind],
  );
  return id;
}

/** Takes a new deal to `target` through the API, filling in what each gate asks for. */
export async function advanceDeal(server, dealer, dealId, target) {
  const path = `/deals/${dealId}`;
  let deal = await ok(dealer.get(path));
  const fillIn = {
    consultation: () => [],
    contract: () => [dealer.patch(path, { contractDate: inDays(-3) })],
    deliveryDate: () => [dealer.patch(path, { deliveryDate: inDays(10) })],
    checklist: () =>
      deal.checklist.map(({ type }) =>
        dealer.put(`${path}/checklist/${type}`, { done: true }),
      ),
    photos: () => [
      uploadRow(server, dealer).then(id => dealer.put(`${path}/photos/${id}`)),
    ],
  };
  while (deal.stage !== target) {
    await Promise.all(fillIn[deal.stage]().map(ok));
    const to = stages[stages.indexOf(deal.stage) + 1];
    deal = await ok(dealer.patch(`${path}/stage`, { from: deal.stage, to }));
  }
  return deal;
}
