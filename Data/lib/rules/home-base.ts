import type { Property } from '../entities/property';

export const HOME_RADIUS_METRES = 300;
const EARTH_RADIUS_METRES = 6_371_000;

export interface Position {
  lat: number;
  lng: number;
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
  position: Position | null,
): boolean {
  if (lat === null || lng === null || !position) return false;
  return metresBetween({ lat, lng }, position) <= HOME_RADIUS_METRES;
}
