import type { PageText } from '../src/manual/page-text';

const [CHAR_WIDTH, LINE_HEIGHT] = [5, 10];

/** A page laid out as the text is typed: two spaces part two runs. `index` counts from 0. */
export function typesetPage(typed: string, index: number): PageText {
  const lines = typed.split('\n').filter(Boolean);
  return {
    page: index + 1,
    text: lines.map(line => line.trim().replace(/ +/g, ' ')).join('\n'),
    scanned: false,
    runs: lines.flatMap((line, row) =>
      [...line.matchAll(/\S+(?: \S+)*/g)].map(
        ({ 0: text, index: column }): PageText['runs'][number] => [
          text,
          column * CHAR_WIDTH,
          row * LINE_HEIGHT * 1.4,
          text.length * CHAR_WIDTH,
          LINE_HEIGHT,
        ],
      ),
    ),
  };
}
