import { useSyncExternalStore } from 'react';

import type { Watched } from '../engine/context';

export function useWatched<Value>(watched: Watched<Value>): Value {
  return useSyncExternalStore(watched.subscribe, watched.get);
}
