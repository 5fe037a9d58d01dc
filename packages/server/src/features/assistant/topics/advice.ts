import { memoize } from 'es-toolkit';

import { addDays } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import { ageOf, formatAge } from '@home-equipment/data/rules/age';
import { isOverdue } from '@home-equipment/data/rules/due';
import { formatLife, lifeStage } from '@home-equipment/data/rules/life';
import { typicalLife } from '@home-equipment/equipment-catalog';

import type { Home } from '../home';
import { typeOf } from '../language/names';
import {
  about,
  type Finding,
  listed,
  type Question,
  type Topic,
} from '../reply';

import { recallsOf, warranty } from './cover';
import { age, datedFrom, identity, notes, size } from './details';
import { totalSpending } from './money';
import { offerIfLinked } from './people';
import { describeTask } from './upkeep';

const VERDICTS = {
  within: 'It is still short of that, so a modest repair usually makes sense.',
  near: "It is nearing the end of that, so compare any large repair with a new unit's price.",
  past: 'Plan to replace it before paying for a large repair.',
};

function describeLife(asset: Asset, home: Home): Finding {
  const life = typicalLife(typeOf(asset));
  const known = ageOf(asset, home.today);
  const aged = `its age is ${formatAge(known).toLowerCase()}`;
  if (!life)
    return about(asset, `${aged}, and I don't know how long this type lasts.`);
  const typical = `${aged}, and this type typically lasts ${formatLife(life).toLowerCase()}.`;
  return about(
    asset,
    known ? `${typical} ${VERDICTS[lifeStage(known, life)]}` : typical,
  );
}

/** The units whose age and typical life are known, with the soonest to wear out first. */
function byLifeLeft({ assets }: Question): Asset[] {
  const lifeOf = memoize((typeKey: string | null) => typicalLife(typeKey));
  return assets
    .flatMap(asset => {
      const [life, since] = [lifeOf(asset.typeKey), datedFrom(asset)];
      return life && since
        ? {
            asset,
            end:
              parseInt(since) +
              Number(since.slice(5, 7)) / 12 +
              (life.minYears + life.maxYears) / 2,
          }
        : [];
    })
    .sort((a, b) => a.end - b.end)
    .map(({ asset }) => asset);
}

export const outlook: Topic = async question => {
  const { assets, namesAssets, home } = question;
  const [only, other] = assets;
  if (!only || other) {
    const units =
      namesAssets && assets.length < 4
        ? assets
        : byLifeLeft(question).slice(0, 5);
    return [
      ...(units === assets
        ? []
        : [{ text: 'The nearest to the end of a typical life:' }]),
      ...units.map(asset => describeLife(asset, home)),
      ...(await recallsOf({ ...question, assets: units })),
    ];
  }
  const toDate = {
    ...question,
    text: '',
    periods: undefined,
    partners: undefined,
    part: undefined,
    namesAssets: true,
  };
  return [
    describeLife(only, home),
    ...(await recallsOf(question)),
    ...(await warranty(toDate)),
    ...(await totalSpending(toDate)),
    ...offerIfLinked(home, only, 'replacement'),
  ];
};

export const attention: Topic = async question => {
  const { home, assets } = question;
  const soon = addDays(home.today, 60);
  const late = (await home.standings(assets)).filter(one =>
    isOverdue(one, home.today),
  );
  const ending = assets
    .filter(
      ({ warrantyEndDate: end }) => end && end >= home.today && end <= soon,
    )
    .slice(0, 3);
  const worn = byLifeLeft(question)
    .slice(0, 3)
    .filter(asset => {
      const [known, life] = [
        ageOf(asset, home.today),
        typicalLife(asset.typeKey),
      ];
      return (
        question.namesAssets ||
        (known && life && lifeStage(known, life) !== 'within')
      );
    });
  const found = [
    ...(await recallsOf(question)),
    ...listed(late, one => describeTask(one, home.today), 5),
    ...(await warranty({ ...question, assets: ending, namesAssets: true })),
    ...worn.map(asset => describeLife(asset, home)),
  ];
  return found.length
    ? found
    : [
        {
          text: 'No recall, overdue task, ending warranty or worn-out unit is on record.',
        },
      ];
};

export const summary: Topic = async question => {
  if (question.assets.length > 3) return identity(question);
  const topics: Topic[] = [identity, age, size, warranty, recallsOf, notes];
  const each = question.assets.flatMap(asset => [
    ...topics.map(topic => topic({ ...question, assets: [asset] })),
    offerIfLinked(question.home, asset, 'service'),
  ]);
  return (await Promise.all(each)).flat();
};
