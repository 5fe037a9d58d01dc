import { plainCode } from '@home-equipment/data/words';
import { settleSerial } from '@home-equipment/equipment-catalog';

import type { TextLine } from '../ocr/read-text';

import { findCodes, resemblance } from './codes';
import { either } from './evidence';
import { isModelOf, recogniseModel } from './known-model';
import { findLabels, isClear, type Label, weighLabels } from './labels';
import { isInColumn, placement } from './placement';
import { perLine, type Span, textOf } from './plate-line';
import { similarity } from './similarity';

export type CodeKind = 'model' | 'serial';

export interface Candidate extends Span {
  /** How surely this is the plate's model or serial, whatever its exact characters. From 0 to 1. */
  score: number;
  /** The user drew its line's ends, so nothing past them is read. */
  isBoxed?: boolean;
}

export interface PlateLayout {
  lines: TextLine[];
  labels: Label[];
  codes: Span[];
}

/** How far each kind of evidence proves that a code is the model or the serial. */
const WEIGHT = {
  label: 0.97,
  brandsNumbering: 0.65,
  brandsSerial: 0.55,
  anyNumbering: 0.4,
};
/** A code alone on its line is a guess for when no label is legible, by how much of it is digits. */
const ALONE = {
  model: { all: 0.05, most: 0.24, few: 0.28 },
  serial: { all: 0.26, most: 0.26, few: 0.1 },
};
const SHORTEST_ALONE = 6;
const STRAY_CHARS = 3;
const MOST_DIGITS = 0.6;
/** A label has one value: a code placed this much worse than its best keeps only a share of its claim. */
const SECOND_BEST = { behind: 0.12, share: 0.4 };
/** A label of any kind that is this much nearer has the first claim, and takes this share. */
const NEARER_LABEL = { ahead: 0.05, takes: 0.7 };
/** A code placed this well is some label's value; a claim this strong is worth heeding. */
const SPOKEN_FOR = 0.7;
const FAIR_CLAIM = 0.4;
const MIN_SCORE = 0.18;
/** With no digits a code could be any word, so it needs this much. */
const MIN_SCORE_OF_LETTERS = 0.45;

/** This many codes in a column, this alike, are a list of models. */
const SEVERAL = 3;
const SIBLING = 0.6;
const UNMARKED = 0.45;
const MARK = /(?:^|[ ([])[X×*](?:[)\]] ?| )$/;

const partsOf = perLine(line => {
  const labels = findLabels(line);
  return { labels, codes: findCodes(line, labels) };
});

export function layOut(lines: TextLine[]): PlateLayout {
  return {
    lines,
    labels: weighLabels(
      lines.flatMap(line => partsOf(line).labels),
      lines,
    ),
    codes: lines.flatMap(line => partsOf(line).codes),
  };
}

/** What the catalogue makes of a code, with no label to go by. */
function familiarity(
  kind: CodeKind,
  text: string,
  brand: string | null,
): number {
  if (kind === 'serial') {
    const { format } = settleSerial({ brand, serial: text });
    return format === 'fits' ? WEIGHT.brandsSerial : 0;
  }
  if (isModelOf(text, brand)) return WEIGHT.brandsNumbering;
  return recogniseModel(text).some(({ isTelling }) => isTelling)
    ? WEIGHT.anyNumbering
    : 0;
}

function prominence(kind: CodeKind, code: Span): number {
  const key = plainCode(textOf(code));
  const digits = key.replace(/\D/g, '').length;
  if (
    key.length < SHORTEST_ALONE ||
    digits < 2 ||
    key.length < plainCode(code.line.text).length - STRAY_CHARS
  )
    return 0;
  if (digits === key.length) return ALONE[kind].all;
  return ALONE[kind][digits / key.length > MOST_DIGITS ? 'most' : 'few'];
}

interface Claim {
  label: Label;
  fit: number;
}

/** For each code, how well it is placed to be each label's value. */
function claimsOn({ labels, codes }: PlateLayout): Claim[][] {
  const likeness = codes.map(code => resemblance('model', textOf(code)));
  const byLabel = labels.map(label => {
    const fits = codes.map(code => placement(label, code));
    const best = Math.max(...fits.map((fit, i) => fit * likeness[i]!));
    return fits.map(fit => ({
      label,
      fit: fit < best - SECOND_BEST.behind ? fit * SECOND_BEST.share : fit,
    }));
  });
  return codes.map((_, i) => byLabel.map(claims => claims[i]!));
}

function scoreOf(
  kind: CodeKind,
  code: Span,
  claims: Claim[],
  brand: string | null,
): number {
  const ownClaims = claims.filter(({ label }) => label.kind === kind);
  const nearest = (some: Claim[]) => Math.max(0, ...some.map(({ fit }) => fit));
  const strongest = (some: Claim[]) =>
    Math.max(0, ...some.map(({ label, fit }) => fit * label.strength));
  const own = strongest(ownClaims);
  const foreign = strongest(claims.filter(({ label }) => label.kind !== kind));
  // A bare "No." may be the end of any label.
  const closest = nearest(
    claims.filter(({ label }) => label.kind !== 'serial' || isClear(label)),
  );
  const labelled =
    nearest(ownClaims) < closest - NEARER_LABEL.ahead
      ? own * (1 - NEARER_LABEL.takes * closest)
      : own;
  // Where the label is legible and its value is not, some other code is no stand-in.
  const isGuessable =
    closest <= SPOKEN_FOR && !ownClaims.some(({ label }) => isClear(label));
  const text = textOf(code);
  const unlabelled =
    either(
      familiarity(kind, text, brand),
      isGuessable || own > 0 ? prominence(kind, code) : 0,
    ) * (foreign > Math.max(own, FAIR_CLAIM) ? 1 - foreign : 1);
  return either(WEIGHT.label * labelled, unlabelled) * resemblance(kind, text);
}

/** A plate for several models marks its own with a cross. With no mark, none of them is sure. */
function amongSeveral(models: Candidate[], codes: Span[]): Candidate[] {
  const [best] = models;
  if (!best) return models;
  const listed = codes.filter(
    code =>
      similarity(textOf(code), textOf(best)) >= SIBLING &&
      isInColumn(best, code),
  );
  if (new Set(listed.map(textOf)).size < SEVERAL) return models;
  const marked = listed.filter(({ line, start }) =>
    MARK.test(line.text.slice(0, start)),
  );
  const [chosen = best] = marked;
  const score =
    marked.length === 1 ? best.score : Math.min(best.score, UNMARKED);
  const others = listed.filter(code => textOf(code) !== textOf(chosen));
  return [
    { ...chosen, score },
    ...(marked.length === 1 ? [] : others.map(code => ({ ...code, score }))),
  ];
}

/** The codes that may be the model or the serial, the likeliest first. `brand` is the one that is printed. */
export function rankCodes(
  kind: CodeKind,
  layout: PlateLayout,
  brand: string | null,
  claims = claimsOn(layout),
): Candidate[] {
  return layout.codes
    .map((code, i) => ({
      ...code,
      score: scoreOf(kind, code, claims[i]!, brand),
    }))
    .filter(
      code =>
        code.score >=
        (/\d/.test(textOf(code)) ? MIN_SCORE : MIN_SCORE_OF_LETTERS),
    )
    .sort((a, b) => b.score - a.score);
}

/** The best model and serial, which are never the same piece of print. */
export function chooseCodes(
  layout: PlateLayout,
  brand: string | null,
): Record<CodeKind, Candidate[]> {
  const claims = claimsOn(layout);
  const model = amongSeveral(
    rankCodes('model', layout, brand, claims),
    layout.codes,
  );
  const serial = rankCodes('serial', layout, brand, claims);
  const without = (list: Candidate[], taken: Candidate | undefined) =>
    list.filter(code => !taken || textOf(code) !== textOf(taken));
  if ((model[0]?.score ?? 0) >= (serial[0]?.score ?? 0)) {
    const serials = serial.filter(
      code => !model[0] || similarity(textOf(code), textOf(model[0])) < SIBLING,
    );
    return { model: without(model, serials[0]), serial: serials };
  }
  const models = without(model, serial[0]);
  return { model: models, serial: without(serial, models[0]) };
}
