import { uniqBy } from 'es-toolkit';

import type { Asset } from '@home-equipment/data/entities/asset';
import type { Part } from '@home-equipment/data/entities/part';
import {
  type BlueprintPart,
  type ListedFit,
  mergeBlueprint,
  type SlotFact,
} from '@home-equipment/data/rules/blueprint';
import { plainCode } from '@home-equipment/data/words';

import { findEquipmentType } from './equipment-types';
import { findFits } from './fits';
import { partTemplate } from './part-templates';

interface BlueprintOptions {
  /** This model's fits in the catalogue that the server's operator loaded. */
  loadedFits?: ListedFit[];
  withDismissed?: boolean;
  /** Leaves out the template's other slots; null leaves out all. */
  onlySlot?: string | null;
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

const FIT_ORDER: ListedFit['fit'][] = ['exact', 'likely', 'range'];

/** What an operator listed for a model outranks the built-in fits of the same grade. */
function bestFirst(builtIn: ListedFit[], loaded: ListedFit[]): ListedFit[] {
  if (loaded.length === 0) return builtIn;
  const isTied = (fit: ListedFit): boolean =>
    loaded.some(
      other =>
        other.slot === fit.slot &&
        other.fit === fit.fit &&
        plainCode(other.partNumber) !== plainCode(fit.partNumber),
    );
  return uniqBy(
    [...loaded.map(fit => ({ ...fit, isTied: isTied(fit) })), ...builtIn].sort(
      (a, b) => FIT_ORDER.indexOf(a.fit) - FIT_ORDER.indexOf(b.fit),
    ),
    fit => `${fit.slot} ${plainCode(fit.partNumber)}`,
  );
}

/** An asset's parts: its type's template and the catalogue's fits, under what its owner entered. */
export function blueprintOf(
  asset: Pick<Asset, 'id' | 'propertyId' | 'brand' | 'model' | 'typeKey'>,
  storedParts: Part[],
  { loadedFits = [], withDismissed = false, onlySlot }: BlueprintOptions = {},
): BlueprintPart[] {
  const { brand, model, typeKey } = asset;
  const builtIn = findFits({ brand, model, type: typeKey });
  const fits = bestFirst(builtIn, loadedFits);

  const slots = partTemplate(findEquipmentType(typeKey) ?? builtIn[0]?.type);
  for (const { slot } of fits) {
    if (slots.some(known => known.slot === slot)) continue;
    const variant = builtIn.find(fit => fit.slot === slot)?.type;
    slots.push(
      partTemplate(variant).find(known => known.slot === slot) ??
        slotOutsideTemplate(slot),
    );
  }
  const wanted = slots.filter(
    ({ slot }) => onlySlot === undefined || slot === onlySlot,
  );
  return mergeBlueprint(asset, storedParts, { slots: wanted, fits }).filter(
    part => withDismissed || !part.dismissed,
  );
}
