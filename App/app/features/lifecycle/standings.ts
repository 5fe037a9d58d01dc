// How tasks stand is worked out in Data. The `task_standings` table keeps the results in order, for lists of a whole fleet.
import { groupBy, memoize } from 'es-toolkit';

import {
  type TaskStanding,
  taskStandings,
  type UpkeepRecords,
} from '@home-equipment/data/rules/due';
import { naturalKey } from '@home-equipment/data/rules/order';
import { needOf } from '@home-equipment/data/rules/shopping';
import { upkeepOnOffer } from '@home-equipment/data/rules/starting-tasks';
import { maintenanceTasks } from '@home-equipment/equipment-catalog';

import { type Device, IN_LIST, listRecords, selectJson } from '@app/data';
import type { Sql } from '@app/db/connection';

export const DUE_TOPICS = [
  'asset',
  'lifecycleTask',
  'serviceEntry',
  'part',
] as const;

/** Small enough that a save does not wait long behind it. */
const ASSETS_PER_STEP = 500;

async function readUpkeep(sql: Sql, assetId: string[]): Promise<UpkeepRecords> {
  const [assets, tasks, entries, parts] = await Promise.all([
    listRecords(sql, 'asset', { where: { id: assetId } }),
    listRecords(sql, 'lifecycleTask', { where: { assetId } }),
    listRecords(sql, 'serviceEntry', { where: { assetId } }),
    listRecords(sql, 'part', { where: { assetId, dismissed: true } }),
  ]);
  return { assets, tasks, entries, parts };
}

/** These assets' tasks, soonest first. */
export async function readStandings(
  sql: Sql,
  assetIds: string[],
): Promise<TaskStanding[]> {
  return taskStandings(await readUpkeep(sql, assetIds));
}

async function refreshSome(sql: Sql): Promise<void> {
  const ids = await selectJson<string>(
    sql,
    'SELECT json_quote(id) AS data FROM stale_assets LIMIT ?',
    [ASSETS_PER_STEP],
  );
  const records = await readUpkeep(sql, ids);
  const tasksOf = groupBy(records.tasks, task => task.assetId);
  const upkeepOf = memoize(maintenanceTasks, { getCacheKey: JSON.stringify });
  const rows = [
    ...taskStandings(records).map(standing => {
      const { task, asset, state, due, lastDone } = standing;
      const need = needOf(standing);
      return [
        task.id,
        asset.id,
        asset.propertyId,
        asset.propertyId + naturalKey(asset.place),
        state,
        due,
        lastDone,
        need && JSON.stringify(need),
      ];
    }),
    // An asset that lacks some of the catalogue's tasks has a row of its own.
    ...records.assets
      .filter(one => upkeepOnOffer(one, tasksOf[one.id] ?? [], upkeepOf).length)
      .map(({ id, propertyId }) => [id, id, propertyId, '', 'offered', '']),
  ];
  const stale = [JSON.stringify(ids)];
  await sql(`DELETE FROM task_standings WHERE asset_id ${IN_LIST}`, stale);
  await sql(
    `INSERT OR REPLACE INTO task_standings
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7
     FROM jsonb_each(?)`,
    [JSON.stringify(rows)],
  );
  await sql(`DELETE FROM stale_assets WHERE id ${IN_LIST}`, stale);
}

/** Call it before reading `task_standings`. */
export async function refreshStandings(device: Device): Promise<void> {
  while ((await device.sql('SELECT 1 FROM stale_assets LIMIT 1')).length)
    await device.derive(refreshSome);
}
