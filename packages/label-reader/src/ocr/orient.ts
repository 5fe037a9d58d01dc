import { type Patch, slicePatch } from '../image/patch';
import type { Raster } from '../image/raster';
import { stretchContrast } from '../image/retouch';

import { crosswise, ELONGATED } from './detect';
import { recogniseLine, type Recognition } from './recognise';

const MAX_PROBES = 6;
const PROBE_LENGTH = 5;
const QUICKLY = { height: 32, retouch: stretchContrast };
const DECISIVE_LEAD = 6;

const ratio = (patch: Patch) => patch.length / patch.thickness;

export function reversed(patch: Patch): Patch {
  return { ...patch, angle: patch.angle + Math.PI, bend: -patch.bend };
}

export function runsAlong(patch: Patch, angle: number): boolean {
  return Math.abs(Math.cos(patch.angle - angle)) > Math.SQRT1_2;
}

/** Turns a patch to read in the page's direction. A long line across that direction keeps its own. */
export function alignPatch(patch: Patch, angle: number): Patch {
  const stubby = ratio(patch) < ELONGATED;
  const along = stubby && !runsAlong(patch, angle) ? crosswise(patch) : patch;
  if (stubby) return { ...along, angle };
  return Math.cos(along.angle - angle) < 0 ? reversed(along) : along;
}

/** The slope that most lines share, between a quarter turn left and right. */
export function commonSlope(patches: Patch[]): number {
  const long = patches.filter(patch => ratio(patch) >= ELONGATED);
  const mean = (lines: Patch[]) => {
    let [x, y] = [0, 0];
    for (const line of lines) {
      x += Math.min(10, ratio(line)) * Math.cos(2 * line.angle);
      y += Math.min(10, ratio(line)) * Math.sin(2 * line.angle);
    }
    return Math.atan2(y, x) / 2;
  };
  const rough = mean(long);
  return mean(long.filter(patch => runsAlong(patch, rough)));
}

function legibility({ chars }: Recognition): number {
  return chars
    .filter(({ char }) => /\w/.test(char))
    .reduce((sum, { confidence }) => sum + confidence ** 4, 0);
}

/** The direction in which the page reads, found by trying the start of a few lines both ways up. */
export async function findReadingAngle(
  image: Raster,
  patches: Patch[],
): Promise<number> {
  const slope = commonSlope(patches);
  const probes = patches
    .filter(patch => ratio(patch) >= ELONGATED && runsAlong(patch, slope))
    .map(patch => alignPatch(patch, slope))
    .sort(
      (a, b) =>
        Math.min(PROBE_LENGTH, ratio(b)) * Math.sqrt(b.thickness) -
        Math.min(PROBE_LENGTH, ratio(a)) * Math.sqrt(a.thickness),
    )
    .slice(0, MAX_PROBES);
  // Most photos are upright, so that direction starts ahead.
  let lead = 2 * Math.cos(slope);
  for (const patch of probes) {
    const probe = slicePatch(
      patch,
      0,
      Math.min(1, PROBE_LENGTH / ratio(patch)),
    );
    const forwards = await recogniseLine(image, probe, QUICKLY);
    // Words are never read this cleanly upside down, though digits can be.
    if (
      forwards.confidence > 0.97 &&
      /[A-Z]{5}/i.test(forwards.text) &&
      lead >= 0
    )
      break;
    lead +=
      legibility(forwards) -
      legibility(await recogniseLine(image, reversed(probe), QUICKLY));
    if (Math.abs(lead) >= DECISIVE_LEAD) break;
  }
  return lead >= 0 ? slope : slope + Math.PI;
}
