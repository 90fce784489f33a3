import { setUpStore } from './rig/storeRig';
import { serverNow } from '../../api/clock';
import { selectFeedRows } from '../../store/feed/selectors';
import { aRequest, at } from './rig/samples';

const rig = setUpStore();
const secondsOff = () => Math.abs(serverNow() - rig.server.now()) / 1000;
const movePhoneClock = minutes =>
  jest.setSystemTime(Date.now() + minutes * 60_000);

test.each([5, -5])(
  'on a phone that is %i minutes fast, a row leaves at the server’s deadline',
  async minutes => {
    movePhoneClock(minutes);
    await rig.restart();
    const [row] = (rig.server.requests = [aRequest({ deadline: at(30) })]);
    await rig.signIn();
    expect(rig.select(selectFeedRows)).toEqual([row]);

    await rig.shows(selectFeedRows, []);
    expect(Math.abs(rig.server.now() - Date.parse(row.deadline))).toBeLessThan(
      2_000,
    );
  },
);

test('offline, the server’s time survives a restart and a change of the phone’s clock', async () => {
  movePhoneClock(5);
  await rig.signIn();
  await rig.setOnline(false);
  await rig.restart();
  expect(secondsOff()).toBeLessThan(2);

  movePhoneClock(-600);
  expect(secondsOff()).toBeLessThan(2);
});

test('time asleep counts, though the monotonic clock stood still', async () => {
  await rig.signIn();
  await rig.setOnline(false);
  const before = serverNow();
  movePhoneClock(60);
  rig.foreground();
  expect(serverNow() - before).toBe(3_600_000);
});
