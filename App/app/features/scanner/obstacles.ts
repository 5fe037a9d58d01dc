import { Refusal } from '@home-equipment/data/refusal';

import { OfflineError } from '@app/data';

import type { Obstacle } from './types';

const REFUSED_FILE_STATUSES = [400, 413, 415, 422];

function kindOf(error: unknown): Obstacle['kind'] {
  if (error instanceof OfflineError) return 'offline';
  if (!(error instanceof Refusal)) return 'stopped';
  if (error.reason === 'not_locked') return 'unlocked';
  if (error.reason === 'no_plate') return 'noPlate';
  if (error.status === 402) return 'plan';
  return REFUSED_FILE_STATUSES.includes(error.status) ? 'badFile' : 'stopped';
}

export function obstacleOf(error: unknown): Obstacle {
  return { kind: kindOf(error), message: (error as Error).message };
}

/** Another try would end the same way, so the manual form is the way on. */
export function opensManualForm({ kind }: Obstacle): boolean {
  return kind === 'offline' || kind === 'plan' || kind === 'unlocked';
}

export const PHOTO_PROBLEMS = {
  small: 'The print is too small to read well.',
  blurred: 'The print is blurred.',
};
