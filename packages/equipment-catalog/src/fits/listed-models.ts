import { groupBy, memoize, once } from 'es-toolkit';

import { PART_FACTS } from '../facts/fits';
import type { FitFact, PartFact } from '../facts/fits/shapes';
import { brandKey, modelStem } from '../model-keys';

import { wordsOf } from './catalog-parts';
import { brandKeys, makerKey } from './makers';

export interface Listing {
  part: PartFact;
  fact: FitFact;
  model: string;
}

/** Kenmore's own numbering, whoever made the unit. */
const KENMORE_MODEL = /^\d{8}/;

const allListings = once(() =>
  PART_FACTS.flatMap(part =>
    (part.fits ?? []).flatMap(fact =>
      wordsOf(fact.models).map((model): Listing => ({ part, fact, model })),
    ),
  ),
);

/** Working out stems is the costly step, so it is done for one initial at a time. */
const listingsByStem = memoize((initial: string) => {
  const listings = allListings().filter(({ model }) => model[0] === initial);
  return new Map(
    Object.entries(groupBy(listings, ({ model }) => modelStem(model))),
  );
});

function isSoldFor({ part, model }: Listing, brand: string): boolean {
  return (
    makerKey(part.maker) === makerKey(brand) ||
    brandKeys(part.soldFor).includes(brandKey(brand)) ||
    (KENMORE_MODEL.test(model) && brandKey(brand) === 'KENMORE')
  );
}

/** Where sources list this model, in any revision. */
export function findListings(brand: string, model: string): Listing[] {
  const stem = modelStem(model);
  const listings = listingsByStem(stem.charAt(0)).get(stem) ?? [];
  // A part names only its main brands. If one of a maker's parts is for this unit, the model is that maker's.
  const makers = new Set(
    listings
      .filter(listing => isSoldFor(listing, brand))
      .map(({ part }) => makerKey(part.maker)),
  );
  return listings.filter(
    ({ part, fact }) =>
      makers.has(makerKey(part.maker)) &&
      (!fact.brands || brandKeys(fact.brands).includes(brandKey(brand))),
  );
}
