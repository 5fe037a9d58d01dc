import type { RecordOf, RecordType } from '@home-equipment/data/records';

/** In the order of the results. A code is matched without its spaces too. */
export const SEARCHED = {
  asset: {
    words: ['name', 'brand', 'systemType', 'capacity', 'place', 'notes'],
    codes: ['model', 'serial'],
  },
  part: { words: ['description', 'maker'], codes: ['partNumber', 'size'] },
  serviceEntry: { words: ['description'], codes: [] },
  receipt: { words: ['vendor', 'notes', 'formerAssetName'], codes: [] },
  document: { words: ['title'], codes: [] },
} satisfies {
  [Type in RecordType]?: Record<'words' | 'codes', (keyof RecordOf<Type>)[]>;
};

export type SearchedType = keyof typeof SEARCHED;

const MAX_WORDS = 12;
const ACCENTS_AND_PUNCTUATION = /[\u0300-\u036f]|[!-/:-@[-`{-~\u2010-\u2027]/g;

function fold(text: unknown): string {
  return String(text ?? '')
    .normalize('NFD')
    .toLowerCase()
    .replace(/×/g, 'x')
    .replace(ACCENTS_AND_PUNCTUATION, '');
}

export function searchTextOf({
  type,
  record,
}: {
  type: RecordType;
  record: Record<string, unknown>;
}): string {
  if (!(type in SEARCHED) || record.dismissed) return '';
  const { words, codes } = SEARCHED[type as SearchedType];
  return fold(
    [
      ...words.map(field => record[field]),
      ...codes.map(field => String(record[field] ?? '').replace(/\s/g, '')),
    ].join(' '),
  );
}

export function wordsOf(text: string): string[] {
  return fold(text).split(/\s+/).filter(Boolean).slice(0, MAX_WORDS);
}
