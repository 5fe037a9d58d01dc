import type { ReactElement } from 'react';

import { useDevice, useSession, useSyncStatus } from '@app/data';
import usePending from '@app/hooks/usePending';

import StatusScreen from './StatusScreen';

/** Shown until a new device has heard from the server once. */
export default function FirstSync(): ReactElement {
  const device = useDevice();
  const { signOut } = useSession();
  const { isOffline, failure } = useSyncStatus();
  const retry = usePending(() => device.syncNow());
  const leave = { label: 'Sign out', onPress: () => signOut() };
  if (!isOffline && !failure)
    return (
      <StatusScreen
        loading
        title="Fetching your records"
        secondaryAction={leave}
      />
    );
  return (
    <StatusScreen
      icon="cloud-off-outline"
      iconColor="grey"
      title="Your records have not arrived"
      message={
        failure ??
        'This device needs a connection once. After that, it works without one.'
      }
      action={{ label: 'Try again', onPress: retry.run, busy: retry.pending }}
      secondaryAction={leave}
    />
  );
}
