import { type PdfFile, withPage } from './pdf-file';
import type { Pdfium } from './pdfium';
import type { TextRun } from './text-run';

export interface TextLayer {
  /** In the order that the PDF gives, which follows the columns. */
  text: string;
  runs: TextRun[];
  /** The page draws more than its text: a scan, or letters turned into outlines. */
  hasPictures: boolean;
  /** The text is a scanner's guess, laid invisibly over the picture. */
  isScan: boolean;
}

const INVISIBLE = 3;
const TEXT_OBJECT = 1;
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
        hasPictures: hasPictures(pdf.pdfium, handle),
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

function hasPictures({ wasmExports: api }: Pdfium, page: number): boolean {
  for (
    let index = api.FPDFPage_CountObjects(page) - 1;
    index >= 0;
    index -= 1
  ) {
    if (
      api.FPDFPageObj_GetType(api.FPDFPage_GetObject(page, index)) !==
      TEXT_OBJECT
    )
      return true;
  }
  return false;
}

function readCharacters(
  pdfium: Pdfium,
  textPage: number,
  box: number,
): Pick<TextLayer, 'text' | 'runs'> {
  const api = pdfium.wasmExports;
  const count = api.FPDFText_CountChars(textPage);
  const runs: TextRun[] = [];
  let text = '';
  let word = '';
  for (let index = 0, start = 0; index <= count; index += 1) {
    const code = index < count ? api.FPDFText_GetUnicode(textPage, index) : 0;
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
  return { text: text.trim(), runs };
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
