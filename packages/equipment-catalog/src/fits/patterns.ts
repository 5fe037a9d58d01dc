import { memoize } from 'es-toolkit';

import { findBrand } from '../brands';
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

/** The series and ranges of these equipment types that cover a model. */
export function findPatterns(
  brand: string,
  model: string,
  types: string[],
): Pattern[] {
  // Only the catalogue's brands have parts, and only their lists may be kept.
  const known = findBrand(brand)?.name;
  if (!known) return [];
  const key = modelKey(model);
  const unit = `${brandKey(known)} ${builderKey(known, key)}`;
  return types.flatMap(type =>
    patternsFor(`${unit} ${type}`).filter(({ matcher }) => matcher.test(key)),
  );
}
