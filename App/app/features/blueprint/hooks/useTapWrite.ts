import { useRef } from 'react';

import { useDevice, type Write } from '@app/data';
import useToast from '@app/hooks/useToast';

/** Saves from a single tap, and says how it went. A second tap during a save does nothing. */
export default function useTapWrite(): (
  writes: Write[],
  success: string,
) => Promise<boolean> {
  const device = useDevice();
  const toast = useToast();
  const isSaving = useRef(false);
  return async (writes, success) => {
    if (isSaving.current) return false;
    isSaving.current = true;
    try {
      await device.write(writes);
      toast(success, { tone: 'success' });
      return true;
    } catch (error) {
      toast((error as Error).message, { tone: 'danger' });
      return false;
    } finally {
      isSaving.current = false;
    }
  };
}
