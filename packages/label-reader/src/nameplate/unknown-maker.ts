import { plainCode } from '@home-equipment/data/words';
import { findBrand } from '@home-equipment/equipment-catalog';

import { usualThickness } from '../image/patch';
import type { TextLine } from '../ocr/read-text';

import { COMPANY_SUFFIX, LARGE } from './brand-sightings';
import { DISPUTED, either } from './evidence';
import { lineAfter } from './placement';
import { bestOf, type Finding, NOT_FOUND } from './plate-line';
import { isFragment, isWording, namesEquipment } from './wording';

const WEIGHT = {
  company: 0.45,
  address: 0.42,
  /** The largest lettering. Smaller lettering gets less. */
  logo: 0.34,
  /** The name turns up again on another line. */
  repeated: 0.2,
};
const MIN_SCORE = 0.22;
/** Two lines of one name differ in size by less than this factor. */
const SAME_SIZE = 1.15;
const LEGIBLE = 0.85;
const SHORTEST = 3;
/** A name no longer than this turns up in other words by chance. */
const SHORT_NAME = 5;

const NAME = "[A-Z][A-Z&' .-]{1,28}?";
const COMPANY = new RegExp(
  `^(${NAME}),? ?(?:(?:${COMPANY_SUFFIX})|(?<=[ ,])(?:CO|MFG|P/L|AG)(?![A-Z]))`,
);
const CREDIT = /^.*(?:MANUFACTURED|MADE|MFD\.?|DISTRIBUTED) ?(?:BY|FOR):? ?/;
const ADDRESS = /WWW\.? ?([A-Z-]{4,20})\.(?:COM|NET|C[AO]|DE|EU)/;
const NAME_ONLY = /^[A-Z][A-Z&' .-]{1,22}[A-Z.]$/;
const NOT_THE_MAKER = /CUSTOMER|DIV(?:ISION)?\.? ?OF|INSTALLED|LABORATOR/;

export const titleCase = (text: string): string =>
  text.length <= SHORTEST
    ? text
    : text.toLowerCase().replace(/\b[a-z]/g, letter => letter.toUpperCase());

interface Clue {
  line: TextLine;
  name: string | undefined;
  weight: number;
}

const lettering = (text: string) => text.replace(/^\W+|[^\w.]+$/g, '');

const isAsLarge = (a: TextLine, b: TextLine) =>
  Math.abs(Math.log(a.patch.thickness / b.patch.thickness)) <
  Math.log(SAME_SIZE);

const isName = (text: string) =>
  NAME_ONLY.test(text) &&
  plainCode(text).length >= SHORTEST &&
  !isWording(text) &&
  !namesEquipment(text);

/** A company's name may begin on the line above: "HEATCRAFT", "REFRIGERATION PRODUCTS LLC". */
function companyClues(lines: TextLine[]): Clue[] {
  return lines.flatMap(line => {
    const text = line.text.replace(CREDIT, '');
    const name = COMPANY.exec(text)?.[1];
    if (!name) return [];
    const above = lines.find(
      other => isName(other.text) && lineAfter(other, lines) === line,
    );
    if (isWording(name, 1))
      return above
        ? { line: above, name: above.text, weight: WEIGHT.company }
        : [];
    const isJoined = above && text === line.text && isAsLarge(above, line);
    return {
      line,
      name: isJoined ? `${above.text} ${name}` : name,
      weight: WEIGHT.company,
    };
  });
}

function logoClues(lines: TextLine[], usual: number): Clue[] {
  const largest = Math.max(...lines.map(({ patch }) => patch.thickness));
  return lines
    .filter(
      ({ text, patch }) =>
        patch.thickness > LARGE * usual &&
        !isFragment(text) &&
        isName(lettering(text)),
    )
    .map(line => ({
      line,
      name: lettering(line.text),
      weight: (WEIGHT.logo * line.patch.thickness) / largest,
    }));
}

/** For a maker that the catalogue lacks: the name before "Inc." or the like, in a web address, or the logo. Always for review. */
export function readUnknownMaker(lines: TextLine[]): Finding {
  const legible = lines.filter(
    ({ text, confidence }) => confidence > LEGIBLE && !NOT_THE_MAKER.test(text),
  );
  const clues = [
    ...companyClues(legible),
    ...logoClues(legible, usualThickness(lines.map(({ patch }) => patch))),
    ...legible.map(line => ({
      line,
      name: ADDRESS.exec(line.text)?.[1],
      weight: WEIGHT.address,
    })),
  ].flatMap(({ line, name, weight }) => {
    if (!name) return [];
    const key = plainCode(name);
    const isRepeated =
      key.length > SHORT_NAME &&
      lines.some(
        other => other !== line && plainCode(other.text).includes(key),
      );
    return {
      line,
      name,
      score: either(weight, isRepeated ? WEIGHT.repeated : 0),
    };
  });
  const best = bestOf(clues, ({ score }) => score);
  if (!best || best.score < MIN_SCORE) return NOT_FOUND;
  return {
    value: findBrand(best.name)?.name ?? titleCase(best.name),
    confidence: Math.min(DISPUTED, best.score),
    patch: best.line.patch,
  };
}
