import { UNKNOWN } from '@home-equipment/data/entities/asset';

import { brandKeysIn, brandKeysOf, lowerCaseNamesIn } from './brand-names';
import { ModelIndex } from './model-pattern';
import type { RecallNotice } from './notice';

export interface Unit {
  brand: string;
  model: string;
}

/** The recalls that may affect a unit, newest first. Serial numbers are not compared. */
export type RecallMatcher = (unit: Unit) => RecallNotice[];

// What people put before a model: "Ultra 105", "Model: JB256", or Kenmore's maker code "796.".
const LEAD_IN = /^(?:[A-Za-z]{4,}[:#]?\s+#?|[A-Z][a-z]{3,}-|\d{3}\.)/;

const isUnknown = (text: string): boolean =>
  text.trim().toLowerCase() === UNKNOWN.toLowerCase();

function remember<Key, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return key => {
    const value = known.get(key) ?? compute(key);
    known.set(key, value);
    return value;
  };
}

/** Indexes the notices once; keep the result for as long as they do not change. */
export function createRecallMatcher(
  notices: Iterable<RecallNotice>,
): RecallMatcher {
  const index = new ModelIndex<RecallNotice>();
  for (const notice of new Map(
    [...notices].map(notice => [notice.number, notice]),
  ).values()) {
    for (const pattern of notice.models) index.add(pattern, notice);
  }
  const brandsIn = remember((notice: RecallNotice) =>
    brandKeysIn([...notice.names, ...lowerCaseNamesIn(notice.title)]),
  );
  const namesOf = remember(brandKeysOf);

  return ({ brand, model }) => {
    if (isUnknown(brand) || isUnknown(model)) return [];
    const spellings = [model, model.trim().replace(LEAD_IN, '')];
    return [...new Set(spellings.flatMap(spelling => index.find(spelling)))]
      .filter(notice => namesOf(brand).some(key => brandsIn(notice).has(key)))
      .sort((a, b) => b.date.localeCompare(a.date));
  };
}
