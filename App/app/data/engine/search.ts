import type {
  RecordOf,
  RecordType,
  TypedRecord,
} from '@home-equipment/data/records';

import type { Sql } from '../../db/connection';

/** In the order of the results. A code is matched without its spaces too. */
const SEARCHED = {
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
export type SearchResults = { [Type in SearchedType]: RecordOf<Type>[] };

export interface SearchScope {
  propertyId?: string;
  assetId?: string;
  /** Results of each type; 50 unless given. */
  limit?: number;
}

const MAX_WORDS = 12;
const ACCENTS_AND_PUNCTUATION = /[\u0300-\u036f]|[!-/:-@[-`{-~\u2010-\u2027]/g;

function fold(text: unknown): string {
  return String(text ?? '')
    .normalize('NFD')
    .toLowerCase()
    .replace(/×/g, 'x')
    .replace(ACCENTS_AND_PUNCTUATION, '');
}

export function searchTextOf({ type, record }: TypedRecord): string {
  if (!(type in SEARCHED) || record.dismissed) return '';
  const { words, codes } = SEARCHED[type as SearchedType];
  return fold(
    [
      ...words.map(field => record[field]),
      ...codes.map(field => String(record[field] ?? '').replace(/\s/g, '')),
    ].join(' '),
  );
}

/** The records that hold every word of `text`, newest first. */
export async function searchRecords(
  sql: Sql,
  text: string,
  { propertyId, assetId, limit = 50 }: SearchScope = {},
): Promise<SearchResults> {
  const words = fold(text).split(/\s+/).filter(Boolean).slice(0, MAX_WORDS);
  const find = async (type: string): Promise<unknown[]> => {
    if (!words.length) return [];
    const tests: [string, string | undefined][] = [
      ['type = ?', type],
      ['property_id = ?', assetId ? undefined : propertyId],
      [type === 'asset' ? 'id = ?' : 'asset_id = ?', assetId],
      ...words.map((word): [string, string] => ['instr(search, ?)', word]),
    ];
    const used = tests.filter(([, value]) => value);
    const rows = await sql<{ data: string }>(
      `SELECT data FROM records WHERE rowid IN (
         SELECT rowid FROM records WHERE ${used.map(([test]) => test).join(' AND ')}
         ORDER BY id DESC LIMIT ?)
       ORDER BY id DESC`,
      [...used.map(([, value]) => value ?? null), limit],
    );
    return rows.map(row => JSON.parse(row.data));
  };
  const found = Object.keys(SEARCHED).map(async type => [
    type,
    await find(type),
  ]);
  return Object.fromEntries(await Promise.all(found));
}
