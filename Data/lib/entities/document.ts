import { z } from 'zod';

import { id, instant, orNull, text } from '../fields';
import { extensionOfMime, withoutExtension } from '../file-types';
import { plateFrame } from '../readings';
import { safeFileName } from '../words';

import { declareEntity, ON_ASSET } from './declare';

export const DOCUMENT_KINDS = ['manual', 'receipt', 'photo', 'other'] as const;

/** The original, and the longest edge in pixels of each preview made from it. */
export const FILE_VARIANTS = ['original', 'display', 'thumbnail'] as const;
export const PREVIEW_EDGES = { display: 1600, thumbnail: 240 } as const;
export type FileVariant = (typeof FILE_VARIANTS)[number];

/** All null until the document's file has arrived. */
const FILE_FIELDS = {
  fileKey: orNull(z.string()),
  mime: orNull(z.string()),
  size: orNull(z.number()),
  width: orNull(z.number()),
  height: orNull(z.number()),
  pageCount: orNull(z.number()),
  /** Why a PDF that was kept cannot be previewed or searched. */
  problem: orNull(z.enum(['encrypted', 'damaged'])),
  uploadedAt: orNull(instant),
};

export const fileDetails = z.object(FILE_FIELDS);
export type FileDetails = z.infer<typeof fileDetails>;

export const document = declareEntity({
  plural: 'documents',
  fields: {
    propertyId: id,
    assetId: orNull(id),
    serviceEntryId: orNull(id),
    kind: z.enum(DOCUMENT_KINDS),
    title: text().default(''),
    /** On a nameplate photo that was read. */
    frame: plateFrame.optional(),
    /** What was found in a manual and turned down, so that no device offers it again. */
    rejectedOffers: z.array(text(300)).max(5000).optional(),
  },
  serverFields: FILE_FIELDS,
  references: {
    ...ON_ASSET,
    serviceEntryId: { to: 'serviceEntry', onDelete: 'clear' },
  },
  fixed: ['propertyId'],
});

export type Document = z.infer<typeof document.record>;

/** A name that is safe on any disk and in any archive. */
export function fileNameOf({
  title,
  kind,
  mime,
}: Pick<Document, 'title' | 'kind' | 'mime'>): string {
  const extension = extensionOfMime(mime);
  const stem = safeFileName(withoutExtension(title).replaceAll('.', ' '));
  return `${[...(stem || kind)].slice(0, 60).join('')}${extension ? `.${extension}` : ''}`;
}
