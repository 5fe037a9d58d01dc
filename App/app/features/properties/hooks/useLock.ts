import type { Property } from '@home-equipment/data/entities/property';

import type { Action } from '@app/components/types';
import { useDevice } from '@app/data';
import usePending from '@app/hooks/usePending';
import useToast from '@app/hooks/useToast';

import useHomeBase from './useHomeBase';

/** Locks, or locks again, a property that is already saved. */
export default function useLock(property: Property): {
  action: Action;
  problem: string | undefined;
} {
  const device = useDevice();
  const toast = useToast();
  const { locate, isLocating, problem } = useHomeBase();
  const isLocked = property.lat !== null;
  const lock = usePending(async () => {
    const position = await locate(isLocked);
    if (!position) return;
    await device.update('property', property.id, position);
    toast('Home base locked', { tone: 'success' });
  });
  const label = isLocked ? 'Re-lock home base' : 'Lock home base';
  return {
    action: { label, busy: isLocating, onPress: lock.run },
    problem: lock.error ?? problem,
  };
}
