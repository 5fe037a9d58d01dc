import { memoize } from 'es-toolkit';

import { PART_FACTS } from '../facts/fits';
import type { FitFact, PartFact } from '../facts/fits/shapes';
import { brandKey, modelKey } from '../model-keys';

import { wordsOf } from './catalog-parts';
import { brandKeys, builderKey, makerKey } from './makers';

export interface Pattern {
  part: PartFact;
  fact: FitFact;
  kind: 'series' | 'range';
  text: string;
  /** How many of a model's characters it fixes. */
  fixed: number;
  matcher: RegExp;
}

const makerOfPart = memoize(makerKey);

export function patternsOf(part: PartFact): Pattern[] {
  return (part.fits ?? []).flatMap(fact =>
    (['series', 'range'] as const).flatMap(kind =>
      wordsOf(fact[kind]).map(text => {
        const plain = text.replace(/\[.*?\]|[^A-Z\d*?]/g, found =>
          found.length > 1 ? found : '',
        );
        const source = plain.replace(/\?/g, '.').replace(/\*/g, '.*');
        return {
          part,
          fact,
          kind,
          text,
          fixed: plain.replace(/\[.*?\]/g, 'X').replace(/[*?]/g, '').length,
          matcher: new RegExp(`^${source}$`),
        };
      }),
    ),
  );
}

/** Takes a brand's key, its builder's and a type. Each such list is compiled when a unit first needs it. */
const patternsFor = memoize((unit: string): Pattern[] => {
  const [brand = '', builder, type = ''] = unit.split(' ');
  return PART_FACTS.filter(
    part =>
      wordsOf(part.type).includes(type) &&
      (makerOfPart(part.maker) === builder ||
        brandKeys(part.soldFor).includes(brand)),
  )
    .flatMap(patternsOf)
    .filter(
      ({ fact }) => !fact.brands || brandKeys(fact.brands).includes(brand),
    );
});

/** The series and ranges of one equipment type that cover a model, the narrowest first. */
export function findPatterns(
  brand: string,
  model: string,
  type: string,
): Pattern[] {
  const key = modelKey(model);
  return patternsFor(`${brandKey(brand)} ${builderKey(brand, model)} ${type}`)
    .filter(({ matcher }) => matcher.test(key))
    .sort((a, b) => b.fixed - a.fixed);
}
