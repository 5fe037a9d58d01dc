const FILLERS = new Set(
  `a about an and any are at be by can could did do does for from get go has have how i if in is it its last me
  much my need new next of on or our please say says should show tell that the there this to us was we what
  when where which who why will with would you your manual unit up out off`.split(
    /\s+/,
  ),
);

/** The words that carry meaning, in lower case. */
export function keywordsOf(text: string): string[] {
  const words = text.toLowerCase().match(/[\p{L}\p{N}]{2,}/gu) ?? [];
  return [...new Set(words)].filter(word => !FILLERS.has(word));
}

/** Stems that people use for one thing. */
const SAME_AS = new Map([
  ['drain', 'flush'],
  ['freon', 'refrigerant'],
  ['tuneup', 'tun'],
  ['checkup', 'tun'],
]);

export function stemsOf(text: string): Set<string> {
  return new Set(
    keywordsOf(text).map(word => {
      const stem = word
        .replace(/(?<=.{3})(ing|ed|es|e|s)$/, '')
        .replace(/or$/, 'er')
        .replace(/([^aeiouls\d])\1$/, '$1');
      return SAME_AS.get(stem) ?? stem;
    }),
  );
}

/** For one pass over records, in which the same few strings come up again and again. */
export function remembering<Result>(
  work: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return text => {
    if (!results.has(text)) results.set(text, work(text));
    return results.get(text) as Result;
  };
}

/** The items that share the most words with the text. None if no item shares one. */
export function closest<Item>(
  text: string,
  items: Item[],
  wordsOf: (item: Item) => string,
): Item[] {
  const asked = stemsOf(text);
  const sharedWith = remembering(
    words => [...stemsOf(words)].filter(stem => asked.has(stem)).length,
  );
  return bestOf(items, item => sharedWith(wordsOf(item)));
}

export function bestOf<Item>(
  items: Item[],
  scoreOf: (item: Item) => number,
): Item[] {
  const scores = items.map(scoreOf);
  const best = scores.reduce((a, b) => Math.max(a, b), 0);
  return items.filter((_, index) => best > 0 && scores[index] === best);
}
