import { buffer } from 'node:stream/consumers';

import { strToU8, zipSync } from 'fflate';
import PDFDocument from 'pdfkit';

export function drawPdf(
  draw: (pdf: PDFKit.PDFDocument) => void,
): Promise<Buffer> {
  const pdf = new PDFDocument({ compress: false });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

/** A form whose fields have values and, as many programs save them, no appearance. */
export function makeFilledForm(
  heading: string,
  fields: Record<string, string>,
): Promise<Buffer> {
  return drawPdf(pdf => {
    pdf.font('Helvetica').initForm().text(heading, 72, 72);
    Object.entries(fields).forEach(([label, value], row) => {
      const y = 120 + row * 30;
      pdf.text(`${label}:`, 72, y + 3);
      pdf.formText(label, 200, y, 200, 16, { value, fontSize: 12 });
    });
  });
}

/** Lines that look right, while the text layer holds each letter's glyph number. */
export function makeGarbledPdf(lines: string[]): Promise<Buffer> {
  const hex = (code: number): string => code.toString(16).padStart(2, '0');
  const pairs = Array.from(
    { length: 95 },
    (_, i) => `<${hex(i + 32)}> <00${hex(i + 3)}>`,
  );
  return drawPdf(pdf => {
    const table = pdf.ref({});
    table.end(
      `begincmap 1 begincodespacerange <00> <ff> endcodespacerange 95 beginbfchar ${pairs.join(' ')} endbfchar endcmap`,
    );
    const font = pdf.ref({
      Type: 'Font',
      Subtype: 'Type1',
      BaseFont: 'Helvetica',
      ToUnicode: table,
    });
    font.end(undefined);
    pdf.page.fonts.Garbled = font;
    lines.forEach((line, row) =>
      pdf.addContent(
        `BT /Garbled 16 Tf 1 0 0 -1 72 ${90 + row * 30} Tm (${line}) Tj ET`,
      ),
    );
  });
}

export function makeEmail(html: string, ...attachments: Buffer[]): Buffer {
  return Buffer.from(
    [
      'From: Maple Hardware <shop@example.com>',
      'Date: Fri, 14 Mar 2025 22:10:00 -0600',
      'Subject: Your receipt',
      'Content-Type: multipart/mixed; boundary=edge',
      '',
      '--edge',
      'Content-Type: text/html; charset=utf-8',
      '',
      html,
      ...attachments.flatMap(attachment => [
        '--edge',
        'Content-Type: application/octet-stream',
        'Content-Disposition: attachment; filename=file',
        'Content-Transfer-Encoding: base64',
        '',
        attachment.toString('base64'),
      ]),
      '--edge--',
    ].join('\r\n'),
  );
}

export function makeDocx(): Buffer {
  const type =
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml';
  return Buffer.from(
    zipSync({
      '[Content_Types].xml': strToU8(
        `<Types><Override PartName="/word/document.xml" ContentType="${type}"/></Types>`,
      ),
      'word/document.xml': strToU8('<document/>'),
    }),
  );
}

/** An uncompressed grey TIFF with one page for each shade, 8 pixels square. */
export function makeTiff(shades: number[]): Buffer {
  const PAGE_BYTES = 2 + 6 * 12 + 4 + 64;
  const pages = shades.map((shade, index) => {
    const start = 8 + index * PAGE_BYTES;
    const page = Buffer.alloc(PAGE_BYTES).fill(shade, PAGE_BYTES - 64);
    const tags = [
      [256, 8], // width
      [257, 8], // height
      [258, 8], // bits per sample
      [262, 1], // black is zero
      [273, start + PAGE_BYTES - 64], // the pixels' place
      [279, 64], // and their length
    ] as const;
    page.writeUInt16LE(tags.length);
    tags.forEach(([tag, value], i) => {
      page.writeUInt16LE(tag, 2 + i * 12);
      page.writeUInt16LE(4, 4 + i * 12);
      page.writeUInt32LE(1, 6 + i * 12);
      page.writeUInt32LE(value, 10 + i * 12);
    });
    if (index < shades.length - 1)
      page.writeUInt32LE(start + PAGE_BYTES, 2 + 6 * 12);
    return page;
  });
  return Buffer.concat([Buffer.from('49492a0008000000', 'hex'), ...pages]);
}
