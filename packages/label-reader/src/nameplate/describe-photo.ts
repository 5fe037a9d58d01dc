import type { PlatePhoto } from '@home-equipment/data/readings';

import {
  boundsOf,
  type Box,
  cornersOf,
  cutPatch,
  type Patch,
  slicePatch,
  usualThickness,
} from '../image/patch';
import type { Raster } from '../image/raster';
import { stretchContrast } from '../image/retouch';
import { shareOf } from '../ocr/locate';

import { patchesOf, type Survey } from './survey';
import { grown } from './view';

/** In line thicknesses: print further than this from the rest belongs to something else. */
const PLATE_GAP = 3;
const PLATE_MARGIN = 1;
/** A line thinner than this, in pixels, has too few of them to tell its characters apart. */
const LEGIBLE_THICKNESS = 18;
/** Sharpness is judged on a line scaled to this height, over this many heights of its length. */
const SAMPLE_HEIGHT = 48;
const SAMPLE_LENGTH = 6;
/** The steepest steps between neighbouring pixels, of 255, that sharp print has at that height. */
const SHARP_STEP = 42;
const STEEPEST_SHARE = 0.02;

const boxOf = (patch: Patch) => boundsOf(cornersOf(patch));

const overlaps = (a: Box, b: Box) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** The block of print that the values stand in. */
function plateAround(values: Patch[], patches: Patch[]): Box {
  const unit = usualThickness(values);
  const members = [...values];
  const others = new Set(patches);
  for (const member of members) {
    const reach = grown(boxOf(member), PLATE_GAP * unit);
    for (const other of others) {
      if (!overlaps(reach, boxOf(other))) continue;
      others.delete(other);
      members.push(other);
    }
  }
  return grown(boundsOf(members.flatMap(cornersOf)), PLATE_MARGIN * unit);
}

function steepestStep(image: Raster, line: Patch): number {
  const patch = slicePatch(
    line,
    0,
    Math.min(1, (SAMPLE_LENGTH * line.thickness) / line.length),
  );
  const width = Math.ceil((SAMPLE_HEIGHT * patch.length) / patch.thickness);
  const { data } = stretchContrast(
    cutPatch(image, patch, width, SAMPLE_HEIGHT),
  );
  const steps = new Uint8Array(width * SAMPLE_HEIGHT).map((_, at) =>
    at % width === 0 ? 0 : Math.abs(data[at * 3]! - data[at * 3 - 3]!),
  );
  return steps.sort()[Math.floor(steps.length * (1 - STEEPEST_SHARE))]!;
}

/** What a better photo would mend in these lines, if anything. */
export function findProblem(
  image: Raster,
  lines: Patch[],
): PlatePhoto['problem'] {
  if (lines.length === 0) return undefined;
  const thickness = usualThickness(lines);
  if (thickness < LEGIBLE_THICKNESS) return 'small';
  const usual = lines.find(line => line.thickness === thickness)!;
  if (steepestStep(image, usual) >= SHARP_STEP) return undefined;
  // Enlarging a thin line softens it too.
  return thickness < SAMPLE_HEIGHT / 2 ? 'small' : 'blurred';
}

/** `values` are the places of the fields that were read. */
export function describePhoto(
  image: Raster,
  survey: Survey,
  values: Patch[],
): PlatePhoto {
  const { lines, angle } = survey;
  const patches = patchesOf(survey);
  const quarters = (4 - (Math.round(angle / (Math.PI / 2)) % 4)) % 4;
  return {
    aspect: image.width / image.height,
    plate:
      values.length > 0 ? shareOf(image, plateAround(values, patches)) : null,
    turn: (quarters * 90) as PlatePhoto['turn'],
    lines: patches.map((patch, i) => ({
      box: shareOf(image, boxOf(patch)),
      ...(lines[i] && { text: lines[i].text }),
    })),
  };
}
