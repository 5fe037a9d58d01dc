import { type CalendarDate, formatDate } from '../dates';
import type { Asset } from '../entities/asset';
import { formatCents } from '../money';

/** Such as "$899.00 from Home Depot". Empty where neither is known. */
export function formatPurchase({
  priceCents,
  seller,
}: Pick<Asset, 'priceCents' | 'seller'>): string {
  if (priceCents === null) return seller && `From ${seller}`;
  return formatCents(priceCents) + (seller && ` from ${seller}`);
}

export function formatWarranty(
  end: CalendarDate | null,
  today: CalendarDate,
): string | null {
  return end && `${end < today ? 'Ended' : 'Until'} ${formatDate(end)}`;
}

/** The first phone number in a line such as "Rheem, (800) 555-0100, claim 4471". */
export function phoneIn(contact: string): string | undefined {
  return /\+\d[\d ().-]{7,15}\d|(?<![\d-])(1[ .-]?)?\(?\d{3}\)?[ .-]?\d{3}[ .-]?\d{4}(?!\d)/.exec(
    contact,
  )?.[0];
}
