import { groupRows, overlap, rowText, type TextRun } from '../pdf/text-run';

import type { PageText } from './page-text';
import { isDistinctCode, namesPart, trimCode } from './part-words';

export type Row = TextRun[];

export interface Column extends TextRun {
  /** The first row under the heading. */
  firstRow: number;
  /** The heading, where it names the models that the column is for. */
  model?: string;
  /** The side on which descriptions stand, where a heading shows it. */
  side?: 'left' | 'right';
  /** The heading of a column that gives each row's models. */
  modelColumn?: TextRun;
}

const NAME_HEADING = /descri|part ?name|^(?:name|component|accessory)$/i;
export const MIN_UNHEADED_ROWS = 3;

function slice(run: TextRun, start: number, text: string): TextRun {
  const charWidth = run.width / run.text.length;
  return {
    ...run,
    text,
    x: run.x + start * charWidth,
    width: text.length * charWidth,
  };
}

export function piecesOf(run: TextRun, pattern: RegExp): TextRun[] {
  return [...run.text.matchAll(pattern)].map(match =>
    slice(run, match.index, match[0]),
  );
}

/** Dot leaders part cells as gaps do. */
export function rowsOf({ runs }: PageText): Row[] {
  return groupRows(
    runs.flatMap(([text, x, y, width, height]) =>
      piecesOf(
        { text, x, y, width, height },
        /[^\s.](?:(?!\.{2}|(?: \.){2}).)*/g,
      ),
    ),
  );
}

export function headedColumns(rows: Row[], numberHeading: RegExp): Column[] {
  return rows.flatMap((row, index): Column[] => {
    const near = rows.slice(Math.max(0, index - 1), index + 2).flat();
    const names = near.filter(
      cell => cell.text.length < 40 && NAME_HEADING.test(cell.text),
    );
    const modelColumn = row.find(cell =>
      /^(?:for |fits |used on )?models?\b.{0,8}$/i.test(cell.text),
    );
    const toColumn = (heading: TextRun): Column => {
      // In two tables side by side, each has its columns in the order of the first.
      const name = names.toSorted((a, b) => a.x - b.x)[0];
      const first =
        row.find(cell => cell.text.search(numberHeading) >= 0) ?? heading;
      return {
        ...heading,
        firstRow: index + 1,
        modelColumn,
        side: name && (name.x < first.x ? 'left' : 'right'),
      };
    };
    const models = row.filter(
      cell => /\d/.test(cell.text) && cell.text.length < 24,
    );
    const isModelRow =
      models.length > 1 &&
      names.length > 0 &&
      row.every(cell => models.includes(cell) || !namesPart(cell.text)) &&
      (row.some(cell => names.includes(cell)) || row.length === models.length);
    if (
      isModelRow &&
      /part|kit|accessor/i.test(
        rowText(rows.slice(Math.max(0, index - 4), index + 1).flat()),
      )
    ) {
      return models.map(cell => ({ ...toColumn(cell), model: cell.text }));
    }
    return row
      .filter(
        cell =>
          (cell.text.length < 28 || NAME_HEADING.test(cell.text)) &&
          !/\d{3}/.test(cell.text),
      )
      .flatMap(cell => piecesOf(cell, numberHeading))
      .map(toColumn);
  });
}

/** Numbers that line up under no heading, as on a list's second page. */
export function unheadedColumns(rows: Row[]): Column[] {
  const numbers = rows.flatMap((row, firstRow) =>
    row
      .flatMap(cell => piecesOf(cell, /^\S+|\S+$/g))
      .filter(word => isDistinctCode(trimCode(word.text)))
      .map(word => ({ ...word, firstRow })),
  );
  return numbers.filter((number, i) => {
    const inLine = (other: TextRun): boolean =>
      overlap(number, other) > number.width / 2;
    return (
      numbers.findIndex(inLine) === i &&
      numbers.filter(inLine).length >= MIN_UNHEADED_ROWS
    );
  });
}
