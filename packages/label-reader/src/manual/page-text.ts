export interface PageText {
  /** From 1. */
  page: number;
  /** In reading order. */
  text: string;
  /** The text came from OCR. */
  scanned: boolean;
  /** The layout, for finding tables. */
  runs: [text: string, x: number, y: number, width: number, height: number][];
}

export interface Mention {
  partNumber: string;
  description: string;
  page: number;
}

const SENTENCE_END =
  /(?<!\b(?:nos?|pt|cat|ref|figs?|mr|in|assy|approx))[.!?]\s+(?=[A-Z(\d])|[•■●▪]/i;
const HEADING = /^(?:[A-Z][\w/&'-]*:? ?){1,4}$/;

/** Lines joined into sentences. A heading stands by itself, and so does a short line before a capital. */
export function sentencesOf(text: string): string[] {
  const lines = text.split('\n').map(line => line.trim());
  const joined = lines.map((line, i) => {
    const next = lines[i + 1] ?? '';
    if (/[a-z]-$/i.test(line) && /^[a-z]{2}/i.test(next))
      return line.slice(0, -1);
    const isOpen = /(?:[,#(]|\b(?:no\.|or|and|number|part|p\/n|pn:?))$/i.test(
      line,
    );
    const standsAlone =
      line.length < 40 &&
      !isOpen &&
      (/^[A-Z][a-z]/.test(next) ||
        (HEADING.test(line) && /^[A-Z]+ /.test(next)));
    return line + (standsAlone ? ' • ' : ' ');
  });
  return joined
    .join('')
    .split(SENTENCE_END)
    .map(sentence => sentence.trim())
    .filter(Boolean);
}
