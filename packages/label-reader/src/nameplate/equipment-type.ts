import type { HomeModule } from '@home-equipment/data/modules';
import {
  EQUIPMENT_TYPES,
  type EquipmentType,
  findBrand,
  findModelFamilies,
  findTypesInPlateText,
  plainKey,
  typeLineage,
} from '@home-equipment/equipment-catalog';

import type { TextLine } from '../ocr/read-text';

import { bestOf, type Finding, NOT_FOUND, perLine } from './plate-line';

interface Clue {
  type: EquipmentType;
  weight: number;
  line?: TextLine;
}

/** A heading names the equipment; a sentence may name anything. */
const cluesOn = perLine((line): Clue[] => {
  return findTypesInPlateText(line.text).map(({ type, keyword }) => {
    const { length } = plainKey(keyword);
    const share = length / plainKey(line.text).length;
    const hasFigures = /\d/.test(line.text);
    return {
      type,
      line,
      weight: Math.min(
        0.9,
        (0.2 + length / 40 + share / 2.5) *
          (hasFigures ? 0.6 : 1) *
          (length <= 6 && share < 0.3 ? 0.7 : 1),
      ),
    };
  });
});

const isKin = (a: EquipmentType, b: EquipmentType) =>
  typeLineage(a).includes(b.id) || typeLineage(b).includes(a.id);

/** Narrows a type that comes in both kinds by the ratings on its plate. */
function byFuel(type: EquipmentType, lines: TextLine[]): EquipmentType {
  const text = lines.map(line => line.text).join('\n');
  const burnsGas = /NATURAL|PROPANE|MANIFOLD|\bGAS\b/.test(text);
  const hasElements =
    /ELEMENT|UPPER|KILOWATT|\d ?KW\b|(?<!GENERAL ?)ELECTRIC\b/.test(text);
  const id = `${burnsGas ? 'gas' : 'electric'}-${type.id}`;
  const variant = EQUIPMENT_TYPES.find(
    other => other.id === id && other.variantOf === type.id,
  );
  return burnsGas !== hasElements && variant ? variant : type;
}

export function readEquipmentType(
  lines: TextLine[],
  brandName: string | null,
  model: string | null,
): { systemType: Finding; module: Finding<HomeModule> } {
  const brand = findBrand(brandName);
  const families = findModelFamilies(model ?? '');
  const ownFamily = families.find(({ brands }) =>
    brands.includes(brand?.name ?? ''),
  );
  const family = ownFamily ?? families[0];
  const clues: Clue[] = [
    ...lines.flatMap(cluesOn),
    ...(family ? [{ type: family.type, weight: ownFamily ? 0.88 : 0.35 }] : []),
  ].map(clue =>
    brand && !brand.modules.includes(clue.type.module)
      ? { ...clue, weight: clue.weight / 2 }
      : clue,
  );
  const scoreOf = ({ type, weight }: Clue) => {
    const [first = 0, second = 0] = clues
      .filter(clue => isKin(clue.type, type))
      .map(clue => clue.weight)
      .sort((a, b) => b - a);
    // Between a type and its variant, the variant wins if its own clue is fair.
    return (
      1 -
      (1 - first) * (1 - second / 2) +
      (weight > 0.4 ? typeLineage(type).length / 100 : 0)
    );
  };
  const best = bestOf(clues, scoreOf);
  if (!best || scoreOf(best) < 0.4) {
    const [module, ...others] = brand?.modules ?? [];
    return {
      systemType: NOT_FOUND,
      module: module
        ? {
            value: module,
            confidence: others.length > 0 ? 0.5 : 0.8,
            alternatives: others,
          }
        : NOT_FOUND,
    };
  }
  const type = byFuel(best.type, lines);
  const confidence = Math.min(0.99, scoreOf(best));
  const others = clues.filter(
    ({ type, weight }) => weight >= 0.4 && !isKin(type, best.type),
  );
  return {
    systemType: {
      value: type.name,
      confidence,
      alternatives: [...new Set(others.map(({ type }) => type.name))].slice(
        0,
        2,
      ),
      patch: best.line?.patch,
    },
    module: {
      value: best.type.module,
      confidence:
        brand?.modules[0] === best.type.module
          ? Math.max(0.8, confidence)
          : confidence,
    },
  };
}
