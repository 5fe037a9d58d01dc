import { groupBy, memoize, uniqBy } from 'es-toolkit';

import type { ModelQuery } from '../capacity';
import { EQUIPMENT_TYPES, typeLineage } from '../equipment-types';
import type { FitFact, PartFact } from '../facts/fits/shapes';
import { brandKey, modelKey } from '../model-keys';

import { type CatalogPart, toPart, wordsOf } from './catalog-parts';
import { findListings } from './listed-models';
import { findPatterns } from './patterns';

export { type CatalogPart, findPart } from './catalog-parts';

export interface Fit extends CatalogPart {
  /**
   * exact: the source lists this model. likely: it lists another revision or the series, or the pairing is
   * unconfirmed. range: it is one of the maker's few parts for the job.
   */
  fit: 'exact' | 'likely' | 'range';
  /** The model that the source lists, or the pattern that covers this one. */
  listedModel: string;
  /** Another part for its slot has as good a claim, so the owner has to choose. */
  isTied: boolean;
}

interface Claim {
  part: PartFact;
  fact: FitFact;
  fit: Fit['fit'];
  listedModel: string;
  /** Orders the claims on one slot. */
  strength: number;
}

// A pattern adds the characters that it fixes, which stay far below these steps.
const STRENGTHS = { exact: 300, revision: 200, series: 100, range: 0 };

function listedClaims(brand: string, model: string, types: string[]): Claim[] {
  const related = [...types, ...variantsOf(types[0])];
  return findListings(brand, model)
    .filter(
      ({ part }) =>
        types.length === 0 ||
        wordsOf(part.type).some(type => related.includes(type)),
    )
    .map(({ part, fact, model: listedModel }) => {
      const isExact =
        !fact.unconfirmed && modelKey(listedModel) === modelKey(model);
      return {
        part,
        fact,
        listedModel,
        fit: isExact ? 'exact' : 'likely',
        strength: isExact ? STRENGTHS.exact : STRENGTHS.revision,
      };
    });
}

const variantsOf = memoize((type: string | undefined): string[] =>
  EQUIPMENT_TYPES.filter(({ variantOf }) => type && variantOf === type).map(
    ({ id }) => id,
  ),
);

function patternClaims(brand: string, model: string, types: string[]): Claim[] {
  // A "Dryer" takes a gas dryer's igniter only where its model says that it is one.
  const patterns = findPatterns(brand, model, [
    ...types,
    ...variantsOf(types[0]),
  ]).filter(
    ({ part, fixed }) =>
      fixed > 0 || wordsOf(part.type).some(type => types.includes(type)),
  );
  return patterns.map(({ part, fact, kind, text, fixed }) => ({
    part,
    fact,
    listedModel: text,
    fit: kind === 'series' ? 'likely' : 'range',
    strength: STRENGTHS[kind] + fixed,
  }));
}

const partsByFact = new WeakMap<FitFact, CatalogPart>();

function partOf({ part, fact }: Claim): CatalogPart {
  const known = partsByFact.get(fact) ?? toPart(part, fact.source);
  partsByFact.set(fact, known);
  return known;
}

/** One slot's best claims, and behind any that is not certain, the narrowest range. */
function settle(claims: Claim[]): Fit[] {
  const strongest = (among: Claim[]): Claim[] => {
    const most = Math.max(...among.map(({ strength }) => strength));
    return uniqBy(
      among.filter(({ strength }) => strength === most),
      ({ part }) => part,
    );
  };
  const best = strongest(claims);
  const usual = best.filter(({ fact }) => fact.usual);
  const leaders = usual.length ? usual : best;
  const others = [
    ...claims.filter(({ strength }) => strength >= STRENGTHS.revision),
    ...(best[0]?.fit === 'exact'
      ? []
      : strongest(claims.filter(({ fit }) => fit === 'range'))),
  ];
  return uniqBy([...leaders, ...best, ...others], ({ part }) => part).map(
    claim => ({
      ...partOf(claim),
      fit: claim.fit,
      listedModel: claim.listedModel,
      isTied: leaders.length > 1 && leaders.includes(claim),
    }),
  );
}

/** The catalogue's parts for a unit, each slot's best first. A slot can have several, such as two doors' gaskets. */
export function findFits({ brand, model, type }: ModelQuery): Fit[] {
  if (!brand || !brandKey(brand)) return [];
  const stated = typeLineage(type);
  const listed = modelKey(model) ? listedClaims(brand, model, stated) : [];
  const types = stated.length
    ? stated
    : typeLineage(wordsOf(listed[0]?.part.type)[0]);
  const claims = [...listed, ...patternClaims(brand, model, types)];
  return Object.values(groupBy(claims, ({ part }) => part.slot)).flatMap(
    settle,
  );
}
