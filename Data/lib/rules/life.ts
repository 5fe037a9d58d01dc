import type { Age } from './age';

export interface LifeSpan {
  minYears: number;
  maxYears: number;
}

/** `near` starts a year before such units are first replaced. */
export function lifeStage(
  { months }: Age,
  { minYears, maxYears }: LifeSpan,
): 'within' | 'near' | 'past' {
  if (months >= maxYears * 12) return 'past';
  return months >= (minYears - 1) * 12 ? 'near' : 'within';
}

export function formatLife({ minYears, maxYears }: LifeSpan): string {
  return minYears === maxYears
    ? `About ${maxYears} years`
    : `${minYears} to ${maxYears} years`;
}
