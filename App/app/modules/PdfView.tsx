import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import { fileStore } from './fileStore';
import { missingFile } from './fileStoreRules';
import { type PdfViewProps, unreadablePdf } from './PdfView.types';

const FIT_WIDTH = 0;

export default function PdfView(props: PdfViewProps): ReactElement | null {
  const { fileKey, onError } = props;
  const [source, setSource] = useState<{ uri: string }>();
  const fail = useEffectEvent((error: unknown) =>
    onError(unreadablePdf(error)),
  );

  useEffect(() => {
    let current = true;
    fileStore
      .uri(fileKey)
      .then(uri => {
        if (!uri) throw missingFile();
        if (current) setSource({ uri });
      })
      .catch(error => current && fail(error));
    return () => {
      current = false;
    };
  }, [fileKey]);

  return source ? <Viewer key={source.uri} {...props} source={source} /> : null;
}

interface ViewerProps extends PdfViewProps {
  source: { uri: string };
}

function Viewer({
  source,
  page = 1,
  onPageChange,
  onError,
  style,
}: ViewerProps): ReactElement {
  // Android reloads the PDF whenever its page prop changes, which must not follow the user's scrolling.
  const [openingPage] = useState(page);
  const pageInView = useRef(page);
  const viewer = useRef<PdfRef>(null);
  useEffect(() => {
    if (page !== pageInView.current) viewer.current?.setPage(page);
  }, [page]);

  return (
    <Pdf
      ref={viewer}
      source={source}
      page={openingPage}
      fitPolicy={FIT_WIDTH}
      maxScale={6}
      trustAllCerts={false}
      onLoadComplete={pageCount =>
        onPageChange?.(Math.min(pageInView.current, pageCount), pageCount)
      }
      onPageChanged={(shown, pageCount) => {
        pageInView.current = shown;
        onPageChange?.(shown, pageCount);
      }}
      onError={error => onError(unreadablePdf(error))}
      style={[styles.viewer, style]}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'transparent' },
});
