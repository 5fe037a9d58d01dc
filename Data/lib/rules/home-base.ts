import type { Property } from '../entities/property';

export const HOME_RADIUS_METRES = 300;
const EARTH_RADIUS_METRES = 6_371_000;

export interface Position {
  lat: number;
  lng: number;
}

/** A device's reading of where it is. */
export interface Fix extends Position {
  /** How far off it may be. */
  accuracyMeters?: number;
}

/** With approximate location on, a phone reports a point kilometres away. */
export function isFitToLock({ accuracyMeters = 0 }: Fix): boolean {
  return accuracyMeters <= HOME_RADIUS_METRES;
}

export function metresBetween(a: Position, b: Position): number {
  const radians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) *
      Math.cos(radians(b.lat)) *
      Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function isAtHomeBase(
  { lat, lng }: Pick<Property, 'lat' | 'lng'>,
  fix: Fix | null,
): boolean {
  if (lat === null || lng === null || !fix) return false;
  const reach = HOME_RADIUS_METRES + (fix.accuracyMeters ?? 0);
  return metresBetween({ lat, lng }, fix) <= reach;
}
