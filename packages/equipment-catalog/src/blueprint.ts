import type { Asset } from '@home-equipment/data/entities/asset';
import type { Part } from '@home-equipment/data/entities/part';
import {
  type BlueprintPart,
  type ListedFit,
  mergeBlueprint,
  partKey,
  type SlotFact,
} from '@home-equipment/data/rules/blueprint';

import { findEquipmentType } from './equipment-types';
import { findFits } from './fits';
import { partTemplate } from './part-templates';

export interface BlueprintOptions {
  /** This model's fits in the catalogue that the server's operator loaded. */
  loadedFits?: ListedFit[];
  withDismissed?: boolean;
  /** Leaves out the other slots, unless they have a stored part. */
  onlySlots?: ReadonlySet<string | null>;
}

function slotOutsideTemplate(slot: string): SlotFact {
  const words = slot.replace(/-/g, ' ');
  return {
    slot,
    kind: /\bfilter\b/.test(words) ? 'filter' : 'wear',
    name: words.charAt(0).toUpperCase() + words.slice(1),
    purpose: '',
    whereToFind: '',
    quantity: 1,
    boughtBySize: false,
  };
}

/** An asset's parts: its type's template and the catalogue's fits, under what its owner entered. */
export function blueprintOf(
  asset: Pick<Asset, 'id' | 'propertyId' | 'brand' | 'model' | 'systemType'>,
  storedParts: Part[],
  { loadedFits = [], withDismissed = false, onlySlots }: BlueprintOptions = {},
): BlueprintPart[] {
  const { brand, model, systemType } = asset;
  const builtIn = findFits({ brand, model, type: systemType });
  const fits = [...builtIn, ...loadedFits]
    .sort((a, b) => Number(b.fit === 'exact') - Number(a.fit === 'exact'))
    .filter(
      (fit, index, all) =>
        all.findIndex(
          other =>
            other.slot === fit.slot &&
            partKey(other.partNumber) === partKey(fit.partNumber),
        ) === index,
    );

  const slots = partTemplate(findEquipmentType(systemType) ?? builtIn[0]?.type);
  for (const { slot } of fits) {
    if (!slots.some(known => known.slot === slot))
      slots.push(slotOutsideTemplate(slot));
  }
  const wanted = slots.filter(
    ({ slot }) =>
      !onlySlots ||
      onlySlots.has(slot) ||
      storedParts.some(stored => stored.slot === slot),
  );
  return mergeBlueprint(asset, storedParts, { slots: wanted, fits }).filter(
    part => withDismissed || !part.dismissed,
  );
}
