import { findBrand } from './brands';
import type { ModelQuery } from './capacity';
import { typeLineage } from './equipment-types';
import { FIT_FACTS } from './facts/fits';
import type { FitFact } from './facts/shapes';
import { type Source, sourceOf } from './facts/sources';
import { lazy } from './lazy';
import { brandKey, modelKey, modelStem } from './model-keys';
import { plainKey } from './phrases';

export interface CatalogPart extends Pick<
  FitFact,
  | 'maker'
  | 'partNumber'
  | 'type'
  | 'slot'
  | 'detail'
  | 'size'
  | 'productLine'
  | 'note'
> {
  /** The numbers that it supersedes. */
  replaces: string[];
  source: Source;
}

export interface Fit extends CatalogPart {
  /** exact: the source lists this model. likely: it lists another revision, or the pairing is unconfirmed. */
  fit: 'exact' | 'likely';
  listedModel: string;
}

function toPart(fact: FitFact): CatalogPart {
  const { maker, partNumber, type, slot, detail, size, productLine, note } =
    fact;
  return {
    maker,
    partNumber,
    type,
    slot,
    detail,
    size,
    productLine,
    note,
    replaces: fact.replaces?.split(' ') ?? [],
    source: sourceOf(fact.source),
  };
}

interface Listing {
  fact: FitFact;
  model: string;
}

const listingsByStem = lazy(() => {
  const index = new Map<string, Listing[]>();
  for (const fact of FIT_FACTS) {
    for (const model of fact.models?.split(' ') ?? []) {
      const stem = modelStem(model);
      const listings = index.get(stem) ?? [];
      listings.push({ fact, model });
      index.set(stem, listings);
    }
  }
  return index;
});

/** Kenmore's own numbering, whoever made the unit. */
const KENMORE_MODEL = /^\d{8}/;

const makerKey = (brand: string): string =>
  brandKey(findBrand(brand)?.maker ?? brand);

function isSoldFor({ fact, model }: Listing, brand: string): boolean {
  return (
    makerKey(fact.maker) === makerKey(brand) ||
    [
      ...(fact.soldFor?.split(', ') ?? []),
      ...(KENMORE_MODEL.test(model) ? ['Kenmore'] : []),
    ].some(name => brandKey(name) === brandKey(brand))
  );
}

/** The catalogue's parts for a unit, exact fits first. A slot can have several, such as two doors' gaskets. */
export function findFits({ brand, model, type }: ModelQuery): Fit[] {
  const wantedModel = modelKey(model);
  if (!brand || !brandKey(brand) || !wantedModel) return [];
  const types = typeLineage(type);
  const listings = listingsByStem().get(modelStem(model)) ?? [];
  // A part names only its main brands. If one of a maker's parts is for this unit, the model is that maker's.
  const makers = new Set(
    listings
      .filter(listing => isSoldFor(listing, brand))
      .map(({ fact }) => fact.maker),
  );

  const fits = new Map<FitFact, Fit>();
  for (const { fact, model: listedModel } of listings) {
    if (types.length > 0 && !types.includes(fact.type)) continue;
    if (!makers.has(fact.maker) || fits.get(fact)?.fit === 'exact') continue;
    const isExact = !fact.unconfirmed && modelKey(listedModel) === wantedModel;
    fits.set(fact, {
      ...toPart(fact),
      fit: isExact ? 'exact' : 'likely',
      listedModel,
    });
  }
  return [...fits.values()].sort(
    (a, b) => Number(b.fit === 'exact') - Number(a.fit === 'exact'),
  );
}

/** The part that has this number, or that supersedes it. */
export function findPart(partNumber: string): CatalogPart | undefined {
  const isWanted = (number: string): boolean =>
    plainKey(number) === plainKey(partNumber);
  const fact =
    FIT_FACTS.find(part => isWanted(part.partNumber)) ??
    FIT_FACTS.find(part => part.replaces?.split(' ').some(isWanted));
  return fact && toPart(fact);
}
