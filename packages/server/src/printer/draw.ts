import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { once } from 'es-toolkit';
import { create, type Font } from 'fontkit';

import type { Column, Drawing } from './report';
import { drawable, LEFT_OUT, runsOf, wrap } from './typeset';

export const PAGE = { size: 'LETTER', margin: 54 } as const;

const MARGIN = PAGE.margin;
const WIDTH = 612 - 2 * MARGIN;
const BOTTOM = 792 - MARGIN;
const GAP = 8;
const SECTION_GAP = 36;
// With its subtitle, and a caption under that.
const TITLE_HEIGHT = 90;
const INK = '#000000';
const GREY = '#636368';
const RULE = '#D1D1D6';
const FIELD_COLUMNS = [1, 3].map(width => ({ title: '', width }));
const ONE_LINE = { lineBreak: false };
// Naming features makes the library shape a run whole, and not word by word from the left.
const WHOLE_RUN = { lineBreak: false, features: [] };

// PDF's built-in fonts have only Western letters.
const loadFonts = once(() => {
  const open = (name: string): { path: string; font: Font } => {
    const path = createRequire(import.meta.url).resolve(
      `dejavu-fonts-ttf/ttf/${name}.ttf`,
    );
    return { path, font: create(readFileSync(path)) as Font };
  };
  return { plain: open('DejaVuSans'), bold: open('DejaVuSans-Bold') };
});

type Style = [font: 'plain' | 'bold', size: number, colour?: string];

/** A text in its place across the page. */
interface Cell {
  text: string;
  lines: string[];
  x: number;
  width: number;
  align?: 'right';
}

/** Call `finish` after the last step. */
export function drawingOn(
  pdf: PDFKit.PDFDocument,
): Drawing & { finish(): void } {
  const fonts = loadFonts();
  for (const [name, { path }] of Object.entries(fonts))
    pdf.registerFont(name, path);
  let current: Style = ['plain', 9];
  let lineHeight = 0;
  let y = 0;
  let pages = 0;
  let tableColumns: Column[] = [];
  let hasLeftOut = false;

  function style(...next: Style): void {
    const [font, size, colour = INK] = (current = next);
    lineHeight = pdf
      .font(font)
      .fontSize(size)
      .fillColor(colour)
      .currentLineHeight(true);
  }

  function turnPage(): void {
    const interrupted = current;
    pdf.addPage().lineWidth(0.5).strokeColor(RULE);
    style('plain', 8, GREY);
    drawLine(
      cellOf(`Page ${++pages}`, MARGIN, WIDTH, 'right'),
      0,
      BOTTOM + 2 * GAP,
    );
    style(...interrupted);
    y = MARGIN;
  }

  /** Turns the page unless this much fits on it. */
  function makeRoom(height: number): boolean {
    if (y + height <= BOTTOM) return false;
    turnPage();
    return true;
  }

  const widthOf = (text: string): number => pdf.widthOfString(text);

  function cellOf(
    given: string,
    x: number,
    width: number,
    align?: 'right',
  ): Cell {
    const text = drawable(given, fonts[current[0]].font);
    hasLeftOut ||= text !== given && text.includes(LEFT_OUT);
    return { text, lines: wrap(text, width, widthOf), x, width, align };
  }

  function drawLine(
    { text, lines, x, width, align }: Cell,
    index: number,
    top: number,
  ): void {
    const line = lines[index];
    if (!line) return;
    let left = align ? x + width - widthOf(line) : x;
    for (const run of runsOf(line, text))
      left = pdf.text(
        run.text,
        left,
        top,
        run.isRightToLeft ? WHOLE_RUN : ONE_LINE,
      ).x;
  }

  const lineCountOf = (cells: Cell[]): number =>
    Math.max(...cells.map(cell => cell.lines.length));

  /** Side by side, running on to further pages. */
  function drawCells(cells: Cell[]): void {
    const count = lineCountOf(cells);
    // A cell at a time, so that text that is copied from the page keeps its order.
    for (let first = 0; first < count;) {
      makeRoom(lineHeight);
      const fitting = Math.min(
        count - first,
        Math.max(1, Math.floor((BOTTOM - y) / lineHeight)),
      );
      for (const cell of cells)
        for (let line = 0; line < fitting; line += 1)
          drawLine(cell, first + line, y + line * lineHeight);
      first += fitting;
      y += fitting * lineHeight;
    }
  }

  const write = (text: string): void =>
    drawCells([cellOf(text, MARGIN, WIDTH)]);

  function drawRow(
    columns: Column[],
    texts: string[],
    onNewPage?: () => void,
  ): void {
    const unit = (WIDTH + GAP) / columns.reduce((n, c) => n + c.width, 0);
    let right = MARGIN;
    const cells = columns.map(({ width: share, align }, index) => {
      const x = right;
      right += share * unit;
      return cellOf(texts[index] ?? '', x, share * unit - GAP, align);
    });
    if (makeRoom(Math.min(lineCountOf(cells) * lineHeight, 200) + GAP))
      onNewPage?.();
    y += GAP / 2;
    drawCells(cells);
    y += GAP / 2;
    pdf
      .moveTo(MARGIN, y)
      .lineTo(MARGIN + WIDTH, y)
      .stroke();
  }

  function drawHeader(): void {
    style('bold', 8, GREY);
    drawRow(
      tableColumns,
      tableColumns.map(column => column.title),
    );
    style('plain', 9);
  }

  function note(text: string): void {
    y += 4;
    style('plain', 9, GREY);
    write(text);
  }

  turnPage();
  return {
    note,
    title(text, subtitle) {
      style('bold', 20);
      write(text);
      style('plain', 10, GREY);
      if (subtitle) write(subtitle);
      y += 12;
    },
    heading(text) {
      if (!makeRoom(90)) y += 18;
      style('bold', 12);
      write(text);
      y += 4;
    },
    fields(pairs) {
      style('plain', 9);
      for (const [label, value] of pairs)
        if (value) drawRow(FIELD_COLUMNS, [label, value]);
    },
    header(columns) {
      tableColumns = columns;
      drawHeader();
    },
    row: cells => drawRow(tableColumns, cells, drawHeader),
    image(file, { caption, height }) {
      makeRoom(height + 30);
      note(caption);
      pdf.image(readFileSync(file), MARGIN, y + 4, { fit: [WIDTH, height] });
      y += 4 + height + GAP;
    },
    newSection(height) {
      if (!makeRoom(SECTION_GAP + TITLE_HEIGHT + (height ?? 100)))
        y += SECTION_GAP;
    },
    finish() {
      if (!hasLeftOut) return;
      y += GAP;
      note(
        `${LEFT_OUT} stands for letters or emoji that this report's typeface lacks. The app and its CSV files have the whole text.`,
      );
    },
  };
}
