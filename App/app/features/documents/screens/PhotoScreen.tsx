import type { ReactElement } from 'react';

import EmptyState from '@app/components/EmptyState';
import Page from '@app/components/Page';
import ZoomablePhoto from '@app/components/ZoomablePhoto';
import type { ScreenProps } from '@app/routes';

import usePhotoUri from '../hooks/usePhotoUri';

/** Zooms into a photo that belongs to a card or a form, saved or not. */
export default function PhotoScreen({
  route: { params },
}: ScreenProps<'Photo'>): ReactElement {
  const { documentId, title = 'Photo' } = params;
  const uri = usePhotoUri(documentId, 'display');
  return (
    <Page title={title} largeTitle={false} scroll={false}>
      {uri ? (
        <ZoomablePhoto uri={uri} label={title} />
      ) : (
        <EmptyState
          icon="image-outline"
          title="Not on this device yet"
          message="The photo appears once it has been downloaded."
        />
      )}
    </Page>
  );
}
