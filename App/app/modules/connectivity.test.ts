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
  const fetch = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response('ok'));
  const seen = [];
  const stop = require('./connectivity').watchConnection(
    'https://server.test',
    online => seen.push(online),
  );

  await jest.advanceTimersByTimeAsync(1_000);
  expect(seen.at(-1)).toBe(true);
  fetch.mockRejectedValue(new Error('refused'));
  await jest.advanceTimersByTimeAsync(80_000);
  expect(seen.at(-1)).toBe(false);
  fetch.mockResolvedValue(new Response('ok'));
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
