import { PDFiumModule } from '@hyzyla/pdfium';

// The package's classes give neither character positions nor the cause of a failure, so this uses PDFium's C API.
type FunctionName =
  | 'malloc'
  | 'free'
  | 'FPDF_InitLibrary'
  | 'FPDF_LoadMemDocument'
  | 'FPDF_GetLastError'
  | 'FPDF_CloseDocument'
  | 'FPDF_GetPageCount'
  | 'FPDF_GetFormType'
  | 'FPDFDOC_InitFormFillEnvironment'
  | 'FPDFDOC_ExitFormFillEnvironment'
  | 'FORM_OnAfterLoadPage'
  | 'FORM_OnBeforeClosePage'
  | 'FPDFPage_GetAnnotCount'
  | 'FPDFPage_Flatten'
  | 'FPDF_LoadPage'
  | 'FPDF_ClosePage'
  | 'FPDF_GetPageWidth'
  | 'FPDF_GetPageHeight'
  | 'FPDF_RenderPageBitmap'
  | 'FPDFBitmap_Create'
  | 'FPDFBitmap_FillRect'
  | 'FPDFBitmap_GetBuffer'
  | 'FPDFBitmap_Destroy'
  | 'FPDFPage_CountObjects'
  | 'FPDFPage_GetObject'
  | 'FPDFPageObj_GetType'
  | 'FPDFPageObj_GetBounds'
  | 'FPDFFormObj_CountObjects'
  | 'FPDFFormObj_GetObject'
  | 'FPDFTextObj_GetTextRenderMode'
  | 'FPDFText_GetTextObject'
  | 'FPDFText_LoadPage'
  | 'FPDFText_ClosePage'
  | 'FPDFText_CountChars'
  | 'FPDFText_GetUnicode'
  | 'FPDFText_GetCharAngle'
  | 'FPDFText_GetLooseCharBox';

export interface Pdfium {
  wasmExports: Record<FunctionName, (...values: number[]) => number>;
  /** The heap's views are replaced when it grows: read them afresh after every call. */
  HEAPU8: Uint8Array;
  HEAPF32: Float32Array;
}

let loading: Promise<Pdfium> | undefined;

export function loadPdfium(): Promise<Pdfium> {
  loading ??= PDFiumModule({}).then(module => {
    const pdfium = module as unknown as Pdfium;
    pdfium.wasmExports.FPDF_InitLibrary();
    return pdfium;
  });
  return loading;
}
