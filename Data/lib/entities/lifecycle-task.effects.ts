import { isEqual, pick } from 'es-toolkit';

import type { Effects } from './effect-types';
import type { LifecycleTask } from './lifecycle-task';

const VOUCHED_FOR = ['title', 'intervalDays', 'months'] as const;

export const taskEffects: Effects<LifecycleTask> = {
  follow(after, before, { day }) {
    if (!before) return { trackedFrom: after.trackedFrom ?? day };
    // A changed task is no longer the maker's or the trade's, unless the edit names a new source.
    const isChanged = !isEqual(
      pick(after, VOUCHED_FOR),
      pick(before, VOUCHED_FOR),
    );
    return isChanged && after.source === before.source
      ? { source: 'user' }
      : {};
  },
  canReturn: ({ source = 'user' }) => source !== 'user',
};
