import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@app/data';
import { logFailure } from '@app/log';

import { claimUnfinished } from '../storeBilling';

/** At launch and on each return to the app. Google refunds a purchase left unclaimed for three days. */
export default function useClaimPurchases(): void {
  const device = useDevice();
  useEffect(() => {
    // The store keeps what fails here for the next try, and Restore shows the reason.
    const claim = (): void =>
      void claimUnfinished(device).catch(error =>
        logFailure('Claiming purchases', error),
      );
    claim();
    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active') claim();
    });
    return () => foreground.remove();
  }, [device]);
}
