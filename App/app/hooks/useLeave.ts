import { useCallback } from 'react';
import { useNavigation } from '@react-navigation/native';

// Navigation actions run synchronously, so the flag covers exactly one exit.
let leaving = false;

export function isLeaving(): boolean {
  return leaving;
}

/**
 * Leaves a FormModal after a save or delete, without the discard question:
 * `leave()` goes back, `leave(() => navigation.replace(…))` goes elsewhere.
 */
export default function useLeave(): (navigate?: () => void) => void {
  const navigation = useNavigation();
  return useCallback(
    (navigate = () => navigation.goBack()) => {
      leaving = true;
      try {
        navigate();
      } finally {
        leaving = false;
      }
    },
    [navigation],
  );
}
