// A photo is shown turned so that its print is level. Boxes are shares of the photo, and sizes are points on the screen.
import { clamp } from 'es-toolkit';

import type { PhotoBox, PlateFrame } from '@home-equipment/data/readings';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Where the whole turned photo lies on its stage. */
export type Placement = Size & Point;

const WHOLE: PhotoBox = { x: 0, y: 0, width: 1, height: 1 };

/** The box after its photo is turned clockwise. */
function turnBox(box: PhotoBox, degrees: number): PhotoBox {
  if (degrees % 360 === 0) return box;
  const { x, y, width, height } = box;
  return turnBox(
    { x: 1 - y - height, y: x, width: height, height: width },
    degrees - 90,
  );
}

/** Keeps the photo over the stage, and in its middle where it is the smaller. */
function keptOn(stage: Size, { x, y, width, height }: Placement): Placement {
  const kept = (at: number, spare: number): number =>
    spare > 0 ? spare / 2 : clamp(at, spare, 0);
  return {
    x: kept(x, stage.width - width),
    y: kept(y, stage.height - height),
    width,
    height,
  };
}

/** Shows all of the plate. With `fills`, it gives up the plate's edges rather than leave part of the stage bare. */
export function placeOnPlate(
  { plate, turn, aspect }: PlateFrame,
  stage: Size,
  fills = false,
): Placement {
  const shape = turn % 180 ? 1 / aspect : aspect;
  const box = turnBox(plate ?? WHOLE, turn);
  const width = Math.max(
    Math.min(stage.width / box.width, (stage.height * shape) / box.height),
    fills ? Math.max(stage.width, stage.height * shape) : 0,
  );
  const height = width / shape;
  return keptOn(stage, {
    x: stage.width / 2 - (box.x + box.width / 2) * width,
    y: stage.height / 2 - (box.y + box.height / 2) * height,
    width,
    height,
  });
}

const MAX_ZOOM = 16;

/** Scales the photo, and brings the point that was under `from` to `to`. */
export function moved(
  photo: Placement,
  stage: Size,
  { scale, from, to }: { scale: number; from: Point; to: Point },
): Placement {
  const whole = Math.min(
    stage.width / photo.width,
    stage.height / photo.height,
  );
  const by = clamp(scale, whole, Math.max(1, whole * MAX_ZOOM));
  return keptOn(stage, {
    x: to.x - (from.x - photo.x) * by,
    y: to.y - (from.y - photo.y) * by,
    width: photo.width * by,
    height: photo.height * by,
  });
}

/** The part of the upright photo between two points of the stage. */
export function boxBetween(
  a: Point,
  b: Point,
  photo: Placement,
  turn: number,
): PhotoBox {
  const [left, right] = [a, b].map(({ x }) =>
    clamp((x - photo.x) / photo.width, 0, 1),
  ) as [number, number];
  const [top, bottom] = [a, b].map(({ y }) =>
    clamp((y - photo.y) / photo.height, 0, 1),
  ) as [number, number];
  const box = turnBox(
    {
      x: Math.min(left, right),
      y: Math.min(top, bottom),
      width: Math.abs(right - left),
      height: Math.abs(bottom - top),
    },
    360 - turn,
  );
  // Rounding can leave a turned edge just under zero.
  return { ...box, x: Math.max(0, box.x), y: Math.max(0, box.y) };
}

/** Where a part of the upright photo lies on the stage. */
export function onStage(
  box: PhotoBox,
  photo: Placement,
  turn: number,
): Size & { left: number; top: number } {
  const { x, y, width, height } = turnBox(box, turn);
  return {
    left: photo.x + x * photo.width,
    top: photo.y + y * photo.height,
    width: width * photo.width,
    height: height * photo.height,
  };
}
