import { type Patch, type Point, turn } from '../image/patch';
import { openRaster, type Raster, toRaster } from '../image/raster';

import { loadNetworks } from './networks';

const INK_ABOVE = 0.22;
const MIN_MEAN_SCORE = 0.38;
/** The detector marks a shrunken core of each line; this is how far it grows back. */
const GROWTH = 1.75;
const MIN_AREA = 12;
/** Only a line this many times longer than it is thick can be seen to curve. */
const BENDS_FROM = 10;
/** Below this length-to-thickness ratio, a blob's own direction means little. */
export const ELONGATED = 2;

/** The pixels of each connected area of the detector's map. */
function findBlobs(map: Float32Array, width: number): number[][] {
  const seen = new Uint8Array(map.length);
  const blobs: number[][] = [];
  for (let start = 0; start < map.length; start++) {
    if (map[start]! <= INK_ABOVE || seen[start]) continue;
    const blob = [start];
    const grow = (next: number) => {
      if (seen[next] !== 0 || map[next]! <= INK_ABOVE) return;
      seen[next] = 1;
      blob.push(next);
    };
    let score = 0;
    seen[start] = 1;
    for (const at of blob) {
      score += map[at]!;
      if (at % width > 0) grow(at - 1);
      if (at % width < width - 1) grow(at + 1);
      grow(at - width);
      grow(at + width);
    }
    if (blob.length >= MIN_AREA && score / blob.length >= MIN_MEAN_SCORE)
      blobs.push(blob);
  }
  return blobs;
}

/** The strip that best fits some pixels: along their main axis, bent as they are, and of the same area. */
function fitStrip(points: Point[], pixelArea: number): Patch {
  const count = points.length;
  let [x, y] = [0, 0];
  for (const p of points) {
    x += p.x;
    y += p.y;
  }
  [x, y] = [x / count, y / count];
  let [shear, flatness] = [0, 0];
  for (const p of points) {
    shear += (p.x - x) * (p.y - y);
    flatness += (p.x - x) ** 2 - (p.y - y) ** 2;
  }
  const angle = Math.atan2(2 * shear, flatness) / 2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = (p: Point) => (p.x - x) * cos + (p.y - y) * sin;
  let [first, last, variance] = [0, 0, 0];
  for (const p of points) {
    first = Math.min(first, along(p));
    last = Math.max(last, along(p));
    variance += along(p) ** 2 / count;
  }
  const length = last - first + Math.sqrt(pixelArea);
  const thickness = (count * pixelArea) / length;
  const middle = (first + last) / 2;
  const spread = variance + middle ** 2;
  let [sag, bows] = [0, 0];
  for (const p of points) {
    const bow = (along(p) - middle) ** 2 - spread;
    sag += ((p.y - y) * cos - (p.x - x) * sin) * bow;
    bows += bow ** 2;
  }
  const bend = length > BENDS_FROM * thickness ? sag / bows : 0;
  const centre = turn({ x: middle, y: -bend * spread }, angle);
  return { x: x + centre.x, y: y + centre.y, length, thickness, angle, bend };
}

/** The same rectangle, with its text running along the other side. */
export function crosswise(patch: Patch): Patch {
  return {
    ...patch,
    length: patch.thickness,
    thickness: patch.length,
    angle: patch.angle + Math.PI / 2,
  };
}

/** Finds the lines of text on a copy of the image that is scaled by `scale`. Each may still be upside down. */
export async function detectLines(
  image: Raster,
  scale: number,
): Promise<Patch[]> {
  const { detector } = await loadNetworks();
  const fit = (side: number) =>
    Math.max(1, Math.round((side * scale) / 32)) * 32;
  const [width, height] = [fit(image.width), fit(image.height)];
  const { values } = await detector(
    await toRaster(openRaster(image).resize(width, height, { fit: 'fill' })),
  );
  const [scaleX, scaleY] = [image.width / width, image.height / height];
  return findBlobs(values, width).map(blob => {
    const core = fitStrip(
      blob.map(at => ({
        x: ((at % width) + 0.5) * scaleX,
        y: (Math.floor(at / width) + 0.5) * scaleY,
      })),
      scaleX * scaleY,
    );
    const { length, thickness } = core;
    const margin = (GROWTH * length * thickness) / (length + thickness);
    return { ...core, length: length + margin, thickness: thickness + margin };
  });
}
