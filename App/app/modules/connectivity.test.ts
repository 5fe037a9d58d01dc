// The real NetInfo runs here, over a mock of its native half.
import { NativeModules } from 'react-native';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo'),
);
NativeModules.RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  // Android's verdict on a home network with no internet.
  getCurrentState: async () => ({
    type: 'wifi',
    isConnected: true,
    isInternetReachable: false,
  }),
};

test('follows our server, asks nobody else, and stops when told', async () => {
  jest.useFakeTimers();
  let serverIsUp = true;
  const fetch = jest.spyOn(globalThis, 'fetch').mockImplementation(async () => {
    await new Promise(resolve => setTimeout(resolve, 10));
    if (!serverIsUp) throw new Error('refused');
    return new Response('ok');
  });
  const seen = [];
  const stop = require('./connectivity').watchConnection(
    'https://server.test',
    online => seen.push(online),
  );

  await jest.advanceTimersByTimeAsync(1_000);
  expect(seen.at(-1)).toBe(true);
  serverIsUp = false;
  await jest.advanceTimersByTimeAsync(80_000);
  expect(seen.at(-1)).toBe(false);
  serverIsUp = true;
  await jest.advanceTimersByTimeAsync(6_000);
  expect(seen.at(-1)).toBe(true);

  stop();
  const probes = fetch.mock.calls.length;
  await jest.advanceTimersByTimeAsync(300_000);
  expect(fetch).toHaveBeenCalledTimes(probes);
  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://server.test/api/health']),
  );
});
