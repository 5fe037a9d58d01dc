import type { ReactElement } from 'react';

import EmptyState from '@app/components/EmptyState';
import { useDocumentFile } from '@app/data';
import useToast from '@app/hooks/useToast';
import { shareFile } from '@app/modules/share';
import type { ScreenProps } from '@app/routes';

import FilePage from '../components/FilePage';
import usePhoto from '../hooks/usePhoto';

/** Shows a photo that belongs to a card, or any file that is attached to a form, saved or not. */
export default function PhotoScreen({
  route: { params },
}: ScreenProps<'Photo'>): ReactElement {
  const { documentId, title = 'Photo' } = params;
  const toast = useToast();
  const photo = usePhoto(documentId, 'display');
  const { data: picked } = useDocumentFile({ id: documentId }, 'original');
  return (
    <FilePage
      title={title}
      file={photo ?? picked}
      onShare={file =>
        shareFile(file.key, file).catch((error: Error) =>
          toast(error.message, { tone: 'danger' }),
        )
      }
    >
      <EmptyState
        icon="image-outline"
        title="Not on this device yet"
        message="The photo appears once it has been downloaded."
      />
    </FilePage>
  );
}
