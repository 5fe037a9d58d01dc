const SIDE =
  "(\\d{1,2}(?:\\.\\d+|[ -]\\d\\/\\d{1,2})?)\\s*(?:in\\b\\.?|in(?=x)|[\"”″]|'')?";
const SIZE = new RegExp(
  `(?<![\\d./])${SIDE}\\s*[x×]\\s*${SIDE}\\s*[x×]\\s*(\\d)(?![\\d/]|[.,]\\d|[ -]\\d\\/|\\s*[cm]m)`,
  'gi',
);

/** Nominal air filter sizes, such as "16x25x1". The actual size, with its fractions, is not what shops list. */
export function findFilterSizes(text: string): string[] {
  return [...text.matchAll(SIZE)]
    .map(match => match.slice(1).map(Number))
    .filter(
      ([width = 0, height = 0, depth = 0]) =>
        [width, height].every(side => side >= 8 && side <= 36) &&
        depth >= 1 &&
        depth <= 6,
    )
    .map(sides => sides.join('x'));
}
