import { sumBy } from 'es-toolkit';

import { overlap, type TextRun } from '../pdf/text-run';

import { inSpokenOrder, isCode, namesPart, trimCode } from './part-words';
import {
  type Column,
  type Entry,
  isNumberHeading,
  NAME_HEADING,
  type Row,
} from './table-columns';

export const DISCONTINUED =
  /no longer|discontinued|obsolete|not available|\bNLA\b/i;
const REMARK =
  /^(?:not (?:shown|used)|no change|each|pkg|n\/a|yes|see note|www|https?)\b/i;
const SENTENCE =
  /\b(?:is|are|be|must|should|will|may|if|when|until|the|this|these|see|refer)\b|^(?:remove|turn|install|replace|connect|make|do)\b|[a-z]{5}\.$|(?:\S+ ){12}/i;
const MAX_NAME = 90;
const MAX_GROUP_ROWS = 12;

const SIDES = ['left', 'right'] as const;
type Side = (typeof SIDES)[number];

function isName({ text }: TextRun): boolean {
  return (
    /[a-z]{3}/i.test(text) &&
    text.length <= MAX_NAME &&
    !isCode(trimCode(text)) &&
    !REMARK.test(text) &&
    !(DISCONTINUED.test(text) && !namesPart(text))
  );
}

/** What stands on one side of a number, the nearest first. */
function cellsBeside(row: Row, { cell, text }: Entry, side: Side): TextRun[] {
  const at = cell.text.indexOf(text);
  const place = row.indexOf(cell);
  const cells =
    side === 'left'
      ? [
          { ...cell, text: cell.text.slice(0, at) },
          ...row.slice(0, place).reverse(),
        ]
      : [
          { ...cell, text: cell.text.slice(at + text.length) },
          ...row.slice(place + 1),
        ];
  return cells.filter(one => /\w/.test(one.text));
}

function nameBeside(row: Row, entry: Entry, side: Side): TextRun | undefined {
  const cells = cellsBeside(row, entry, side);
  const from = cells.findIndex(isName);
  const end = cells.findIndex((cell, at) => at > from && isCode(cell.text));
  const names = cells.slice(0, end < 0 ? undefined : end).filter(isName);
  // A column of comments can stand between the description and the number.
  return side === 'left'
    ? (names.slice(0, 3).findLast(({ text }) => isPartName(text)) ?? names[0])
    : names[0];
}

export function isPartName(text: string): boolean {
  return namesPart(text) && !SENTENCE.test(text);
}

/** The side that names more parts. Between two tables side by side, the first one's headings settle it. */
function sideOf(rows: Row[], { entries, above }: Column): Side {
  const [left = 0, right = 0] = SIDES.map(side =>
    sumBy(entries, entry => {
      const cells = cellsBeside(rows[entry.row]!, entry, side);
      const distance = cells.findIndex(isName);
      if (distance < 0) return 0;
      return (isPartName(cells[distance]!.text) ? 1 : 0.2) * 0.8 ** distance;
    }),
  );
  const heading = above.find(({ text }) => isNumberHeading(text));
  const headings = heading ? rows[heading.row]! : [];
  const name = headings.findIndex(({ text }) => NAME_HEADING.test(text));
  const number = headings.findIndex(({ text }) => text === heading?.text);
  const isClose = Math.min(left, right) > Math.max(left, right) / 3;
  const isLeft =
    isClose && name >= 0 && name !== number ? name < number : left >= right;
  return isLeft ? 'left' : 'right';
}

/** A name of two lines stands half a line above and below its number. */
function wrappedName(rows: Row[], entry: Entry, side: Side): string {
  return [rows[entry.row - 1], rows[entry.row + 1]]
    .flatMap(row => {
      if (!row || row.some(cell => overlap(cell, entry) > 0)) return [];
      const cells = row.filter(
        cell =>
          isName(cell) &&
          Math.abs(cell.y - entry.y) < entry.height &&
          cell.x < entry.x === (side === 'left'),
      );
      return cells.at(side === 'left' ? -1 : 0)?.text ?? [];
    })
    .join(' ');
}

/** Under the heading "Gaskets:", the indented row "Heat Exchanger" is a gasket. */
function withGroup(rows: Row[], row: number, name: TextRun): string {
  const outdented = rows
    .slice(Math.max(0, row - MAX_GROUP_ROWS), row)
    .findLast(cells =>
      cells.some(
        ({ x }) => x < name.x - name.height / 2 && x > name.x - 4 * name.height,
      ),
    );
  const [, group, noun = ''] =
    (outdented?.length === 1 &&
      /^([A-Za-z -]*?([A-Za-z-]+?))(?:(?<=ch|sh|x)e)?s:?$/i.exec(
        outdented[0]!.text,
      )) ||
    [];
  return group &&
    namesPart(noun) &&
    !name.text.toLowerCase().includes(noun.toLowerCase())
    ? `${group}, ${tidyName(name.text)}`
    : name.text;
}

export function tidyName(name: string): string {
  return name
    .replace(/^(?:(?!\.\d)[^\w])*(?:\d{1,3}[.)] )?|[\s,:*(-]+$/g, '')
    .replace(/ ,/g, ',');
}

/** What each row of a column calls its number. Empty where it says nothing. */
export function namesOf(rows: Row[], column: Column): string[] {
  const side = sideOf(rows, column);
  return column.entries.map(entry => {
    const name = nameBeside(rows[entry.row]!, entry, side);
    const wrapped =
      name && namesPart(name.text) ? '' : wrappedName(rows, entry, side);
    const printed =
      name && !namesPart(wrapped) ? withGroup(rows, entry.row, name) : wrapped;
    return inSpokenOrder(tidyName(printed));
  });
}
