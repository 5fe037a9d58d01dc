import { minBy } from 'es-toolkit';

import type {
  NameplateReading,
  PlatePhoto,
  PlateSpot,
} from '@home-equipment/data/readings';
import {
  findBrand,
  findEquipmentType,
} from '@home-equipment/equipment-catalog';

import { loadImage } from '../image/open-image';
import type { Point } from '../image/patch';
import type { Raster } from '../image/raster';
import type { TextLine } from '../ocr/read-text';

import { readBrand } from './brand';
import { type CodeKind, layOut, rankCodes } from './candidates';
import { readCapacity } from './capacity';
import { findProblem } from './describe-photo';
import { readEquipmentType } from './equipment-type';
import { DISPUTED } from './evidence';
import { FULL_SIDE } from './examine';
import { readPointedDate } from './made-date';
import { type Finding, NOT_FOUND, patchOf, type Span } from './plate-line';
import { type CodeContext, readCode } from './read-code';
import { distanceTo, linesAtTap, linesInBox } from './spot-lines';
import { toField } from './to-field';
import { titleCase } from './unknown-maker';
import { centreOf } from './view';

export interface SpotRequest extends PlateSpot {
  path: string;
  /** What the form holds. A brand's numbering settles look-alike characters, and a type gives a size its unit. */
  brand?: string | null;
  systemType?: string | null;
}

export interface SpotReading {
  /** Its value is null when nothing there can be this field. */
  reading: NameplateReading['mfgDate'];
  /** The print at that place, as it was read. */
  text: string;
  problem?: PlatePhoto['problem'];
}

/** A box thinner than this, in pixels, is a tap. */
const MIN_BOX = 6;

/** The code at the point or, where that is a label, the label's value. */
function codesAt(kind: CodeKind, lines: TextLine[], point: Point): Span[] {
  const layout = layOut(lines);
  const line = lines[0]!;
  const onLine = <Part extends Span>(parts: Part[]) =>
    parts.filter(part => part.line === line);
  const [codes, labels] = [onLine(layout.codes), onLine(layout.labels)];
  const distance = (span: Span) => distanceTo(patchOf(span), point);
  const label = minBy(labels, distance);
  const code = minBy(codes, distance);
  if (label && (!code || distance(label) < distance(code))) {
    const [value] = rankCodes(
      kind,
      { ...layout, labels: [{ ...label, kind, strength: 1 }] },
      null,
    );
    if (value) return [value];
  }
  if (code) return [code];
  // The user knows better than the rules for what a code looks like.
  const rest = /[A-Z\d].*[A-Z\d]/.exec(line.text.slice(label?.end));
  if (!rest) return [];
  const start = (label?.end ?? 0) + rest.index;
  return [{ line, start, end: start + rest[0].length }];
}

function brandOn(line: TextLine): Finding {
  const known = readBrand([line], null);
  if (findBrand(known.value)) return { ...known, patch: line.patch };
  const name = known.value ?? titleCase(line.text.replace(/[®™]/g, '').trim());
  return /\p{L}{2}/u.test(name)
    ? { value: name, confidence: DISPUTED, patch: line.patch }
    : NOT_FOUND;
}

function find(
  field: PlateSpot['field'],
  image: Raster,
  lines: TextLine[],
  { point, isBoxed }: { point: Point; isBoxed: boolean },
  context: CodeContext,
): Finding | Promise<Finding> {
  // The nearest line that gives a value counts, so a tap on a heading finds what stands by it.
  const nearest = (read: (some: TextLine[]) => Finding) =>
    lines
      .map((_, i) => read(lines.slice(0, i + 1)))
      .find(({ value }) => value) ?? NOT_FOUND;
  switch (field) {
    case 'model':
    case 'serial':
      return readCode(
        field,
        image,
        codesAt(field, lines, point).map(span => ({
          ...span,
          score: 1,
          isBoxed,
        })),
        context,
      );
    case 'brand':
      return brandOn(lines[0]!);
    case 'mfgDate':
      return nearest(some => readPointedDate(some, context.today));
    case 'capacity':
      return nearest(some => readCapacity(some, null, NOT_FOUND, context.type));
    case 'systemType':
      return nearest(some => readEquipmentType(some, null, null).systemType);
  }
}

/** Reads one field again, from the place on the full-size photo that the user pointed at. */
export async function readPlateSpot({
  path,
  field,
  box: { x, y, width, height },
  brand,
  systemType,
}: SpotRequest): Promise<SpotReading> {
  const image = await loadImage(path, FULL_SIDE);
  const box = {
    left: x * image.width,
    top: y * image.height,
    right: Math.min(1, x + width) * image.width,
    bottom: Math.min(1, y + height) * image.height,
  };
  const point = centreOf(box);
  const isTap = Math.min(box.right - box.left, box.bottom - box.top) < MIN_BOX;
  const lines = await (isTap
    ? linesAtTap(image, point)
    : linesInBox(image, box));
  const [line] = lines;
  if (!line) return { reading: NOT_FOUND, text: '' };
  const finding = await find(
    field,
    image,
    lines,
    { point, isBoxed: !isTap },
    {
      brand: findBrand(brand)?.name ?? null,
      type: findEquipmentType(systemType)?.name ?? null,
      today: new Date().toISOString().slice(0, 10),
    },
  );
  return {
    reading: {
      ...(await toField(image, finding, true)),
      ...(field === 'mfgDate' && finding.value && { source: 'printed' }),
    },
    text: line.text,
    problem:
      finding.confidence > DISPUTED
        ? undefined
        : findProblem(image, [finding.patch ?? line.patch]),
  };
}
