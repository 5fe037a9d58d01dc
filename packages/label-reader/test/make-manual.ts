import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

/** A paragraph, or a table as rows of cells. */
export type Block = string | string[][];

const FONT = createRequire(import.meta.url).resolve(
  'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
);
const MARGIN = 50;
const CELL_PADDING = 18;

/** What `makeManual()` holds when given no pages. */
export const FURNACE_MANUAL: Block[][] = [
  [
    "Gas Furnace Owner's Manual",
    'Models GF80-060, GF80-100',
    'Manual part no. 440-01-4021 Rev. C',
    'Certified to ANSI Z21.47.',
  ],
  [
    'Maintenance',
    'Replace the air filter every 90 days. Use a 16x25x1 filter.',
    'Have the burners inspected once a year by a qualified technician.',
    'If the status light flashes three times, the pressure switch is stuck open.',
  ],
  [
    'Replacement Parts',
    [
      ['Key', 'Description', 'Part Number', 'Qty'],
      ['1', 'Hot surface igniter', 'HS-40712', '1'],
      ['2', 'Flame sensor', 'FS-11802', '1'],
      ['3', 'Blower motor', 'BM-55031', '1'],
      ['4', 'Air filter', 'AF-16251', '1'],
    ],
  ],
];

/** A PDF with a text layer and one list of blocks for each page. It also serves for invoices. */
export function makeManual(
  pages: Block[][] = FURNACE_MANUAL,
  options: { userPassword?: string } = {},
): Promise<Buffer> {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    font: FONT,
    margin: MARGIN,
    info: { CreationDate: new Date(0) },
    ...options,
  });
  for (const blocks of pages) {
    pdf.addPage().fontSize(10);
    for (const block of blocks) {
      if (typeof block === 'string') pdf.text(block, MARGIN);
      else drawTable(pdf, block);
      pdf.moveDown();
    }
  }
  pdf.end();
  return buffer(pdf);
}

function drawTable(pdf: PDFKit.PDFDocument, rows: string[][]): void {
  const widthOf = (column: number) =>
    Math.max(...rows.map(row => pdf.widthOfString(row[column] ?? ''))) +
    CELL_PADDING;
  for (const row of rows) {
    const { y } = pdf;
    let x = MARGIN;
    row.forEach((cell, column) => {
      pdf.text(cell, x, y, { lineBreak: false });
      x += widthOf(column);
    });
    pdf.y = y + 16;
  }
}
