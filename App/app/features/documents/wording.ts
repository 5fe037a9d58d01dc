import {
  type Document,
  DOCUMENT_KINDS,
} from '@home-equipment/data/entities/document';
import { countOf } from '@home-equipment/data/words';

import type { IconLook } from '@app/theme';
import { dotted } from '@app/utils/dotted';

export const KINDS: Record<Document['kind'], IconLook & { label: string }> = {
  manual: { label: 'Manual', icon: 'book-open-variant', iconColor: 'blue' },
  receipt: { label: 'Receipt', icon: 'receipt-text', iconColor: 'green' },
  photo: { label: 'Photo', icon: 'image', iconColor: 'orange' },
  other: { label: 'Other', icon: 'file-document', iconColor: 'grey' },
};

export const KIND_OPTIONS = DOCUMENT_KINDS.map(value => ({
  value,
  label: KINDS[value].label,
}));

export const PROBLEM_NOTES = {
  encrypted: 'This PDF has a password, so its text cannot be searched.',
  damaged: 'This PDF is damaged, so its text cannot be searched.',
};

export function titleOf({
  title,
  kind,
}: Pick<Document, 'title' | 'kind'>): string {
  return title || (kind === 'other' ? 'Document' : KINDS[kind].label);
}

export function formatSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${(kilobytes / 1024).toFixed(1)} MB`;
}

/** "Manual · 48 pages · 2.1 MB". */
export function factsOf({ kind, mime, pageCount, size }: Document): string {
  return dotted(
    KINDS[kind].label,
    mime === 'application/pdf' && pageCount && countOf(pageCount, 'page'),
    size && formatSize(size),
  );
}
