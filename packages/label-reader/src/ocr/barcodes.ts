import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { prepareZXingModule, readBarcodes as scan } from 'zxing-wasm/reader';

import { boundsOf, type Box } from '../image/patch';
import { openRaster, type Raster } from '../image/raster';

export interface Barcode {
  text: string;
  /** ZXing's name for the symbology, such as Code128, EAN13 or QRCode. */
  format: string;
  /** Where it is on the image. */
  box: Box;
}

let preparing: Promise<unknown> | undefined;

// Without its binary in hand, the library would download it.
async function prepare(): Promise<unknown> {
  const binary = await readFile(
    createRequire(import.meta.url).resolve(
      'zxing-wasm/reader/zxing_reader.wasm',
    ),
  );
  return prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(binary).buffer },
    fireImmediately: true,
  });
}

export async function readBarcodes(image: Raster): Promise<Barcode[]> {
  await (preparing ??= prepare());
  const rgba = await openRaster(image).ensureAlpha().raw().toBuffer();
  const results = await scan(
    {
      data: new Uint8ClampedArray(rgba.buffer, rgba.byteOffset, rgba.length),
      width: image.width,
      height: image.height,
      colorSpace: 'srgb',
    },
    { tryInvert: false, tryDownscale: false, maxNumberOfSymbols: 8 },
  );
  return results.map(({ text, format, position }) => ({
    text,
    format,
    box: boundsOf(Object.values(position)),
  }));
}
