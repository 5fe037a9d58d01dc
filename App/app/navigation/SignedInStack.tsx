import type { ReactElement } from 'react';

import { useProperties, useSession, useSyncStatus } from '@app/data';
import { useClaimPurchases } from '@app/features/plans';
import { FirstProperty } from '@app/features/properties';

import { Stack, stackScreen } from './stack';
import StatusScreen from './StatusScreen';
import Tabs, { INNER_SCREENS } from './Tabs';

export default function SignedInStack(): ReactElement {
  useClaimPurchases();
  const { signOut } = useSession();
  const hasProperty = useProperties().length > 0;
  const { lastSyncedAt, isOffline } = useSyncStatus();

  // Until the first sync, an empty device says nothing about the account.
  if (!hasProperty && !lastSyncedAt) {
    return (
      <StatusScreen
        loading
        title="Fetching your records"
        message={isOffline ? 'This needs a connection once.' : undefined}
        secondaryAction={{ label: 'Sign out', onPress: () => signOut() }}
      />
    );
  }
  return (
    <Stack.Navigator key={String(hasProperty)}>
      {hasProperty ? (
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          options={{ headerShown: false }}
        />
      ) : (
        <Stack.Screen name="FirstProperty" component={FirstProperty} />
      )}
      {INNER_SCREENS.map(stackScreen)}
    </Stack.Navigator>
  );
}
