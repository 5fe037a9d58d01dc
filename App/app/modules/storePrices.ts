import type { ProductSubscription } from 'react-native-iap';

import { countOf } from '@home-equipment/data/words';

const UNITS: Record<string, string> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};
/** Google's `recurrenceMode` for the phase that runs until it is cancelled. */
const RENEWS = 1;

const every = (count: number, unit: string): string =>
  count === 1 ? `a ${unit}` : `every ${countOf(count, unit)}`;

/** A subscription's price with its period, such as "$4.99 a month" or "Free for 1 week, then $49 a year". */
export function priceInWords(product: ProductSubscription): string {
  if (product.platform === 'ios') {
    // Apple's own sheet shows an introductory price to those who can have it.
    const unit = product.subscriptionPeriodUnitIOS ?? 'empty';
    return unit === 'empty'
      ? product.displayPrice
      : `${product.displayPrice} ${every(Number(product.subscriptionPeriodNumberIOS), unit)}`;
  }
  const phases =
    product.subscriptionOffers?.[0]?.pricingPhasesAndroid?.pricingPhaseList ??
    [];
  const words = phases.map(
    ({ formattedPrice, billingPeriod, billingCycleCount, recurrenceMode }) => {
      const [, digits, letter = ''] = /(\d+)([DWMY])/.exec(billingPeriod) ?? [];
      const [count, unit] = [Number(digits), UNITS[letter] ?? 'period'];
      const repeated = `${formattedPrice} ${every(count, unit)}`;
      if (recurrenceMode === RENEWS) return repeated;
      return billingCycleCount > 1
        ? `${repeated} for ${countOf(count * billingCycleCount, unit)}`
        : `${formattedPrice} for ${countOf(count, unit)}`;
    },
  );
  return words.join(', then ') || product.displayPrice;
}
