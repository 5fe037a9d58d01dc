import { typeLineage } from '@home-equipment/equipment-catalog';

import { useCountsBy, useDevice, useDeviceQuery } from '@app/data';

export interface ChecklistItem {
  title: string;
  /** The usual type. */
  typeKey: string;
  /** Others that do the same job. */
  others: string[];
}

const item = (
  title: string,
  typeKey: string,
  ...others: string[]
): ChecklistItem => ({ title, typeKey, others });
const HEATS_AND_COOLS = [
  'heat-pump',
  'geothermal-heat-pump',
  'mini-split',
  'packaged-unit',
];

/** A typical house, in the order of a walk from the basement to the garage. */
const ITEMS = [
  item(
    'Heating',
    'furnace',
    'oil-furnace',
    'electric-furnace',
    'boiler',
    ...HEATS_AND_COOLS,
  ),
  item('Hot water', 'water-heater', 'tankless-water-heater'),
  item('Breaker panel', 'electrical-panel'),
  item('Washer', 'washer'),
  item('Dryer', 'dryer', 'washer-dryer'),
  item('Refrigerator', 'refrigerator'),
  item('Dishwasher', 'dishwasher'),
  item('Range or oven', 'range', 'wall-oven', 'cooktop'),
  item('Smoke alarm', 'smoke-alarm'),
  item(
    'Cooling',
    'air-conditioner',
    'room-air-conditioner',
    'evaporative-cooler',
    ...HEATS_AND_COOLS,
  ),
  item('Garage door opener', 'garage-door-opener'),
];

// One answer for all properties: a landlord would not want to give it forty times.
const DISMISSED = 'scanner:checklist-dismissed';

interface Checklist {
  /** Neither recorded nor skipped. Empty while it loads, and once dismissed. */
  open: ChecklistItem[];
  done: number;
  setSkipped(typeKey: string, isSkipped: boolean): Promise<void>;
  setDismissed(isDismissed: boolean): Promise<void>;
}

export default function useChecklist(propertyId: string): Checklist {
  const device = useDevice();
  const skips = `scanner:checklist-skips:${propertyId}` as const;
  const readSkips = async (): Promise<string[]> =>
    (await device.readNote<string[]>(skips)) ?? [];
  const counts = useCountsBy('asset', 'typeKey', {
    propertyId,
    retiredOn: null,
  }).data;
  const { data: notes } = useDeviceQuery([skips], ['notes'], async () => ({
    skipped: await readSkips(),
    isDismissed: await device.readNote<boolean>(DISMISSED),
  }));
  const owned = new Set(
    Object.keys(counts ?? {}).flatMap(key => typeLineage(key)),
  );
  const lacking = ITEMS.filter(
    ({ typeKey, others }) => ![typeKey, ...others].some(key => owned.has(key)),
  );
  return {
    open:
      counts && notes && !notes.isDismissed
        ? lacking.filter(({ typeKey }) => !notes.skipped.includes(typeKey))
        : [],
    done: ITEMS.length - lacking.length,
    async setSkipped(typeKey, isSkipped) {
      const rest = (await readSkips()).filter(key => key !== typeKey);
      await device.keepNote(skips, isSkipped ? [...rest, typeKey] : rest);
    },
    setDismissed: isDismissed => device.keepNote(DISMISSED, isDismissed),
  };
}
