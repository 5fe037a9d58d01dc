// Runs what each entity declares of its writes.
import { assetEffects } from './entities/asset.effects';
import type { Effects, WriteContext } from './entities/effect-types';
import { taskEffects } from './entities/lifecycle-task.effects';
import { keepPartnerName } from './entities/partner.effects';
import { propertyEffects } from './entities/property.effects';
import { receiptEffects } from './entities/receipt.effects';
import { entryEffects } from './entities/service-entry.effects';
import type { AnyRecord, RecordOf, RecordType, TypedRecord } from './records';

const EFFECTS: { [Type in RecordType]?: Effects<RecordOf<Type>> } = {
  property: propertyEffects,
  asset: assetEffects,
  lifecycleTask: taskEffects,
  serviceEntry: entryEffects,
  receipt: receiptEffects,
  serviceRequest: { outlive: keepPartnerName },
};

export function effectsOf(type: RecordType): Effects {
  return (EFFECTS[type] ?? {}) as Effects;
}

/** Stores a new or changed record through `save`, with all that follows from it. */
export async function writeWithEffects(
  { type, record }: TypedRecord,
  before: AnyRecord | null,
  context: WriteContext,
  save: (record: AnyRecord) => void,
): Promise<void> {
  const { follow, spread } = effectsOf(type);
  const after = { ...record, ...(await follow?.(record, before, context)) };
  save(after);
  await spread?.(after, before, context);
}
