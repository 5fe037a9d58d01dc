import type { RawPixels } from '../image/open-image';

import { type PdfFile, withPage } from './pdf-file';

const WITH_ALPHA = 1;
const WHITE = 0xffffffff;
const WITH_ANNOTATIONS = 0x01;
const RGB_ORDER = 0x10;

/** The page as a viewer shows it, as many pixels along its longer side as `sideOf` gives for its shape. */
export function renderPage(
  pdf: PdfFile,
  page: number,
  sideOf: (width: number, height: number) => number,
): RawPixels | null {
  const api = pdf.pdfium.wasmExports;
  return withPage(pdf, page, handle => {
    const [pageWidth, pageHeight] = [
      api.FPDF_GetPageWidth(handle),
      api.FPDF_GetPageHeight(handle),
    ];
    const scale =
      sideOf(pageWidth, pageHeight) / Math.max(pageWidth, pageHeight);
    const width = Math.max(1, Math.round(pageWidth * scale));
    const height = Math.max(1, Math.round(pageHeight * scale));
    const bitmap = api.FPDFBitmap_Create(width, height, WITH_ALPHA);
    if (!bitmap) throw new Error('No memory is left to draw the page.');
    try {
      api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
      api.FPDF_RenderPageBitmap(
        bitmap,
        handle,
        0,
        0,
        width,
        height,
        0,
        WITH_ANNOTATIONS | RGB_ORDER,
      );
      const start = api.FPDFBitmap_GetBuffer(bitmap);
      const data = pdf.pdfium.HEAPU8.slice(start, start + width * height * 4);
      return { data, width, height, channels: 4 };
    } finally {
      api.FPDFBitmap_Destroy(bitmap);
    }
  });
}
