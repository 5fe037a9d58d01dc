import { typeLineage, type TypeQuery } from './equipment-types';
import { toSource } from './facts/citation';
import { CHECK_TABLES } from './facts/first-checks';
import type { Symptom } from './facts/first-checks/shapes';
import type { Source } from './facts/sources';

export type { Symptom };

export interface FirstChecks {
  steps: string;
  whenToCall: string;
  /** The template's parts that the symptom points to, likeliest first. */
  slots: string[];
  source: Source;
}

/** What an owner can safely check. A type's own table comes before the checks that suit any unit. */
export function findFirstChecks(
  type: TypeQuery,
  symptom: Symptom,
): FirstChecks | undefined {
  const [check] = [...typeLineage(type), 'any']
    .flatMap(id => CHECK_TABLES.filter(({ types }) => types.includes(id)))
    .flatMap(({ checks }) => checks)
    .filter(({ symptoms }) => symptoms.includes(symptom));
  if (!check) return undefined;
  const { steps, whenToCall, slots = [], source } = check;
  return { steps, whenToCall, slots, source: toSource(source) };
}
