import type { PositionResult } from './location.types';
import { findFix } from './locationFix';

export function getPosition(): Promise<PositionResult> {
  return findFix(navigator.geolocation, 0);
}
