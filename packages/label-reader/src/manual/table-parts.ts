import { countBy, groupBy } from 'es-toolkit';

import { overlap, rowText } from '../pdf/text-run';

import { fitsModel } from './models';
import type { Mention, PageText } from './page-text';
import {
  isCode,
  isDistinctCode,
  namesPart,
  shapeOf,
  splitPair,
  UNNAMED,
} from './part-words';
import { DISCONTINUED, isPartName, namesOf, tidyName } from './row-names';
import {
  type Column,
  columnsOf,
  type Entry,
  isNumberHeading,
  NAME_HEADING,
  type Row,
  rowsOf,
  withLettersCodes,
} from './table-columns';

export interface Listed extends Mention {
  /** The models that its row or column is for. */
  model?: string;
}

type Evidence = Mention['evidence'] | undefined;

const PARTS_TITLE =
  /^.{0,30}(?:parts? ?(?:list|drawing|diagram|breakdown)|(?:replacement|repair|service|spare) ?parts|accessor(?:y|ies)|consumables|exploded view).{0,30}$/im;
const ACCESSORIES_TITLE = /^.{0,30}accessories.{0,20}$/im;
const SOLD_AS = /\b(?:kit|replacement|filter)s?\b/i;
const SUBJECT_FILLER =
  /^applicable |\b(?:part|order|catalog) ?(?:n[o0]\b\.?|numbers?|#)(?: for\b)?|\bnumbers?$/gi;
const MODEL_HEADING = /^(?:for |fits |used on |unit )?models?\b.{0,8}$/i;
const OTHER_HEADING =
  /\b(?:error|fault|alert|alarm|status|display|terminals?|connectors?|ASTM|AHRI|standards?|serial|symbol|drawing|manual|document|literature|form)\b/i;
const KEY_HEADING = /\b(?:item|ref|key|illus|pos)/i;
const FOOTER = /\brev\b|printed in|©/i;
const MIN_UNHEADED_ROWS = 3;
const MAX_BARE_NAME = 32;
const MIN_UNNAMED_ROWS = 4;
const HEADING_LINES = 3;

/** The lines of a column's heading, which stand close over one another. */
function headingOf(rows: Row[], { above }: Column): Entry[] {
  const start = above.findIndex(
    ({ text, row }) =>
      isNumberHeading(text) ||
      (MODEL_HEADING.test(text) && hasNameHeading(rows[row]!)),
  );
  const lines = above.slice(Math.max(0, start)).slice(0, HEADING_LINES);
  const end = lines.findIndex(
    (line, at) =>
      at > 0 &&
      (lines[at - 1]!.y - line.y > 2.6 * line.height ||
        (isPartName(lines[at - 1]!.text) && start >= 0) ||
        /[a-z]{3}\.$|\b[a-z]+ [a-z]+ [a-z]+\b/.test(line.text)),
  );
  return lines.slice(0, end < 0 ? undefined : end).reverse();
}

const hasNameHeading = (row: Row): boolean =>
  row.some(({ text }) => NAME_HEADING.test(text));

/** The models that a number is for: its column's heading, or its row's cell in a column of models. */
function modelOf(
  rows: Row[],
  entry: Entry,
  heading: Entry[],
): string | undefined {
  const last = heading.at(-1);
  if (!last) return undefined;
  const headings = heading.flatMap(({ row }) =>
    rows.slice(row, row + 1).flat(),
  );
  const models = headings.find(({ text }) => MODEL_HEADING.test(text));
  const cell =
    models &&
    rows[entry.row]!.find(
      one => one !== entry.cell && overlap(one, models) > 0,
    );
  if (cell && /\d/.test(cell.text)) return cell.text;
  const isModel =
    /\d\d/.test(last.text) &&
    last.text.length < 24 &&
    !/[a-z]{2}/.test(last.text);
  return isModel ? last.text : undefined;
}

/** "Oil filter part no." and "Pressure switch kit" name what stands under them. */
function subjectOf(heading: string): string {
  return isPartName(heading) && !NAME_HEADING.test(heading)
    ? tidyName(heading.replace(SUBJECT_FILLER, ''))
    : '';
}

const fillsCell = ({ text, cell }: Entry): boolean =>
  cell.text.length <= text.length + 8;

const isDistinct = ({ text }: Entry): boolean =>
  isDistinctCode(text.replaceAll(' ', ''));

/** Many numbers of one format need no names, where no column of models shows them to be whole units. */
function isSeries({ entries }: Column, headings: Row): boolean {
  const shapes = countBy(entries.filter(isDistinct), ({ text }) =>
    shapeOf(text),
  );
  return (
    Math.max(...Object.values(shapes)) >= MIN_UNNAMED_ROWS &&
    !headings.some(
      ({ text }) => MODEL_HEADING.test(text) || NAME_HEADING.test(text),
    )
  );
}

/** Under a heading such as "Part No.", any number counts. A table of whole units, or of ratings, names few parts. */
function judgeHeaded(
  column: Column,
  names: string[],
  isVouched: boolean,
): Evidence[] {
  const shapes = countBy(column.entries, ({ text }) => shapeOf(text));
  if (!isVouched && names.filter(namesPart).length < names.length / 4)
    return [];
  return column.entries.map((entry, at) => {
    const isNamed = isPartName(names[at]!);
    const isAlike = shapes[shapeOf(entry.text)]! > 1;
    return isNamed || (/\d/.test(entry.text) && (fillsCell(entry) || isAlike))
      ? 'captioned'
      : undefined;
  });
}

/** With no such heading, the rows must name parts, or the heading a kit. */
function judgeUnheaded(
  column: Column,
  names: string[],
  subject: string,
  isPartsPage: boolean,
): Evidence[] {
  const shapes = countBy(column.entries, ({ text }) => shapeOf(text));
  const distinct = column.entries.filter(isDistinct).length;
  const named = column.entries.filter(
    (entry, at) => isDistinct(entry) && isPartName(names[at]!),
  ).length;
  const isList = isPartsPage
    ? named >= Math.max(2, distinct / 3)
    : named >= Math.max(MIN_UNHEADED_ROWS, distinct / 2);
  return column.entries.map((entry, at) => {
    const isNamed = isPartName(names[at]!);
    if (!isDistinct(entry))
      return isList &&
        isNamed &&
        entry.text.length > 4 &&
        entry.text === entry.cell.text
        ? 'named'
        : undefined;
    if (isList && isNamed) return 'named';
    if (!fillsCell(entry)) return undefined;
    if (isList ? shapes[shapeOf(entry.text)]! > 1 : SOLD_AS.test(subject))
      return 'named';
    return subject ||
      isNamed ||
      (names[at] && names[at]!.length < MAX_BARE_NAME)
      ? 'near'
      : undefined;
  });
}

function readColumn(
  rows: Row[],
  found: Column,
  page: PageText,
  isPartsPage: boolean,
): Listed[] {
  const lines = headingOf(rows, found);
  const texts = lines.map(({ text }) => text);
  const heading = texts.join(' ');
  const last = lines.at(-1);
  const isModels = [last?.text ?? '', texts.slice(-2).join(' ')].some(text =>
    MODEL_HEADING.test(text),
  );
  // Accessories are often sold by model number.
  if (isModels && !ACCESSORIES_TITLE.test(page.text)) return [];
  const isHeaded = isModels
    ? hasNameHeading(rows[last!.row]!)
    : [heading, ...texts].some(isNumberHeading);
  if (OTHER_HEADING.test(isHeaded ? heading : (last?.text ?? ''))) return [];

  const column = isHeaded
    ? withLettersCodes(rows, found, last!.row + 1)
    : found;
  const names = namesOf(rows, column);
  const subject = subjectOf(heading);
  const evidence = isHeaded
    ? judgeHeaded(
        column,
        names,
        Boolean(subject) ||
          (isPartsPage && !isModels) ||
          isSeries(column, rows[last!.row]!),
      )
    : judgeUnheaded(column, names, subject, isPartsPage);
  return column.entries.flatMap((entry, at) => {
    const row = rowText(rows[entry.row]!);
    // A short code beside a long one is the drawing's key, or a model under the same wide heading.
    const isOutdone =
      last &&
      !isDistinct(entry) &&
      rows[entry.row]!.some(
        cell =>
          isDistinctCode(cell.text) &&
          (overlap(cell, last) > 0 || KEY_HEADING.test(heading)),
      );
    if (!evidence[at] || isOutdone || FOOTER.test(row)) return [];
    return splitPair(entry.text).map(partNumber => ({
      partNumber,
      description: subject && !isPartName(names[at]!) ? subject : names[at]!,
      page: page.page,
      model: isModels ? undefined : modelOf(rows, entry, lines),
      evidence: evidence[at]!,
      discontinued: DISCONTINUED.test(row),
    }));
  });
}

/** Labels on a drawing, such as "900-14 DRAIN PAN". A few that name parts vouch for the rest. */
function callouts({ runs, page }: PageText): Listed[] {
  const labels = runs.flatMap(([text]) => {
    const [, partNumber = '', description = ''] =
      /^(\S{5,}) ([A-Z][A-Za-z ,/&-]{2,32}):?$/.exec(text) ?? [];
    return isCode(partNumber)
      ? [{ partNumber, description, page, evidence: 'named' as const }]
      : [];
  });
  return labels.filter(({ description }) => namesPart(description)).length >=
    Math.max(MIN_UNHEADED_ROWS, labels.length / 3)
    ? labels
    : [];
}

export function findTableParts(
  page: PageText,
  followsTable: boolean,
): Listed[] {
  const isPartsPage = followsTable || PARTS_TITLE.test(page.text);
  const rows = rowsOf(page);
  return [
    ...(isPartsPage ? callouts(page) : []),
    ...columnsOf(rows).flatMap(column =>
      readColumn(rows, column, page, isPartsPage),
    ),
  ];
}

/** Where a page's tables name `model`, the other models' numbers go. Otherwise a part that is not for all of them names its own. */
export function forModel(listed: Listed[], model?: string | null): Listed[] {
  const fits = (one: Listed): boolean =>
    Boolean(model && one.model && fitsModel(one.model, model));
  if (listed.some(fits)) return listed.filter(one => !one.model || fits(one));
  const byNumber = groupBy(listed, ({ partNumber }) => partNumber);
  const all = new Set(listed.flatMap(one => one.model ?? []));
  return listed.map(one => {
    const models = new Set(
      byNumber[one.partNumber]!.flatMap(other => other.model ?? []),
    );
    return one.model && models.size < all.size
      ? {
          ...one,
          description: `${one.description || UNNAMED} (for ${[...models].join(', ')})`,
        }
      : one;
  });
}
