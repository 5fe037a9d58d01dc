import { intersection } from 'es-toolkit';

import type { Asset } from '@home-equipment/data/entities/asset';

import { HINTS, STAND_INS } from './everyday-names';
import type { Mention, UnitNames } from './names';
import { wordsOf } from './words';

export interface Subject {
  /** Empty where the message names no unit of this home. */
  assets: Asset[];
  /** What it names that this home lacks. */
  missing?: { said: string; typeId?: string };
}

const narrowed = (assets: Asset[], to: Asset[]): Asset[] => {
  const both = intersection(assets, to);
  return both.length ? both : assets;
};

/** Among like units, those whose name or place shares most words with the message: "the furnace upstairs". */
function closestNamed(assets: Asset[], words: string[]): Asset[] {
  if (assets.length < 2 || assets.length > 50) return assets;
  const telling = words.filter(word => word.length > 3);
  const scores = assets.map(
    ({ name }) => intersection(wordsOf(name), telling).length,
  );
  const best = Math.max(...scores);
  return assets.filter((_, at) => scores[at] === best);
}

/** The units that the mentions mean. A brand or a place tells like units apart, and by itself means all that it has. */
export function subjectOf(
  mentions: Mention[],
  rest: string[],
  units: UnitNames,
): Subject {
  const groups: { assets: Asset[]; run: number }[] = [];
  const marks: { assets: Asset[]; run: number; kind: string; said: string }[] =
    [];
  let missing: Subject['missing'];
  for (const { name, said, run } of mentions) {
    if (name.kind === 'type') {
      const own = units.ofTypes(name.typeIds);
      const assets = own.length
        ? own
        : units.ofTypes(name.typeIds.flatMap(id => STAND_INS.get(id) ?? []));
      if (assets.length) groups.push({ assets, run });
      else missing ??= { said, typeId: name.typeIds[0] };
    } else if (name.kind === 'label') groups.push({ assets: name.assets, run });
    else if ('assets' in name) marks.push({ ...name, run, said });
  }
  if (groups.length) {
    const named = groups.flatMap(group =>
      closestNamed(
        marks.reduce(
          (assets, mark) => narrowed(assets, mark.assets),
          group.assets,
        ),
        rest,
      ),
    );
    const otherBrands = marks.filter(
      ({ kind, run, assets }) =>
        kind === 'brand' &&
        !groups.some(group => group.run === run) &&
        !intersection(assets, named).length,
    );
    return {
      assets: [
        ...new Set([...named, ...otherBrands.flatMap(mark => mark.assets)]),
      ],
    };
  }
  if (missing) return { assets: [], missing };

  const text = ` ${rest.join(' ')} `;
  const hinted = HINTS.filter(([phrase]) => text.includes(` ${phrase} `))
    .map(([, typeIds]) => units.ofTypes(typeIds))
    .find(assets => assets.length);
  const [first, ...others] = [
    ...(hinted ? [hinted] : []),
    ...marks.map(mark => mark.assets),
  ];
  const [place] = marks;
  if (first?.length === 0 && place)
    return { assets: [], missing: { said: `equipment in the ${place.said}` } };
  return { assets: others.reduce(narrowed, first ?? []) };
}
