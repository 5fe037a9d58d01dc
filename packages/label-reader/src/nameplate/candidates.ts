import {
  findModelFamilies,
  plainKey,
  settleSerial,
} from '@home-equipment/equipment-catalog';

import type { TextLine } from '../ocr/read-text';

import { findCodes, resemblance } from './codes';
import { findLabels, type Label } from './labels';
import { placement } from './placement';
import { perLine, type Span, textOf } from './plate-line';

export type CodeKind = 'model' | 'serial';

export interface Candidate extends Span {
  /** How surely this is the plate's model or serial, whatever its exact characters. From 0 to 1. */
  score: number;
}

export interface PlateLayout {
  lines: TextLine[];
  labels: Label[];
  codes: Span[];
}

const partsOf = perLine(line => {
  const labels = findLabels(line);
  return { labels, codes: findCodes(line, labels) };
});

export function layOut(lines: TextLine[]): PlateLayout {
  return {
    lines,
    labels: lines.flatMap(line => partsOf(line).labels),
    codes: lines.flatMap(line => partsOf(line).codes),
  };
}

const MIN_SCORE = 0.18;

/** Independent pieces of evidence, each of which would do alone. */
const either = (...chances: number[]) =>
  1 - chances.reduce((miss, chance) => miss * (1 - chance), 1);

/** What the catalogue makes of a code, with no label to go by. */
function familiarity(
  kind: CodeKind,
  text: string,
  brand: string | null,
): number {
  if (kind === 'serial') {
    const { format } = settleSerial({ brand, serial: text });
    return format === 'fits' ? 0.55 : format === 'corrected' ? 0.3 : 0;
  }
  const families = findModelFamilies(text);
  if (families.some(family => brand && family.brands.includes(brand)))
    return 0.65;
  return families.some(family => family.matchedLength >= 5) ? 0.4 : 0;
}

/** A code alone on its line is a guess for when no label is legible. */
function prominence(kind: CodeKind, code: Span): number {
  const key = plainKey(textOf(code));
  const digits = key.replace(/\D/g, '').length;
  if (
    key.length < 6 ||
    digits < 2 ||
    key.length < plainKey(code.line.text).length - 3
  )
    return 0;
  const mostlyDigits = digits / key.length > 0.6;
  if (kind === 'serial') return mostlyDigits ? 0.26 : 0.1;
  return digits === key.length ? 0.05 : mostlyDigits ? 0.24 : 0.28;
}

/** The codes that may be the model or the serial, the likeliest first. */
export function rankCodes(
  kind: CodeKind,
  { lines, labels, codes }: PlateLayout,
  brand: string | null,
): Candidate[] {
  const fits = labels.map(label =>
    codes.map(code => placement(label, code, lines)),
  );
  const bestFits = fits.map(row =>
    Math.max(
      ...row.map((fit, i) => fit * resemblance('model', textOf(codes[i]!))),
    ),
  );
  return codes
    .map((code, index) => {
      // A label has one value, so its claim on any code but the best placed is slight.
      const claims = labels.map((label, i) => {
        const fit = fits[i]![index]!;
        return { label, fit: fit < bestFits[i]! - 0.12 ? fit * 0.4 : fit };
      });
      const claimOf = (own: boolean) =>
        Math.max(
          0,
          ...claims
            .filter(({ label }) => (label.kind === kind) === own)
            .map(({ label, fit }) => fit * label.strength),
        );
      const closest = Math.max(
        0,
        ...claims
          .filter(
            ({ label }) => label.kind !== 'serial' || label.strength > 0.5,
          )
          .map(({ fit }) => fit),
      );
      const ownFit = Math.max(
        0,
        ...claims
          .filter(({ label }) => label.kind === kind)
          .map(({ fit }) => fit),
      );
      const [own, foreign] = [claimOf(true), claimOf(false)];
      // A nearer label of any kind has the first claim.
      const labelled =
        ownFit < closest - 0.05 ? own * (1 - 0.7 * closest) : own;
      const text = textOf(code);
      const unlabelled = either(
        familiarity(kind, text, brand),
        closest > 0.7 ? 0 : prominence(kind, code),
      );
      const score =
        either(
          0.97 * labelled,
          unlabelled * (foreign > Math.max(own, 0.4) ? 1 - foreign : 1),
        ) * resemblance(kind, text);
      return {
        ...code,
        score: score * Math.min(1, 0.3 + 0.75 * code.line.confidence),
      };
    })
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((a, b) => b.score - a.score);
}

/** The best model and serial, which are never the same piece of print. */
export function chooseCodes(
  layout: PlateLayout,
  brand: string | null,
): Record<CodeKind, Candidate[]> {
  const [model, serial] = [
    rankCodes('model', layout, brand),
    rankCodes('serial', layout, brand),
  ];
  const without = (list: Candidate[], taken: Candidate | undefined) =>
    list.filter(code => !taken || textOf(code) !== textOf(taken));
  if ((model[0]?.score ?? 0) >= (serial[0]?.score ?? 0)) {
    const serials = without(serial, model[0]);
    return { model: without(model, serials[0]), serial: serials };
  }
  const models = without(model, serial[0]);
  return { model: models, serial: without(serial, models[0]) };
}
