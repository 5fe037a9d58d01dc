import type { ReactElement } from 'react';

import EmptyState from '@app/components/EmptyState';
import Page from '@app/components/Page';
import ZoomablePhoto from '@app/components/ZoomablePhoto';
import type { ScreenProps } from '@app/utils/screens';

import useNameplateUri from '../hooks/useNameplateUri';

export default function NameplatePhotoScreen({
  route,
}: ScreenProps<'NameplatePhoto'>): ReactElement {
  const uri = useNameplateUri(route.params.documentId, 'display');
  return (
    <Page title="Nameplate" largeTitle={false} scroll={false}>
      {uri ? (
        <ZoomablePhoto uri={uri} label="Nameplate photo" />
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
