import { plainCode } from '@home-equipment/data/words';

/** The fewest edits that turn `word` into `text` or, with `anywhere`, into any part of it. */
export function editDistance(
  word: string,
  text: string,
  anywhere = false,
): number {
  const row = new Int32Array(text.length + 1).map((_, i) => (anywhere ? 0 : i));
  for (let i = 0; i < word.length; i++) {
    let diagonal = row[0]!;
    row[0] = i + 1;
    for (let j = 0; j < text.length; j++) {
      const swapped = diagonal + Number(word[i] !== text[j]);
      diagonal = row[j + 1]!;
      row[j + 1] = Math.min(row[j]! + 1, diagonal + 1, swapped);
    }
  }
  return anywhere ? Math.min(...row) : row.at(-1)!;
}

/** From 0 to 1, where 1 means the same letters and digits. */
export function similarity(a: string, b: string): number {
  const [first, second] = [plainCode(a), plainCode(b)];
  return (
    1 - editDistance(first, second) / Math.max(1, first.length, second.length)
  );
}
