import { createRequire } from 'node:module';
import type { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';

import PdfDocument from 'pdfkit';

export interface Column {
  title: string;
  /** Its share of the page's width, relative to the other columns. */
  width: number;
  align?: 'right';
}

/** Numbered letter pages, written from top to bottom. */
export interface Report {
  title(text: string, subtitle?: string): void;
  heading(text: string): void;
  note(text: string): void;
  /** Labels and values. Empty values are left out. */
  fields(pairs: [label: string, value: string | null | undefined][]): void;
  /** Its header repeats on each page. Other requests are served between rows, so await it. */
  table(columns: Column[], rows: string[][]): Promise<void>;
  /** A JPEG or PNG, no taller than `height` points. */
  image(bytes: Buffer, options?: { caption?: string; height?: number }): void;
  /** Leaves a gap, or turns the page where a title and `height` points under it would not fit. */
  newSection(height?: number): void;
}

const MARGIN = 54;
const WIDTH = 612 - 2 * MARGIN;
const GAP = 8;
const SECTION_GAP = 36;
// With its subtitle, and a caption under that.
const TITLE_HEIGHT = 90;
const INK = '#000000';
const GREY = '#636368';
const RULE = '#D1D1D6';

// PDF's built-in fonts have only Western letters.
function fontPath(name: string): string {
  return createRequire(import.meta.url).resolve(
    `dejavu-fonts-ttf/ttf/${name}.ttf`,
  );
}

/** The library's time to wrap one word grows with the square of its length, so long ones get invisible breaks. */
function wrappable(text: string): string {
  return text.replace(/\t/g, ' ').replace(/\S{80}/gu, '$&\u200b');
}

type Style = [font: 'plain' | 'bold', size: number, colour?: string];

function reportOn(pdf: PDFKit.PDFDocument): Report {
  let current: Style = ['plain', 9];
  function style(...next: Style): void {
    const [font, size, colour = INK] = (current = next);
    pdf.font(font).fontSize(size).fillColor(colour);
  }

  // A page can begin in the middle of a text, which must go on as it was.
  let pages = 0;
  pdf.on('pageAdded', () => {
    const [{ x, y }, interrupted] = [pdf, current];
    const label = `Page ${++pages}`;
    style('plain', 8, GREY);
    const left = MARGIN + WIDTH - pdf.widthOfString(label);
    pdf.text(label, left, pdf.page.maxY() + 2 * GAP, { lineBreak: false });
    style(...interrupted);
    Object.assign(pdf, { x, y });
  });
  pdf.addPage();

  const write = (text: string) =>
    pdf.text(wrappable(text), MARGIN, pdf.y, { width: WIDTH });
  /** Turns the page unless this much fits on it. */
  function makeRoom(height: number): boolean {
    if (pdf.y + height <= pdf.page.maxY()) return false;
    pdf.addPage();
    return true;
  }

  function layOut(columns: Column[], cells: string[]) {
    const unit = (WIDTH + GAP) / columns.reduce((n, c) => n + c.width, 0);
    let right = MARGIN;
    return columns.map(({ width: share, align }, index) => {
      const x = right;
      right += share * unit;
      const options = { width: share * unit - GAP, align };
      const text = wrappable(cells[index] ?? '');
      return { text, x, options, height: pdf.heightOfString(text, options) };
    });
  }

  function row(columns: Column[], cells: string[], onNewPage?: () => void) {
    // The tallest goes last, as it alone may run on to another page.
    const placed = layOut(columns, cells).sort((a, b) => a.height - b.height);
    if (makeRoom(Math.min(placed.at(-1)?.height ?? 0, 200) + GAP))
      onNewPage?.();
    const top = pdf.y + GAP / 2;
    for (const { text, x, options } of placed) pdf.text(text, x, top, options);
    const bottom = pdf.y + GAP / 2;
    pdf.moveTo(MARGIN, bottom).lineTo(MARGIN + WIDTH, bottom);
    pdf.lineWidth(0.5).stroke(RULE);
    pdf.y = bottom;
  }

  return {
    title(text, subtitle) {
      style('bold', 20);
      write(text);
      style('plain', 10, GREY);
      if (subtitle) write(subtitle);
      pdf.y += 12;
    },
    heading(text) {
      if (!makeRoom(90)) pdf.y += 18;
      style('bold', 12);
      write(text);
      pdf.y += 4;
    },
    note(text) {
      pdf.y += 4;
      style('plain', 9, GREY);
      write(text);
    },
    fields(pairs) {
      const columns = [1, 3].map(width => ({ title: '', width }));
      style('plain', 9);
      for (const [label, value] of pairs)
        if (value) row(columns, [label, value]);
    },
    async table(columns, rows) {
      const header = (): void => {
        style('bold', 8, GREY);
        row(
          columns,
          columns.map(column => column.title),
        );
        style('plain', 9);
      };
      header();
      for (const cells of rows) {
        row(columns, cells, header);
        await nextTurn();
      }
    },
    image(bytes, { caption, height = 220 } = {}) {
      makeRoom(height + 30);
      if (caption) this.note(caption);
      const top = pdf.y + 4;
      pdf.image(bytes, MARGIN, top, { fit: [WIDTH, height] });
      pdf.y = top + height + GAP;
    },
    newSection(height = 100) {
      if (!makeRoom(SECTION_GAP + TITLE_HEIGHT + height)) pdf.y += SECTION_GAP;
    },
  };
}

/** Streams a PDF while `fill` writes it. Check access first: a failure in `fill` can only break the download off. */
export function streamReport(
  title: string,
  fill: (report: Report) => Promise<void> | void,
): Readable {
  const pdf = new PdfDocument({
    size: 'LETTER',
    margin: MARGIN,
    autoFirstPage: false,
    info: { Title: title },
  });
  pdf.registerFont('plain', fontPath('DejaVuSans'));
  pdf.registerFont('bold', fontPath('DejaVuSans-Bold'));
  const stream = pdf as unknown as Readable;
  nextTurn()
    .then(() => fill(reportOn(pdf)))
    .then(() => pdf.end())
    .catch((error: Error) => stream.destroy(error));
  return stream;
}
