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

const listingsByStem = lazy(() => {
  const index = new Map<string, { fact: FitFact; model: string }[]>();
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

function isSoldFor(fact: FitFact, brand: string): boolean {
  return [fact.maker, ...(fact.soldFor?.split(', ') ?? [])].some(
    name => brandKey(name) === brand,
  );
}

/** The catalogue's parts for a unit, exact fits first. A slot can have several, such as two doors' gaskets. */
export function findFits({ brand, model, type }: ModelQuery): Fit[] {
  const [wantedBrand, wantedModel] = [brandKey(brand), modelKey(model)];
  if (!wantedBrand || !wantedModel) return [];
  const types = typeLineage(type);

  const fits = new Map<FitFact, Fit>();
  for (const { fact, model: listedModel } of listingsByStem().get(
    modelStem(model),
  ) ?? []) {
    if (types.length > 0 && !types.includes(fact.type)) continue;
    if (!isSoldFor(fact, wantedBrand) || fits.get(fact)?.fit === 'exact')
      continue;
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
