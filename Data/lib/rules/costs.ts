import type { Receipt } from '../entities/receipt';
import type { ServiceEntry } from '../entities/service-entry';

type EntryCost = Pick<ServiceEntry, 'id' | 'date' | 'costCents'>;
type ReceiptCost = Pick<Receipt, 'serviceEntryId' | 'date' | 'totalCents'>;

export interface Spending {
  totalCents: number;
  /** Latest first. */
  byYear: { year: string; cents: number }[];
}

/** An entry's own cost stands for the receipts linked to it. Every other receipt counts by itself. */
export function spendingOf(
  entries: EntryCost[],
  receipts: ReceiptCost[],
): Spending {
  const years = new Map<string, number>();
  const costed = new Set<string | null>();
  const add = (date: string, cents: number): void => {
    const year = date.slice(0, 4);
    years.set(year, (years.get(year) ?? 0) + cents);
  };
  for (const { id, date, costCents } of entries) {
    if (costCents === null) continue;
    costed.add(id);
    add(date, costCents);
  }
  for (const { serviceEntryId, date, totalCents } of receipts)
    if (!costed.has(serviceEntryId)) add(date, totalCents);

  const byYear = [...years]
    .map(([year, cents]) => ({ year, cents }))
    .sort((a, b) => Number(b.year) - Number(a.year));
  return {
    totalCents: byYear.reduce((sum, { cents }) => sum + cents, 0),
    byYear,
  };
}

export function totalOf(receipts: Pick<Receipt, 'totalCents'>[]): number {
  return receipts.reduce((sum, { totalCents }) => sum + totalCents, 0);
}

/** What one entry cost: as typed, else its receipts' total, else unknown. */
export function costOf(
  entry: EntryCost,
  receipts: ReceiptCost[],
): number | null {
  if (entry.costCents !== null) return entry.costCents;
  const linked = receipts.filter(one => one.serviceEntryId === entry.id);
  return linked.length ? totalOf(linked) : null;
}
