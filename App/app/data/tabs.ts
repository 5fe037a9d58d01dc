import type { Topic } from './engine/context';
import type { Lock } from './engine/syncRunner';

/** The other running copies of the app that use the same database. */
export interface Tabs {
  lock: Lock;
  tell(topics: Topic[]): void;
  leave(): void;
}

/** A phone runs one copy. */
export function joinTabs(
  _name: string,
  _onNews: (topics: Topic[]) => void,
): Tabs {
  return { lock: (_, work) => work(), tell: () => {}, leave: () => {} };
}
