import { Platform } from 'react-native';
import Geolocation from '@react-native-community/geolocation';
import {
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

import type { PositionResult } from './location.types';
import { findFix } from './locationFix';

const RECENT_FIX_MS = 60_000;

/** Asks for permission if need be, then for a fix. Gives up after 10 seconds, and never throws. */
export async function getPosition(): Promise<PositionResult> {
  // Asked here because the library never answers a refusal on Android,
  // and on iOS counts the time that the question is on screen against its timeout.
  const answers = await requestMultiple(
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [
          PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
          PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
        ],
  ).catch(() => null);
  if (!answers) return { status: 'unavailable' };
  if (!Object.values(answers).includes(RESULTS.GRANTED))
    return { status: 'denied' };
  // Else Android asks again, each time, of a user who allowed only a rough position.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
  return findFix(Geolocation, RECENT_FIX_MS);
}
