import { formatDate } from '@home-equipment/data/dates';
import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';
import type { Receipt } from '@home-equipment/data/entities/receipt';
import type { ServiceEntry } from '@home-equipment/data/entities/service-entry';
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
import {
  costOf,
  disputedTotal,
  spendingOf,
} from '@home-equipment/data/rules/costs';
import { formatSchedule, taskStandings } from '@home-equipment/data/rules/due';
import {
  formatPurchase,
  formatWarranty,
} from '@home-equipment/data/rules/warranty';

import type { Report } from '../../printer';
import type { Column } from '../../printer/report';
import type { Services } from '../../services';

import { doneBy, type Holdings, partsUsedIn, visitOf } from './load';
import { addPicture } from './pictures';

export const PLATE_HEIGHT = 200;

const HISTORY_COLUMNS: Column[] = [
  { title: 'Date', width: 3 },
  { title: 'Work done', width: 8 },
  { title: 'Done by', width: 4 },
  { title: 'Cost', width: 3, align: 'right' },
];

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
    ['Retired', asset.retiredOn && formatDate(asset.retiredOn)],
    [
      'Bought',
      formatPurchase(held.shows.costs ? asset : { ...asset, priceCents: null }),
    ],
    ['Parts warranty', formatWarranty(asset.warrantyEndDate, held.today)],
    ['Labor warranty', formatWarranty(asset.laborWarrantyEndDate, held.today)],
    ['Warranty contact', asset.warrantyContact],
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

async function addSchedule(
  report: Report,
  asset: Asset,
  held: Holdings,
): Promise<void> {
  const standings = taskStandings({ ...held, assets: [asset] }).filter(
    ({ state }) => state !== 'stopped',
  );
  if (!standings.length) return;
  report.heading('Upkeep schedule');
  await report.table(
    [
      { title: 'Task', width: 7 },
      { title: 'How often', width: 5 },
      { title: 'Last done', width: 3 },
      { title: 'Next due', width: 3 },
    ],
    standings.map(({ task, lastDone, due, state }) => [
      task.title,
      formatSchedule(task),
      lastDone ? formatDate(lastDone) : 'No record',
      state === 'tracked' ? formatDate(due) : '',
    ]),
  );
}

function historyCells(entry: ServiceEntry, held: Holdings): string[] {
  const { entries, receipts } = visitOf(entry, held);
  const used = partsUsedIn(entry, held.parts);
  const cost = costOf(entry, receipts);
  const disputed = held.shows.costs ? disputedTotal(entries, receipts) : null;
  return [
    formatDate(entry.date),
    lines(
      entry.description,
      entry.isWarrantyClaim && 'Warranty claim',
      entries.length > 1 && `One visit for ${entries.length} units`,
      used && `Parts: ${used}`,
      disputed !== null && `Its receipts total ${formatCents(disputed)}`,
    ),
    doneBy(entry, held) ?? '',
    cost === null ? '' : formatCents(cost),
  ];
}

async function addHistory(report: Report, held: Holdings): Promise<void> {
  report.heading('Service history');
  if (!held.entries.length) return report.note('No service has been logged.');
  const shown = held.shows.costs ? undefined : -1;
  await report.table(
    HISTORY_COLUMNS.slice(0, shown),
    held.entries.map(entry => historyCells(entry, held).slice(0, shown)),
  );
}

/** Said whether or not there are any, which is not an employee's to know. */
export function noteLeftOut(
  report: Report,
  { lacksReceipts, shows }: Holdings,
): void {
  if (lacksReceipts && (shows.costs || shows.receipts))
    report.note(
      "An employee's copy: receipts that others added are left out, so costs may be lower than in the owner's.",
    );
}

export async function addCosts(
  report: Report,
  { entries, receipts, shows }: Holdings,
): Promise<void> {
  const { totalCents, byYear } = spendingOf(entries, receipts);
  if (!shows.costs || !byYear.length) return;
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
  { receipts, documents, shows }: Holdings,
): Promise<void> {
  if (!shows.receipts || !receipts.length) return;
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
  await addSchedule(report, asset, held);
  await addHistory(report, held);
  await addCosts(report, held);
  await addReceiptPages(report, services, held);
}
