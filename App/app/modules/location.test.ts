import { Platform } from 'react-native';

import { phone } from '../../test/phone';

import { getPosition } from './location';

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('on %s', os => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os));

  test('falls back to a coarse fix indoors', async () => {
    phone.position = { lat: 1, lng: 2, accuracy: 65, indoors: true };
    expect(await getPosition()).toEqual({
      status: 'found',
      lat: 1,
      lng: 2,
      accuracyMeters: 65,
    });
  });

  test('tells no fix from no permission', async () => {
    phone.position = null;
    expect(await getPosition()).toEqual({ status: 'unavailable' });
    phone.locationAllowed = false;
    expect(await getPosition()).toEqual({ status: 'denied' });
  });
});
