import { useEffect } from 'react';

import { isEqual } from 'es-toolkit';

import {
  type Device,
  useAccount,
  useDevice,
  useDeviceQuery,
  useProperties,
} from '@app/data';

/** The names of the properties that have been shared with this user, by id. */
type Shared = Record<string, string>;

const NOTE = 'sharing:properties';

const readShared = async (device: Device): Promise<Shared> =>
  (await device.readNote<Shared>(NOTE)) ?? {};

/** For access that the user gave up, or has been told about. */
export async function forgetShared(
  device: Device,
  propertyIds: string[],
): Promise<void> {
  const kept = Object.entries(await readShared(device)).filter(
    ([id]) => !propertyIds.includes(id),
  );
  await device.keepNote(NOTE, Object.fromEntries(kept));
}

/** The shared properties that have left this device, which keeps their names so that it can say so. */
export function useEndedAccess(): {
  names: string[];
  dismiss(): Promise<void>;
} {
  const device = useDevice();
  const { memberships } = useAccount();
  const properties = useProperties();
  const { data: shared } = useDeviceQuery(['sharedProperties'], ['notes'], () =>
    readShared(device),
  );

  useEffect(() => {
    async function remember(): Promise<void> {
      const known = await readShared(device);
      const { memberships: current } = device.account.get();
      const held = properties.filter(({ id }) =>
        current.some(one => one.propertyId === id),
      );
      const all = {
        ...known,
        ...Object.fromEntries(held.map(({ id, name }) => [id, name])),
      };
      if (!isEqual(all, known)) await device.keepNote(NOTE, all);
    }
    remember().catch(() => {});
  }, [device, memberships, properties]);

  const ended = Object.entries(shared ?? {}).filter(
    ([id]) => !memberships.some(one => one.propertyId === id),
  );
  return {
    names: ended.map(([, name]) => name),
    dismiss: () =>
      forgetShared(
        device,
        ended.map(([id]) => id),
      ),
  };
}
