import { PDFiumLibrary } from '@hyzyla/pdfium';

export async function pagesOf(bytes: Uint8Array): Promise<string[]> {
  const library = await PDFiumLibrary.init();
  const pdf = await library.loadDocument(bytes);
  const pages = [...pdf.pages()].map(page => page.getText());
  pdf.destroy();
  library.destroy();
  return pages;
}

export const textOf = async (bytes: Uint8Array): Promise<string> =>
  (await pagesOf(bytes)).join('\n');
