export type PositionResult =
  | { status: 'found'; lat: number; lng: number; accuracyMeters: number }
  /** The user or the system refuses access. */
  | { status: 'denied' }
  /** There is access but no fix, as in a basement. */
  | { status: 'unavailable' };

/** The part of the W3C geolocation interface that phones and browsers share. */
export interface Geolocator {
  getCurrentPosition(
    found: (position: {
      coords: { latitude: number; longitude: number; accuracy: number };
    }) => void,
    failed: (error: { code: number }) => void,
    options: PositionOptions,
  ): void;
}
