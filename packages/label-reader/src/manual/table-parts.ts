import { plainKey } from '@home-equipment/equipment-catalog';

import { overlap, rowText, type TextRun } from '../pdf/text-run';

import type { Mention, PageText } from './page-text';
import { isCode, isDistinctCode, namesPart, trimCode } from './part-words';
import {
  type Column,
  headedColumns,
  MIN_UNHEADED_ROWS,
  piecesOf,
  type Row,
  rowsOf,
  unheadedColumns,
} from './table-columns';

type Listed = Mention & { model?: string };

const NUMBER_HEADING =
  /(?:part|kit|order(?:ing)?|catalog|cat\.?|stock|spare)s? ?(?:n[o0°]\b\.?|numbers?|#|code)|\bP\/N\b|^(?:part|PN|SKU)$/gi;
const PARTS_TITLE =
  /^.{0,30}(?:parts? ?(?:list|drawing|diagram|breakdown)|(?:replacement|repair|service|spare) ?parts|accessories|exploded view).{0,30}$/im;
const ACCESSORIES_TITLE = /^.{0,30}accessories.{0,10}$/im;
const MODEL_HEADING = /^model(?: (?:no\.?|number|#))?$/gi;
const REMARK = /no longer|discontinued|not shown|^(?:each|pkg|n\/a)\b/i;
const MAX_ROWS_WITHOUT_NUMBER = 14;

function describe(
  row: Row,
  cell: TextRun,
  word: TextRun,
  side: Column['side'],
): string {
  const at = cell.text.indexOf(word.text);
  const isName = (text: string): boolean =>
    /[a-z]{3}/i.test(text) && !isCode(text.trim()) && !REMARK.test(text);
  const texts = (cells: Row): string[] => cells.map(({ text }) => text);
  const left = [
    cell.text.slice(0, at),
    ...texts(row.slice(0, row.indexOf(cell)).reverse()),
  ].filter(isName);
  const right = [
    cell.text.slice(at + word.text.length),
    ...texts(row.slice(row.indexOf(cell) + 1)),
  ].filter(isName);
  // A comments column can stand between the description and the number.
  const isLoneTable =
    row.filter(other => isDistinctCode(other.text)).length < 2 &&
    right.length === 0;
  const before = isLoneTable
    ? (left.findLast(namesPart) ?? left.at(-1))
    : left[0];
  const name =
    (side === 'left' ? before : side === 'right' ? right[0] : undefined) ??
    [right[0], before].find(text => text && namesPart(text)) ??
    right[0] ??
    before ??
    '';
  return name.replace(/^[^\w.]*(?:\d{1,3}[.)] )?|[\s,:*(-]+$/g, '');
}

/** A heading such as "060", "GF80-060" or "GF80*" fits the models that hold it. */
function fitsModel(heading: string, model: string): boolean {
  const key = plainKey(model);
  return heading.split(/[\s,/&]+/).some(name => {
    const printed = plainKey(name);
    return (
      /\d/.test(printed) &&
      printed.length > 1 &&
      (key.includes(printed) || (key.length > 3 && printed.startsWith(key)))
    );
  });
}

function readColumn(
  rows: Row[],
  column: Column,
  columns: Column[],
  page: number,
): Listed[] {
  const reach = {
    x: column.x - column.height / 2,
    width: column.width + column.height,
  };
  const next = columns.find(
    other => other.firstRow > column.firstRow && overlap(other, reach) > 0,
  );
  const mentions = [];
  let misses = 0;
  for (const row of rows.slice(column.firstRow, next && next.firstRow - 1)) {
    const found = row.flatMap(cell =>
      piecesOf(cell, /^(?:\d{1,2} )?\S+|\S+$/g)
        .flatMap(piece => piecesOf(piece, /\S+/g))
        .filter(word => overlap(word, reach) > 0 && isCode(trimCode(word.text)))
        .map(word => ({ cell, word })),
    );
    const best = found.sort(
      (a, b) => overlap(b.word, reach) - overlap(a.word, reach),
    )[0];
    misses = best ? 0 : misses + 1;
    if (misses > MAX_ROWS_WITHOUT_NUMBER) break;
    if (!best || /\brev\b|printed in|©/i.test(rowText(row))) continue;
    const { modelColumn } = column;
    const modelCell =
      modelColumn &&
      row.find(cell => cell !== best.cell && overlap(cell, modelColumn) > 0);
    const model =
      column.model ??
      (modelCell && /\d/.test(modelCell.text) ? modelCell.text : undefined);
    mentions.push({
      partNumber: trimCode(best.word.text),
      description: describe(row, best.cell, best.word, column.side),
      page,
      model,
    });
  }
  // A table of whole units, or of ratings, names few parts.
  return mentions.filter(({ description }) => namesPart(description)).length >=
    mentions.length / 4
    ? mentions
    : [];
}

/** Labels on a drawing, such as "900-14 DRAIN PAN". A few that name parts vouch for the rest. */
function callouts({ runs, page }: PageText): Listed[] {
  const labels = runs.flatMap(([text]) => {
    const [, partNumber = '', description = ''] =
      /^(\S{5,}) ([A-Z][A-Za-z ,/&-]{2,32})$/.exec(text) ?? [];
    return isCode(partNumber) ? [{ partNumber, description, page }] : [];
  });
  return labels.filter(({ description }) => namesPart(description)).length >=
    Math.max(MIN_UNHEADED_ROWS, labels.length / 3)
    ? labels
    : [];
}

/** The parts in a page's tables. Where a table names `model`, the other models' numbers are left out. */
export function findTableParts(
  page: PageText,
  followsTable: boolean,
  model?: string | null,
): Mention[] {
  const isPartsPage = followsTable || PARTS_TITLE.test(page.text);
  if (
    !isPartsPage &&
    !/part|kit|order|cat|stock|spare|P\/?N|SKU/i.test(page.text)
  )
    return [];
  const rows = rowsOf(page);
  const read = (columns: Column[]) =>
    columns.flatMap(column => readColumn(rows, column, columns, page.page));
  const numbered = read(headedColumns(rows, NUMBER_HEADING));
  // Accessories are often sold by model number.
  const headed =
    numbered.length === 0 && ACCESSORIES_TITLE.test(page.text)
      ? read(headedColumns(rows, MODEL_HEADING)).filter(({ description }) =>
          namesPart(description),
        )
      : numbered;
  const mentions =
    headed.length === 0 && isPartsPage
      ? [
          ...callouts(page),
          ...read(unheadedColumns(rows)).filter(
            ({ partNumber, description }) =>
              description && isDistinctCode(partNumber),
          ),
        ]
      : headed;
  const fits = (heading?: string): boolean =>
    Boolean(model && heading && fitsModel(heading, model));
  if (mentions.some(mention => fits(mention.model)))
    return mentions.filter(mention => !mention.model || fits(mention.model));
  return mentions.map(mention => {
    const models = new Set(
      mentions
        .filter(other => other.partNumber === mention.partNumber)
        .map(other => other.model),
    );
    return mention.model
      ? {
          ...mention,
          description: `${mention.description} (for ${[...models].join(', ')})`,
        }
      : mention;
  });
}
