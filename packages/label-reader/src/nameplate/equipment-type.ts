import type { HomeModule } from '@home-equipment/data/modules';
import { plainCode } from '@home-equipment/data/words';
import {
  EQUIPMENT_TYPES,
  type EquipmentType,
  findBrand,
  findTypesInPlateText,
  typeLineage,
} from '@home-equipment/equipment-catalog';

import type { TextLine } from '../ocr/read-text';

import { either, MAX_ALTERNATIVES } from './evidence';
import { recogniseModel } from './known-model';
import { bestOf, type Finding, NOT_FOUND, perLine } from './plate-line';

interface Clue {
  type: EquipmentType;
  weight: number;
  line?: TextLine;
}

/** A keyword proves more the longer it is, and the more of its line it fills. */
const KEYWORD = { base: 0.2, perLetter: 0.025, perShare: 0.4, most: 0.9 };
/** A keyword this short, filling less of its line than this, may be part of something else. */
const SLIGHT = { letters: 6, share: 0.3 };
/** Factors for what speaks against a clue. */
const DOUBT = {
  amongFigures: 0.6,
  slight: 0.7,
  notBrandsLine: 0.5,
  repeat: 0.5,
};
const BY_MODEL = { ofThisBrand: 0.88, ofAnother: 0.35 };
const MODULE_BY_BRAND = { itsOnlyLine: 0.8, itsMainLine: 0.5 };
const FAIR = 0.4;
/** Between a type and its variant, the variant wins if its own clue is fair. */
const PER_VARIANT = 0.01;

/** A heading names the equipment; a sentence may name anything. */
const cluesOn = perLine((line): Clue[] => {
  return findTypesInPlateText(line.text).map(({ type, keyword }) => {
    const { length } = plainCode(keyword);
    const share = length / plainCode(line.text).length;
    const hasFigures = /\d/.test(line.text);
    return {
      type,
      line,
      weight: Math.min(
        KEYWORD.most,
        (KEYWORD.base + length * KEYWORD.perLetter + share * KEYWORD.perShare) *
          (hasFigures ? DOUBT.amongFigures : 1) *
          (length <= SLIGHT.letters && share < SLIGHT.share ? DOUBT.slight : 1),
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
  const families = recogniseModel(model ?? '');
  const ownFamily = families.find(({ brands }) =>
    brands.includes(brand?.name ?? ''),
  );
  const family = ownFamily ?? families[0];
  const clues: Clue[] = [
    ...lines.flatMap(cluesOn),
    ...(family?.type
      ? [
          {
            type: family.type,
            weight: ownFamily ? BY_MODEL.ofThisBrand : BY_MODEL.ofAnother,
          },
        ]
      : []),
  ].map(clue =>
    brand && !brand.modules.includes(clue.type.module)
      ? { ...clue, weight: clue.weight * DOUBT.notBrandsLine }
      : clue,
  );
  const scoreOf = ({ type, weight }: Clue) => {
    const [first = 0, second = 0] = clues
      .filter(clue => isKin(clue.type, type))
      .map(clue => clue.weight)
      .sort((a, b) => b - a);
    return (
      either(first, second * DOUBT.repeat) +
      (weight > FAIR ? typeLineage(type).length * PER_VARIANT : 0)
    );
  };
  const best = bestOf(clues, scoreOf);
  if (!best || scoreOf(best) < FAIR) {
    const [module, ...others] = brand?.modules ?? [];
    return {
      systemType: NOT_FOUND,
      module: module
        ? {
            value: module,
            confidence:
              MODULE_BY_BRAND[
                others.length > 0 ? 'itsMainLine' : 'itsOnlyLine'
              ],
            alternatives: others,
          }
        : NOT_FOUND,
    };
  }
  const type = byFuel(best.type, lines);
  const confidence = scoreOf(best);
  const others = clues.filter(
    ({ type, weight }) => weight >= FAIR && !isKin(type, best.type),
  );
  return {
    systemType: {
      value: type.name,
      confidence,
      alternatives: [...new Set(others.map(({ type }) => type.name))].slice(
        0,
        MAX_ALTERNATIVES,
      ),
      patch: best.line?.patch,
    },
    module: {
      value: best.type.module,
      confidence:
        brand?.modules[0] === best.type.module
          ? Math.max(MODULE_BY_BRAND.itsOnlyLine, confidence)
          : confidence,
    },
  };
}
