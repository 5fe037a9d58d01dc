import { writeCsv } from '@home-equipment/data/csv/write-csv';
import { costOf } from '@home-equipment/data/rules/costs';

import { doneBy, type Holdings, partsUsedIn, visitOf } from './load';

export function writeLogCsv(held: Holdings): string {
  return writeCsv([
    [
      'Date',
      'Work done',
      'Cost',
      'Done by',
      'Logged by',
      'Parts',
      'Receipts',
      'Warranty claim',
    ],
    ...held.entries.map(entry => {
      const { receipts } = visitOf(entry, held);
      const cents = costOf(entry, receipts);
      return [
        entry.date,
        entry.description,
        cents === null ? null : { cents },
        doneBy(entry, held),
        entry.byName,
        partsUsedIn(entry, held.parts),
        receipts.map(one => one.vendor).join(', '),
        entry.isWarrantyClaim ? 'Yes' : null,
      ];
    }),
  ]);
}
