// What falls due across assets, read by the page.
import { groupBy, keyBy, uniq } from 'es-toolkit';

import type { CalendarDate } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { TaskStanding } from '@home-equipment/data/rules/due';
import { ascending } from '@home-equipment/data/rules/order';
import {
  type Deadline,
  type DueDay,
  warrantyEnds,
} from '@home-equipment/data/rules/reminders';

import { type Device, IN_LIST, selectJson } from '@app/data';
import type { SqlValue } from '@app/db/connection';

import { refreshStandings } from './standings';

export const SOON_DAYS = 30;
const LAST_DAY = '9999-12-31';

export interface DueQuery {
  states?: (TaskStanding['state'] | 'offered')[];
  after?: CalendarDate;
  until?: CalendarDate;
  propertyId?: string;
}

type Row = Omit<TaskStanding, 'task' | 'asset'> & { id: string };
const ROW = `json_object('id', id, 'state', state, 'due', due, 'lastDone', last_done) AS data`;

function matching({
  states = ['tracked'],
  after,
  until = LAST_DAY,
  propertyId,
}: DueQuery): [from: string, params: SqlValue[]] {
  const tests = [
    [
      states.length > 1 ? `state ${IN_LIST}` : 'state = ?',
      states.length > 1 ? JSON.stringify(states) : states[0],
    ],
    ['due > ?', after],
    ['due <= ?', until],
    ['property_id = ?', propertyId],
  ].filter(([, value]) => value !== undefined);
  return [
    `FROM task_standings WHERE ${tests.map(([test]) => test).join(' AND ')}`,
    tests.map(([, value]) => value as SqlValue),
  ];
}

async function withRecords(
  device: Device,
  rows: Row[],
): Promise<TaskStanding[]> {
  const tasks = await device.list('lifecycleTask', {
    where: { id: rows.map(row => row.id) },
  });
  const assets = await device.list('asset', {
    where: { id: uniq(tasks.map(task => task.assetId)) },
  });
  const tasksById = keyBy(tasks, task => task.id);
  const assetsById = keyBy(assets, asset => asset.id);
  return rows.flatMap(({ id, ...standing }) => {
    const task = tasksById[id];
    const asset = task && assetsById[task.assetId];
    return asset ? { ...standing, task, asset } : [];
  });
}

/** Soonest first, then by place. */
export async function listDueTasks(
  device: Device,
  { limit = -1, ...query }: DueQuery & { limit?: number },
): Promise<TaskStanding[]> {
  await refreshStandings(device);
  const [from, params] = matching(query);
  const rows = await selectJson<Row>(
    device.sql,
    `SELECT ${ROW} ${from} ORDER BY due, place, id LIMIT ?`,
    [...params, limit],
  );
  return withRecords(device, rows);
}

export async function countDueTasks(
  device: Device,
  query: DueQuery,
): Promise<number> {
  await refreshStandings(device);
  const [from, params] = matching(query);
  const [row] = await device.sql<{ count: number }>(
    `SELECT count(*) AS count ${from}`,
    params,
  );
  return row?.count ?? 0;
}

/** The assets that lack some of the catalogue's tasks. */
export async function listOfferedIds(
  device: Device,
  propertyId?: string,
): Promise<string[]> {
  await refreshStandings(device);
  const [from, params] = matching({ states: ['offered'], propertyId });
  return selectJson(
    device.sql,
    `SELECT json_quote(id) AS data ${from}`,
    params,
  );
}

/** Soonest first. */
export async function listWarrantyEnds(
  device: Device,
  today: CalendarDate,
  { until = LAST_DAY, propertyId }: Pick<DueQuery, 'until' | 'propertyId'>,
): Promise<Deadline[]> {
  const assets = await selectJson<Asset>(
    device.sql,
    `SELECT data FROM records INDEXED BY assets_by_warranty
     WHERE type = 'asset' AND warranty_end >= ?1 AND coalesce(property_id = ?3, true)
     AND (data ->> 'warrantyEndDate' <= ?2 OR data ->> 'laborWarrantyEndDate' <= ?2)`,
    [today, until, propertyId ?? null],
  );
  return assets
    .flatMap(asset => warrantyEnds(asset, today))
    .filter(({ due }) => due <= until)
    .sort((a, b) => ascending(a.due, b.due));
}

/** The first `days` dates after `after` on which anything falls due, each with its first `tasksPerDay` tasks. */
export async function listDueDays(
  device: Device,
  {
    after,
    days,
    tasksPerDay,
  }: { after: CalendarDate; days: number; tasksPerDay: number },
): Promise<DueDay[]> {
  await refreshStandings(device);
  const [from, params] = matching({ after });
  const counts = await selectJson<[CalendarDate, number, Row[]]>(
    device.sql,
    `SELECT json_array(due, count, json((
       SELECT json_group_array(json(data)) FROM (
         SELECT ${ROW} FROM task_standings WHERE state = 'tracked' AND due = counted.due
         ORDER BY place, id LIMIT ?)))) AS data
     FROM (SELECT due, count(*) AS count ${from} GROUP BY due ORDER BY due LIMIT ?) AS counted`,
    [tasksPerDay, ...params, days],
  );
  const tasks = await withRecords(
    device,
    counts.flatMap(([, , rows]) => rows),
  );
  const until = counts[days - 1]?.[0];
  const warranties = await listWarrantyEnds(device, after, { until });
  const items = groupBy(
    [
      ...tasks.map(({ task, asset, due }) => ({
        title: task.title,
        asset,
        due,
      })),
      ...warranties,
    ],
    item => item.due,
  );
  const unlisted = new Map(
    counts.map(([due, count, rows]) => [due, count - rows.length]),
  );
  return Object.entries(items)
    .map(([due, ofDay]) => ({
      due,
      count: ofDay.length + (unlisted.get(due) ?? 0),
      items: ofDay,
    }))
    .sort((a, b) => ascending(a.due, b.due));
}
