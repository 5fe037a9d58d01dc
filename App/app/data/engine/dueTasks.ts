// Tasks in the order that they fall due, without reading them all. A test holds this SQL to the `dueAt` rule.
import type { CalendarDate } from '@home-equipment/data/dates';
import type { LifecycleTask } from '@home-equipment/data/entities/lifecycle-task';
import {
  type DueDay,
  type DueTask,
  dueTasks,
} from '@home-equipment/data/rules/reminders';

import type { Sql } from '../../db/connection';

import { selectJson } from './lists';
import { listRecords } from './queries';

const DATED = `SELECT id, task_due AS due FROM records INDEXED BY tasks_by_due WHERE type = 'lifecycleTask'`;
const DATED_BY_ASSET = `
  SELECT task.id, date(
    coalesce(asset.data ->> 'installDate', substr(task.data ->> 'createdAt', 1, 10)),
    (task.data ->> 'intervalDays') || ' days') AS due
  FROM records AS task INDEXED BY tasks_by_due JOIN records AS asset ON asset.id = task.asset_id
  WHERE task.type = 'lifecycleTask' AND task.task_due IS NULL`;

async function withAssets(
  sql: Sql,
  tasks: LifecycleTask[],
): Promise<DueTask[]> {
  const id = [...new Set(tasks.map(task => task.assetId))];
  return dueTasks(tasks, await listRecords(sql, 'asset', { where: { id } }));
}

/** The tasks of every property, soonest first. */
export async function listDueTasks(
  sql: Sql,
  {
    until = '9999-12-31',
    limit = -1,
  }: { until?: CalendarDate; limit?: number },
): Promise<DueTask[]> {
  const tasks = await selectJson<LifecycleTask>(
    sql,
    `SELECT data FROM records JOIN (
       ${DATED} AND due <= ?1 UNION ALL ${DATED_BY_ASSET} AND due <= ?1
       ORDER BY 2, 1 LIMIT ?2) USING (id)`,
    [until, limit],
  );
  return withAssets(sql, tasks);
}

/** The first `days` dates after `after` on which tasks fall due, each with its first `tasksPerDay`. */
export async function listDueDays(
  sql: Sql,
  {
    after,
    days,
    tasksPerDay,
  }: { after: CalendarDate; days: number; tasksPerDay: number },
): Promise<DueDay[]> {
  const found = await selectJson<[CalendarDate, number, string[]]>(
    sql,
    `WITH by_asset AS MATERIALIZED (${DATED_BY_ASSET} AND due > ?1),
     counted AS (
       SELECT due, sum(count) AS count FROM (
         SELECT * FROM (SELECT due, count(*) AS count FROM (${DATED} AND due > ?1) GROUP BY due ORDER BY due LIMIT ?2)
         UNION ALL SELECT due, 1 FROM by_asset)
       GROUP BY due ORDER BY due LIMIT ?2)
     SELECT json_array(due, count, json((
       SELECT json_group_array(id) FROM (
         ${DATED} AND task_due = counted.due UNION ALL SELECT * FROM by_asset WHERE due = counted.due
         ORDER BY 1 LIMIT ?3)))) AS data
     FROM counted`,
    [after, days, tasksPerDay],
  );
  const id = found.flatMap(([, , ids]) => ids);
  const items = await withAssets(
    sql,
    await listRecords(sql, 'lifecycleTask', { where: { id } }),
  );
  return found.map(([due, count]) => ({
    due,
    count,
    items: items.filter(item => item.due === due),
  }));
}
