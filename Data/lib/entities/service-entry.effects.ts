import { difference } from 'es-toolkit';

import { partIdOfTask } from '../rules/task-parts';

import { displayName } from './account';
import type { Effects, RecordStore } from './effect-types';
import { keepPartnerName } from './partner.effects';
import type { ServiceEntry } from './service-entry';

/** A part that was not replaced after all takes its tasks off the entry. */
async function tasksStillDone(
  after: ServiceEntry,
  before: ServiceEntry,
  store: RecordStore,
): Promise<string[]> {
  const unticked = difference(before.partIds, after.partIds);
  if (!unticked.length) return after.taskIds;
  const kept: string[] = [];
  for (const id of after.taskIds) {
    const task = await store.get('lifecycleTask', id);
    const isUndone =
      before.taskIds.includes(id) &&
      task &&
      unticked.includes(partIdOfTask(task) ?? '');
    if (!isUndone) kept.push(id);
  }
  return kept;
}

export const entryEffects: Effects<ServiceEntry> = {
  async follow(after, before, { author, store }) {
    if (!before) return { byName: displayName(author) };
    return {
      taskIds: await tasksStillDone(after, before, store),
      formerPartnerName: after.partnerId ? null : after.formerPartnerName,
    };
  },
  outlive: keepPartnerName,
  canReturn: ({ taskIds }) => Boolean(taskIds?.length),
};
