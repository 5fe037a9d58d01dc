import type { FileVariant } from '@home-equipment/data/entities/document';

import { useDocumentFile, useRecords } from '@app/data';

/** Also finds a photo that is kept on the device but not saved yet. */
export default function useNameplateUri(
  documentId: string | null | undefined,
  variant: FileVariant,
): string | null {
  const { data } = useRecords(
    'document',
    { where: { id: documentId ?? undefined } },
    { enabled: !!documentId },
  );
  const document = documentId && data ? (data[0] ?? { id: documentId }) : null;
  return useDocumentFile(document, variant).data?.uri ?? null;
}
