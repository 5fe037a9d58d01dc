import { sortBy } from 'es-toolkit';

import { type Patch, slicePatch } from '../image/patch';
import type { Raster } from '../image/raster';
import { alignPatch } from '../ocr/orient';
import { levelBox, MIN_LINE_CONFIDENCE, type TextLine } from '../ocr/read-text';

import { readKnownBrand } from './brand';
import { chooseCodes, layOut, type PlateLayout } from './candidates';
import { readEquipmentType } from './equipment-type';
import { isClear } from './labels';
import { hasPrintedDate } from './made-date';
import { textOf, tidyLine } from './plate-line';
import { costOf, type LineReader } from './skim';

export interface Skimmed {
  lines: TextLine[];
  /** Lines that were found, but skipped or illegible. */
  unread: Patch[];
}

/** In the units of `costOf`: the most to spend, by what the plate still lacks. */
const BUDGET = { nothing: 90, typeOrBrand: 180, date: 200, codes: 420 };
const CHECK_EVERY = 25;
/** A code placed this well, or a brand or type this sure, is found. */
const FOUND = { code: 0.6, name: 0.7 };
/** Lines up to this cost are as cheap as each other. In line thicknesses: a label's pull, and where it ends. */
const CHEAP = 14;
const PULL = { near: 6, far: 40, power: 0.7 };
/** A blob no longer than this many times its thickness is a mark, not a word. */
const MARK = 1.05;
/** A maker's name opens one of so many lines at a plate's head or foot, and fits in this many thicknesses. */
const EDGE_LINES = 3;
const NAME_LENGTH = 9;

/** Large, short lines and those near a label come first; small print comes last. */
function promise(patch: Patch, anchors: Patch[]): number {
  const distance = Math.min(
    PULL.far,
    ...anchors.map(
      anchor =>
        Math.hypot(anchor.x - patch.x, anchor.y - patch.y) / anchor.thickness,
    ),
  );
  return (
    patch.thickness /
    (Math.max(CHEAP, costOf(patch)) * (PULL.near + distance) ** PULL.power)
  );
}

function lacking(layout: PlateLayout): keyof typeof BUDGET {
  const { lines, labels } = layout;
  const { model, serial } = chooseCodes(layout, null);
  if (![model[0], serial[0]].every(code => code && code.score >= FOUND.code))
    return 'codes';
  const isDateLabelled = labels.some(
    label => label.kind === 'date' && isClear(label),
  );
  if (isDateLabelled && !hasPrintedDate(layout)) return 'date';
  const brand = readKnownBrand(lines, textOf(model[0]!));
  const { systemType } = readEquipmentType(
    lines,
    brand.value,
    textOf(model[0]!),
  );
  return Math.min(brand.confidence, systemType.confidence) >= FOUND.name
    ? 'nothing'
    : 'typeOrBrand';
}

/** The unread lines at the head and foot of the print. */
function edgesOf(patches: Patch[], unread: Patch[], angle: number): Patch[] {
  const rows = sortBy(
    patches.filter(patch => costOf(patch) > NAME_LENGTH / 3),
    [patch => levelBox(patch, angle).top],
  );
  const edges = [...rows.slice(0, EDGE_LINES), ...rows.slice(-EDGE_LINES)];
  return unread.filter(patch => edges.includes(patch));
}

/** Reads a plate's lines, the most promising first, until it is identified. */
export async function skimPlate(
  image: Raster,
  patches: Patch[],
  angle: number,
  read: LineReader,
): Promise<Skimmed> {
  let unread = patches.filter(patch => patch.length > MARK * patch.thickness);
  const lines: TextLine[] = [];
  const illegible: Patch[] = [];
  let spent = 0;
  async function legible(patch: Patch): Promise<TextLine | undefined> {
    const { line, cost } = await read(image, patch, angle);
    spent += cost;
    // A long line that gives only a letter or two was not really read.
    return line.confidence >= MIN_LINE_CONFIDENCE &&
      line.text.length >= costOf(patch) / 2
      ? tidyLine(line)
      : undefined;
  }

  while (unread.length > 0) {
    const layout = layOut(lines);
    if (spent >= BUDGET.nothing && spent >= BUDGET[lacking(layout)]) break;
    const anchors = layout.labels
      .filter(label => label.kind !== 'other' && isClear(label))
      .map(({ line }) => line.patch);
    unread = sortBy(unread, [patch => promise(patch, anchors)]);
    const until = spent + CHECK_EVERY;
    while (spent < until && unread.length > 0) {
      const patch = unread.pop()!;
      const line = await legible(patch);
      if (line) lines.push(line);
      else illegible.push(patch);
    }
  }
  if (readKnownBrand(lines, null).confidence < FOUND.name) {
    for (const edge of edgesOf(patches, unread, angle)) {
      const share = Math.min(1, NAME_LENGTH / costOf(edge));
      const start = await legible(
        slicePatch(alignPatch(edge, angle), 0, share),
      );
      // Part of a line would give part of a code.
      const line =
        share < 1 && start && /\d/.test(start.text)
          ? await legible(edge)
          : start;
      if (line) lines.push(line);
    }
  }
  return { lines, unread: [...unread, ...illegible] };
}
