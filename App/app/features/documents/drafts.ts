import { MAX_PHOTOS_PER_DOCUMENT } from '@home-equipment/data/api/files';
import type { Document } from '@home-equipment/data/entities/document';

import type { PickedFile } from '@app/modules/pickedFile.types';

/** A picked file that is not saved yet. */
export interface Draft {
  file: PickedFile;
  title: string;
  kind: Document['kind'];
}

const MAX_SUGGESTED_TITLE = 100;

export function isPhoto({ mime }: PickedFile): boolean {
  return mime.startsWith('image/');
}

export function draftOf(file: PickedFile): Draft {
  return {
    file,
    title: file.name
      .replace(/\.\w{3,4}$/, '')
      .replaceAll('_', ' ')
      .slice(0, MAX_SUGGESTED_TITLE),
    kind: isPhoto(file) ? 'photo' : 'manual',
  };
}

export function canCombine(drafts: Draft[]): boolean {
  return (
    drafts.length > 1 &&
    drafts.length <= MAX_PHOTOS_PER_DOCUMENT &&
    drafts.every(({ file }) => isPhoto(file))
  );
}
