import { blobOfUri, pickedFileOf } from './browserFiles';
import { type Preview, PREVIEW_QUALITY } from './imageResizer.types';

export async function makePreview(
  source: string,
  longestSide: number,
): Promise<Preview | null> {
  // Decoding applies the photo's orientation. Only Safari decodes HEIC.
  const image = await createImageBitmap(blobOfUri(source)).catch(() => null);
  if (!image) return null;

  const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) return null;
  // JPEG would turn transparent pixels black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  image.close();

  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PREVIEW_QUALITY,
  });
  return { ...pickedFileOf(blob, 'preview.jpg'), width, height };
}
