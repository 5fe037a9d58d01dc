import sharp, { type Sharp } from 'sharp';

// Each photo is read once, so libvips' cache would only hold memory.
sharp.cache(false);

/** Rows of 8-bit red, green and blue samples. */
export interface Raster {
  data: Uint8Array;
  width: number;
  height: number;
}

export function openRaster({ data, width, height }: Raster): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

export async function toRaster(image: Sharp): Promise<Raster> {
  const { data, info } = await image
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}
