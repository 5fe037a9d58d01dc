import type { z } from 'zod';

import type { CalendarDate } from '../dates';
import { asset, UNKNOWN } from '../entities/asset';
import { type HomeModule, MODULE_NAMES } from '../modules';
import { parseCents } from '../money';
import { isFiller, isSerialNumber, isUnknown } from '../rules/unknown';

import {
  ASSET_COLUMNS,
  type AssetCells,
  type AssetColumn,
  COLUMN_TITLES,
} from './columns';
import { type DateOrder, readDate } from './read-date';
import { readModule } from './read-module';
import type { UnitRow } from './unit-rows';
import { lostDigits, unprotect } from './write-csv';

const rowSchema = asset.input.pick({
  name: true,
  module: true,
  systemType: true,
  brand: true,
  model: true,
  serial: true,
  capacity: true,
  mfgDate: true,
  installDate: true,
  warrantyEndDate: true,
  place: true,
  notes: true,
  priceCents: true,
  seller: true,
  laborWarrantyEndDate: true,
  warrantyContact: true,
  retiredOn: true,
});

export type RowFields = z.infer<typeof rowSchema> & {
  mfgDateSource?: 'serial';
};

export interface CellProblem {
  column: AssetColumn;
  message: string;
}

/** What an import asks of the equipment catalogue. */
export interface RowCatalog {
  /** The module of "Water heater" or "Unit 2 range". */
  moduleOfEquipment: (text: string) => HomeModule | undefined;
  moduleOfModel?: (brand: string, model: string) => HomeModule | undefined;
  /** Fills in what a row's other cells imply. */
  complete?: (fields: RowFields, today: CalendarDate) => RowFields;
}

export interface RowOptions extends RowCatalog {
  today: CalendarDate;
  /** For rows that give no module, and no known kind of equipment or model. */
  defaultModule?: HomeModule;
}

/** Whether each needs a day, and how many years ahead a two-digit year may lie. */
export const DATE_COLUMNS = {
  mfgDate: { needsDay: false, yearsAhead: 1 },
  installDate: { needsDay: false, yearsAhead: 1 },
  warrantyEndDate: { needsDay: true, yearsAhead: 50 },
  laborWarrantyEndDate: { needsDay: true, yearsAhead: 50 },
  retiredOn: { needsDay: true, yearsAhead: 1 },
};
export type DateColumn = keyof typeof DATE_COLUMNS;

const REQUIRED: AssetColumn[] = ['brand', 'model', 'module'];
const DECIMAL_COMMA = /^(\d+|\d{1,3}(?:\.\d{3})+),(\d\d)$/;
const LONGEST_NOTES = 10_000;

/** A cell's value, and what is wrong with it. With both, the text is kept in the notes as well. */
type Reading = { value?: unknown; fault?: string };

const quoted = (text: string): string =>
  `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;

function readDateCell(
  column: DateColumn,
  text: string,
  order: DateOrder,
  today: CalendarDate,
): Reading {
  // How Homebox writes a date that was never set.
  if (isFiller(text) || text.startsWith('0001-')) return {};
  const { needsDay, yearsAhead } = DATE_COLUMNS[column];
  const latestYear = parseInt(today, 10) + yearsAhead;
  const value = readDate(text, order, latestYear);
  if (value && (!needsDay || value.length === today.length)) return { value };
  if (value) return { fault: 'needs a day, month and year' };
  const otherOrder = order === 'day-first' ? 'month-first' : 'day-first';
  return readDate(text, otherOrder, latestYear)
    ? { fault: `is ${otherOrder}, but this list is read ${order}` }
    : { fault: 'is not a date' };
}

function readCell(
  column: AssetColumn,
  written: string,
  order: DateOrder,
  today: CalendarDate,
): Reading {
  const text = unprotect(written);
  if (column in DATE_COLUMNS)
    return readDateCell(column as DateColumn, text, order, today);
  switch (column) {
    case 'brand':
    case 'model':
      if (isFiller(text)) return { value: UNKNOWN };
      return isUnknown(text)
        ? { value: UNKNOWN, fault: `is taken as ${UNKNOWN}` }
        : { value: text };
    case 'serial':
      if (isFiller(text)) return {};
      if (lostDigits(written))
        return {
          fault: 'was shortened by a spreadsheet, and its digits are lost',
        };
      return isSerialNumber(text)
        ? { value: text }
        : { fault: 'is not a serial number' };
    case 'priceCents': {
      // Homebox writes 0 for no price.
      if (isFiller(text) || text === '0') return {};
      const value = parseCents(
        text
          .replace(/^\$\s+/, '')
          .replace(
            DECIMAL_COMMA,
            (_, whole: string, cents: string) =>
              `${whole.replace(/\D/g, '')}.${cents}`,
          ),
      );
      return value === null ? { fault: 'is not an amount' } : { value };
    }
    case 'quantity':
      return isFiller(text) || Number(text) === 1
        ? {}
        : { fault: 'is not 1, but a row adds one asset' };
    case 'unit':
      if (isFiller(text)) return {};
      return {
        value: text.replace(
          /^#? ?(\d{1,4}-?[a-z]?|[a-z]-?\d{0,4})$/i,
          'Unit $1',
        ),
      };
    default:
      return { value: text };
  }
}

function findModule(
  { module, systemType, name, brand = '', model = '' }: AssetCells,
  options: RowOptions,
): HomeModule | undefined {
  for (const text of [module, systemType, name]) {
    const found = text && (readModule(text) ?? options.moduleOfEquipment(text));
    if (found) return found;
  }
  return options.moduleOfModel?.(brand, model) ?? options.defaultModule;
}

/**
 * One row's text as an asset's fields. Only its brand, model and module can refuse it:
 * any other cell that cannot be read is among the `problems`, and is kept in the notes.
 */
export function readRow(
  { cells, extras = [] }: UnitRow,
  order: DateOrder,
  options: RowOptions,
): { fields?: RowFields; problems: CellProblem[] } {
  const problems: CellProblem[] = [];
  const refusals: CellProblem[] = [];
  const notes = [unprotect(cells.notes ?? '')];
  const values: Record<string, unknown> = {};
  const problemOf = (column: AssetColumn, message: string): CellProblem => ({
    column,
    message: `${COLUMN_TITLES[column]}: ${message}.`,
  });
  function keepInNotes(column: AssetColumn, text: string, fault: string): void {
    problems.push(problemOf(column, `${quoted(text)} ${fault}`));
    notes.push(`${COLUMN_TITLES[column]}: ${text}`);
  }

  for (const column of ASSET_COLUMNS) {
    const text = cells[column]?.trim();
    if (!text || column === 'notes') continue;
    const { value, fault } = readCell(column, text, order, options.today);
    values[column] = value;
    if (fault) keepInNotes(column, unprotect(text), fault);
  }
  values.place = [values.unit, values.place].filter(Boolean).join(', ');
  const lost = lostDigits(cells.model?.trim() ?? '');
  if (lost) refusals.push(problemOf('model', lost));

  const category = cells.module?.trim() ?? '';
  values.module = findModule(values, options);
  if (!isFiller(category) && !readModule(category)) {
    // A category such as "Water Heater" says what the unit is, not only where it belongs.
    if (options.moduleOfEquipment(category)) values.systemType ??= category;
    else if (values.module) keepInNotes('module', category, 'is no module');
    else {
      const names = Object.values(MODULE_NAMES).join(', ');
      refusals.push(
        problemOf(
          'module',
          `${quoted(category)} is not one of ${names}. Change it, or choose a default module`,
        ),
      );
    }
  }

  if (!values.module && isFiller(category))
    refusals.push(
      problemOf(
        'module',
        'Name one, such as HVAC or Appliances, or choose a default module',
      ),
    );

  const given = { brand: '', model: '', ...values };
  let result = rowSchema.safeParse(given);
  for (const { path, code, message } of result.error?.issues ?? []) {
    const column = path[0] as AssetColumn & keyof typeof given;
    if (REQUIRED.includes(column)) {
      if (!refusals.some(one => one.column === column))
        refusals.push(problemOf(column, message));
    } else if (column in given) {
      const fault = code === 'too_big' ? 'is too long' : 'cannot be stored';
      keepInNotes(column, cells[column] ?? String(given[column]), fault);
      delete given[column];
    }
  }
  if (refusals.length) return { problems: refusals };
  if (!result.success) result = rowSchema.safeParse(given);

  const allNotes = [...notes, ...extras].join('\n').replace(/^\n|\n$/, '');
  if (allNotes.length > LONGEST_NOTES)
    problems.push(
      problemOf('notes', `Only the first ${LONGEST_NOTES} characters are kept`),
    );
  const fields = {
    ...result.data!,
    // Cutting may split a character in two.
    notes: allNotes.slice(0, LONGEST_NOTES).replace(/[\0\p{Cs}]/gu, ''),
  };
  return {
    fields: options.complete?.(fields, options.today) ?? fields,
    problems,
  };
}
