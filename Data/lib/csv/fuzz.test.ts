import fc from 'fast-check';

import {
  damaged,
  FUZZ_TIMEOUT,
  promptly,
  repetitionOf,
  runs,
  spellOut,
  textOf,
} from '../../test/fuzz';
import { formatDate } from '../dates';
import { centsAsDecimal, formatCents, parseCents } from '../money';
import { Refusal } from '../refusal';

import { guessMapping } from './columns';
import { previewTable } from './import-assets';
import { readCatalog } from './read-catalog';
import { readDate } from './read-date';
import { ASSET_LIST } from './read-lists';
import { readCsvTable } from './read-table';
import { writeCsv } from './write-csv';

const HEADER = 'Brand,Model,Module,Installed,Made,Part,Part number,Source';
const WORDS =
  `${HEADER},Rheem,hvac,March,1st,Mon,12:30,2019,02,31,0000,45000,1.2E+11,sep=;,=,;,|,""`.split(
    ',',
  );
const OPTIONS = { today: '2026-06-01', moduleOfEquipment: () => undefined };

function orRefused(read) {
  try {
    read();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

function checkFile(file) {
  const bytes = Buffer.from(file);
  orRefused(() => {
    const table = readCsvTable(bytes, ASSET_LIST);
    const { assets, duplicates, errors, layout } = previewTable(
      table,
      guessMapping(table),
      OPTIONS,
    );
    const reported = [...assets, ...duplicates, ...errors, ...layout].map(
      ({ row }) => row,
    );
    expect(reported.sort((a, b) => a - b)).toEqual(
      table.rows.map(({ row }) => row),
    );
  });
  orRefused(() => expect(readCatalog(bytes)).not.toHaveLength(0));
}

test(
  'any file is refused, or has each of its rows accounted for',
  () => {
    const rows = fc.array(fc.array(textOf(WORDS, 2), { maxLength: 9 }));
    const sound = Buffer.from(
      `${HEADER}\r\n${'Rheem,"X,1",hvac,3/4/2019,2018,Fan,F-1,List\r\n'.repeat(4)}`,
    );
    const files = fc.oneof(
      rows.map(cells => `${HEADER}\n${cells.join('\n')}`),
      rows.map(cells => writeCsv([HEADER.split(','), ...cells])),
      damaged(sound),
      fc.uint8Array(),
    );
    fc.assert(fc.property(files, checkFile), runs(300));
  },
  FUZZ_TIMEOUT,
);

test(
  'a long heading or cell does not hold up an import',
  () => {
    fc.assert(
      fc.property(repetitionOf(WORDS, 100_000), repetition => {
        const text = spellOut(repetition);
        promptly(() => checkFile(`${HEADER},${text}\na,b`));
        promptly(() =>
          checkFile(writeCsv([HEADER.split(','), Array(5).fill(text)])),
        );
        promptly(() => parseCents(text));
      }),
      runs(10),
    );
  },
  FUZZ_TIMEOUT,
);

test(
  'a date that is read exists, and reads the same once it is shown',
  () => {
    const order = fc.constantFrom('day-first', 'month-first');
    fc.assert(
      fc.property(
        textOf([...WORDS.slice(8, 20), '/', '-'], 5),
        order,
        (text, chosen) => {
          const date = readDate(text, chosen, 2027);
          if (date === null) return;
          expect(new Date(date).toISOString().startsWith(date)).toBe(true);
          expect(readDate(formatDate(date), chosen, 2027)).toBe(date);
        },
      ),
      runs(1000),
    );
  },
  FUZZ_TIMEOUT,
);

test(
  'an amount is whole cents or nothing, and reads the same once it is shown',
  () => {
    fc.assert(
      fc.property(
        textOf(['$', '-', '.', ',000', '99999999', '05'], 4),
        text => {
          const cents = parseCents(text.replaceAll(' ', ''));
          if (cents === null) return;
          expect(Number.isInteger(cents)).toBe(true);
          if (Math.abs(cents) > 1e14) return;
          expect(parseCents(formatCents(cents))).toBe(cents);
          expect(parseCents(centsAsDecimal(cents))).toBe(cents);
        },
      ),
      runs(1000),
    );
  },
  FUZZ_TIMEOUT,
);
