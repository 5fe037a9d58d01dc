import type { ReactElement } from 'react';

import Thumbnail from '@app/components/Thumbnail';

import usePhotoUri from '../hooks/usePhotoUri';

export default function AttachmentThumbnail({
  documentId,
}: {
  documentId: string | null;
}): ReactElement {
  return (
    <Thumbnail
      uri={usePhotoUri(documentId, 'thumbnail')}
      placeholderIcon={documentId ? 'file-document-outline' : 'receipt'}
    />
  );
}
