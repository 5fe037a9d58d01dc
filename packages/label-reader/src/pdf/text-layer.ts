import { range, sumBy } from 'es-toolkit';

import { type PdfFile, withPage } from './pdf-file';
import type { Pdfium } from './pdfium';
import type { TextRun } from './text-run';

export interface TextLayer {
  /** In the order that the PDF gives, which follows the columns. */
  text: string;
  runs: TextRun[];
  /** The page draws more than its text: a scan, or letters turned into outlines. */
  hasPictures: boolean;
  /** The share of the page that its images cover. */
  imageShare: number;
  /** How many of its characters stand for no letter or mark. */
  unmapped: number;
  /** Of the document that the page belongs to. */
  pageCount: number;
  /** The text is a scanner's guess, laid invisibly over the picture. */
  isScan: boolean;
}

const INVISIBLE = 3;
const TEXT_OBJECT = 1;
const IMAGE_OBJECT = 3;
const FORM_OBJECT = 5;
const SPACE = 0x20;
const NO_BREAK_SPACE = 0xa0;
const LINE_FEED = 0x0a;
/** PDFium's mark for a hyphen that ends a line. */
const LINE_END_HYPHEN = 0x02;
/** A gap of this many line heights parts two runs. */
const RUN_GAP = 0.55;
/** Text that runs in another direction is set this far below, so that it shares no rows with the rest. */
const TURNED_TEXT_OFFSET = 20_000;

export function readTextLayer(pdf: PdfFile, page: number): TextLayer | null {
  const api = pdf.pdfium.wasmExports;
  return withPage(pdf, page, handle => {
    const textPage = api.FPDFText_LoadPage(handle);
    const box = api.malloc(16);
    try {
      return {
        ...readCharacters(pdf.pdfium, textPage, box),
        ...measurePictures(pdf.pdfium, handle, box),
        pageCount: pdf.pageCount,
        isScan:
          api.FPDFTextObj_GetTextRenderMode(
            api.FPDFText_GetTextObject(textPage, 0),
          ) === INVISIBLE,
      };
    } finally {
      api.free(box);
      api.FPDFText_ClosePage(textPage);
    }
  });
}

function holdsImage(pdfium: Pdfium, object: number): boolean {
  const api = pdfium.wasmExports;
  const type = api.FPDFPageObj_GetType(object);
  if (type !== FORM_OBJECT) return type === IMAGE_OBJECT;
  return range(api.FPDFFormObj_CountObjects(object)).some(index =>
    holdsImage(pdfium, api.FPDFFormObj_GetObject(object, index)),
  );
}

function measurePictures(
  pdfium: Pdfium,
  page: number,
  box: number,
): Pick<TextLayer, 'hasPictures' | 'imageShare'> {
  const api = pdfium.wasmExports;
  const pictures = range(api.FPDFPage_CountObjects(page))
    .map(index => api.FPDFPage_GetObject(page, index))
    .filter(object => api.FPDFPageObj_GetType(object) !== TEXT_OBJECT);
  const imageArea = sumBy(pictures, object => {
    if (!holdsImage(pdfium, object)) return 0;
    api.FPDFPageObj_GetBounds(object, box, box + 4, box + 8, box + 12);
    const [left = 0, bottom = 0, right = 0, top = 0] = pdfium.HEAPF32.slice(
      box / 4,
      box / 4 + 4,
    );
    return (right - left) * (top - bottom);
  });
  const pageArea = api.FPDF_GetPageWidth(page) * api.FPDF_GetPageHeight(page);
  return { hasPictures: pictures.length > 0, imageShare: imageArea / pageArea };
}

/** Control codes other than spacing, and the characters that Unicode leaves to each font. */
function isUnmapped(code: number): boolean {
  if (code < SPACE)
    return ![0x09, LINE_FEED, 0x0d, LINE_END_HYPHEN].includes(code);
  return (code >= 0xe000 && code < 0xf900) || code === 0xfffd;
}

function readCharacters(
  pdfium: Pdfium,
  textPage: number,
  box: number,
): Pick<TextLayer, 'text' | 'runs' | 'unmapped'> {
  const api = pdfium.wasmExports;
  const count = api.FPDFText_CountChars(textPage);
  const runs: TextRun[] = [];
  let text = '';
  let word = '';
  let unmapped = 0;
  for (let index = 0, start = 0; index <= count; index += 1) {
    const code = index < count ? api.FPDFText_GetUnicode(textPage, index) : 0;
    if (index < count && isUnmapped(code)) unmapped += 1;
    if (code > SPACE && code !== NO_BREAK_SPACE && code < 0xfffd) {
      if (!word) start = index;
      word += String.fromCharCode(code);
      continue;
    }
    if (word) {
      const printed = tidy(word) + (code === LINE_END_HYPHEN ? '-' : '');
      addWord(
        runs,
        placeWord(pdfium, textPage, box, printed, start, index - 1),
      );
      text += printed + (code === SPACE || code === NO_BREAK_SPACE ? ' ' : '');
      word = '';
    }
    if (code === LINE_FEED || code === LINE_END_HYPHEN) text += '\n';
  }
  return { text: text.trim(), runs, unmapped };
}

/** Ligatures, typographic hyphens and broken surrogates would defeat both search and storage. */
function tidy(word: string): string {
  if (!/[^ -~]/.test(word)) return word;
  return word
    .replace(/[\ufb00-\ufb06]/g, ligature => ligature.normalize('NFKC'))
    .replace(/[\u2010-\u2013\u2212\u00ad]/g, '-')
    .replace(/\p{Surrogate}/gu, '');
}

/** The word's place in the frame in which it reads upright, whichever way the page or the text is turned. */
function placeWord(
  pdfium: Pdfium,
  textPage: number,
  box: number,
  text: string,
  first: number,
  last: number,
): TextRun {
  const api = pdfium.wasmExports;
  const edgesOf = (index: number): Float32Array => {
    api.FPDFText_GetLooseCharBox(textPage, index, box);
    return pdfium.HEAPF32.slice(box / 4, box / 4 + 4);
  };
  const [l1 = 0, t1 = 0, r1 = 0, b1 = 0] = edgesOf(first);
  const [l2 = 0, t2 = 0, r2 = 0, b2 = 0] = edgesOf(last);
  const [left, right] = [Math.min(l1, l2), Math.max(r1, r2)];
  const [top, bottom] = [-Math.max(t1, t2), -Math.min(b1, b2)];
  const turns =
    Math.round(api.FPDFText_GetCharAngle(textPage, first) / (Math.PI / 2)) & 3;
  const [across, down] = [right - left, bottom - top];
  const [middleX, middleY] = [left + across / 2, top + down / 2];
  const offset = turns * TURNED_TEXT_OFFSET;
  switch (turns) {
    case 0:
      return { text, x: left, y: middleY, width: across, height: down };
    case 1:
      return { text, x: top, y: offset - middleX, width: down, height: across };
    case 2:
      return {
        text,
        x: -right,
        y: offset - middleY,
        width: across,
        height: down,
      };
    default:
      return {
        text,
        x: -bottom,
        y: offset + middleX,
        width: down,
        height: across,
      };
  }
}

function addWord(runs: TextRun[], word: TextRun): void {
  const run = runs.at(-1);
  if (run) {
    const height = Math.max(run.height, word.height);
    const gap = word.x - (run.x + run.width);
    if (
      Math.abs(word.y - run.y) < 0.4 * height &&
      gap > -height &&
      gap < RUN_GAP * height
    ) {
      run.text += ` ${word.text}`;
      run.width = word.x + word.width - run.x;
      return;
    }
  }
  runs.push(word);
}
