import { once } from 'es-toolkit';

import { plainCode } from '@home-equipment/data/words';

import { PART_FACTS } from '../facts/fits';
import { DATASET_TITLES } from '../facts/fits/datasets';
import type { PartFact } from '../facts/fits/shapes';

export interface CatalogPart extends Pick<
  PartFact,
  'maker' | 'partNumber' | 'boxName' | 'slot' | 'detail' | 'size' | 'note'
> {
  /** The first of the equipment types that take it. */
  type: string;
  /** Its service number and the numbers that it supersedes. */
  replaces: string[];
  source: { title: string; url: string };
}

export const wordsOf = (list: string | undefined): string[] =>
  list?.split(' ') ?? [];

const SITE = /^https?:\/\/(?:www\.)?(github\.com\/[^/]+\/[^/]+|[^/]+)/;

function titleOf(url: string): string {
  const site = SITE.exec(url)?.[1] ?? url;
  return DATASET_TITLES[site.replace('github.com/', '')] ?? site;
}

export function toPart(fact: PartFact, url = fact.source): CatalogPart {
  const { maker, partNumber, boxName, slot, detail, size, note } = fact;
  return {
    maker,
    partNumber,
    boxName,
    type: wordsOf(fact.type)[0] ?? '',
    slot,
    detail,
    size,
    note,
    replaces: wordsOf(fact.replaces),
    source: { title: titleOf(url), url },
  };
}

// Later entries win, so a part's own number outranks one that another supersedes.
const partsByNumber = once(
  () =>
    new Map([
      ...PART_FACTS.flatMap(fact =>
        wordsOf(fact.replaces).map(
          number => [plainCode(number), fact] as const,
        ),
      ),
      ...PART_FACTS.map(fact => [plainCode(fact.partNumber), fact] as const),
    ]),
);

/** The part that has this number, or that supersedes it. */
export function findPart(partNumber: string): CatalogPart | undefined {
  const fact = partsByNumber().get(plainCode(partNumber));
  return fact && toPart(fact);
}
