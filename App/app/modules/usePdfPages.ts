import { useEffect, useEffectEvent, useState } from 'react';

import { transfer, wrap } from 'comlink';

import { DeviceError } from './DeviceError';
import { fileStore } from './fileStore';
import type { PdfRenderer } from './pdfRenderer.worker';

export interface PdfPages {
  pageCount: number;
  /** The first page's width over its height. */
  aspect: number;
  draw(index: number, pixelWidth: number): Promise<ImageBitmap>;
}

/** Opens a stored PDF in a browser worker, which lives as long as the component. */
export function usePdfPages(
  fileKey: string,
  onError: (error: unknown) => void,
): PdfPages | undefined {
  const [pages, setPages] = useState<PdfPages>();
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let current = true;
    const worker = new Worker(
      new URL('./pdfRenderer.worker.ts', import.meta.url),
      { type: 'module' },
    );
    worker.onerror = () =>
      fail(
        new DeviceError(
          'unavailable',
          'The PDF viewer did not load. Check your connection and try again.',
        ),
      );
    const renderer = wrap<PdfRenderer>(worker);
    fileStore
      .read(fileKey)
      .then(bytes => renderer.open(transfer(bytes, [bytes.buffer])))
      .then(
        opened =>
          current &&
          setPages({
            ...opened,
            draw: (index, width) => renderer.draw(index, width),
          }),
        error => current && fail(error),
      );
    return () => {
      current = false;
      worker.terminate();
      setPages(undefined);
    };
  }, [fileKey]);

  return pages;
}
