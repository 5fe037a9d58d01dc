import { type CsvCell, writeCsv } from '@home-equipment/data/csv/write-csv';
import { type CalendarDate, formatDate } from '@home-equipment/data/dates';
import { MODULE_NAMES } from '@home-equipment/data/modules';
import { AGE_SOURCE_NAMES, formatAge } from '@home-equipment/data/rules/age';
import { isOverdue, type TaskStanding } from '@home-equipment/data/rules/due';

import type { Report } from '../../printer';

import type { Dossier, DossierEntry } from './dossier';

const overdueOf = (
  { tasks }: DossierEntry,
  date: CalendarDate,
): TaskStanding[] => tasks.filter(one => isOverdue(one, date));

/** Neither overdue nor done, as far as is known. */
const unrecordedOf = ({ tasks }: DossierEntry): string[] =>
  tasks.filter(one => one.state === 'noRecord').map(one => one.task.title);

export function dossierCsv({ sections, checkedOn, date }: Dossier): string {
  const columns: Record<string, (entry: DossierEntry) => CsvCell> = {
    Asset: ({ title }) => title,
    Place: ({ asset }) => asset.place,
    Module: ({ asset }) => MODULE_NAMES[asset.module],
    Brand: ({ asset }) => asset.brand,
    Model: ({ asset }) => asset.model,
    'Serial number': ({ asset }) => asset.serial,
    'Manufacture date': ({ asset }) => asset.mfgDate,
    'Install date': ({ asset }) => asset.installDate,
    Age: ({ age }) => formatAge(age),
    'Age from': ({ age }) => age && AGE_SOURCE_NAMES[age.source],
    'Recall status': ({ recallStatus }) => recallStatus,
    'Last recall check': () => checkedOn ?? 'Never',
    Recalls: ({ recalls }) =>
      recalls.map(one => `${one.recallNumber}: ${one.title}`).join('; '),
    'Overdue tasks': entry =>
      overdueOf(entry, date)
        .map(({ task, due }) => `${task.title} (due ${due})`)
        .join('; '),
    'Tasks with no record': entry => unrecordedOf(entry).join('; '),
    'Last service': ({ lastService }) => lastService ?? 'No record',
  };
  return writeCsv([
    ['Property', 'Address', ...Object.keys(columns)],
    ...sections.flatMap(({ property, entries }) =>
      entries.map(entry => [
        property.name,
        property.address,
        ...Object.values(columns).map(cellOf => cellOf(entry)),
      ]),
    ),
  ]);
}

export const lines = (...texts: string[]): string =>
  texts.filter(Boolean).join('\n');

/** `widths` is each column's share, by its title. A table with no rows is left out. */
export async function writeTable(
  report: Report,
  heading: string,
  widths: Record<string, number>,
  rows: string[][],
): Promise<void> {
  if (!rows.length) return;
  report.heading(heading);
  await report.table(
    Object.entries(widths).map(([title, width]) => ({ title, width })),
    rows,
  );
}

export async function writeRecalls(
  report: Report,
  located: (DossierEntry & { label: string })[],
): Promise<void> {
  await writeTable(
    report,
    'Possible recalls',
    { Asset: 2, Recall: 3, Hazard: 3 },
    located.flatMap(({ label, recalls }) =>
      recalls.map(one => [
        label,
        lines(`No. ${one.recallNumber}, ${formatDate(one.date)}`, one.title),
        one.hazard,
      ]),
    ),
  );
}

function writeSummary(
  report: Report,
  { name, date, checkedOn, sections }: Dossier,
): void {
  const entries = sections.flatMap(section => section.entries);
  const count = (status: DossierEntry['recallStatus']): number =>
    entries.filter(entry => entry.recallStatus === status).length;
  const statuses = [
    ...new Set(entries.map(entry => entry.recallStatus)),
  ].sort();
  report.title('Insurance dossier', `${name}, as of ${formatDate(date)}`);
  report.fields([
    ['Properties', String(sections.length)],
    [
      'With no assets recorded',
      sections
        .filter(section => !section.entries.length)
        .map(({ property }) => property.name)
        .join(', '),
    ],
    ['Assets', String(entries.length)],
    [
      'Last recall check',
      checkedOn
        ? formatDate(checkedOn)
        : 'No check has succeeded, so recalls cannot be ruled out.',
    ],
    [
      'Recall status',
      lines(...statuses.map(status => `${status}: ${count(status)}`)),
    ],
    [
      'Overdue tasks',
      String(entries.flatMap(entry => overdueOf(entry, date)).length),
    ],
    ['Tasks with no record', String(entries.flatMap(unrecordedOf).length)],
  ]);
  report.note(
    "From the owner's records; not an inspection. Retired equipment is left out. A task with no record may or may not have been done. Recalls are matched to the US Consumer Product Safety Commission's list by brand and model, so an asset that lacks either cannot be checked. Confirm a match with the manufacturer.",
  );
}

export async function addDossier(
  report: Report,
  dossier: Dossier,
): Promise<void> {
  writeSummary(report, dossier);
  const located = dossier.sections.flatMap(({ property, entries }) =>
    entries.map(entry => ({
      ...entry,
      label: lines(
        entry.title,
        [property.name, entry.asset.place].filter(Boolean).join(', '),
      ),
    })),
  );
  await writeRecalls(report, located);
  await writeTable(
    report,
    'Overdue tasks',
    { Asset: 3, Task: 3, Due: 1.5 },
    located.flatMap(entry =>
      overdueOf(entry, dossier.date).map(({ task, due }) => [
        entry.label,
        task.title,
        formatDate(due),
      ]),
    ),
  );
  await writeTable(
    report,
    'No record',
    { Asset: 3, 'Tasks with no record of being done': 4.5 },
    located
      .map(entry => [entry.label, lines(...unrecordedOf(entry))])
      .filter(([, tasks]) => tasks),
  );
  for (const { property, entries } of dossier.sections) {
    await writeTable(
      report,
      [property.name, property.address].filter(Boolean).join(', '),
      {
        Asset: 2.7,
        'Brand and model': 2.6,
        'Serial number': 2.2,
        Age: 2.6,
        'Recall status': 2.2,
      },
      entries.map(({ asset, title, age, recallStatus }) => [
        lines(title, asset.place),
        lines(asset.brand, asset.model),
        asset.serial,
        lines(
          formatAge(age),
          age?.source === 'installed' ? 'since installed' : '',
        ),
        recallStatus,
      ]),
    );
  }
}
