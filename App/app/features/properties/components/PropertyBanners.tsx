import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Property } from '@home-equipment/data/entities/property';
import { isLockPending } from '@home-equipment/data/rules/plans';

import Banner from '@app/components/Banner';
import { usePropertyAccess, useSyncStatus } from '@app/data';

import useLock from '../hooks/useLock';

/** Says what holds a property back: a plan that made it read-only, or a missing lock. */
export default function PropertyBanners({
  property,
}: {
  property: Property;
}): ReactElement | null {
  const navigation = useNavigation();
  const access = usePropertyAccess(property.id);
  const lock = useLock(property);
  const { isOffline } = useSyncStatus();
  if (access?.readOnly) {
    const seePlans = {
      label: 'See plans',
      onPress: () =>
        navigation.navigate('Plans', { feature: 'manyProperties' }),
    };
    return (
      <Banner
        tone="warning"
        icon="lock"
        message={access.readOnly.message}
        actions={access.role === 'owner' ? [seePlans] : []}
      />
    );
  }
  if (isLockPending(property)) {
    return isOffline ? (
      <Banner
        icon="map-marker-check"
        title="Home base locked"
        message="AI features start once there is a connection."
      />
    ) : null;
  }
  if (property.lat !== null) return null;
  return (
    <Banner
      tone="warning"
      icon="map-marker-off"
      title="Home base not locked"
      message={
        lock.problem ??
        `${access?.owner.trialStartedAt ? 'Reading nameplates here waits' : 'AI features wait'} for the lock. You can add equipment by hand meanwhile.`
      }
      actions={access?.can('update', 'property') ? [lock.action] : []}
    />
  );
}
