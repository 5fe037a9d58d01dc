import { countOf } from '@home-equipment/data/words';

import type { SyncStatus } from '@app/data';
import type { Tone } from '@app/theme';

export function syncSummary({
  refused,
  failure,
  pending,
  isOffline,
}: SyncStatus): { detail: string; tone?: Tone } {
  if (refused) return { detail: `${refused} not accepted`, tone: 'danger' };
  if (failure) return { detail: 'Failed', tone: 'danger' };
  if (pending)
    return { detail: `${countOf(pending, 'change')} waiting`, tone: 'warning' };
  return { detail: isOffline ? 'Offline' : 'Up to date' };
}
