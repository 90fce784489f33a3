import { setUpStore } from './rig/storeRig';
import { moveDeal } from '../../store/tickQueue';
import {
  checklistWith,
  refusalsSeen,
  selectQueuedTicks,
  selectRefusedTicks,
  tickQueued,
} from '../../store/ticks';
import { aDeal } from './rig/samples';
import { heldBack, refuse } from './rig/scriptedServer';
import { eventually } from './rig/time';

const rig = setUpStore();
const deal = aDeal();
const tickRoute = type => `PUT /deals/${deal.id}/checklist/${type}`;
const stageRoute = `PATCH /deals/${deal.id}/stage`;
const tick = (type, done) =>
  rig.dispatch(tickQueued({ dealId: deal.id, type, done }));
const sent = () =>
  rig.server.callsTo('PUT /deals').map(({ route, body }) => [route, body.done]);
const advance = () =>
  rig.dispatch(moveDeal({ dealId: deal.id, from: 'checklist', to: 'photos' }));

beforeEach(async () => {
  for (const route of [tickRoute('tint'), tickRoute('dashcam'), stageRoute]) {
    rig.server.routes[route] = () => deal;
  }
  await rig.signIn();
});

test('ticks made offline show at once, survive a restart, and only the last word is sent', async () => {
  await rig.setOnline(false);
  tick('tint', true);
  tick('dashcam', true);
  tick('tint', false);
  await rig.restart();
  expect(checklistWith(rig.select(selectQueuedTicks), deal)).toEqual([
    { type: 'tint', done: false, queued: true },
    { type: 'dashcam', done: true, queued: true },
  ]);

  await rig.setOnline(true);
  await rig.shows(selectQueuedTicks, []);
  expect(sent()).toEqual([
    [tickRoute('dashcam'), true],
    [tickRoute('tint'), false],
  ]);
});

test('a tick taken back while it is on its way ends as not done', async () => {
  const slow = (rig.server.routes[tickRoute('tint')] = heldBack(() => deal));
  tick('tint', true);
  await eventually(() => expect(sent()).toHaveLength(1));
  tick('tint', false);
  slow.release();
  await rig.shows(selectQueuedTicks, []);
  expect(sent().map(([, done]) => done)).toEqual([true, false]);
});

test('a stage change waits for the ticks, and is not sent if they can’t be', async () => {
  rig.server.routes[tickRoute('tint')] = refuse('unavailable');
  tick('tint', true);
  expect(await advance()).toMatchObject({ code: 'unavailable' });
  expect(rig.server.callsTo(stageRoute)).toEqual([]);

  rig.server.routes[tickRoute('tint')] = () => deal;
  expect(await advance()).toBeNull();
  expect(rig.server.calls.slice(-2).map(call => call.route)).toEqual([
    tickRoute('tint'),
    stageRoute,
  ]);
});

test('a refused tick is kept for the dealer to see, and holds up no other', async () => {
  rig.server.routes[tickRoute('tint')] = refuse('deal_final');
  tick('tint', true);
  tick('dashcam', true);
  await rig.shows(selectQueuedTicks, []);
  await rig.restart();
  expect(sent()).toHaveLength(2);
  expect(rig.select(selectRefusedTicks)).toMatchObject([
    { type: 'tint', failure: { code: 'deal_final' } },
  ]);
});

test('reading one deal’s refusal leaves another’s on show', async () => {
  rig.server.routes[tickRoute('tint')] = refuse('deal_final');
  rig.server.routes['PUT /deals/other/checklist/ppf'] = refuse('conflict');
  tick('tint', true);
  rig.dispatch(tickQueued({ dealId: 'other', type: 'ppf', done: true }));
  await rig.shows(selectQueuedTicks, []);
  rig.dispatch(refusalsSeen(deal.id));
  expect(rig.select(selectRefusedTicks)).toMatchObject([{ dealId: 'other' }]);
});
