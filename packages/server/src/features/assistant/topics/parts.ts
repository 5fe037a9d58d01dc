import { uniqBy } from 'es-toolkit';

import type { Asset } from '@home-equipment/data/entities/asset';
import {
  type BlueprintPart,
  FIT_LABELS,
  isIdentified,
  numbersOf,
} from '@home-equipment/data/rules/blueprint';

import { stemsOf } from '../language/words';
import {
  about,
  type Finding,
  listed,
  type Question,
  type Topic,
} from '../reply';

import { bestOf, partScore } from './matching';

interface UnitPart {
  asset: Asset;
  part: BlueprintPart;
}

/** A blueprint is slow to make, and a longer answer would not be read. */
const MOST_UNITS = 40;

export function describePart({ asset, part }: UnitPart): Finding {
  const { description, maker, partNumber, size, fit, template, alternatives } =
    part;
  if (!isIdentified(part)) {
    const choice = alternatives
      .map(one => one.boxName ?? one.partNumber)
      .join(', ');
    const where = template?.whereToFind
      ? ` Where to look: ${template.whereToFind}`
      : '';
    return about(
      asset,
      `${description}, part number not known.${choice && ` ${FIT_LABELS.range}: ${choice}.`}${where}`,
    );
  }
  const boxName = part.listing?.boxName;
  const known = [
    partNumber && `${maker} ${partNumber}`.trim(),
    boxName && `sold as ${boxName}`,
    size,
  ]
    .filter(Boolean)
    .join(', ');
  return about(
    asset,
    `${description}, ${known}.${fit ? ` ${FIT_LABELS[fit]}.` : ''}`,
    {
      part: { description, maker, partNumber, size },
    },
  );
}

/** What a code or a symptom points to: each part that can be bought, and the others by name. */
export async function partsInSlots(
  { home }: Question,
  asset: Asset,
  slots: string[],
): Promise<Finding[]> {
  if (!slots.length) return [];
  const all = await home.partsOf([asset]);
  const found = slots.flatMap(slot =>
    all.filter(({ part }) => part.slot === slot),
  );
  if (!found.length) return [];
  const names = [
    ...new Set(found.map(({ part }) => part.description.toLowerCase())),
  ];
  return [
    about(asset, `It points to: ${names.join(', ')}.`),
    ...found.filter(({ part }) => isIdentified(part)).map(describePart),
  ];
}

export const parts: Topic = async ({
  assets,
  namesAssets,
  part: wanted,
  home,
}) => {
  const all = uniqBy(
    (await home.partsOf(assets.slice(0, MOST_UNITS))).sort(
      (a, b) => Number(isIdentified(b.part)) - Number(isIdentified(a.part)),
    ),
    ({ asset, part }) =>
      `${asset.id} ${part.description.toLowerCase()} ${isIdentified(part) ? '' : part.id}`,
  );
  const named = wanted
    ? bestOf(all, ({ part }) =>
        partScore(
          wanted,
          stemsOf([part.description, part.kind, ...numbersOf(part)].join(' ')),
        ),
      )
    : all;
  const identified = named.filter(({ part }) => isIdentified(part));
  const shown =
    identified.length && (wanted || !namesAssets) ? identified : named;
  if (!shown.length)
    return [
      {
        text: `I don't know: no ${wanted?.said ?? 'part'} is on the blueprint for that. Add it on the asset's Blueprint tab.`,
      },
    ];
  const more =
    assets.length > MOST_UNITS
      ? [
          {
            text: `That is from ${MOST_UNITS} of ${assets.length} units. Name a place to narrow it down.`,
          },
        ]
      : [];
  return [...listed(shown, describePart), ...more];
};
