import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import {
  type Document,
  fileNameOf,
} from '@home-equipment/data/entities/document';
import { isPicture, PDF_MIME } from '@home-equipment/data/file-types';

import EmptyState from '@app/components/EmptyState';
import Gone from '@app/components/Gone';
import Page from '@app/components/Page';
import ZoomablePhoto from '@app/components/ZoomablePhoto';
import { OfflineError, useDocumentFile, useRecord } from '@app/data';
import PdfView from '@app/modules/PdfView';
import type { ScreenProps } from '@app/routes';

import PageBar from '../components/PageBar';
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
  const [page, setPage] = useState(openAt);
  const [pageCount, setPageCount] = useState(0);
  const [unreadable, setUnreadable] = useState<string>();
  const title = titleOf(document);

  function content(): ReactElement {
    if (unreadable) {
      return (
        <EmptyState
          icon="file-alert"
          title="This PDF cannot be shown"
          message={unreadable}
          action={{ label: 'Share', onPress: () => menu.share(document) }}
        />
      );
    }
    // A TIFF becomes a JPEG or a PDF when it is uploaded.
    if (file && isPicture(file.mime) && file.mime !== 'image/tiff')
      return <ZoomablePhoto uri={file.uri} label={title} />;
    if (file && file.mime !== PDF_MIME) {
      return (
        <EmptyState
          icon="file-export-outline"
          title="This file opens in another app"
          message={`${fileNameOf({ ...document, mime: file.mime })} is kept here. Share it to open it or to save a copy.`}
          action={{ label: 'Share', onPress: () => menu.share(document) }}
        />
      );
    }
    if (file) {
      return (
        <PdfView
          fileKey={file.key}
          page={page}
          onPageChange={(inView, count) => {
            setPage(inView);
            setPageCount(count);
          }}
          onError={error => setUnreadable(error.message)}
        />
      );
    }
    if (original.isFetching || preview.isFetching)
      return <EmptyState loading title="Opening" />;
    const error = original.error ?? preview.error;
    const retry = (): void => {
      original.refetch();
      preview.refetch();
    };
    return (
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
    );
  }

  return (
    <Page
      title={title}
      largeTitle={false}
      scroll={false}
      actions={[
        {
          label: 'Document options',
          icon: 'dots-horizontal',
          onPress: () => menu.open(document),
        },
      ]}
      footer={
        pageCount > 1 && !unreadable ? (
          <PageBar page={page} pageCount={pageCount} onJump={setPage} />
        ) : undefined
      }
    >
      {content()}
    </Page>
  );
}
