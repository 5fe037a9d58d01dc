import type { Raster } from './raster';

export interface Point {
  x: number;
  y: number;
}

/** A turned rectangle around its centre. Text runs along `angle`, in radians clockwise from the x axis. */
export interface Patch extends Point {
  length: number;
  thickness: number;
  angle: number;
  /** On a curved line, the text at a distance d from the centre lies `bend` × d² lower. */
  bend: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function turn({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** The point that lies `along` and `across` from a patch's centre. */
export function pointOf(patch: Patch, along: number, across = 0): Point {
  const { x, y } = turn(
    { x: along, y: across + patch.bend * along ** 2 },
    patch.angle,
  );
  return { x: patch.x + x, y: patch.y + y };
}

export function cornersOf(patch: Patch): Point[] {
  return [-0.5, 0.5].flatMap(along =>
    [-0.5, 0.5].map(across =>
      pointOf(patch, along * patch.length, across * patch.thickness),
    ),
  );
}

export function boundsOf(points: Point[]): Box {
  const [xs, ys] = [points.map(p => p.x), points.map(p => p.y)];
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

export function usualThickness(patches: Patch[]): number {
  return (
    patches.map(({ thickness }) => thickness).sort((a, b) => a - b)[
      patches.length >> 1
    ] ?? Infinity
  );
}

/** The part of a patch between two shares of its length. */
export function slicePatch(patch: Patch, from: number, to: number): Patch {
  const along = ((from + to) / 2 - 0.5) * patch.length;
  return {
    ...patch,
    ...pointOf(patch, along),
    angle: patch.angle + Math.atan(2 * patch.bend * along),
    length: (to - from) * patch.length,
  };
}

/** Cuts a patch out of an image and straightens it to the given size. */
export function cutPatch(
  image: Raster,
  patch: Patch,
  width: number,
  height: number,
): Raster {
  const { data: source, width: sourceWidth, height: sourceHeight } = image;
  // Several samples for each pixel keep thin strokes when a large patch shrinks.
  const grid = Math.min(
    3,
    Math.max(1, Math.floor(patch.thickness / height + 0.25)),
  );

  const down = turn({ x: 0, y: patch.thickness / height / grid }, patch.angle);
  const tops = Array.from({ length: width * grid }, (_, column) =>
    pointOf(
      patch,
      ((column + 0.5) / width / grid - 0.5) * patch.length,
      -patch.thickness / 2,
    ),
  );
  const [maxX, maxY] = [sourceWidth - 1.001, sourceHeight - 1.001];
  const stride = sourceWidth * 3;
  const sums = new Float32Array(width * height * 3);
  const share = 1 / (grid * grid);
  for (let row = 0; row < height * grid; row++) {
    const [downX, downY] = [
      (row + 0.5) * down.x - 0.5,
      (row + 0.5) * down.y - 0.5,
    ];
    const outRow = ((row / grid) | 0) * width;
    for (let column = 0; column < width * grid; column++) {
      const x = Math.max(0, Math.min(maxX, tops[column]!.x + downX));
      const y = Math.max(0, Math.min(maxY, tops[column]!.y + downY));
      const right = x - (x | 0);
      const below = y - (y | 0);
      const from = (y | 0) * stride + (x | 0) * 3;
      const to = (outRow + ((column / grid) | 0)) * 3;
      for (let channel = 0; channel < 3; channel++) {
        const at = from + channel;
        const upper = source[at]! + (source[at + 3]! - source[at]!) * right;
        const lower =
          source[at + stride]! +
          (source[at + stride + 3]! - source[at + stride]!) * right;
        sums[to + channel]! += (upper + (lower - upper) * below) * share;
      }
    }
  }
  return { data: new Uint8Array(sums), width, height };
}
