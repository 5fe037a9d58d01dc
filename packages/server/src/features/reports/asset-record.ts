import { formatDate } from '@home-equipment/data/dates';
import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';
import type { Receipt } from '@home-equipment/data/entities/receipt';
import { MODULE_NAMES } from '@home-equipment/data/modules';
import { formatCents } from '@home-equipment/data/money';
import {
  AGE_SOURCE_NAMES,
  ageOf,
  formatAge,
} from '@home-equipment/data/rules/age';
import {
  FIT_LABELS,
  isIdentified,
  originLabel,
} from '@home-equipment/data/rules/blueprint';
import { costOf, spendingOf } from '@home-equipment/data/rules/costs';

import type { Report } from '../../printer';
import type { Services } from '../../services';

import { type Holdings, partsUsedIn } from './load';
import { addPicture } from './pictures';

export const PLATE_HEIGHT = 200;

function lines(...texts: (string | false | undefined)[]): string {
  return texts.filter(Boolean).join('\n');
}

export function subtitleOf({ property, today }: Holdings): string {
  return [property.name, property.address, `As of ${formatDate(today)}`]
    .filter(Boolean)
    .join(' · ');
}

function addIdentity(report: Report, asset: Asset, held: Holdings): void {
  const age = ageOf(asset, held.today);
  const warranty = asset.warrantyEndDate;
  report.fields([
    ['Brand', asset.brand],
    ['Model', asset.model],
    ['Serial', asset.serial],
    ['Module', MODULE_NAMES[asset.module]],
    ['Type', asset.systemType],
    ['Capacity', asset.capacity],
    ['Place', asset.place],
    ['Made', asset.mfgDate && formatDate(asset.mfgDate)],
    ['Installed', asset.installDate && formatDate(asset.installDate)],
    [
      'Age',
      formatAge(age) + (age ? `, by ${AGE_SOURCE_NAMES[age.source]}` : ''),
    ],
    [
      'Warranty',
      warranty &&
        `${warranty < held.today ? 'Ended' : 'Until'} ${formatDate(warranty)}`,
    ],
    ['Serviced by', held.partnerNames.get(asset.partnerId)],
    ['Notes', asset.notes],
  ]);
}

async function addParts(
  report: Report,
  asset: Asset,
  { blueprintOf }: Holdings,
): Promise<void> {
  const known = blueprintOf(asset).filter(isIdentified);
  if (!known.length) return;
  report.heading('Parts');
  await report.table(
    [
      { title: 'Part', width: 5 },
      { title: 'Number and size', width: 5 },
      { title: 'Source', width: 4 },
      { title: 'Qty', width: 1, align: 'right' },
    ],
    known.map(part => [
      part.description,
      lines(
        part.partNumber && `${part.maker} ${part.partNumber}`.trim(),
        part.size,
      ),
      lines(originLabel(part), !!part.fit && FIT_LABELS[part.fit]),
      String(part.qty),
    ]),
  );
}

async function addHistory(report: Report, held: Holdings): Promise<void> {
  const { entries, receipts, parts, partnerNames } = held;
  report.heading('Service history');
  if (!entries.length) return report.note('No service has been logged.');
  await report.table(
    [
      { title: 'Date', width: 3 },
      { title: 'Work done', width: 8 },
      { title: 'Done by', width: 4 },
      { title: 'Cost', width: 3, align: 'right' },
    ],
    entries.map(entry => {
      const cost = costOf(entry, receipts);
      const used = partsUsedIn(entry, parts);
      return [
        formatDate(entry.date),
        lines(entry.description, used && `Parts: ${used}`),
        partnerNames.get(entry.partnerId) ?? '',
        cost === null ? '' : formatCents(cost),
      ];
    }),
  );
}

export async function addCosts(
  report: Report,
  { entries, receipts }: Holdings,
): Promise<void> {
  const { totalCents, byYear } = spendingOf(entries, receipts);
  if (!byYear.length) return;
  report.heading('Cost by year');
  await report.table(
    [
      { title: 'Year', width: 1 },
      { title: 'Service and receipts', width: 1, align: 'right' },
    ],
    [
      ...byYear.map(({ year, cents }) => [year, formatCents(cents)]),
      ['Total', formatCents(totalCents)],
    ],
  );
}

export async function addReceiptPages(
  report: Report,
  services: Services,
  { receipts, documents }: Holdings,
): Promise<void> {
  if (!receipts.length) return;
  const cellsOf = (receipt: Receipt): string[] => [
    formatDate(receipt.date),
    receipt.vendor,
    formatCents(receipt.totalCents),
  ];
  report.heading('Receipts');
  await report.table(
    [
      { title: 'Date', width: 3 },
      { title: 'Vendor', width: 12 },
      { title: 'Total', width: 3, align: 'right' },
    ],
    receipts.map(cellsOf),
  );
  for (const receipt of receipts) {
    const file = documents.get(receipt.documentId);
    await addPicture(report, services, file, {
      caption: cellsOf(receipt).join(' · '),
      height: 480,
    });
  }
}

export async function addAssetRecord(
  report: Report,
  services: Services,
  asset: Asset,
  held: Holdings,
): Promise<void> {
  report.title(assetTitle(asset), subtitleOf(held));
  const plate = held.documents.get(asset.nameplatePhotoId);
  await addPicture(report, services, plate, {
    caption: 'Nameplate',
    height: PLATE_HEIGHT,
  });
  addIdentity(report, asset, held);
  await addParts(report, asset, held);
  await addHistory(report, held);
  await addCosts(report, held);
  await addReceiptPages(report, services, held);
}
