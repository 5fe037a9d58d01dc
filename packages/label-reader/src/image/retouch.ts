import { openRaster, type Raster, toRaster } from './raster';

const CLIPPED_SHARE = 0.02;
const MIN_RANGE = 32;

/** A grey copy that spans black to white, for print that is dim or faded. */
export function stretchContrast({ data, width, height }: Raster): Raster {
  const grey = new Uint8Array(width * height);
  const counts = new Uint32Array(256);
  for (let i = 0; i < grey.length; i++) {
    grey[i] = (data[i * 3]! + 2 * data[i * 3 + 1]! + data[i * 3 + 2]!) >> 2;
    counts[grey[i]!]! += 1;
  }
  const levelAt = (share: number) => {
    let below = 0;
    return counts.findIndex(count => (below += count) >= share * grey.length);
  };
  const [dark, light] = [levelAt(CLIPPED_SHARE), levelAt(1 - CLIPPED_SHARE)];
  const gain = 215 / Math.max(MIN_RANGE, light - dark);
  const levels = new Uint8ClampedArray(256).map(
    (_, level) => 20 + (level - dark) * gain,
  );
  const stretched = new Uint8Array(data.length);
  for (let i = 0; i < grey.length; i++) {
    stretched[i * 3] =
      stretched[i * 3 + 1] =
      stretched[i * 3 + 2] =
        levels[grey[i]!]!;
  }
  return { data: stretched, width, height };
}

/** Joins up grainy or dot-matrix print. */
export async function soften(line: Raster): Promise<Raster> {
  return stretchContrast(await toRaster(openRaster(line).blur(1.2)));
}
