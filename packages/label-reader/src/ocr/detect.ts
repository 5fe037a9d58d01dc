import { boundsOf, type Patch, type Point, turn } from '../image/patch';
import { openRaster, type Raster, toRaster } from '../image/raster';

import { loadNetworks } from './networks';

const INK_ABOVE = 0.3;
const MIN_MEAN_SCORE = 0.5;
/** The detector marks a shrunken core of each line; this is how far it grows back. */
const GROWTH = 1.6;
/** Below this length-to-thickness ratio, a blob's own direction means little. */
export const ELONGATED = 2;

/** The pixels on the outline of each connected area of the detector's map. */
function findBlobs(map: Float32Array, width: number): Point[][] {
  const seen = new Uint8Array(map.length);
  const blobs: Point[][] = [];
  for (let start = 0; start < map.length; start++) {
    if (map[start]! <= INK_ABOVE || seen[start]) continue;
    const outline: Point[] = [];
    const pending = [start];
    let [area, score] = [0, 0];
    seen[start] = 1;
    for (let at = pending.pop(); at !== undefined; at = pending.pop()) {
      area += 1;
      score += map[at]!;
      const x = at % width;
      let inkedSides = 0;
      for (let side = 0; side < 4; side++) {
        if ((side === 0 && x === 0) || (side === 1 && x === width - 1))
          continue;
        const next = at + (side < 2 ? 1 : width) * (side % 2 ? 1 : -1);
        if (next < 0 || next >= map.length || map[next]! <= INK_ABOVE) continue;
        inkedSides += 1;
        if (!seen[next]) pending.push(next);
        seen[next] = 1;
      }
      if (inkedSides < 4)
        outline.push({ x: x + 0.5, y: (at - x) / width + 0.5 });
    }
    if (area >= 12 && score / area >= MIN_MEAN_SCORE) blobs.push(outline);
  }
  return blobs;
}

function convexHull(points: Point[]): Point[] {
  const sorted = points.toSorted((a, b) => a.x - b.x || a.y - b.y);
  return [sorted, sorted.toReversed()].flatMap(side => {
    const hull: Point[] = [];
    for (const point of side) {
      while (hull.length > 1) {
        const [a, b] = [hull.at(-2)!, hull.at(-1)!];
        if ((b.x - a.x) * (point.y - a.y) > (b.y - a.y) * (point.x - a.x))
          break;
        hull.pop();
      }
      hull.push(point);
    }
    return hull.slice(0, -1);
  });
}

/** The smallest turned rectangle around some points, with its longer side as its length. */
function enclose(points: Point[]): Patch {
  const hull = convexHull(points);
  const fits = hull.map((from, i) => {
    const to = hull[(i + 1) % hull.length]!;
    const angle = Math.atan2(to.y - from.y, to.x - from.x);
    const box = boundsOf(hull.map(point => turn(point, -angle)));
    const centre = {
      x: (box.left + box.right) / 2,
      y: (box.top + box.bottom) / 2,
    };
    const [length, thickness] = [box.right - box.left, box.bottom - box.top];
    return { ...turn(centre, angle), length, thickness, angle };
  });
  const best = fits.reduce((a, b) =>
    a.length * a.thickness <= b.length * b.thickness ? a : b,
  );
  return best.length >= best.thickness ? best : crosswise(best);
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
  return findBlobs(values, width).map(outline => {
    const core = enclose(
      outline.map(p => ({ x: p.x * scaleX, y: p.y * scaleY })),
    );
    const [length, thickness] = [core.length + scaleX, core.thickness + scaleY];
    const margin = (GROWTH * length * thickness) / (length + thickness);
    return { ...core, length: length + margin, thickness: thickness + margin };
  });
}
