import { plainCode, plainWords } from '@home-equipment/data/words';

export interface Phrase<Meaning> {
  text: string;
  key: string;
  meaning: Meaning;
  /** Also counts inside a longer word, since text recognition often drops spaces. */
  mayRunOn: boolean;
}

export function toPhrase<Meaning>(
  text: string,
  meaning: Meaning,
  runOnFrom = Infinity,
): Phrase<Meaning> {
  const key = plainCode(text);
  return { text, key, meaning, mayRunOn: key.length >= runOnFrom };
}

/** The phrases in a text, longest first, whatever their spacing. One that overlaps a longer one is left out. */
export function findPhrases<Meaning>(
  text: string,
  phrases: Phrase<Meaning>[],
): Phrase<Meaning>[] {
  const wordEdges = new Set([0]);
  let joined = '';
  for (const word of plainWords(text)) {
    joined += word;
    wordEdges.add(joined.length);
  }

  const hits: { phrase: Phrase<Meaning>; start: number; end: number }[] = [];
  for (const phrase of phrases) {
    const { key, mayRunOn } = phrase;
    for (
      let start = joined.indexOf(key);
      start >= 0;
      start = joined.indexOf(key, start + 1)
    ) {
      const end = start + key.length;
      const isPlural =
        key.length > 3 && joined[end] === 'S' && wordEdges.has(end + 1);
      const opensWord = wordEdges.has(start);
      const closesWord = wordEdges.has(end) || isPlural;
      if (
        mayRunOn
          ? opensWord || closesWord || key.length > 8
          : opensWord && closesWord
      ) {
        hits.push({ phrase, start, end });
      }
    }
  }

  hits.sort(
    (a, b) => b.phrase.key.length - a.phrase.key.length || a.start - b.start,
  );
  const taken = new Uint8Array(joined.length);
  const found = new Set<Phrase<Meaning>>();
  for (const { phrase, start, end } of hits) {
    if (taken.subarray(start, end).includes(1)) continue;
    taken.fill(1, start, end);
    found.add(phrase);
  }
  return [...found];
}
