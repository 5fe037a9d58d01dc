import type { FileVariant } from '@home-equipment/data/entities/document';

import usePhoto from './usePhoto';

export default function usePhotoUri(
  documentId: string | null | undefined,
  variant: FileVariant,
): string | null {
  return usePhoto(documentId, variant)?.uri ?? null;
}
