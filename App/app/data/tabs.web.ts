import type { Topic } from './engine/context';
import type { Tabs } from './tabs';

/** Whichever tab has the lock syncs, so closing one leaves nothing to hand over. */
export function joinTabs(
  name: string,
  onNews: (topics: Topic[]) => void,
): Tabs {
  let channel: BroadcastChannel | null = new BroadcastChannel(`news ${name}`);
  channel.onmessage = ({ data }) => onNews(data);
  return {
    lock: async (job, work) => navigator.locks.request(`${job} ${name}`, work),
    tell: topics => channel?.postMessage(topics),
    leave: () => {
      channel?.close();
      channel = null;
    },
  };
}
