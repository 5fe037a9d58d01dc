import { z } from 'zod';

import { MAX_PHOTOS_PER_DOCUMENT } from '@home-equipment/data/api/files';
import { document } from '@home-equipment/data/entities/document';
import {
  extensionOfMime,
  extensionOfName,
  isPicture,
  PDF_MIME,
} from '@home-equipment/data/file-types';

import type { PickedFile } from '@app/modules/pickedFile.types';

/** A picked file that is not saved yet. */
export const draftSchema = document.input
  .pick({ title: true, kind: true })
  .extend({ file: z.custom<PickedFile>() });
export type Draft = z.input<typeof draftSchema>;

const MAX_SUGGESTED_TITLE = 100;
/** What cameras and photo pickers call a picture, which makes no title. */
const MACHINE_NAME =
  /^(img|dsc|pxl|image|photo)[\d_.-]|[\da-f]{8}-[\da-f]{4}-/i;

export function isPhoto({ mime }: PickedFile): boolean {
  return isPicture(mime);
}

/** Whether its name and type show that the server would refuse it. With no extension, its content decides there. */
export function isRefused({ name, mime }: PickedFile): boolean {
  return (
    /\.[a-z]\w{1,6}$/i.test(name) &&
    !extensionOfName(name) &&
    !extensionOfMime(mime)
  );
}

export function draftOf(file: PickedFile): Draft {
  const title = file.name
    .replace(/\.\w{3,4}$/, '')
    .replaceAll('_', ' ')
    .slice(0, MAX_SUGGESTED_TITLE);
  return {
    file,
    title: isPhoto(file) && MACHINE_NAME.test(file.name) ? '' : title,
    kind: isPhoto(file) ? 'photo' : file.mime === PDF_MIME ? 'manual' : 'other',
  };
}

/** What keeps these from being the pages of one document, if anything. */
export function whyNotJoined(drafts: Draft[]): string | null {
  const others = drafts.flatMap(({ file }) => (isPhoto(file) ? [] : file.name));
  if (others.length)
    return `Only photos can be joined. Remove ${others.join(', ')}, or switch this off to keep each file by itself.`;
  const excess = drafts.length - MAX_PHOTOS_PER_DOCUMENT;
  return excess > 0
    ? `One document takes ${MAX_PHOTOS_PER_DOCUMENT} photos. Remove ${excess}.`
    : null;
}
