import type { ReactElement } from 'react';

import Thumbnail from '@app/components/Thumbnail';
import { useDocumentFile, useRecord } from '@app/data';

/** A document's small picture, also before the document is saved. */
export default function AttachmentThumbnail({
  documentId,
}: {
  documentId: string | null;
}): ReactElement {
  const { data: saved } = useRecord('document', documentId);
  const { data: file } = useDocumentFile(
    saved ?? (documentId ? { id: documentId } : null),
    'thumbnail',
  );
  return (
    <Thumbnail
      uri={file?.mime.startsWith('image/') ? file.uri : null}
      placeholderIcon={documentId ? 'file-document-outline' : 'receipt'}
    />
  );
}
