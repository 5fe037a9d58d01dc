import { useCallback } from 'react';

import { copyText } from '@app/modules/clipboard';
import { tapFeedback } from '@app/modules/haptics';

import useToast from './useToast';

/** Copies a value and says so: "Serial copied". */
export default function useCopy(): (
  label: string,
  value: string,
) => Promise<void> {
  const toast = useToast();
  return useCallback(
    async (label, value) => {
      try {
        await copyText(value);
      } catch {
        toast(`${label} could not be copied`, { tone: 'danger' });
        return;
      }
      tapFeedback();
      toast(`${label} copied`, { tone: 'success' });
    },
    [toast],
  );
}
