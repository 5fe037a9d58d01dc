import { ReaderError } from '../pool/reader-error';

import { loadPdfium, type Pdfium } from './pdfium';

export type PdfProblem = 'encrypted' | 'damaged';

export interface PdfFile {
  pdfium: Pdfium;
  handle: number;
  /** PDFium's environment for form fields; 0 where there are none. */
  form: number;
  pageCount: number;
  close(): void;
}

const PASSWORD_ERROR = 4;
const SECURITY_ERROR = 5;
/** An FPDF_FORMFILLINFO: its version, and then callbacks, of which none is given. */
const FORM_INFO = new Uint8Array(256).fill(2, 0, 1);
const AS_DISPLAYED = 0;
const FLATTENED = 1;

/** Opens a PDF, which the caller closes, or names what keeps it shut. */
export async function openPdf(
  bytes: Uint8Array,
): Promise<PdfFile | PdfProblem> {
  const pdfium = await loadPdfium();
  const api = pdfium.wasmExports;
  const formInfo = api.malloc(FORM_INFO.length + bytes.length);
  if (!formInfo) throw new Error('No memory is left to open the PDF.');
  const address = formInfo + FORM_INFO.length;
  pdfium.HEAPU8.set(FORM_INFO, formInfo);
  pdfium.HEAPU8.set(bytes, address);
  const handle = api.FPDF_LoadMemDocument(address, bytes.length, 0);
  const isLocked =
    !handle &&
    [PASSWORD_ERROR, SECURITY_ERROR].includes(api.FPDF_GetLastError());
  const pageCount = handle && api.FPDF_GetPageCount(handle);
  const form =
    pageCount > 0 && api.FPDF_GetFormType(handle)
      ? api.FPDFDOC_InitFormFillEnvironment(handle, formInfo)
      : 0;
  const close = (): void => {
    if (form) api.FPDFDOC_ExitFormFillEnvironment(form);
    if (handle) api.FPDF_CloseDocument(handle);
    api.free(formInfo);
  };
  if (pageCount > 0) return { pdfium, handle, form, pageCount, close };
  close();
  return isLocked ? 'encrypted' : 'damaged';
}

export function refusalOf(problem: PdfProblem): ReaderError {
  return problem === 'encrypted'
    ? new ReaderError(
        'encrypted',
        'This PDF needs a password, so it cannot be read. Save a copy without one.',
      )
    : new ReaderError(
        'corrupt',
        'This PDF is damaged, so it cannot be read. Download it again.',
      );
}

/** Loads a page with its filled fields and typed notes made part of it, in memory, so that they are drawn and read. */
function loadFlatPage({ pdfium, handle, form }: PdfFile, page: number): number {
  const api = pdfium.wasmExports;
  const loaded = api.FPDF_LoadPage(handle, page - 1);
  if (!loaded || !api.FPDFPage_GetAnnotCount(loaded)) return loaded;
  // This draws the fields that were saved with a value and no appearance.
  if (form) {
    api.FORM_OnAfterLoadPage(loaded, form);
    api.FORM_OnBeforeClosePage(loaded, form);
  }
  if (api.FPDFPage_Flatten(loaded, AS_DISPLAYED) !== FLATTENED) return loaded;
  api.FPDF_ClosePage(loaded);
  return api.FPDF_LoadPage(handle, page - 1);
}

/** Pages count from 1. Gives null for a page that is missing or damaged. */
export function withPage<Result>(
  pdf: PdfFile,
  page: number,
  use: (pageHandle: number) => Result,
): Result | null {
  const pageHandle = loadFlatPage(pdf, page);
  if (!pageHandle) return null;
  try {
    return use(pageHandle);
  } finally {
    pdf.pdfium.wasmExports.FPDF_ClosePage(pageHandle);
  }
}
