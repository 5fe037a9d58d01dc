import type { PickedFile } from './pickedFile.types';

/** An upright JPEG with no metadata. */
export interface Preview extends PickedFile {
  width: number;
  height: number;
}

export const PREVIEW_QUALITY = 0.82;
