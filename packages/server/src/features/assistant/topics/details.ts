import { formatDate } from '@home-equipment/data/dates';
import {
  AGE_SOURCE_NAMES,
  ageOf,
  formatAge,
} from '@home-equipment/data/rules/age';
import { decodeCapacity } from '@home-equipment/equipment-catalog';

import { about, type Topic } from '../reply';
import { typeOf } from '../subject';

export const age: Topic = ({ text, assets, home }) => {
  const direction = /newest|youngest/.test(text) ? 1 : -1;
  return assets
    .map(asset => ({ asset, known: ageOf(asset, home.today) }))
    .sort(
      (a, b) =>
        Number(!a.known) - Number(!b.known) ||
        direction * ((a.known?.months ?? 0) - (b.known?.months ?? 0)),
    )
    .map(({ asset, known }) => {
      if (!known)
        return about(
          asset,
          'its age is not known. Add a manufacture or install date.',
        );
      const installed =
        asset.mfgDate && asset.installDate
          ? ` Installed ${formatDate(asset.installDate)}.`
          : '';
      return about(
        asset,
        `${formatAge(known)}, going by ${AGE_SOURCE_NAMES[known.source]} (${formatDate(known.since)}).${installed}`,
      );
    });
};

export const size: Topic = ({ assets }) =>
  assets.map(asset => {
    if (asset.capacity) return about(asset, `${asset.capacity}.`);
    const coded = decodeCapacity({
      brand: asset.brand,
      model: asset.model,
      type: typeOf(asset),
    });
    return about(
      asset,
      coded
        ? `${coded.text}, going by its model number.`
        : 'its capacity is not known.',
    );
  });

export const warranty: Topic = ({ assets, home }) =>
  [...assets]
    .sort((a, b) => Number(!a.warrantyEndDate) - Number(!b.warrantyEndDate))
    .map(asset => {
      const end = asset.warrantyEndDate;
      if (!end) return about(asset, 'no warranty end date is recorded.');
      return about(
        asset,
        `${end < home.today ? 'the warranty ended on' : 'under warranty until'} ${formatDate(end)}.`,
      );
    });

export const identity: Topic = ({ assets }) =>
  assets.map(asset =>
    about(
      asset,
      `${asset.brand}, model ${asset.model}, ${asset.serial ? `serial ${asset.serial}` : 'no serial recorded'}.`,
    ),
  );

export const place: Topic = ({ assets }) =>
  assets.map(asset =>
    about(
      asset,
      asset.place
        ? `its place is recorded as ${asset.place}.`
        : 'no place is recorded.',
    ),
  );

export const recalls: Topic = async ({ assets, home }) => {
  const matches = await home.list('recall');
  const found = assets.flatMap(asset =>
    matches
      .filter(({ assetId }) => assetId === asset.id)
      .map(recall =>
        about(
          asset,
          `may be affected by recall ${recall.recallNumber}, "${recall.title}". ${recall.remedy}`,
        ),
      ),
  );
  return found.length
    ? found
    : [
        {
          text: 'No recall match is on record. That is no guarantee, so check cpsc.gov/Recalls too.',
        },
      ];
};
