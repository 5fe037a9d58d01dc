import { partition, sortBy } from 'es-toolkit';

import { formatDate } from '@home-equipment/data/dates';
import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';
import { HOME_MODULES, MODULE_NAMES } from '@home-equipment/data/modules';
import { ageOf, formatAge } from '@home-equipment/data/rules/age';
import { sortByPlace } from '@home-equipment/data/rules/places';

import type { Report } from '../../printer';
import type { Services } from '../../services';

import {
  addAssetRecord,
  addCosts,
  addReceiptPages,
  noteLeftOut,
  PLATE_HEIGHT,
  subtitleOf,
} from './asset-record';
import { byAsset, type Holdings } from './load';

const NAMING = [
  { title: 'Module', width: 3 },
  { title: 'Asset', width: 5 },
  { title: 'Model', width: 5 },
];

function namingCells(asset: Asset): string[] {
  return [
    MODULE_NAMES[asset.module],
    `${assetTitle(asset)}\n${asset.place}`.trim(),
    asset.model,
  ];
}

export async function addPassport(
  report: Report,
  services: Services,
  all: Holdings,
): Promise<void> {
  const inOrder = sortBy(
    sortByPlace(all.assets, asset => ({
      place: asset.place,
      title: assetTitle(asset),
    })),
    [asset => HOME_MODULES.indexOf(asset.module)],
  );
  const [retired, inUse] = partition(inOrder, asset => !!asset.retiredOn);
  const heldBy = byAsset(all);
  report.title('Home passport', subtitleOf(all));
  noteLeftOut(report, all);
  report.heading('Equipment');
  if (!inUse.length) report.note('No equipment is in use.');
  else {
    await report.table(
      [
        ...NAMING,
        { title: 'Age', width: 4 },
        { title: 'Last service', width: 3.5 },
      ],
      inUse.map(asset => {
        const [latest] = heldBy(asset.id).entries;
        return [
          ...namingCells(asset),
          formatAge(ageOf(asset, all.today)),
          latest ? formatDate(latest.date) : '',
        ];
      }),
    );
  }
  if (retired.length) {
    report.heading('Past equipment');
    await report.table(
      [...NAMING, { title: 'Retired', width: 7.5 }],
      retired.map(asset => [
        ...namingCells(asset),
        formatDate(asset.retiredOn ?? ''),
      ]),
    );
  }
  await addCosts(report, all);

  for (const asset of [...inUse, ...retired]) {
    report.newSection(asset.nameplatePhotoId ? PLATE_HEIGHT : undefined);
    await addAssetRecord(report, services, asset, heldBy(asset.id));
    await report.pause();
  }
  const unassigned = heldBy(null);
  if (!all.shows.receipts || !unassigned.receipts.length) return;
  report.newSection();
  report.title('The property', subtitleOf(all));
  await addReceiptPages(report, services, unassigned);
}
