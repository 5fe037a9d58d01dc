import { isEqual, pick } from 'es-toolkit';

import { hasFeature } from '../rules/plans';
import {
  type StartingTask,
  startingTaskId,
  startingTasks,
} from '../rules/starting-tasks';

import type { Asset } from './asset';
import type { Effects, WriteContext } from './effect-types';

const DECIDES_UPKEEP = ['brand', 'model', 'typeKey', 'installDate'] as const;
const TIMING = ['title', 'intervalDays', 'months', 'onceOn', 'source'] as const;

function addTasks(
  tasks: StartingTask[],
  { id, createdAt, declinedTasks }: Asset,
  { store, owner, now }: WriteContext,
): void {
  if (!hasFeature(owner, 'automaticTasks', now)) return;
  // The asset's own stamp, so that edits which a device queued for its copy of a task still win.
  const made = { createdAt, updatedAt: createdAt, byUserId: null };
  const declined = declinedTasks.map(key => startingTaskId(id, { key }));
  for (const task of tasks) {
    if (!declined.includes(task.id))
      store.put('lifecycleTask', { ...task, ...made });
  }
}

/** A corrected unit's tasks follow the catalogue, as far as its owner has not made them their own. */
async function reviseTasks(
  after: Asset,
  before: Asset,
  context: WriteContext,
): Promise<void> {
  const { store, catalog, day } = context;
  const { id, propertyId } = after;
  const earlier = startingTasks(before, day, catalog.upkeepOf);
  const current = startingTasks(after, day, catalog.upkeepOf);
  const tasks = await store.find('lifecycleTask', 'assetId', [id], propertyId);
  const entries = await store.find('serviceEntry', 'assetId', [id], propertyId);

  for (const task of tasks) {
    const was = earlier.find(one => one.id === task.id);
    const is = current.find(one => one.id === task.id);
    if (!was || task.source === 'user') continue;
    const isUnused =
      task.createdAt === task.updatedAt &&
      !task.lastDoneAt &&
      !entries.some(entry => entry.taskIds.includes(task.id));
    if (!is && isUnused) store.drop({ type: 'lifecycleTask', record: task });
    else if (task.intervalDays === was.intervalDays) {
      const asMade = TIMING.filter(name => isEqual(task[name], was[name]));
      const timing = is ? pick(is, asMade) : { source: 'typical' as const };
      if (task.source === was.source)
        store.put('lifecycleTask', { ...task, ...timing });
    }
  }
  const known = new Set([...earlier, ...tasks].map(task => task.id));
  addTasks(
    current.filter(task => !known.has(task.id)),
    after,
    context,
  );
}

/** A successor takes over the place and the partner, where it has none of its own. */
function inherited(heir: Asset, former: Asset | undefined): Partial<Asset> {
  return {
    place: heir.place || (former?.place ?? ''),
    partnerId: heir.partnerId ?? former?.partnerId ?? null,
  };
}

/** A unit that is replaced is retired, and one that is back in use has no successor. */
async function keepSuccession(
  { id, propertyId, replacesId, retiredOn }: Asset,
  before: Asset | null,
  { store, day }: WriteContext,
): Promise<void> {
  const isNamed = replacesId !== before?.replacesId && replacesId !== id;
  const former = isNamed ? await store.get('asset', replacesId) : undefined;
  if (former && !former.retiredOn)
    store.put('asset', { ...former, retiredOn: day });
  if (retiredOn || !before?.retiredOn) return;
  for (const heir of await store.find('asset', 'replacesId', [id], propertyId))
    store.put('asset', { ...heir, replacesId: null });
}

export const assetEffects: Effects<Asset> = {
  upgrade: ({ typeKey, systemType = '' }, catalog) =>
    typeKey === undefined ? { typeKey: catalog.typeKeyOf(systemType) } : {},

  follow: async (after, before, { catalog, store }) => ({
    ...(after.systemType !== before?.systemType && {
      typeKey: catalog.typeKeyOf(after.systemType),
    }),
    ...(after.replacesId !== before?.replacesId &&
      inherited(after, await store.get('asset', after.replacesId))),
  }),

  async spread(after, before, context) {
    const { day, catalog } = context;
    await keepSuccession(after, before, context);
    if (!before)
      addTasks(startingTasks(after, day, catalog.upkeepOf), after, context);
    else if (
      !isEqual(pick(after, DECIDES_UPKEEP), pick(before, DECIDES_UPKEEP))
    )
      await reviseTasks(after, before, context);
  },
};
