import { setUpStore } from './rig/storeRig';
import { loadFeed } from '../../store/feed/load';
import { maxRows } from '../../store/feed/order';
import { selectFeedRows, selectWaitingRows } from '../../store/feed/selectors';
import {
  filterChanged,
  requestsArrived,
  returnedToTop,
  scrolledAway,
} from '../../store/feed/slice';
import { aRequest, at, manyRequests } from './rig/samples';
import { heldBack } from './rig/scriptedServer';
import { eventually, pass } from './rig/time';

const rig = setUpStore();

async function readToTheEnd() {
  while (rig.select(state => state.feed.reach.place) < Infinity) {
    await rig.dispatch(loadFeed('more')).unwrap();
  }
}

async function holdBackFeed(startCall) {
  const { routes } = rig.server;
  const usual = routes['GET /requests'];
  const held = heldBack(usual);
  routes['GET /requests'] = held;
  rig.server.calls = [];
  startCall();
  await eventually(() => expect(rig.server.calls).toHaveLength(1));
  routes['GET /requests'] = usual;
  return held;
}

test('a page in flight neither drops an arrival nor brings back a closed request', async () => {
  const [closed, kept] = (rig.server.requests = manyRequests(2));
  await rig.signIn();
  const page = await holdBackFeed(() => rig.dispatch(loadFeed('refresh')));
  const arrival = aRequest({ createdAt: at(5) });
  rig.server.emit('newRequest', arrival);
  rig.server.emit('requestChanged', { id: closed.id, status: 'expired' });
  await rig.shows(selectFeedRows, [arrival, kept]);

  page.release();
  await rig.shows(state => state.feed.load, null);
  expect(rig.select(selectFeedRows)).toEqual([arrival, kept]);
});

test('a slow answer for an earlier filter does not end the current list', async () => {
  rig.server.requests = manyRequests(70);
  await rig.signIn();
  const page = await holdBackFeed(() =>
    rig.dispatch(filterChanged({ brand: ['Kia'] })),
  );
  rig.dispatch(filterChanged({}));
  await rig.shows(state => state.feed.load, null);
  page.release();
  await pass(1_000);
  await readToTheEnd();
  expect(rig.select(selectFeedRows)).toEqual(rig.server.requests);
});

test('while the list is scrolled, arrivals wait and a refresh keeps its depth', async () => {
  const rows = (rig.server.requests = manyRequests(250));
  await rig.signIn();
  rig.dispatch(scrolledAway());
  await readToTheEnd();
  const shown = rig.select(selectFeedRows);

  const [streamed, missed] = [9, 8].map(second =>
    aRequest({ createdAt: at(second) }),
  );
  rig.server.emit('newRequest', streamed);
  await rig.shows(selectWaitingRows, [streamed]);
  expect(rig.select(selectFeedRows)).toBe(shown);

  const remaining = rows.filter((_row, index) => index !== 200);
  rig.server.requests = [streamed, missed, ...remaining];
  await rig.dispatch(loadFeed('refresh'));
  expect(rig.select(selectFeedRows)).toEqual(remaining);
  expect(rig.select(selectFeedRows)[0]).toBe(shown[0]);
  expect(rig.select(selectWaitingRows)).toHaveLength(2);

  rig.dispatch(returnedToTop());
  expect(rig.select(selectFeedRows)).toEqual(rig.server.requests);
});

test.each([
  ['at the top', returnedToTop],
  ['scrolled', scrolledAway],
])(
  'memory levels off under endless arrivals, %s, and paging still reaches every row',
  async (_where, position) => {
    await rig.signIn();
    rig.dispatch(position());
    const rows = (rig.server.requests = manyRequests(maxRows + 500));
    for (let end = rows.length; end > 0; end -= 100) {
      rig.dispatch(requestsArrived(rows.slice(end - 100, end).reverse()));
    }
    const { feed } = rig.store.getState();
    expect(feed.rows.length + feed.waiting.length).toBeLessThanOrEqual(
      maxRows + 1,
    );

    rig.dispatch(returnedToTop());
    await readToTheEnd();
    expect(rig.select(selectFeedRows).map(row => row.id)).toEqual(
      rows.map(row => row.id),
    );
  },
);

test('offline, a new filter and order work on the rows that the phone has', async () => {
  const [late, , soon] = (rig.server.requests = [
    aRequest({ brand: 'Kia', deadline: at(9_000), createdAt: at(-1) }),
    aRequest({ createdAt: at(-2) }),
    aRequest({ brand: 'Kia', deadline: at(3_000), createdAt: at(-3) }),
  ]);
  await rig.signIn();
  await rig.setOnline(false);
  await rig.restart();
  rig.dispatch(filterChanged({ brand: ['Kia'], sort: 'closing' }));
  await rig.shows(selectFeedRows, [soon, late]);
});
