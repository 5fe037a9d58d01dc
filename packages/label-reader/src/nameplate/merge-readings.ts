import {
  type NameplateReading,
  needsReview,
  type ReadField,
} from '@home-equipment/data/readings';
import { plainCode } from '@home-equipment/data/words';

import { DISPUTED, MAX_ALTERNATIVES } from './evidence';

export type FieldName = keyof NameplateReading;

const isSame = (a: string | null, b: string | null) =>
  plainCode(a ?? '') === plainCode(b ?? '');

/**
 * One field from two photos of a plate. The closer photo was taken to mend what was in doubt, so it wins unless only
 * the earlier reading was sure. Two sure readings that differ are both put in doubt.
 */
export function mergeField<Field extends ReadField>(
  earlier: Field,
  closer: Field,
): Field {
  if (!closer.value) return earlier.value ? earlier : closer;
  if (!earlier.value) return closer;
  const keepsEarlier = needsReview(closer) && !needsReview(earlier);
  const [kept, other] = keepsEarlier ? [earlier, closer] : [closer, earlier];
  if (isSame(kept.value, other.value)) return kept;
  return {
    ...kept,
    confidence: Math.min(kept.confidence, needsReview(other) ? 1 : DISPUTED),
    alternatives: [other.value!, ...(kept.alternatives ?? [])]
      .filter((text, i) => i === 0 || !isSame(text, other.value))
      .slice(0, MAX_ALTERNATIVES),
  };
}

/** The merged fields, and the names of those whose value and box are now the closer photo's. */
export function mergeReadings(
  earlier: NameplateReading,
  closer: NameplateReading,
): { fields: NameplateReading; fromThisPhoto: FieldName[] } {
  const names = Object.keys(closer) as FieldName[];
  const fields = Object.fromEntries(
    names.map(name => [name, mergeField(earlier[name], closer[name])]),
  ) as NameplateReading;
  // A date worked out from a serial follows that serial, and yields to a printed one.
  const [before, after] = [earlier.mfgDate, closer.mfgDate];
  if (before.source !== 'printed' || after.source !== 'printed') {
    const isCloser =
      after.source === 'printed' ||
      (before.source !== 'printed' &&
        isSame(fields.serial.value, closer.serial.value));
    fields.mfgDate = isCloser ? after : before;
  }
  // So does a size that was worked out from a model, and so has that model's box.
  const isCoded = ({ capacity, model }: NameplateReading) =>
    JSON.stringify(capacity.box) === JSON.stringify(model.box);
  if (isCoded(earlier) && !isSame(fields.model.value, earlier.model.value))
    fields.capacity = closer.capacity;
  return {
    fields,
    fromThisPhoto: names.filter(
      name =>
        closer[name].value !== null &&
        fields[name].value === closer[name].value &&
        fields[name].box === closer[name].box,
    ),
  };
}
