import type { Asset } from '@home-equipment/data/entities/asset';
import type { PartFields } from '@home-equipment/data/entities/part';
import {
  type BlueprintPart,
  FIT_LABELS,
  isIdentified,
} from '@home-equipment/data/rules/blueprint';

import { about, type Finding, type Question, type Topic } from '../reply';
import { askedIn } from '../subject';
import { closest } from '../words';

export interface UnitPart {
  asset: Asset;
  part: BlueprintPart;
}

export async function partsOf({ assets, home }: Question): Promise<UnitPart[]> {
  const blueprints = await Promise.all(assets.map(home.blueprintOf));
  return assets.flatMap((asset, index) => {
    const all = blueprints[index] ?? [];
    const known = new Set(
      all.filter(isIdentified).map(part => part.description.toLowerCase()),
    );
    return all
      .filter(
        part =>
          isIdentified(part) || !known.has(part.description.toLowerCase()),
      )
      .map(part => ({ asset, part }));
  });
}

export function describePart({ asset, part }: UnitPart): Finding {
  const { description, maker, partNumber, size, fit, template } = part;
  if (!isIdentified(part)) {
    const where = template?.whereToFind
      ? ` Where to look: ${template.whereToFind}`
      : '';
    return about(asset, `${description}, part number not known.${where}`);
  }
  const known = [partNumber && `${maker} ${partNumber}`.trim(), size]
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

const wordsFor = ({ description, slot, partNumber }: PartFields): string =>
  `${description} ${slot ?? ''} ${partNumber}`;

/** The parts that a question names by their last word or number: "filter", where "air" alone would not. */
export async function namedParts(question: Question): Promise<string[]> {
  const { assets, home } = question;
  const ids = new Set(assets.map(({ id }) => id));
  // Units of one type have the same kinds of part, and a blueprint is slow to make.
  const oneOfEachType = new Map(assets.map(one => [one.systemType, one]));
  const blueprints = await Promise.all(
    [...oneOfEachType.values()].map(home.blueprintOf),
  );
  const stored = (await home.list('part')).filter(part =>
    ids.has(part.assetId),
  );
  const asked = askedIn(question);
  const named = closest(
    asked,
    [...stored, ...blueprints.flat()],
    part => `${part.description.split(' ').at(-1)} ${part.partNumber}`,
  );
  return closest(asked, named, wordsFor).map(part =>
    part.description.toLowerCase(),
  );
}

export const parts: Topic = async question => {
  const all = await partsOf(question);
  const named = closest(askedIn(question), all, ({ part }) => wordsFor(part));
  const wantsFilter = /filter|cartridge/.test(question.text);
  const found = named.length
    ? named
    : all.filter(({ part }) => !wantsFilter || part.kind === 'filter');
  if (!found.length)
    return [
      {
        text: "I don't know any parts for that. Add them on the asset's Blueprint tab.",
      },
    ];
  return found
    .sort((a, b) => Number(isIdentified(b.part)) - Number(isIdentified(a.part)))
    .map(describePart);
};
