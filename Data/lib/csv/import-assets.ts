import {
  ASSET_COLUMNS,
  type AssetCells,
  type AssetColumn,
  type ColumnMapping,
} from './columns';
import {
  duplicateFinder,
  type DuplicateOf,
  type ExistingAsset,
} from './duplicates';
import { type DateOrder, type DateReading, findDateOrder } from './read-date';
import {
  type CellProblem,
  DATE_COLUMNS,
  type ImportedAsset,
  readRow,
  type RowOptions,
} from './read-row';
import { type CsvTable, overflowOf, refuseTooManyRows } from './read-table';

export interface ImportOptions extends RowOptions {
  /** The user's choice. Without it, the order comes from the dates themselves. */
  dateOrder?: DateOrder;
  existing?: readonly ExistingAsset[];
}

export interface ValidRow {
  row: number;
  fields: ImportedAsset;
}

export interface RowError {
  row: number;
  message: string;
  /** The same, cell by cell. Empty where the row as a whole is wrong. */
  problems: CellProblem[];
}

/** Every row that is not blank is in exactly one of the three lists. */
export interface ImportPreview {
  assets: ValidRow[];
  duplicates: (ValidRow & { of: DuplicateOf })[];
  errors: RowError[];
  dates: DateReading;
}

function checkRows(
  rows: { row: number; cells: AssetCells }[],
  options: ImportOptions,
): ImportPreview {
  const dates = findDateOrder(
    rows.flatMap(({ row, cells }) =>
      DATE_COLUMNS.map(column => ({
        row,
        text: cells[column]?.trim() ?? '',
      })).filter(date => date.text),
    ),
    parseInt(options.today, 10) + 1,
    options.dateOrder,
  );
  const preview: ImportPreview = {
    assets: [],
    duplicates: [],
    errors: [],
    dates,
  };
  const findDuplicate = duplicateFinder(options.existing ?? []);
  for (const { row, cells } of rows) {
    const result = readRow(cells, dates.order, options);
    if ('problems' in result) {
      const message = result.problems.map(problem => problem.message).join(' ');
      preview.errors.push({ row, message, problems: result.problems });
      continue;
    }
    const of = findDuplicate(result.fields, row);
    if (of) preview.duplicates.push({ row, ...result, of });
    else preview.assets.push({ row, ...result });
  }
  return preview;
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
  return checkRows(rows, options);
}

/** What a file would add under a mapping. Nothing is written. */
export function previewTable(
  table: CsvTable,
  mapping: ColumnMapping,
  options: ImportOptions,
): ImportPreview {
  const rows: { row: number; cells: AssetCells }[] = [];
  const shifted: RowError[] = [];
  for (const { row, cells } of table.rows) {
    const message = overflowOf(table, cells);
    if (message) {
      shifted.push({ row, message, problems: [] });
      continue;
    }
    const mapped = ASSET_COLUMNS.map(column => [
      column,
      cells[mapping[column] ?? -1],
    ]);
    rows.push({ row, cells: Object.fromEntries(mapped) });
  }
  const preview = checkRows(rows, options);
  return {
    ...preview,
    errors: [...preview.errors, ...shifted].sort((a, b) => a.row - b.row),
  };
}

/** Required columns that the mapping lacks. A module can come from elsewhere, so it is not among them. */
export function missingColumns(mapping: ColumnMapping): AssetColumn[] {
  return (['brand', 'model'] as const).filter(
    column => mapping[column] === undefined,
  );
}
