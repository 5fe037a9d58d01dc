import { formatDate } from '@home-equipment/data/dates';
import { assetTitle } from '@home-equipment/data/entities/asset';
import { HOME_MODULES, MODULE_NAMES } from '@home-equipment/data/modules';
import { ageOf, formatAge } from '@home-equipment/data/rules/age';

import type { Report } from '../../printer';
import type { Services } from '../../services';

import {
  addAssetRecord,
  addCosts,
  addReceiptPages,
  PLATE_HEIGHT,
  subtitleOf,
} from './asset-record';
import { byAsset, type Holdings } from './load';

export async function addPassport(
  report: Report,
  services: Services,
  all: Holdings,
): Promise<void> {
  const { assets } = all;
  const { compare } = new Intl.Collator('en', { numeric: true });
  const inOrder = [...assets].sort(
    (a, b) =>
      HOME_MODULES.indexOf(a.module) - HOME_MODULES.indexOf(b.module) ||
      compare(assetTitle(a), assetTitle(b)) ||
      compare(a.place, b.place),
  );
  const heldBy = byAsset(all);
  report.title('Home passport', subtitleOf(all));
  report.heading('Equipment');
  if (!assets.length) report.note('No equipment has been added.');
  else {
    await report.table(
      [
        { title: 'Module', width: 3 },
        { title: 'Asset', width: 5 },
        { title: 'Model', width: 5 },
        { title: 'Age', width: 4 },
        { title: 'Last service', width: 3.5 },
      ],
      inOrder.map(asset => {
        const [latest] = heldBy(asset.id).entries;
        return [
          MODULE_NAMES[asset.module],
          `${assetTitle(asset)}\n${asset.place}`.trim(),
          asset.model,
          formatAge(ageOf(asset, all.today)),
          latest ? formatDate(latest.date) : '',
        ];
      }),
    );
  }
  await addCosts(report, all);

  for (const asset of inOrder) {
    report.newSection(asset.nameplatePhotoId ? PLATE_HEIGHT : undefined);
    await addAssetRecord(report, services, asset, heldBy(asset.id));
    await report.pause();
  }
  const unassigned = heldBy(null);
  if (!unassigned.receipts.length) return;
  report.newSection();
  report.title('The property', subtitleOf(all));
  await addReceiptPages(report, services, unassigned);
}
