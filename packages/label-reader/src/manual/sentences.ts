import type { TextRun } from '../pdf/text-run';

import { type PageText, textRunsOf } from './page-text';

const SENTENCE_END =
  /(?<!\b(?:nos?|pt|cat|ref|figs?|mr|in|assy|approx))[.!?]\s+(?=[A-Z(\d])|[•■●▪]/i;
const HEADING = /^(?:[A-Z][\w/&'-]*:? ?){1,4}$/;
const PROSE_LENGTH = 25;
const OPEN_BLOCKS = 8;

const isBeside = (left: TextRun, right: TextRun): boolean =>
  right.x > left.x && Math.abs(right.y - left.y) < left.height / 2;

const isUnder = (above: TextRun, below: TextRun): boolean =>
  below.y > above.y + above.height / 2 &&
  below.y < above.y + 2 * above.height &&
  Math.abs(below.x - above.x) < 2 * above.height;

/** Some PDFs draw two columns a row at a time, so that their text runs across the gutter. */
function isDrawnByRow(runs: TextRun[]): boolean {
  return runs.some((left, index) => {
    const [right, nextLeft, nextRight] = runs.slice(index + 1, index + 4);
    return (
      right &&
      nextLeft &&
      nextRight &&
      [left, right].every(({ text }) => text.length >= PROSE_LENGTH) &&
      [nextLeft, nextRight].every(({ text }) => /^[a-z]/.test(text)) &&
      isBeside(left, right) &&
      isUnder(left, nextLeft) &&
      isUnder(right, nextRight)
    );
  });
}

function linesOf(page: PageText): string[] {
  const runs = page.scanned ? [] : textRunsOf(page);
  if (!isDrawnByRow(runs)) return page.text.split('\n');
  const blocks: TextRun[][] = [];
  for (const run of runs) {
    const block = blocks
      .slice(-OPEN_BLOCKS)
      .findLast(lines => isUnder(lines.at(-1)!, run));
    if (block) block.push(run);
    else blocks.push([run]);
  }
  return blocks.flat().map(({ text }) => text);
}

/** Lines joined into sentences. A heading stands by itself, and so does a short line before a capital. */
export function sentencesOf(page: PageText): string[] {
  const lines = linesOf(page).map(line => line.trim());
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
