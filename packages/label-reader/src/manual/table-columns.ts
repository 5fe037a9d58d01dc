import { groupRows, overlap, type TextRun } from '../pdf/text-run';

import { type PageText, textRunsOf } from './page-text';
import {
  isCode,
  isLettersCode,
  kindOf,
  namesPart,
  trimCode,
} from './part-words';

export type Row = TextRun[];

/** A number in its place on the page. */
export interface Entry extends TextRun {
  row: number;
  /** The cell that it opens, closes or fills. */
  cell: TextRun;
}

/** Numbers that stand under one another. */
export interface Column {
  entries: Entry[];
  /** The short cells over the first number, the nearest first. */
  above: Entry[];
}

export const NAME_HEADING =
  /descri|designation|part ?name|^(?:name|component|accessory|item name)$/i;
export const NUMBER_HEADING =
  /\b(?:part|kit|order(?:ing)?|re-?order|catalog(?:ue)?|cat|stock|spare|service|article|art|material|BOM|item|product|OEM|ref(?:erence)?|replacement)s?\.?[ -]?(?:n[or0°]s?\b\.?|numbers?|num\b|#|codes?)|\bP\/N\b|^(?:part|PN|SKU|code|number|article)$/i;
const MAX_ROWS_WITHOUT_NUMBER = 14;
const MAX_HEADING = 48;
const FOOTNOTE = /(?<=[A-Z\d])(?: ?\([a-z]\))+$/;
const SPACED_DIGITS = /^\d{2,4}(?: \d{2,4}){2,3}$/;

export function piecesOf(run: TextRun, pattern: RegExp): TextRun[] {
  const charWidth = run.width / run.text.length;
  return [...run.text.matchAll(pattern)].map(({ index, 0: text }) => ({
    ...run,
    text,
    x: run.x + index * charWidth,
    width: text.length * charWidth,
  }));
}

/** Dot leaders part cells as gaps do. A footnote's mark is no part of a cell. */
export function rowsOf(page: PageText): Row[] {
  return groupRows(
    textRunsOf(page).flatMap(run =>
      piecesOf(
        { ...run, text: run.text.replace(FOOTNOTE, '') },
        /(?:[^\s.]|(?<!\S)\.(?=\d))(?:(?!\.{2}|(?: \.){2}).)*/g,
      ),
    ),
  );
}

/** A cell's first and last word, past an item's number or a remark in brackets. In a cell of numbers, all of them. */
function numbersIn(cell: TextRun): TextRun[] {
  if (SPACED_DIGITS.test(cell.text)) return [cell];
  const words = piecesOf(cell, /\([^)]{0,12}\)$|\S+/g)
    .filter((word, at) => !(at > 0 && /^\(.{0,4}\)$/.test(word.text)))
    .map(word => ({ ...word, text: trimCode(word.text) }));
  const codes = words.filter(word => isCode(word.text));
  const first = /^\d{1,3}$/.test(words[0]?.text ?? '') ? words[1] : words[0];
  return codes.length >= words.length - 1
    ? codes
    : codes.filter(word => word === first || word === words.at(-1));
}

/** A row such as "Description, GF80-060, GF80-100", whose numbers are models. */
function isHeadingRow(rows: Row[], index: number): boolean {
  const row = rows[index]!;
  const isNameHeading = ({ text }: TextRun): boolean =>
    text.length < 24 && NAME_HEADING.test(text);
  return (
    row.some(isNameHeading) ||
    (row.length > 1 &&
      row.every(({ text }) => /\d/.test(text) && !namesPart(text)) &&
      [rows[index - 1], rows[index + 1]].some(
        near => near?.length === 1 && isNameHeading(near[0]!),
      ))
  );
}

function cellsAbove(rows: Row[], entry: Entry, from: number): Entry[] {
  const reach = {
    x: entry.x - entry.height / 2,
    width: entry.width + entry.height,
  };
  return rows
    .slice(from, entry.row)
    .flatMap((row, offset) =>
      row
        .filter(
          cell =>
            overlap(cell, reach) > 0 &&
            (cell.text.length <= MAX_HEADING || NAME_HEADING.test(cell.text)),
        )
        .map(cell => ({ ...cell, cell, row: from + offset })),
    )
    .reverse();
}

export function columnsOf(rows: Row[]): Column[] {
  const columns: Column[] = [];
  let open: Column[] = [];
  rows.forEach((cells, row) => {
    const isHeading = isHeadingRow(rows, row);
    const headings = cells.filter(
      ({ text }) =>
        isHeading || (text.length <= MAX_HEADING && isNumberHeading(text)),
    );
    open = open.filter(({ entries }) => {
      const last = entries.at(-1)!;
      return (
        row - last.row <= MAX_ROWS_WITHOUT_NUMBER &&
        !headings.some(heading => overlap(heading, last) > 0)
      );
    });
    for (const cell of isHeading ? [] : cells) {
      for (const number of numbersIn(cell)) {
        const entry = { ...number, row, cell };
        const column = open.find(({ entries }) => {
          const last = entries.at(-1)!;
          return (
            last.row < row &&
            overlap(last, entry) > Math.min(last.width, entry.width) / 3
          );
        });
        if (column) column.entries.push(entry);
        else {
          const from = Math.max(0, row - MAX_ROWS_WITHOUT_NUMBER);
          open.push({ entries: [entry], above: cellsAbove(rows, entry, from) });
          columns.push(open.at(-1)!);
        }
      }
    }
  });
  return columns;
}

/** Under a heading, cells such as "MWF" or "BAYHANG" that line up with the numbers are numbers too. */
export function withLettersCodes(
  rows: Row[],
  column: Column,
  from: number,
): Column {
  const first = column.entries[0]!;
  const to = column.entries.at(-1)!.row + 2;
  const lettered = rows
    .slice(from, to)
    .flatMap((cells, offset) =>
      cells
        .filter(
          cell =>
            cells.length > 1 &&
            isLettersCode(cell.text) &&
            overlap(cell, first) > Math.min(cell.width, first.width) / 2,
        )
        .map(cell => ({ ...cell, cell, row: from + offset })),
    );
  const all = [...column.entries, ...lettered];
  const isAkin = (entry: Entry): boolean =>
    all.some(
      other => other !== entry && other.text.startsWith(entry.text.slice(0, 3)),
    ) || rows[entry.row]!.some(({ text }) => kindOf(text) === 'filter');
  return {
    ...column,
    entries: [...column.entries, ...lettered.filter(isAkin)],
  };
}

/** With a number in it, "Part no. 4021" is a caption and heads nothing. */
export function isNumberHeading(text: string): boolean {
  return NUMBER_HEADING.test(text) && !/\d{3}/.test(text);
}
