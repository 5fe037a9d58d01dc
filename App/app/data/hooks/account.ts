import { useMemo } from 'react';

import { type CalendarDate, today } from '@home-equipment/data/dates';
import type { Account } from '@home-equipment/data/entities/account';
import type { Property } from '@home-equipment/data/entities/property';

import { useAppSelector } from '@app/redux/hooks';

import { useDevice } from '../contexts';
import { type Access, accessTo } from '../engine/access';

import { useWatched } from './useWatched';

/** As of the last sync. For the server's time, use `useNow`. */
export function useAccount(): Omit<Account, 'serverTime'> {
  return useWatched(useDevice().account);
}

/** The server's time, to the minute. */
export function useNow(): Date {
  return useWatched(useDevice().time);
}

export function useToday(): CalendarDate {
  return today(useNow());
}

/** Primary first, then by name. */
export function useProperties(): Property[] {
  return useWatched(useDevice().properties);
}

/** The selected property, else the first. Null where the user has none. */
export function useCurrentProperty(): Property | null {
  const properties = useProperties();
  const id = useAppSelector(state => state.preferences.selectedPropertyId);
  return properties.find(one => one.id === id) ?? properties[0] ?? null;
}

/** Null where the property is not on the device. */
export function usePropertyAccess(
  propertyId: string | null | undefined,
): Access | null {
  const account = useWatched(useDevice().account);
  const property = useProperties().find(one => one.id === propertyId);
  const now = useNow();
  return useMemo(
    () =>
      property ? accessTo(account, property.ownerId, property, now) : null,
    [account, property, now],
  );
}
