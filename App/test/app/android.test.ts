import './asAndroid';

import { Platform } from 'react-native';

import { tourEveryScreen } from './tour';

test('every screen renders on Android', async () => {
  expect(Platform.select({ android: true })).toBe(true);
  expect(await tourEveryScreen()).toEqual({});
}, 300_000);
