import { setUpStore } from './rig/storeRig';
import { dealsApi } from '../../api/deals';
import { selectOffline } from '../../store/connection';
import { draftSaved } from '../../store/drafts';
import { selectMe, selectSessionExpired } from '../../store/session';
import { selectHasUnsent, signOut } from '../../store/signOut';
import { tickQueued } from '../../store/ticks';
import { addUpload } from '../../store/uploadQueue';
import { aDeal, aDealer } from './rig/samples';
import { heldBack, refuse } from './rig/scriptedServer';
import { eventually, pass } from './rig/time';

const rig = setUpStore();
const deal = aDeal();
const status = state => selectMe(state)?.status;
const everythingHeld = () =>
  rig.storedText() + JSON.stringify(rig.store.getState());

function readDeal(route = () => deal) {
  rig.server.routes[`GET /deals/${deal.id}`] = route;
  return rig.dispatch(
    dealsApi.endpoints.deal.initiate(deal.id, {
      subscribe: false,
      forceRefetch: true,
    }),
  );
}

const proxyPage = code => (_call, response) => {
  response.removeHeader('X-Server-Time');
  response.writeHead(code, { 'Content-Type': 'text/html', 'Retry-After': '7' });
  return '<html><h1>nginx</h1></html>';
};

async function leaveUnsentWork() {
  await readDeal();
  await rig.setOnline(false);
  rig.dispatch(draftSaved({ key: 'note', json: '"Call on Friday"' }));
  rig.dispatch(tickQueued({ dealId: deal.id, type: 'tint', done: true }));
  await rig.dispatch(
    addUpload({ uri: 'car', target: { kind: 'delivery', dealId: deal.id } }),
  );
  await eventually(() =>
    expect(rig.storedText()).toContain(deal.customerPhone),
  );
}

async function expire(me) {
  rig.server.accounts.delete(me.id);
  await rig.setOnline(true);
  await rig.shows(selectSessionExpired, true);
}

test('a proxy’s page is a plain failure, and never ends the session', async () => {
  await rig.signIn();
  const codes = {
    200: 'unavailable',
    401: 'unavailable',
    404: 'unavailable',
    413: 'too_large',
    429: 'rate_limited',
    502: 'unavailable',
  };
  for (const [httpStatus, code] of Object.entries(codes)) {
    const { error } = await readDeal(proxyPage(Number(httpStatus)));
    expect(error).toEqual({ code, retryAfterSeconds: 7 });
  }
  expect([rig.select(status), rig.select(selectOffline)]).toEqual([
    'approved',
    false,
  ]);
});

test('a timeout counts as offline, and the app recovers by itself', async () => {
  await rig.signIn();
  readDeal(heldBack(() => deal));
  await rig.shows(selectOffline, true);
  await rig.shows(selectOffline, false);
});

test('one route that always breaks does not make the app call without pause', async () => {
  await rig.signIn();
  rig.server.routes[`GET /deals/${deal.id}`] = (_call, response) =>
    void response.destroy();
  rig.dispatch(dealsApi.endpoints.deal.initiate(deal.id));
  await pass(15_000);
  expect(rig.server.callsTo('GET /deals').length).toBeLessThan(15);
});

test.each([false, null])(
  'the system saying %s is no reason to be offline while the API answers',
  async connected => {
    await rig.signIn();
    const seen = new Set();
    rig.store.subscribe(() => seen.add(rig.select(selectOffline)));
    rig.phone.network.next(connected);
    await pass(2_000);
    await readDeal();
    expect([...seen]).toEqual([false]);
  },
);

test('a pending dealer moves on when approved, and a suspension clears the deals', async () => {
  const me = await rig.signIn(aDealer({ status: 'pending' }));
  expect(rig.server.callsTo('GET /requests')).toEqual([]);
  me.status = 'approved';
  await rig.shows(status, 'approved');
  await pass(2_000);
  await readDeal();
  await eventually(() =>
    expect(rig.storedText()).toContain(deal.customerPhone),
  );

  me.status = 'suspended';
  readDeal(refuse('suspended'));
  await pass(2_000);
  expect(rig.select(status)).toBe('suspended');
  expect(everythingHeld()).not.toContain(deal.customerPhone);

  me.status = 'approved';
  await rig.shows(status, 'approved');
});

test('a 401 clears the deals, and unsent work waits for the same account through a restart', async () => {
  const me = await rig.signIn();
  await leaveUnsentWork();
  await expire(me);
  await rig.restart();
  expect(rig.phone.token).toBeNull();
  expect(everythingHeld()).not.toContain(deal.customerPhone);

  rig.server.calls = [];
  await rig.signIn(me);
  const { drafts, uploads } = rig.store.getState();
  expect([drafts.length, uploads.length, rig.phone.files.size]).toEqual([
    1, 1, 1,
  ]);
  expect(rig.server.callsTo('PUT /deals')).toHaveLength(1);

  await rig.setOnline(false);
  await rig.restart();
  expect(rig.select(selectMe)).toEqual(me);
});

test.each([
  ['signing out', () => rig.dispatch(signOut())],
  ['an expired session', expire],
])(
  'after %s, nothing of the account reaches the next one',
  async (_how, leave) => {
    const first = await rig.signIn();
    await leaveUnsentWork();
    expect(rig.select(selectHasUnsent)).toBe(true);
    await leave(first);
    await rig.setOnline(true);
    await pass(1_000);

    rig.server.calls = [];
    await rig.signIn();
    for (const trace of [first.id, deal.id, 'Friday']) {
      expect(everythingHeld() + JSON.stringify(rig.server.calls)).not.toContain(
        trace,
      );
    }
    expect(rig.phone.files.size).toBe(0);
  },
);

test('signing out tells the server, and a late answer neither shows nor ends the next session', async () => {
  for (const route of [() => deal, refuse('unauthenticated')]) {
    const first = await rig.signIn();
    const late = heldBack(route);
    readDeal(late);
    await pass(500);
    await rig.dispatch(signOut());
    expect(rig.storedText()).not.toContain(first.id);

    const second = await rig.signIn();
    late.release();
    await pass(1_000);
    expect(rig.server.callsTo('POST /auth/signout').at(-1).token).toBe(
      first.id,
    );
    expect(rig.select(selectMe)).toEqual(second);
    expect(everythingHeld()).not.toContain(deal.customerPhone);
    await rig.dispatch(signOut());
  }
});

test('a session that was left offline is ended on reconnect, and the next one is left alone', async () => {
  const first = await rig.signIn();
  await rig.setOnline(false);
  await rig.dispatch(signOut());
  await pass(1_000);
  expect(rig.phone.token).toBeNull();
  expect(everythingHeld()).not.toContain(first.id);

  const tokens = () =>
    rig.server.callsTo('POST /auth/signout').map(call => call.token);
  rig.server.routes['POST /auth/signout'] = refuse('unavailable');
  await rig.setOnline(true);
  const second = await rig.signIn();
  await eventually(() => expect(tokens()).toContain(first.id));

  rig.server.calls = [];
  rig.server.accounts.delete(first.id);
  await eventually(() => expect(tokens()).toEqual([first.id]));
  await pass(15_000);
  expect(tokens()).toEqual([first.id]);
  expect(rig.select(selectMe)).toEqual(second);
});
