import type { FileVariant } from '@home-equipment/data/entities/document';

import { type LocalFile, useDocumentFile, useRecords } from '@app/data';

/** A document's picture, also while its file is kept on the device and the document is not saved yet. */
export default function usePhoto(
  documentId: string | null | undefined,
  variant: FileVariant,
): LocalFile | null {
  const { data } = useRecords(
    'document',
    { where: { id: documentId ?? undefined } },
    { enabled: !!documentId },
  );
  const document = documentId && data ? (data[0] ?? { id: documentId }) : null;
  const { data: file } = useDocumentFile(document, variant);
  return file?.mime.startsWith('image/') ? file : null;
}
