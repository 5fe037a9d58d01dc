import { type CsvCell, writeCsv } from '@home-equipment/data/csv/write-csv';
import { formatDate } from '@home-equipment/data/dates';
import { MODULE_NAMES } from '@home-equipment/data/modules';
import { AGE_SOURCE_NAMES, formatAge } from '@home-equipment/data/rules/age';

import type { Report } from '../../printer';

import type { Dossier, DossierEntry } from './dossier';

export function dossierCsv({ sections, checkedOn }: Dossier): string {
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
    'Overdue tasks': ({ overdue }) =>
      overdue.map(({ title, due }) => `${title} (due ${due})`).join('; '),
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

const lines = (...texts: string[]): string => texts.filter(Boolean).join('\n');

/** `widths` is each column's share, by its title. A table with no rows is left out. */
async function writeTable(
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
    ['Overdue tasks', String(entries.flatMap(entry => entry.overdue).length)],
  ]);
  report.note(
    "From the owner's records; not an inspection. Recalls are matched to the US Consumer Product Safety Commission's list by brand and model, so an asset that lacks either cannot be checked. Confirm a match with the manufacturer.",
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
  await writeTable(
    report,
    'Overdue tasks',
    { Asset: 3, Task: 3, Due: 1.5 },
    located.flatMap(({ label, overdue }) =>
      overdue.map(({ title, due }) => [label, title, formatDate(due)]),
    ),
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
