import type { Geolocator, PositionResult } from './location.types';

const PERMISSION_DENIED = 1;

function ask(
  geolocator: Geolocator,
  options: PositionOptions,
): Promise<PositionResult> {
  return new Promise(resolve => {
    geolocator.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyMeters: coords.accuracy,
        }),
      ({ code }) =>
        resolve({
          status: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      options,
    );
  });
}

/** Tries satellites first, then Wi-Fi and cell towers, which also reach indoors. */
export async function findFix(
  geolocator: Geolocator,
  maximumAge: number,
): Promise<PositionResult> {
  const precise = await ask(geolocator, {
    enableHighAccuracy: true,
    timeout: 6_000,
    maximumAge,
  });
  if (precise.status !== 'unavailable') return precise;
  return ask(geolocator, {
    enableHighAccuracy: false,
    timeout: 4_000,
    maximumAge,
  });
}
