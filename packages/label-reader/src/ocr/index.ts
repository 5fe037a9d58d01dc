export {
  asDamagedImage,
  type ImageFormat,
  type ImageSource,
  loadImage,
  openImage,
  type RawPixels,
} from '../image/open-image';
export type { Box, Patch } from '../image/patch';
export type { Raster } from '../image/raster';
export { ReaderError } from '../pool/reader-error';
export { type Barcode, readBarcodes } from './barcodes';
export { locate, patchOfChars } from './locate';
export {
  readText,
  type ReadTextOptions,
  type TextLine,
  type TextPage,
} from './read-text';
export type { ReadChar } from './recognise';
