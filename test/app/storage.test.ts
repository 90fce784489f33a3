import { setUpStore } from './rig/storeRig';
import { dealsApi } from '../../api/deals';
import { itemsOf } from '../../api/pages';
import { requestsApi } from '../../api/requests';
import { draftSaved } from '../../store/drafts';
import { loadFeed } from '../../store/feed/load';
import { selectFeedRows } from '../../store/feed/selectors';
import { selectMe } from '../../store/session';
import { at, manyRequests } from './rig/samples';
import { heldBack } from './rig/scriptedServer';
import { eventually } from './rig/time';
import version1 from './storedPhoneV1.json';

const rig = setUpStore();
const { deal, deals } = dealsApi.endpoints;
const { request } = requestsApi.endpoints;
const me = version1['chulgo/v1/me'];
const accountKey = name => `chulgo/v1/account/${me.id}/${name}`;
const [{ dealId }] = version1[accountKey('ticks')];
const models = state => selectFeedRows(state).map(row => row.model);

async function launchWith(rewrite = json => json) {
  await rig.close();
  rig.server.accounts.set(me.id, me);
  rig.phone.token = me.id;
  for (const [key, value] of Object.entries(version1)) {
    rig.phone.stored.set(key, rewrite(JSON.stringify(value), key));
  }
  await rig.launch();
}

function open(endpoint, arg) {
  rig.dispatch(endpoint.initiate(arg));
  return eventually(() => {
    const { data } = rig.select(endpoint.select(arg));
    expect(data).toBeDefined();
    return data;
  });
}

// Phones in use hold this format. When it fails, mend the code and leave the file as it is.
test('a phone stored in version 1 opens whole, before the server has answered anything', async () => {
  rig.server.routes = new Proxy({}, { get: () => heldBack(() => ({})) });
  await launchWith();
  await rig.shows(models, ['Grandeur']);
  expect(rig.store.getState()).toMatchObject({
    session: { me },
    connection: { offline: false },
    preferences: { chosenLanguage: 'ko' },
    feed: { filter: version1['chulgo/v1/filter'] },
    drafts: version1[accountKey('drafts')],
    ticks: {
      queued: version1[accountKey('ticks')],
      refused: version1[accountKey('refusedTicks')],
    },
    uploads: version1[accountKey('uploads')],
  });
  expect(await open(deal, dealId)).toMatchObject({ customerName: '이서연' });
  expect(itemsOf(await open(deals, { stage: ['checklist'] }))).toMatchObject([
    { id: dealId },
  ]);
});

test.each([
  ['cut short', json => json.slice(0, json.length / 2)],
  ['null', () => 'null'],
  ['of another shape', () => '[{"pages":7},null]'],
])(
  'with every stored value %s, the app opens from the server',
  async (_how, damage) => {
    rig.server.requests = manyRequests(1, { model: 'Sonata' });
    await launchWith(damage);
    await rig.shows(models, ['Sonata']);
    expect(rig.store.getState()).toMatchObject({
      session: { me },
      drafts: [],
      uploads: [],
    });
    expect((await rig.dispatch(deal.initiate(dealId))).data).toBeUndefined();
  },
);

test('one damaged draft does not cost the others', async () => {
  await launchWith((json, key) =>
    key === accountKey('drafts') ? json.replace('[', '[{"key":1},') : json,
  );
  expect(rig.store.getState().drafts).toEqual(version1[accountKey('drafts')]);
});

test('a draft that can no longer be sent is dropped at the next launch', async () => {
  await rig.signIn();
  rig.dispatch(draftSaved({ key: 'late', json: '{}', until: at(1) }));
  rig.dispatch(draftSaved({ key: 'open', json: '{}', until: at(9_000) }));
  await rig.restart();
  expect(rig.store.getState().drafts).toMatchObject([{ key: 'open' }]);
});

test('a copy is erased once the server no longer has the row', async () => {
  await launchWith();
  await rig.dispatch(deal.initiate(dealId));
  await eventually(() => expect(rig.storedText()).not.toContain('이서연'));
});

test('with a full disk the app carries on from memory', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  rig.device.storage.setItem = () => Promise.reject(new Error('Disk full'));
  const dealer = await rig.signIn();
  rig.dispatch(draftSaved({ key: 'note', json: '"Kept"' }));
  await rig.close();
  expect([rig.select(selectMe), rig.store.getState().drafts.length]).toEqual([
    dealer,
    1,
  ]);
  expect(warn).toHaveBeenCalled();
  warn.mockRestore();
});

test('after 5,000 long requests and 400 details, storage is small and opens offline', async () => {
  const rows = (rig.server.requests = manyRequests(5_000, {
    notes: '급'.repeat(5_000),
  }));
  await rig.signIn();
  while (rig.select(selectFeedRows).length < rows.length) {
    await rig.dispatch(loadFeed('more')).unwrap();
  }
  for (const row of rows.slice(0, 400)) {
    rig.server.routes[`GET /requests/${row.id}`] = () => ({
      ...row,
      myBid: null,
      myDealId: null,
    });
    await rig.dispatch(request.initiate(row.id, { subscribe: false }));
  }
  await rig.setOnline(false);
  await rig.restart();

  await rig.shows(state => selectFeedRows(state)[0], rows[0]);
  expect(await open(request, rows[399].id)).toMatchObject(rows[399]);
  const sizes = [...rig.phone.stored.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...sizes)).toBeLessThan(700_000);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(5_000_000);
});
