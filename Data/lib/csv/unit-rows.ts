// A sheet is laid out for people: it has headings, totals, and values that stand for the rows below them.
import { parseCents } from '../money';
import { plainWords } from '../words';

import {
  ASSET_COLUMNS,
  type AssetCells,
  type AssetColumn,
  type ColumnMapping,
} from './columns';
import {
  looksLikeAddress,
  matchProperty,
  type NamedProperty,
  splitAddress,
} from './match-property';
import { type CsvTable, filled } from './read-table';
import { unprotect } from './write-csv';

export interface UnitRow {
  row: number;
  cells: AssetCells;
  /** Lines for the notes, from the columns that are not mapped. */
  extras?: string[];
}

/** A row that describes no unit. */
export interface LayoutRow {
  row: number;
  kind: 'heading' | 'total';
}

const DITTO = /^(?:["”“〃]{1,2}|''|ditto|same|same as above)$/i;
const REPEATABLE: AssetColumn[] = [
  'property',
  'unit',
  'place',
  'name',
  'module',
  'systemType',
  'brand',
  'model',
  'installDate',
  'seller',
];
const UNIT_HEADING = /^(?:unit|apt|apartment)\b[\s.#]*\w{1,5}:?$/i;

const isAmount = (text: string): boolean => parseCents(text) !== null;
const saysTotal = (text: string): boolean =>
  plainWords(text).some(word => /^(?:SUB)?TOTALS?$/.test(word));

function isTotal(
  { brand, model, priceCents }: AssetCells,
  all: string[],
): boolean {
  const isLabel = (text = ''): boolean =>
    !text || /^(?:grand |sub-? ?)?totals?:?$/i.test(text);
  if (!isLabel(brand) || !(isLabel(model) || isAmount(model!))) return false;
  return all.some(saysTotal) || (all.length === 1 && Boolean(priceCents));
}

function namesProperty(
  text: string,
  properties: readonly NamedProperty[],
): boolean {
  // "1" in the Unit column is no short form of "1 Elm St".
  const isKnown = /\p{L}{2}/u.test(text) && matchProperty(text, properties);
  return Boolean(isKnown) || looksLikeAddress(text);
}

/** What a row with a single cell says of the rows below it. */
function headingOf(
  text: string,
  cells: AssetCells,
  properties: readonly NamedProperty[],
): AssetCells | null {
  if (UNIT_HEADING.test(text)) return { unit: text.replace(/:$/, '') };
  if (cells.property || namesProperty(text, properties))
    return { property: text };
  return cells.unit || cells.place ? cells : null;
}

/** Sorts units from layout, and gives each unit the values that were written above it. */
export function findUnits(
  { sheet = '', titles = [], rows }: CsvTable,
  mapping: ColumnMapping,
  properties: readonly NamedProperty[] = [],
): { units: UnitRow[]; layout: LayoutRow[] } {
  const units: UnitRow[] = [];
  const layout: LayoutRow[] = [];
  let above: AssetCells = {
    property: [...titles, sheet]
      .map(text => text.trim())
      .find(text => namesProperty(text, properties)),
  };
  for (const { row, cells: raw } of rows) {
    const cells: AssetCells = {};
    for (const column of ASSET_COLUMNS) {
      const text = raw[mapping[column] ?? -1]?.trim();
      const repeats = text && REPEATABLE.includes(column) && DITTO.test(text);
      const value = (repeats && units.at(-1)?.cells[column]) || text;
      if (value) cells[column] = value;
    }
    const all = filled(raw).map(text => text.trim());
    if (isTotal(cells, all)) {
      layout.push({ row, kind: 'total' });
      continue;
    }
    const heading = all.length === 1 && headingOf(all[0]!, cells, properties);
    if (heading) {
      layout.push({ row, kind: 'heading' });
      above = heading.property ? heading : { ...above, ...heading };
      continue;
    }
    // A blank unit may mean the whole building, so only a heading's carries down.
    if (cells.property && cells.property !== above.property)
      above = { property: cells.property };
    units.push({ row, cells: { ...above, ...cells } });
  }
  return { units: units.map(unit => withUnit(unit, properties)), layout };
}

function withUnit(
  { row, cells }: UnitRow,
  properties: readonly NamedProperty[],
): UnitRow {
  const written = unprotect(cells.property ?? '');
  // A condominium's own name may end in its number.
  const [property, unit] = matchProperty(written, properties)
    ? [written]
    : splitAddress(written);
  return { row, cells: { unit, ...cells, property } };
}
