import { DeviceEventEmitter } from 'react-native';
import { apiUrl } from '../../phone/apiUrl';
import { connectivity } from '../../phone/connectivity';

jest.useFakeTimers();

async function networkBecomes(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(0);
}

test('reports the link, not its reach, and probes only our own API', async () => {
  global.fetch = jest.fn(async () => ({ ok: true }));
  const listener = jest.fn();
  const stop = connectivity.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).toHaveBeenLastCalledWith(null);

  await networkBecomes({ isConnected: true, isInternetReachable: false });
  expect(listener).toHaveBeenLastCalledWith(true);
  await networkBecomes({ isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);

  stop();
  await networkBecomes({ isConnected: true });
  expect(listener).toHaveBeenLastCalledWith(false);
  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    `${apiUrl}/health/live`,
  ]);
});
