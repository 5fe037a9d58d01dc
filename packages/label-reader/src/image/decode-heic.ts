import { ReaderError } from '../pool/reader-error';

import type { Raster } from './raster';

interface Plane {
  data: Uint8Array;
  width: number;
  height: number;
  stride: number;
}

/**
 * The primary picture, upright. The pixels stay where libheif put them, as a copy of the largest photo would not
 * fit beside them. Each photo gets a heap of its own, since one never shrinks and is unusable once it has run out.
 */
export async function decodeHeic(bytes: Uint8Array): Promise<Raster> {
  const { default: createLibheif } =
    await import('libheif-js/libheif-wasm/libheif-bundle.js');
  const libheif = createLibheif();
  const images = new libheif.HeifDecoder().decode(bytes);
  const image =
    images.find(({ handle }) =>
      libheif.heif_image_handle_is_primary_image(handle),
    ) ?? images[0];
  if (!image) throw new Error('The file holds no picture.');
  const decoded = await libheif.heif_js_decode_image2(
    image.handle,
    libheif.heif_colorspace.heif_colorspace_RGB,
    libheif.heif_chroma.heif_chroma_interleaved_RGB,
  );
  if (
    decoded.code === libheif.heif_error_code.heif_error_Memory_allocation_error
  )
    throw new ReaderError(
      'too_large',
      'The server has too little memory for this photo. Send it as a JPEG.',
    );
  const plane = decoded.channels?.[0];
  if (!plane) throw new Error(decoded.message);
  return withoutPadding(plane);
}

function withoutPadding({ data, width, height, stride }: Plane): Raster {
  const row = width * 3;
  for (let y = 1; y < height && stride > row; y += 1)
    data.copyWithin(y * row, y * stride, y * stride + row);
  return { data: data.subarray(0, row * height), width, height };
}
