import { expect, onTestFinished, test } from 'vitest';
import { rules, violationsIn } from './checker/check';
import {
  expectFeedsCurrent,
  expectQueuesEmpty,
  expectServersReady,
} from './checker/recovery';
import { newHistory } from './history';
import { assertRunning, injectFaults, lanes } from './injectors';
import { startSite } from './rig/site';
import { summaryOf } from './summary';
import { watchFeed } from './workload/feed';
import { reinstateAll, suspendBriefly } from './workload/market';
import { postLastingRequest, trade, userOf } from './workload/users';

// The seed fixes each user's draws and the faults. How they interleave is up to the machine.
const {
  SEED = '1',
  OPERATIONS = '5000',
  FAULTS = '10',
  MINUTES = '30',
} = process.env;

const watcherCount = 20;
const faultKinds = Object.values(lanes).flatMap(Object.keys);
const operationsPerRound = (OPERATIONS / FAULTS) * faultKinds.length;

async function startRun(isDone) {
  const site = await startSite();
  let endsAt = Date.now() + MINUTES * 60_000;
  const run = {
    seed: SEED,
    site,
    history: newHistory(),
    market: { serial: 0, requests: [], deals: [] },
    goesOn: () => Date.now() < endsAt && !isDone(run),
    /** If one part fails, the others end first, so that none restarts a process after the clean-up. */
    async together(parts) {
      await Promise.all(parts).finally(() => {
        endsAt = 0;
        return Promise.allSettled(parts);
      });
    },
  };
  return run;
}

const isLongEnough = ({ history: { operations, faults } }) =>
  operations >= Number(OPERATIONS) &&
  faults.length >= Number(FAULTS) &&
  faultKinds.every(kind => faults.some(fault => fault.kind === kind));

test('under faults, nothing is lost, late or leaked, and the servers recover by themselves', async () => {
  const run = await startRun(isLongEnough);
  const { site } = run;
  const feeds = site.dealers
    .slice(0, watcherCount)
    .map(dealer => watchFeed(userOf(run, `feed ${dealer.number}`), dealer));
  onTestFinished(() => Promise.all(feeds.map(feed => feed.stop())));

  await run.together([
    trade(run),
    ...Object.entries(lanes).map(([name, lane]) =>
      injectFaults(userOf(run, name), lane, operationsPerRound),
    ),
  ]);

  site.nodes.forEach(assertRunning);
  // No later restart mends this one for them.
  site.nodes.forEach(node => node.toDatabase.silence());
  await expectServersReady(site);
  // New work for the job queue, and news that only a working stream can bring.
  const reviewer = userOf(run, 'reviewer');
  await suspendBriefly(reviewer);
  await postLastingRequest(run);
  await expect
    .poll(() => reinstateAll(reviewer), { timeout: 60_000 })
    .toEqual([]);
  await expectQueuesEmpty(site);
  await expectFeedsCurrent(feeds);
  site.nodes.forEach(assertRunning);

  console.info(summaryOf(run));
  await site.sql('analyze');
  expect(await violationsIn(run)).toEqual([]);
  expect(isLongEnough(run), `done within ${MINUTES} minutes`).toBe(true);
});

test.each([
  {
    guard: 'row lock',
    edit: [/applied := pg_advisory_xact_lock_shared[^;]+;| FOR KEY SHARE/g, ''],
    rule: 'no bid changed once its request was decided',
  },
  {
    guard: 'deadline check',
    edit: ['judged_at >= closes_at', 'false'],
    rule: 'no bid was written at or after its deadline',
  },
])('the checker goes red without the $guard', async ({ edit, rule }) => {
  let cases = [];
  const run = await startRun(() => cases.length > 0);
  const [{ source }] = await run.site.sql(
    "select pg_get_functiondef('app.admit_bid'::regproc) as source",
  );
  expect(source).toMatch(edit[0]);
  await run.site.sql(source.replace(...edit));

  const check = async () => (cases = await rules[rule](run));
  await run.together([
    trade(run),
    expect.poll(check, { timeout: 120_000, interval: 500 }).not.toEqual([]),
  ]);
  console.info(`Broken, as it should be: ${rule}`, cases[0]);
});
