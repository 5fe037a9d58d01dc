import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Document } from '@home-equipment/data/entities/document';

import EmptyState from '@app/components/EmptyState';
import Gone from '@app/components/Gone';
import Page from '@app/components/Page';
import { OfflineError, useDocumentFile, useRecord } from '@app/data';
import type { ScreenProps } from '@app/routes';

import FilePage from '../components/FilePage';
import RefusedPages from '../components/RefusedPages';
import useDocumentMenu from '../hooks/useDocumentMenu';
import { titleOf } from '../wording';

/** A larger photo could exhaust a phone's memory, so its preview is shown. */
const MOST_PIXELS_SHOWN = 25_000_000;

export default function DocumentScreen({
  route,
}: ScreenProps<'Document'>): ReactElement {
  const { documentId, page = 1 } = route.params;
  const { data, isPending } = useRecord('document', documentId);
  if (data)
    return (
      <Viewer key={`${documentId}/${page}`} document={data} openAt={page} />
    );
  return (
    <Page title="Document" largeTitle={false} loading={isPending}>
      <Gone what="document" />
    </Page>
  );
}

function needsPreview({ mime, width, height }: Document): boolean {
  if (!mime?.startsWith('image/')) return false;
  return (
    mime === 'image/heic' || (width ?? 0) * (height ?? 0) > MOST_PIXELS_SHOWN
  );
}

function Viewer({
  document,
  openAt,
}: {
  document: Document;
  openAt: number;
}): ReactElement {
  const navigation = useNavigation();
  const menu = useDocumentMenu(document.propertyId, () => navigation.goBack());
  const isPhoto = document.mime?.startsWith('image/');
  const original = useDocumentFile(document, 'original');
  const preview = useDocumentFile(isPhoto ? document : null, 'display');
  const file = needsPreview(document)
    ? preview.data
    : (original.data ?? preview.data);
  const error = original.error ?? preview.error;
  const retry = (): void => {
    original.refetch();
    preview.refetch();
  };

  return (
    <FilePage
      title={titleOf(document)}
      file={file}
      openAt={openAt}
      onShare={() => menu.share(document)}
      actions={[
        {
          label: 'Document options',
          icon: 'dots-horizontal',
          onPress: () => menu.open(document),
        },
      ]}
      noticeFor={photo => (
        <RefusedPages
          documentId={document.id}
          shown={photo}
          onRemoved={retry}
        />
      )}
    >
      {original.isFetching || preview.isFetching ? (
        <EmptyState loading title="Opening" />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          title="Not on this device yet"
          message={
            error instanceof OfflineError
              ? 'Connect to open it once. After that it opens with no signal.'
              : (error?.message ??
                'The device that added it has not uploaded the file yet.')
          }
          action={error ? { label: 'Try again', onPress: retry } : undefined}
        />
      )}
    </FilePage>
  );
}
