import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { type PdfViewProps, unreadablePdf } from './PdfView.types';
import { type PdfPages, usePdfPages } from './usePdfPages';

const GAP = 8;
const WIDEST_PAGE = 900;
// Sharp enough to read small print after a pinch.
const FEWEST_PIXELS = 1400;
const MOST_PIXELS = 2400;

export default function PdfView({
  fileKey,
  page = 1,
  onPageChange,
  onError,
  style,
}: PdfViewProps): ReactElement {
  const fail = (error: unknown): void => onError(unreadablePdf(error));
  const pages = usePdfPages(fileKey, fail);
  const [size, setSize] = useState({ width: 0, height: 0 });

  return (
    <View
      style={[styles.frame, style]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {pages && size.width > 0 ? (
        <PageList
          {...size}
          pages={pages}
          page={page}
          onPageChange={onPageChange}
          onError={fail}
        />
      ) : (
        <ActivityIndicator accessibilityLabel="Opening the PDF" />
      )}
    </View>
  );
}

interface PageListProps extends Pick<PdfViewProps, 'onPageChange'> {
  pages: PdfPages;
  page: number;
  width: number;
  height: number;
  onError: (error: unknown) => void;
}

/** Every page gets a slot of one size, and only those near the one in view are drawn. */
function PageList({
  pages,
  page,
  width,
  height,
  onPageChange,
  onError,
}: PageListProps): ReactElement {
  const { pageCount, aspect } = pages;
  const pageWidth = Math.min(width, WIDEST_PAGE);
  const slot = Math.ceil(pageWidth / aspect) + GAP;
  const clamp = (number: number): number =>
    Math.max(1, Math.min(number, pageCount));
  const asked = clamp(page);
  const [inView, setInView] = useState(asked);
  const scroller = useRef<HTMLDivElement>(null);

  const report = useEffectEvent(() => onPageChange?.(inView, pageCount));
  useEffect(() => void report(), [inView]);

  const scrollTo = useEffectEvent((number: number) =>
    scroller.current?.scrollTo(0, (number - 1) * slot),
  );
  const keepPlace = useEffectEvent(() => scrollTo(inView));
  const jump = useEffectEvent(() => asked !== inView && scrollTo(asked));
  useLayoutEffect(() => void keepPlace(), [slot]);
  useLayoutEffect(() => void jump(), [asked]);

  const first = clamp(inView - 1);
  const last = clamp(inView + Math.ceil(height / slot));
  return (
    <div
      ref={scroller}
      role="document"
      aria-label="PDF pages"
      tabIndex={0}
      style={SCROLLER}
      onScroll={event =>
        setInView(clamp(Math.round(event.currentTarget.scrollTop / slot) + 1))
      }
    >
      {/* Long enough for the last page to reach the top. */}
      <div
        style={{
          position: 'relative',
          height: (pageCount - 1) * slot + Math.max(slot, height),
        }}
      >
        {Array.from(
          { length: last - first + 1 },
          (_, step) => first + step,
        ).map(number => (
          <Page
            key={number}
            pages={pages}
            number={number}
            pixelWidth={Math.min(
              MOST_PIXELS,
              Math.max(FEWEST_PIXELS, pageWidth * devicePixelRatio),
            )}
            style={{ top: (number - 1) * slot, height: slot - GAP }}
            onError={onError}
          />
        ))}
      </div>
    </div>
  );
}

interface PageProps {
  pages: PdfPages;
  number: number;
  pixelWidth: number;
  style: CSSProperties;
  onError: (error: unknown) => void;
}

// Pages that scroll past sooner than this are never drawn.
const SETTLE_MS = 60;

function Page({
  pages,
  number,
  pixelWidth,
  style,
  onError,
}: PageProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const show = (image: ImageBitmap): void => {
      if (!canvas.current) return image.close();
      Object.assign(canvas.current, {
        width: image.width,
        height: image.height,
      });
      canvas.current
        .getContext('bitmaprenderer')
        ?.transferFromImageBitmap(image);
    };
    const timer = setTimeout(
      () => pages.draw(number - 1, pixelWidth).then(show, fail),
      SETTLE_MS,
    );
    return () => clearTimeout(timer);
  }, [pages, number, pixelWidth]);

  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label={`Page ${number} of ${pages.pageCount}`}
      style={{ ...PAGE, ...style }}
    />
  );
}

const SCROLLER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflowY: 'auto',
};
const PAGE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  objectFit: 'contain',
};

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center' },
});
