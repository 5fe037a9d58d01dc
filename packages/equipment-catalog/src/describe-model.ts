import { uniq } from 'es-toolkit';

import type { HomeModule } from '@home-equipment/data/modules';

import { findBrand } from './brands';
import { decodeCapacity, type ModelQuery } from './capacity';
import {
  type EquipmentType,
  findEquipmentType,
  typeLineage,
} from './equipment-types';
import { type Source, sourceOf } from './facts/sources';
import { findListedModels, fixedLength } from './listed-models';
import { findModelFamilies } from './model-families';
import { brandKey, modelKey } from './model-keys';

/** Each value is there only where it is known and every match agrees on it. */
export interface ModelDescription {
  brand?: string;
  /** Every brand that sells this model: several, where sister brands share it. */
  brands: string[];
  type?: EquipmentType;
  module?: HomeModule;
  /** As an asset stores it: "3 tons", "26.2 cu ft". */
  capacity?: string;
  /** The year in which it came on the market. No list says when a model ended. */
  since?: number;
  /** listed: a public list has the model. family: it only follows a maker's numbering. */
  basis?: 'listed' | 'family';
  source?: Source;
}

interface Match {
  brand: string;
  typeId: string;
  fixed: number;
  capacity?: string;
  since?: number;
  source: Source;
}

/** With no brand to go by, a shorter match, or one of digits alone, could be any maker's. Kenmore's "106." is its own. */
export const TELLING_LENGTH = 6;

const sole = <Value>(values: (Value | undefined)[]): Value | undefined => {
  const [first, ...others] = uniq(values.filter(value => value !== undefined));
  return others.length === 0 ? first : undefined;
};

/** The closest matches that can be of this brand: its own, or else its sister brands'. */
function closest(matches: Match[], { brand, model }: ModelQuery): Match[] {
  const given = findBrand(brand);
  const own = matches.filter(match => match.brand === given?.name);
  const possible = brandKey(brand)
    ? matches.filter(match => findBrand(match.brand)?.maker === given?.maker)
    : matches.filter(
        ({ fixed }) => fixed >= TELLING_LENGTH && /[A-Z]|^\d{3}\./i.test(model),
      );
  const kept = own.length > 0 ? own : possible;
  return kept.filter(({ fixed }) => fixed === kept[0]!.fixed);
}

/** What a model number alone tells. A brand or type that is given rules out the matches that contradict it. */
export function describeModel(query: ModelQuery): ModelDescription {
  const model = modelKey(query.model);
  const givenTypes = typeLineage(query.type);
  const isOfType = ({ typeId }: Match) =>
    givenTypes.length === 0 ||
    givenTypes.includes(typeId) ||
    typeLineage(typeId).includes(givenTypes[0]!);
  const listed = closest(
    findListedModels(model)
      .map(row => ({
        ...row,
        fixed: fixedLength(row.pattern),
        source: sourceOf(row.source),
      }))
      .filter(isOfType),
    query,
  );
  const family = closest(
    findModelFamilies(model)
      .flatMap(({ brands, type, matchedLength: fixed, source }) =>
        brands.map(brand => ({ brand, typeId: type.id, fixed, source })),
      )
      .filter(isOfType),
    query,
  );
  const matches: Match[] = listed.length > 0 ? listed : family;
  const brands = uniq(matches.map(match => match.brand));
  const type = findEquipmentType(sole(matches.map(match => match.typeId)));
  const years = matches.flatMap(match => match.since ?? []);
  const sizedAs = query.type || type;
  const coded = sizedAs
    ? decodeCapacity({
        brand: brandKey(query.brand) ? query.brand : brands[0],
        model: query.model,
        type: sizedAs,
      })
    : undefined;
  return {
    brand: brandKey(query.brand)
      ? brands.find(name => brandKey(name) === brandKey(query.brand))
      : sole(brands),
    brands,
    type,
    module: type?.module,
    capacity: sole(matches.map(match => match.capacity)) ?? coded?.text,
    since: years.length > 0 ? Math.min(...years) : undefined,
    basis: matches[0] && (listed.length > 0 ? 'listed' : 'family'),
    source: matches[0]?.source,
  };
}
