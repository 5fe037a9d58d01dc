import type { z } from 'zod';

import type { CalendarDate } from '../dates';
import { asset } from '../entities/asset';
import { type HomeModule, MODULE_NAMES } from '../modules';

import {
  ASSET_COLUMNS,
  type AssetCells,
  type AssetColumn,
  COLUMN_TITLES,
} from './columns';
import { type DateOrder, readDate } from './read-date';
import { readModule } from './read-module';
import { lostDigits, unprotect } from './write-csv';

const rowSchema = asset.input.omit({
  propertyId: true,
  mfgDateSource: true,
  nameplatePhotoId: true,
  partnerId: true,
  scanId: true,
});

/** `propertyId` is null only where the caller named no target property. */
export type ImportedAsset = z.infer<typeof rowSchema> & {
  propertyId: string | null;
  mfgDateSource?: 'serial';
};

export interface CellProblem {
  column: AssetColumn;
  message: string;
}

export interface RowOptions {
  today: CalendarDate;
  /** From the catalogue: the module of "Water heater" or "Unit 2 range". */
  moduleOfEquipment: (text: string) => HomeModule | undefined;
  /** From the catalogue: fills in what a row's other cells imply. */
  complete?: (fields: ImportedAsset, today: CalendarDate) => ImportedAsset;
  /** For rows that give no module and no known kind of equipment. */
  defaultModule?: HomeModule;
  /** Where rows go that name no property. */
  propertyId?: string;
  /** What a Property column may name. Without this list, the column is not read. */
  properties?: readonly { id: string; name: string; address?: string }[];
}

export const DATE_COLUMNS = [
  'mfgDate',
  'installDate',
  'warrantyEndDate',
] as const;
type DateColumn = (typeof DATE_COLUMNS)[number];

// The last is how Homebox writes a date that was never set.
const NO_DATE = /^(?:|[-–—?]+|n\/?a|none|null|unknown|tbd|0001-.*)$/i;
const LONGEST_WARRANTY_YEARS = 50;

const quoted = (text: string): string =>
  `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;

function readDateCell(
  column: DateColumn,
  text: string,
  order: DateOrder,
  today: CalendarDate,
  report: (message: string) => void,
): string | null {
  if (NO_DATE.test(text)) return null;
  const latestYear =
    parseInt(today, 10) +
    (column === 'warrantyEndDate' ? LONGEST_WARRANTY_YEARS : 1);
  const date = readDate(text, order, latestYear);
  if (date && (column === 'mfgDate' || date.length === today.length))
    return date;
  const otherOrder = order === 'day-first' ? 'month-first' : 'day-first';
  const fault = date
    ? 'needs a day, month and year'
    : readDate(text, otherOrder, latestYear)
      ? `is ${otherOrder}, but this list is read ${order}`
      : 'is not a date';
  report(`${quoted(text)} ${fault}. Write it like 2021-03-25`);
  return null;
}

function findModule(
  cells: AssetCells,
  options: RowOptions,
): HomeModule | undefined {
  for (const text of [cells.module, cells.systemType, cells.name]) {
    const module =
      text && (readModule(text) ?? options.moduleOfEquipment(text));
    if (module) return module;
  }
  return options.defaultModule;
}

function findProperty(
  text: string,
  { properties, propertyId }: RowOptions,
  report: (message: string) => void,
): string | null {
  if (!text || !properties) return propertyId ?? null;
  const keyOf = (name = ''): string =>
    name
      .toLowerCase()
      .replace(/[\s,.]+/g, ' ')
      .trim();
  const exact = properties.filter(({ name }) => name === text);
  const [match, another] = exact.length
    ? exact
    : properties.filter(({ name, address }) =>
        [name, address].map(keyOf).includes(keyOf(text)),
      );
  if (!match) {
    report(
      `You have no property ${quoted(text)}. Add it first, or leave this column out`,
    );
  } else if (another) {
    report(
      `Several properties are called ${quoted(text)}. Give the address instead`,
    );
  }
  return match?.id ?? null;
}

/** One row's text as an asset's fields, or everything that is wrong with it. */
export function readRow(
  raw: AssetCells,
  order: DateOrder,
  options: RowOptions,
): { fields: ImportedAsset } | { problems: CellProblem[] } {
  const problems: CellProblem[] = [];
  const reporter = (column: AssetColumn) => (message: string) => {
    if (problems.some(problem => problem.column === column)) return;
    problems.push({ column, message: `${COLUMN_TITLES[column]}: ${message}.` });
  };
  const cells: AssetCells = {};
  for (const column of ASSET_COLUMNS) {
    const text = raw[column]?.trim() ?? '';
    cells[column] = unprotect(text);
    const lost =
      (column === 'serial' || column === 'model') && lostDigits(text);
    if (lost) reporter(column)(lost);
  }

  const module = findModule(cells, options);
  const category = cells.module ?? '';
  if (!module && category) {
    reporter('module')(
      `${quoted(category)} is not one of ${Object.values(MODULE_NAMES).join(', ')}. Change it, or choose a default module`,
    );
  }
  // A category such as "Water Heater" says what the unit is, not only where it belongs.
  const categoryIsType =
    category && !readModule(category) && options.moduleOfEquipment(category);
  const result = rowSchema.safeParse({
    ...cells,
    ...Object.fromEntries(
      DATE_COLUMNS.map(column => [
        column,
        readDateCell(
          column,
          cells[column] ?? '',
          order,
          options.today,
          reporter(column),
        ),
      ]),
    ),
    module,
    systemType: cells.systemType || (categoryIsType ? category : ''),
  });
  for (const { path, message } of result.error?.issues ?? []) {
    reporter(path[0] as AssetColumn)(message);
  }
  const propertyId = findProperty(
    cells.property ?? '',
    options,
    reporter('property'),
  );
  if (!result.success || problems.length) return { problems };
  const fields = { ...result.data, propertyId };
  return { fields: options.complete?.(fields, options.today) ?? fields };
}
