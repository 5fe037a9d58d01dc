// Draws the pages of one PDF for the browser's viewer, off the main thread.
import { type PDFiumDocument, PDFiumLibrary } from '@hyzyla/pdfium';
import wasmUrl from '@hyzyla/pdfium/pdfium.wasm?url';
import { expose, transfer } from 'comlink';

// An unusually long page would otherwise ask for more memory than there is.
const MOST_PIXELS = 16_000_000;

let pdf: PDFiumDocument;

const renderer = {
  /** Returns the number of pages, and the first one's width over its height. */
  async open(
    bytes: Uint8Array,
  ): Promise<{ pageCount: number; aspect: number }> {
    pdf = await (await PDFiumLibrary.init({ wasmUrl })).loadDocument(bytes);
    const { originalWidth, originalHeight } = pdf.getPage(0).getOriginalSize();
    return {
      pageCount: pdf.getPageCount(),
      aspect: originalWidth / originalHeight,
    };
  },

  async draw(index: number, pixelWidth: number): Promise<ImageBitmap> {
    const page = pdf.getPage(index);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = Math.min(
      pixelWidth / originalWidth,
      Math.sqrt(MOST_PIXELS / (originalWidth * originalHeight)),
    );
    const { data, width, height } = await page.render({
      scale,
      render: 'bitmap',
      renderFormFields: true,
    });
    const image = await createImageBitmap(
      new ImageData(new Uint8ClampedArray(data), width, height),
    );
    return transfer(image, [image]);
  },
};

export type PdfRenderer = typeof renderer;

expose(renderer);
