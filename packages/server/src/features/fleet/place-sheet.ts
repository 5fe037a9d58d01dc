import { formatDate } from '@home-equipment/data/dates';
import { formatAge } from '@home-equipment/data/rules/age';
import { formatSchedule, isOverdue } from '@home-equipment/data/rules/due';
import { ascending } from '@home-equipment/data/rules/order';

import type { Report } from '../../printer';

import type { Dossier } from './dossier';
import { lines, writeRecalls, writeTable } from './dossier-files';

/** What is in one place and what it needs, for a turnover. Tenants may see it, so it has no costs or notes. */
export async function addPlaceSheet(
  report: Report,
  place: string,
  { name, date, sections }: Dossier,
): Promise<void> {
  const entries = sections
    .flatMap(section => section.entries)
    .map(entry => ({
      ...entry,
      label: lines(
        entry.title,
        entry.asset.place === place ? '' : entry.asset.place,
      ),
    }));
  report.title(place, `${name}, as of ${formatDate(date)}`);
  await writeTable(
    report,
    'Equipment',
    {
      Asset: 2.7,
      'Brand and model': 2.6,
      'Serial number': 2.2,
      Age: 2.4,
      'Last service': 1.8,
    },
    entries.map(({ label, asset, age, lastService }) => [
      label,
      lines(asset.brand, asset.model),
      asset.serial,
      formatAge(age),
      lastService ? formatDate(lastService) : 'No record',
    ]),
  );
  await writeRecalls(report, entries);

  const tasks = entries
    .flatMap(({ label, tasks: ofAsset }) =>
      ofAsset.map(one => ({ ...one, label })),
    )
    .sort((a, b) => ascending(a.due, b.due));
  await writeTable(
    report,
    'Upkeep',
    { Asset: 2.7, Task: 4, 'Last done': 1.8, Due: 1.8 },
    tasks
      .filter(({ state }) => state === 'tracked')
      .map(one => [
        one.label,
        one.task.title,
        one.lastDone ? formatDate(one.lastDone) : '',
        lines(formatDate(one.due), isOverdue(one, date) ? 'Overdue' : ''),
      ]),
  );
  await writeTable(
    report,
    'Upkeep with no record',
    { Asset: 2.7, Task: 4, 'How often': 3.6 },
    tasks
      .filter(({ state }) => state === 'noRecord')
      .map(({ label, task }) => [label, task.title, formatSchedule(task)]),
  );
}
