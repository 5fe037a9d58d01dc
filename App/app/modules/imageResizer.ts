import ImageResizer from '@bam.tech/react-native-image-resizer';

import { type Preview, PREVIEW_QUALITY } from './imageResizer.types';

/**
 * A copy that fits `longestSide` pixels, from a picked or stored file's URI.
 * Null if this device cannot decode the image, which the server still may.
 */
export async function makePreview(
  source: string,
  longestSide: number,
): Promise<Preview | null> {
  try {
    const { uri, name, size, width, height } =
      await ImageResizer.createResizedImage(
        source,
        longestSide,
        longestSide,
        'JPEG',
        Math.round(PREVIEW_QUALITY * 100),
        0,
        null,
        false,
        { mode: 'contain', onlyScaleDown: true },
      );
    return { uri, name, mime: 'image/jpeg', size, width, height };
  } catch {
    return null;
  }
}
