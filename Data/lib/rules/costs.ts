import { sum, sumBy } from 'es-toolkit';

import { daysBetween } from '../dates';
import type { Receipt } from '../entities/receipt';
import type { ServiceEntry } from '../entities/service-entry';

type EntryCost = Pick<ServiceEntry, 'id' | 'date' | 'costCents'>;
type ReceiptCost = Pick<Receipt, 'serviceEntryId' | 'date' | 'totalCents'>;

export interface Spending {
  totalCents: number;
  /** Latest first. */
  byYear: { year: string; cents: number }[];
}

/** An entry's own cost stands for the receipts linked to it. A linked receipt counts in its entry's year, as the log shows it. */
export function spendingOf(
  entries: EntryCost[],
  receipts: ReceiptCost[],
): Spending {
  const years = new Map<string, number>();
  const add = (date: string, cents: number): void => {
    const year = date.slice(0, 4);
    years.set(year, (years.get(year) ?? 0) + cents);
  };
  const byId = new Map<string | null, EntryCost>();
  for (const entry of entries) {
    byId.set(entry.id, entry);
    if (entry.costCents !== null) add(entry.date, entry.costCents);
  }
  for (const { serviceEntryId, date, totalCents } of receipts) {
    const entry = byId.get(serviceEntryId);
    if (!entry || entry.costCents === null)
      add(entry?.date ?? date, totalCents);
  }

  const byYear = [...years]
    .map(([year, cents]) => ({ year, cents }))
    .sort((a, b) => Number(b.year) - Number(a.year));
  return { totalCents: sumBy(byYear, ({ cents }) => cents), byYear };
}

export function totalOf(receipts: Pick<Receipt, 'totalCents'>[]): number {
  return sumBy(receipts, ({ totalCents }) => totalCents);
}

export function receiptsOf<Linked extends ReceiptCost>(
  entries: Pick<ServiceEntry, 'id'>[],
  receipts: Linked[],
): Linked[] {
  return receipts.filter(one =>
    entries.some(({ id }) => id === one.serviceEntryId),
  );
}

/** What one entry cost: as typed, else its receipts' total, else unknown. */
export function costOf(
  entry: EntryCost,
  receipts: ReceiptCost[],
): number | null {
  if (entry.costCents !== null) return entry.costCents;
  const linked = receiptsOf([entry], receipts);
  return linked.length ? totalOf(linked) : null;
}

/** The sum of a visit's typed costs, or null where it has none. */
export function typedCostOf(visit: EntryCost[]): number | null {
  const typed = visit.flatMap(({ costCents }) => costCents ?? []);
  return typed.length ? sum(typed) : null;
}

/** The total of a visit's receipts, where that differs from its typed cost and nobody has said which counts. */
export function disputedTotal(
  visit: (EntryCost & Pick<ServiceEntry, 'overruledCents'>)[],
  receipts: ReceiptCost[],
): number | null {
  const [typed, linked] = [typedCostOf(visit), receiptsOf(visit, receipts)];
  const total = totalOf(linked);
  const isSettled =
    typed === null ||
    typed === total ||
    !linked.length ||
    visit.some(({ overruledCents }) => overruledCents === total);
  return isSettled ? null : total;
}

/** Fills the open shares evenly with what the given ones leave. The first take the odd cents. */
export function splitCost(total: number, shares: (number | null)[]): number[] {
  let rest = total - sumBy(shares, share => share ?? 0);
  let open = shares.filter(share => share === null).length;
  return shares.map(share => {
    if (share !== null) return share;
    const cents = Math.ceil(rest / open--) || 0;
    rest -= cents;
    return cents;
  });
}

/** An invoice is often dated some days from the work. */
export const BILL_WITHIN_DAYS = 14;

interface Bill {
  date: string;
  cents: number | null;
}

/** Of those with this amount, the one nearest in date, if it is near enough to be the same bill. */
export function findSameBill<Candidate>(
  { date, cents }: Bill,
  candidates: Candidate[],
  billOf: (candidate: Candidate) => Bill,
): Candidate | undefined {
  const daysApart = (one: Candidate): number =>
    Math.abs(daysBetween(date, billOf(one).date));
  return candidates
    .filter(one => cents && billOf(one).cents === cents)
    .filter(one => daysApart(one) <= BILL_WITHIN_DAYS)
    .sort((a, b) => daysApart(a) - daysApart(b))[0];
}
