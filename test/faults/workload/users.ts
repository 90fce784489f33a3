import { setTimeout as sleep } from 'node:timers/promises';
import { vi } from 'vitest';
import { chanceFor } from '../chance';
import { workOnDeal } from './deals';
import {
  bid,
  browse,
  postRequest,
  retractRequest,
  select,
  suspendBriefly,
  withdraw,
} from './market';

const lastingSeconds = 24 * 3_600;

/** Most deadlines pass while dealers are bidding. The rest stay on the feed. */
const post = user =>
  postRequest(
    user,
    user.chance.below(6) ? user.chance.between(2, 7) : lastingSeconds,
  );

/** How many do each thing side by side, and their longest pause. */
const crews = [
  { act: bid, size: 14, pauseMs: 30 },
  { act: withdraw, size: 3, pauseMs: 30 },
  { act: browse, size: 5, pauseMs: 30 },
  { act: workOnDeal, size: 2, pauseMs: 300 },
  { act: post, size: 2, pauseMs: 1_500 },
  { act: select, size: 2, pauseMs: 1_500 },
  { act: retractRequest, size: 1, pauseMs: 6_000 },
  { act: suspendBriefly, size: 1, pauseMs: 3_000 },
];

export function userOf(run, name) {
  const chance = chanceFor(run.seed, name);
  const call = (...details) =>
    run.history.call(chance.oneOf(run.site.nodes), ...details);
  return { ...run, chance, call };
}

export function postLastingRequest(run) {
  const user = userOf(run, 'lasting');
  return vi.waitUntil(() => postRequest(user, lastingSeconds), 120_000);
}

/** Keeps every kind of user busy while `run.goesOn()`. */
export async function trade(run) {
  await postLastingRequest(run);
  await Promise.all(
    crews.flatMap(({ act, size, pauseMs }) =>
      Array.from({ length: size }, async (_, member) => {
        const user = userOf(run, `${act.name} ${member}`);
        while (run.goesOn()) {
          await act(user);
          await sleep(user.chance.below(pauseMs));
        }
      }),
    ),
  );
}
