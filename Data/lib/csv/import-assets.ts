import { countBy, memoize, partition, sortBy, uniqBy } from 'es-toolkit';

import { derivedId } from '../ids';
import { plainCode } from '../words';

import type { AssetCells, ColumnMapping } from './columns';
import {
  type DuplicateOf,
  type ExistingAsset,
  findDuplicates,
} from './duplicates';
import {
  matchProperty,
  type NamedProperty,
  propertyKey,
} from './match-property';
import { type DateOrder, type DateReading, findDateOrder } from './read-date';
import {
  type CellProblem,
  DATE_COLUMNS,
  type DateColumn,
  readRow,
  type RowFields,
  type RowOptions,
} from './read-row';
import { type CsvTable, overflowOf, refuseTooManyRows } from './read-table';
import { findUnits, type LayoutRow, type UnitRow } from './unit-rows';

export interface ImportOptions extends RowOptions {
  /** The user's choice. Without it, the order comes from the dates themselves. */
  dateOrder?: DateOrder;
  existing?: readonly ExistingAsset[];
  /** Where rows go that name no property. */
  propertyId?: string;
  /** What a Property column may name. */
  properties?: readonly NamedProperty[];
  /** The user's choice of a property's id, for each `PropertyValue`'s key. */
  chosenProperties?: Partial<Record<string, string>>;
  /** Rows to add although they look like duplicates. */
  forcedRows?: readonly number[];
  /** Off unless asked for, as a landlord's other columns hold rents and tenants. */
  keepsOtherColumns?: boolean;
}

export interface ValidRow {
  row: number;
  /** `propertyId` is null until the user has said which property the row means. */
  fields: RowFields & { propertyId: string | null; importKey: string | null };
  /** The Property cell, as written or carried down. */
  property: string;
  /** The cells that could not be read, and went into the notes. */
  problems: CellProblem[];
  /** What it repeats. Among the assets, only a row that the user adds anyway has this. */
  of?: DuplicateOf;
}

export interface RowError {
  row: number;
  message: string;
  /** The same, cell by cell. Empty where the row as a whole is wrong. */
  problems: CellProblem[];
}

/** One property as the list names it, with the number of assets to add to it. */
export interface PropertyValue {
  key: string;
  text: string;
  count: number;
  propertyId: string | null;
}

/** Every row that is not blank is in exactly one of the first four lists. */
export interface ImportPreview {
  assets: ValidRow[];
  duplicates: ValidRow[];
  errors: RowError[];
  layout: LayoutRow[];
  properties: PropertyValue[];
  dates: DateReading;
}

const IMPORT_KEYS = '6d0f4c1e-5a0b-4d57-9a3e-7c1b2f8e4a60';

export const messageOf = (problems: CellProblem[]): string =>
  problems.map(problem => problem.message).join(' ');

/** Stands for a row as it was written, wherever it is in the sheet and whichever property it was sent to. */
function importKeyOf(
  { brand, model, serial, name, place }: RowFields,
  property: string,
): string {
  const codes = [brand, model, serial, name, place].map(plainCode);
  return derivedId(IMPORT_KEYS, [propertyKey(property), ...codes].join());
}

/** A row that is only like another depends on its property for that, so its choice stays on offer. */
function listProperties(
  assets: ValidRow[],
  duplicates: ValidRow[],
): PropertyValue[] {
  const keyOf = ({ property }: ValidRow): string => propertyKey(property);
  const counts = countBy(assets, keyOf);
  const alike = duplicates.filter(
    ({ of }) => of && 'by' in of && of.by === 'likeness',
  );
  return uniqBy(sortBy([...assets, ...alike], ['row']), keyOf)
    .filter(keyOf)
    .map(row => ({
      key: keyOf(row),
      text: row.property,
      count: counts[keyOf(row)] ?? 0,
      propertyId: row.fields.propertyId,
    }));
}

function checkRows(
  units: UnitRow[],
  options: ImportOptions,
  source: 'file' | 'grid',
): Omit<ImportPreview, 'layout'> {
  const { properties = [], chosenProperties = {}, forcedRows = [] } = options;
  const dates = findDateOrder(
    units.flatMap(({ row, cells }) =>
      (Object.keys(DATE_COLUMNS) as DateColumn[])
        .map(column => ({ row, text: cells[column]?.trim() ?? '' }))
        .filter(date => date.text),
    ),
    parseInt(options.today, 10) + 1,
    options.dateOrder,
  );
  const idOf = memoize((text: string): string | undefined =>
    propertyKey(text)
      ? (chosenProperties[propertyKey(text)] ??
        matchProperty(text, properties)?.id)
      : options.propertyId,
  );

  const valid: ValidRow[] = [];
  const errors: RowError[] = [];
  for (const unit of units) {
    const { row, cells } = unit;
    const { fields, problems } = readRow(unit, dates.order, options);
    if (!fields) {
      errors.push({ row, message: messageOf(problems), problems });
      continue;
    }
    const { property = '' } = cells;
    const propertyId = idOf(property) ?? null;
    const importKey =
      source === 'file'
        ? importKeyOf(fields, property || (propertyId ?? ''))
        : null;
    valid.push({
      row,
      property,
      problems,
      fields: { ...fields, propertyId, importKey },
    });
  }

  const repeats = findDuplicates(valid, options.existing ?? []);
  const [duplicates, assets] = partition(
    valid.map((one): ValidRow => ({ ...one, of: repeats.get(one.row) })),
    ({ row, of }) => Boolean(of) && !forcedRows.includes(row),
  );
  return {
    assets,
    duplicates,
    errors,
    properties: listProperties(assets, duplicates),
    dates,
  };
}

/** What a typed grid would add. Rows are numbered from 1, and blank ones are skipped. */
export function previewGrid(
  grid: readonly AssetCells[],
  options: ImportOptions,
): ImportPreview {
  const rows = grid
    .map((cells, index) => ({ row: index + 1, cells }))
    .filter(({ cells }) => Object.values(cells).some(cell => cell?.trim()));
  refuseTooManyRows(rows.length);
  return { ...checkRows(rows, options, 'grid'), layout: [] };
}

export const headingAt = ({ header }: CsvTable, at: number): string =>
  header[at] || `Column ${at + 1}`;

/** The positions of the columns that hold something and are not mapped. */
export function otherColumns(
  table: CsvTable,
  mapping: ColumnMapping,
): number[] {
  const mapped = Object.values(mapping);
  return [...table.header.keys()].filter(
    at => !mapped.includes(at) && table.rows.some(row => row.cells[at]?.trim()),
  );
}

/** What a file would add under a mapping. Nothing is written. */
export function previewTable(
  table: CsvTable,
  mapping: ColumnMapping,
  options: ImportOptions,
): ImportPreview {
  refuseTooManyRows(table.rows.length);
  const shifted: RowError[] = [];
  const sound = table.rows.filter(({ row, cells }) => {
    const message = overflowOf(table, cells);
    if (message) shifted.push({ row, message, problems: [] });
    return !message;
  });
  const { units, layout } = findUnits(
    { ...table, rows: sound },
    mapping,
    options.properties,
  );
  if (options.keepsOtherColumns) {
    const others = otherColumns(table, mapping);
    const cellsOf = new Map(sound.map(({ row, cells }) => [row, cells]));
    for (const unit of units) {
      unit.extras = others.flatMap(at => {
        const text = cellsOf.get(unit.row)?.[at]?.trim();
        return text ? `${headingAt(table, at)}: ${text}` : [];
      });
    }
  }
  const preview = checkRows(units, options, 'file');
  return {
    ...preview,
    layout,
    errors: [...preview.errors, ...shifted].sort((a, b) => a.row - b.row),
  };
}
