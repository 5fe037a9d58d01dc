import { type CsvCell, writeCsv } from '../csv/write-csv';
import { type Asset, assetTitle } from '../entities/asset';
import type { Property } from '../entities/property';
import {
  type Receipt,
  TAX_CATEGORIES,
  TAX_CATEGORY_NAMES,
  type TaxCategory,
} from '../entities/receipt';
import type { ServiceEntry } from '../entities/service-entry';

import { ascending } from './order';
import { visitKey } from './visits';

/** From Schedule E (Form 1040), 2025, Part I. */
export const SCHEDULE_E_LINES: Record<TaxCategory, number> = {
  cleaning_maintenance: 7,
  repairs: 14,
  supplies: 15,
  utilities: 17,
  other: 19,
};

/** Ledgers stay open after a downgrade. Several properties, or a receipt saved into a ledger, show that there was one. */
export function keepsLedger(
  properties: number,
  hasLedgerReceipt: boolean,
): boolean {
  return properties > 1 || hasLedgerReceipt;
}

export interface Subtotal<Item> {
  items: Item[];
  cents: number;
}

export interface Ledger {
  lines: (Subtotal<Receipt> & { category: TaxCategory; line: number })[];
  /** Of the Schedule E lines alone. */
  expenseCents: number;
  improvements: Subtotal<Receipt>;
  /** Service that cost something and has no receipt. It is in no other total. */
  unreceipted: Subtotal<ServiceEntry>;
}

function subtotal<Item extends { date: string }>(
  items: Item[],
  centsOf: (item: Item) => number,
): Subtotal<Item> {
  return {
    items: [...items].sort((a, b) => ascending(a.date, b.date)),
    cents: items.reduce((sum, item) => sum + centsOf(item), 0),
  };
}

/** Give the receipts of every year: December's work may be paid in January. */
export function ledgerOf(
  year: string,
  receipts: readonly Receipt[],
  entries: readonly ServiceEntry[],
): Ledger {
  const paid = (matches: (receipt: Receipt) => boolean): Subtotal<Receipt> =>
    subtotal(
      receipts.filter(one => one.date.startsWith(year) && matches(one)),
      one => one.totalCents,
    );
  const linked = new Set(receipts.map(one => one.serviceEntryId));
  const receipted = new Set(
    entries
      .filter(one => linked.has(one.id) || one.paidByProperty)
      .map(visitKey),
  );
  const lines = TAX_CATEGORIES.map(category => ({
    category,
    line: SCHEDULE_E_LINES[category],
    ...paid(one => !one.isImprovement && one.taxCategory === category),
  })).sort((a, b) => a.line - b.line);
  return {
    lines,
    expenseCents: lines.reduce((sum, line) => sum + line.cents, 0),
    improvements: paid(one => one.isImprovement),
    unreceipted: subtotal(
      entries.filter(
        one =>
          one.date.startsWith(year) &&
          one.costCents &&
          !receipted.has(visitKey(one)),
      ),
      one => one.costCents ?? 0,
    ),
  };
}

// Each kind of amount has its own column, so that summing one never counts a cost twice.
const COLUMNS = [
  'Property',
  'Property type',
  'Entry',
  'Schedule E line',
  'Category',
  'Date',
  'Vendor',
  'Asset',
  'Expense',
  'Improvement',
  'No receipt',
  'Total',
  'Notes',
] as const;
type LedgerRow = Partial<Record<(typeof COLUMNS)[number], CsvCell>>;

function rowsOf(
  { lines, expenseCents, improvements, unreceipted }: Ledger,
  titles: Map<string | null, string>,
): LedgerRow[] {
  const receiptRows = (
    receipts: Receipt[],
    kind: 'Expense' | 'Improvement',
    shared: LedgerRow,
  ): LedgerRow[] =>
    receipts.map(one => ({
      ...shared,
      Entry: kind,
      Date: one.date,
      Vendor: one.vendor,
      Asset: titles.get(one.assetId) ?? one.formerAssetName,
      [kind]: { cents: one.totalCents },
      Notes: one.notes,
    }));
  const headed = lines.map(({ line, category, items, cents }) => ({
    heading: {
      'Schedule E line': line,
      Category: TAX_CATEGORY_NAMES[category],
    },
    items,
    cents,
  }));
  return [
    ...headed.flatMap(({ items, heading }) =>
      receiptRows(items, 'Expense', heading),
    ),
    ...receiptRows(improvements.items, 'Improvement', {}),
    ...unreceipted.items.map(one => ({
      Entry: 'Service with no receipt',
      Date: one.date,
      Asset: titles.get(one.assetId),
      'No receipt': { cents: one.costCents ?? 0 },
      Notes: one.description,
    })),
    ...headed
      .filter(({ items }) => items.length)
      .map(({ heading, cents }) => ({
        ...heading,
        Entry: 'Line total',
        Total: { cents },
      })),
    { Entry: 'Total expenses', Total: { cents: expenseCents } },
    ...(improvements.items.length
      ? [{ Entry: 'Total improvements', Total: { cents: improvements.cents } }]
      : []),
  ];
}

export function ledgerCsv(
  ledgers: { property: Property; ledger: Ledger }[],
  assets: readonly Asset[],
): string {
  const titles = new Map(assets.map(unit => [unit.id, assetTitle(unit)]));
  const rows = ledgers.flatMap(({ property, ledger }) =>
    rowsOf(ledger, titles).map((row): LedgerRow => ({
      ...row,
      Property: property.name,
      'Property type': property.kind === 'rental' ? 'Rental' : 'Residence',
    })),
  );
  return writeCsv([
    [...COLUMNS],
    ...rows.map(row => COLUMNS.map(column => row[column] ?? null)),
  ]);
}
