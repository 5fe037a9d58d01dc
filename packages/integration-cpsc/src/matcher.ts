import { memoize } from 'es-toolkit';

import type { Recall } from '@home-equipment/data/entities/recall';
import { isUnknown } from '@home-equipment/data/rules/unknown';
import {
  findEquipmentTypes,
  typeLineage,
} from '@home-equipment/equipment-catalog/equipment-types';

import {
  brandKeysIn,
  brandKeysOf,
  lowerCaseNamesIn,
  ownKeysOf,
} from './brand-names';
import { ModelIndex } from './model-pattern';
import type { RecallNotice } from './notice';
import { isMadeAfter, type UnitDates, yearsFit } from './years';

export interface Unit extends UnitDates {
  brand: string;
  model: string;
  typeKey?: string | null;
}

/** The recalls that may affect a unit, newest first. Serial numbers are not compared. */
export type RecallMatcher = (
  unit: Unit,
) => (RecallNotice & Pick<Recall, 'matchedBy'>)[];

// What people put before a model: "Ultra 105", "Model: JB256", or Kenmore's maker code "796.".
const LEAD_IN = /^(?:[A-Za-z]{4,}[:#]?\s+#?|[A-Z][a-z]{3,}-|\d{3}\.)/;
// "Lamps Recalled Due to Risk near Furnaces" is no recall of furnaces.
const AFTER_THE_PRODUCT = /\b(?:due to|sold (?:exclusively )?at)\b.*/i;

/** Indexes the notices once; keep the result for as long as they do not change. */
export function createRecallMatcher(
  notices: Iterable<RecallNotice>,
): RecallMatcher {
  const all = [
    ...new Map([...notices].map(notice => [notice.number, notice])).values(),
  ];
  const index = new ModelIndex<RecallNotice>();
  for (const notice of all) {
    for (const pattern of notice.models) index.add(pattern, notice);
  }
  const brandsIn = memoize((notice: RecallNotice) =>
    brandKeysIn([...notice.names, ...lowerCaseNamesIn(notice.title)]),
  );
  const namesOf = memoize(brandKeysOf);

  const modelless = all
    .filter(notice => !notice.models.length)
    .map(notice => ({
      notice,
      names: notice.names.join().replaceAll(' ', ''),
    }));
  // With no model to go by, a sister brand's notice would be one warning too many.
  const productsOf = memoize((brand: string) => {
    const keys = ownKeysOf(brand);
    return modelless
      .filter(({ notice, names }) =>
        keys.some(key => names.includes(key) && brandsIn(notice).has(key)),
      )
      .map(({ notice }) => ({
        notice,
        types: findEquipmentTypes(notice.title.replace(AFTER_THE_PRODUCT, '')),
      }));
  });

  return unit => {
    const { brand, model, typeKey } = unit;
    if (isUnknown(brand) || isUnknown(model)) return [];
    const spellings = [model, model.trim().replace(LEAD_IN, '')];
    const byModel = [
      ...new Set(spellings.flatMap(spelling => index.find(spelling))),
    ].filter(
      notice =>
        namesOf(brand).some(key => brandsIn(notice).has(key)) &&
        !isMadeAfter(unit, notice.date),
    );
    const byProduct = (typeKey ? productsOf(brand) : []).filter(
      ({ notice, types }) =>
        yearsFit(unit, notice) &&
        types.some(
          ({ id }) =>
            typeLineage(typeKey).includes(id) ||
            typeLineage(id).includes(typeKey ?? ''),
        ),
    );
    return [
      ...byModel.map(notice => ({ ...notice, matchedBy: 'model' as const })),
      ...byProduct.map(({ notice }) => ({
        ...notice,
        matchedBy: 'product' as const,
      })),
    ].sort((a, b) => b.date.localeCompare(a.date));
  };
}
