import type { ReactElement } from 'react';

import { useProperties, useSyncStatus } from '@app/data';
import { useClaimPurchases } from '@app/features/plans';
import { FirstProperty } from '@app/features/properties';
import { isTab, ROUTE_NAMES } from '@app/routes';

import FirstSync from './FirstSync';
import { Stack, stackScreen } from './stack';
import Tabs from './Tabs';

export default function SignedInStack(): ReactElement {
  useClaimPurchases();

  const hasProperty = useProperties().length > 0;
  const { lastSyncedAt } = useSyncStatus();

  // Until the first sync, an empty device says nothing about the account.
  if (!hasProperty && !lastSyncedAt) return <FirstSync />;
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
      {ROUTE_NAMES.filter(name => !isTab(name)).map(name => stackScreen(name))}
    </Stack.Navigator>
  );
}
