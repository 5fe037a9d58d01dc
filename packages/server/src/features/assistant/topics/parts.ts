import type { Asset } from '@home-equipment/data/entities/asset';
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

/** The parts that a question names. */
export async function namedParts(question: Question): Promise<UnitPart[]> {
  return closest(
    askedIn(question),
    await partsOf(question),
    ({ part }) => `${part.description} ${part.slot ?? ''} ${part.partNumber}`,
  );
}

/** The part that it names outright, by its last word: "filter", where "air" alone would not. */
export function partNamedIn(
  question: Question,
  candidates: UnitPart[],
): string | undefined {
  const lastWord = ({ part }: UnitPart): string =>
    part.description.split(' ').at(-1) ?? '';
  const [named] = closest(askedIn(question), candidates, lastWord);
  return named?.part.description.toLowerCase();
}

export const parts: Topic = async question => {
  const named = await namedParts(question);
  const wantsFilter = /filter|cartridge/.test(question.text);
  const found = named.length
    ? named
    : (await partsOf(question)).filter(
        ({ part }) => !wantsFilter || part.kind === 'filter',
      );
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
