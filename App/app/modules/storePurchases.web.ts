import { DeviceError } from './DeviceError';
import type { StorePurchases } from './storePurchases.types';

async function refuse(): Promise<never> {
  throw new DeviceError(
    'unavailable',
    'Plans are bought and restored in the phone app.',
  );
}

export const storePurchases: StorePurchases = {
  store: null,
  products: async () => [],
  buy: refuse,
  unfinished: async () => [],
  restore: refuse,
};
