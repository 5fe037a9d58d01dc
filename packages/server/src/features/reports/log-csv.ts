import { writeCsv } from '@home-equipment/data/csv/write-csv';
import { costOf } from '@home-equipment/data/rules/costs';

import { type Holdings, partsUsedIn } from './load';

export function writeLogCsv(held: Holdings): string {
  const { entries, receipts, parts, partnerNames } = held;
  return writeCsv([
    ['Date', 'Work done', 'Cost', 'Done by', 'Logged by', 'Parts', 'Receipts'],
    ...entries.map(entry => {
      const cents = costOf(entry, receipts);
      return [
        entry.date,
        entry.description,
        cents === null ? null : { cents },
        partnerNames.get(entry.partnerId) ?? null,
        entry.byName,
        partsUsedIn(entry, parts),
        receipts
          .filter(one => one.serviceEntryId === entry.id)
          .map(one => one.vendor)
          .join(', '),
      ];
    }),
  ]);
}
