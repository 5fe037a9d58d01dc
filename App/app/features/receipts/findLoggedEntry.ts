import { addDays } from '@home-equipment/data/dates';
import type { ServiceEntry } from '@home-equipment/data/entities/service-entry';
import {
  BILL_WITHIN_DAYS,
  findSameBill,
  receiptsOf,
  typedCostOf,
} from '@home-equipment/data/rules/costs';
import { visitsOf } from '@home-equipment/data/rules/visits';

import type { Device } from '@app/data';

import type { ReceiptValues } from './receiptWrites';

/** The entry, still without a receipt, that this one seems to be the bill for. */
export async function findLoggedEntry(
  device: Device,
  { propertyId, assetId, date, totalCents }: ReceiptValues,
): Promise<ServiceEntry | undefined> {
  const from = addDays(date, -BILL_WITHIN_DAYS);
  const to = addDays(date, BILL_WITHIN_DAYS);
  const entries = await device.list('serviceEntry', {
    where: { propertyId, date: { from, to } },
  });
  const linked = await device.list('receipt', {
    where: { propertyId, serviceEntryId: entries.map(entry => entry.id) },
  });
  const unpaid = Object.values(visitsOf(entries)).flatMap(visit => {
    const entry = visit.find(one => !assetId || one.assetId === assetId);
    return entry && !entry.paidByProperty && !receiptsOf(visit, linked).length
      ? { entry, date: entry.date, cents: typedCostOf(visit) }
      : [];
  });
  return findSameBill({ date, cents: totalCents }, unpaid, bill => bill)?.entry;
}
