import { extensionOfName, FILE_TYPES } from '@home-equipment/data/file-types';

const UNKNOWN = 'application/octet-stream';

/** The reported type, or else the one that the name's extension stands for. */
export function mimeOf(name: string, reported?: string | null): string {
  // The iOS photo picker's spelling, which is not a registered type.
  if (reported === 'image/jpg') return 'image/jpeg';
  if (reported && reported !== UNKNOWN) return reported;
  return FILE_TYPES[extensionOfName(name) ?? ''] ?? UNKNOWN;
}

/** The type for a stored blob. One typed as a page or a mail would run in our origin if it were opened. */
export function inertMimeOf(name: string): string {
  const mime = mimeOf(name);
  return /^text\/html|^message\//.test(mime) ? UNKNOWN : mime;
}
