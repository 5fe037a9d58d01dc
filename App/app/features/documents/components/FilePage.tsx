import { type ReactElement, type ReactNode, useState } from 'react';

import { isPicture, PDF_MIME } from '@home-equipment/data/file-types';

import EmptyState from '@app/components/EmptyState';
import Page from '@app/components/Page';
import type { Action } from '@app/components/types';
import ZoomablePhoto from '@app/components/ZoomablePhoto';
import type { LocalFile } from '@app/data';
import PdfView from '@app/modules/PdfView';

import PageBar from './PageBar';

interface Props {
  title: string;
  file: LocalFile | null | undefined;
  openAt?: number;
  actions?: Action[];
  onShare: (file: LocalFile) => void;
  /** A notice about the photo in view, of several. */
  noticeFor?: (photo: LocalFile) => ReactNode;
  /** Shown while there is no file. */
  children: ReactNode;
}

/** A screen that shows a file on this device: a PDF, a photo, or photos as pages. */
export default function FilePage({
  title,
  file,
  openAt = 1,
  actions,
  onShare,
  noticeFor,
  children,
}: Props): ReactElement {
  const [wantedPage, setPage] = useState(openAt);
  const [pdfPages, setPdfPages] = useState(0);
  const [unreadable, setUnreadable] = useState<string>();
  const photos = file?.pages;
  const pageCount = photos?.length ?? pdfPages;
  const page = photos ? Math.min(wantedPage, pageCount) : wantedPage;
  const shown = photos?.[page - 1] ?? file;

  function content(): ReactNode {
    if (!shown) return children;
    const share = { label: 'Share', onPress: () => onShare(shown) };
    if (unreadable) {
      return (
        <EmptyState
          icon="file-alert"
          title="This PDF cannot be shown"
          message={unreadable}
          action={share}
        />
      );
    }
    // A TIFF becomes a JPEG or a PDF when it is uploaded.
    if (isPicture(shown.mime) && shown.mime !== 'image/tiff') {
      const label = photos ? `Page ${page} of ${pageCount}` : title;
      return <ZoomablePhoto key={page} uri={shown.uri} label={label} />;
    }
    if (shown.mime !== PDF_MIME) {
      return (
        <EmptyState
          icon="file-export-outline"
          title="This file opens in another app"
          message={`${shown.name} is kept here. Share it to open it or to save a copy.`}
          action={share}
        />
      );
    }
    return (
      <PdfView
        fileKey={shown.key}
        page={page}
        onPageChange={(inView, count) => {
          setPage(inView);
          setPdfPages(count);
        }}
        onError={error => setUnreadable(error.message)}
      />
    );
  }

  return (
    <Page
      title={title}
      largeTitle={false}
      scroll={false}
      actions={actions}
      footer={
        pageCount > 1 && !unreadable ? (
          <>
            {photos && shown && noticeFor?.(shown)}
            <PageBar page={page} pageCount={pageCount} onJump={setPage} />
          </>
        ) : undefined
      }
    >
      {content()}
    </Page>
  );
}
