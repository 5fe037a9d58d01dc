import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import Banner from '@app/components/Banner';
import type { Action } from '@app/components/types';
import { usePropertyAccess } from '@app/data';

import type { Obstacle } from '../types';

const TITLES: Record<Obstacle['kind'], string> = {
  offline: 'No connection',
  plan: 'Upgrade to read more photos',
  unlocked: 'Home base not locked',
  noPlate: 'No nameplate found',
  badFile: 'This file cannot be read',
  stopped: 'The photo was not read',
};

interface Props {
  obstacle: Obstacle;
  propertyId: string;
  /** A sentence on what happens now. */
  next?: string;
  actions?: Action[];
}

export default function ObstacleBanner({
  obstacle: { kind, message },
  propertyId,
  next,
  actions = [],
}: Props): ReactElement {
  const navigation = useNavigation();
  const access = usePropertyAccess(propertyId);
  const canUpgrade = access?.role === 'owner' && access.owner.plan !== 'fleet';
  const remedies: Action[] = [];
  if (kind === 'plan' && canUpgrade)
    remedies.push({
      label: 'Upgrade',
      onPress: () => navigation.navigate('Plans', { feature: 'scanning' }),
    });
  if (kind === 'unlocked' && access?.can('update', 'property'))
    remedies.push({
      label: 'Lock home base',
      onPress: () => navigation.navigate('Property', { propertyId }),
    });
  // Offline, the title has said why, so what to do now comes before what can be done later.
  const sentences =
    kind === 'offline'
      ? [next, 'The photo can be read later, from the asset’s card.']
      : [message, kind === 'noPlate' && 'No scan was used.', next];

  return (
    <Banner
      tone={kind === 'plan' || kind === 'offline' ? 'info' : 'warning'}
      title={
        kind === 'plan' && !canUpgrade
          ? 'The plan’s limit is reached'
          : TITLES[kind]
      }
      message={sentences.filter(Boolean).join(' ')}
      actions={[...remedies, ...actions]}
    />
  );
}
