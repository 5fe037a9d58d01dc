import { typeLineage, type TypeQuery } from './equipment-types';
import type { PartKind, PartSlotFact } from './facts/shapes';
import { TEMPLATE_FACTS } from './facts/templates';

export type PartSlot = Required<PartSlotFact>;

const KIND_ORDER: PartKind[] = ['filter', 'wear', 'critical'];

/** The parts that a unit of this type usually has: filters, then wear parts, then critical ones. */
export function partTemplate(type: TypeQuery): PartSlot[] {
  return typeLineage(type)
    .reverse()
    .flatMap(id => TEMPLATE_FACTS[id] ?? [])
    .map(fact => ({ quantity: 1, boughtBySize: false, ...fact }))
    .sort((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind));
}
