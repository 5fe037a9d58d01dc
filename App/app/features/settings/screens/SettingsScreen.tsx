import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import Group from '@app/components/Group';
import IconSquare from '@app/components/IconSquare';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import { useAccount, useNow, useProperties, useSyncStatus } from '@app/data';
import { planSummary } from '@app/features/plans';
import { SharingRows } from '@app/features/sharing';

import NotificationRows from '../components/NotificationRows';
import PrivacyRows from '../components/PrivacyRows';
import SignOutRow from '../components/SignOutRow';
import { syncSummary } from '../syncSummary';

export default function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { user } = useAccount();
  const properties = useProperties();
  const sync = useSyncStatus();
  const now = useNow();
  // A guest in someone else's property runs on its owner's plan, and has nothing to buy.
  const hasBilling =
    user.plan !== 'free' || properties.some(one => one.ownerId === user.id);
  return (
    <Page title="Settings" largeTitle>
      <Group>
        <Row
          title={user.name || 'Add your name'}
          subtitle={user.email}
          leading={<IconSquare icon="account" iconColor="grey" size={48} />}
          onPress={() => navigation.navigate('Profile')}
        />
      </Group>
      <Group>
        {hasBilling && (
          <Row
            title="Plan"
            detail={planSummary(user, now)}
            icon="star"
            iconColor="purple"
            onPress={() => navigation.navigate('Plans')}
          />
        )}
        <Row
          title="Properties"
          detail={String(properties.length)}
          icon="home-city"
          iconColor="blue"
          onPress={() => navigation.navigate('Properties')}
        />
        <Row
          title="Service partners"
          icon="account-wrench"
          iconColor="orange"
          onPress={() => navigation.navigate('Partners')}
        />
        <Row
          title="Sync"
          {...syncSummary(sync)}
          icon="sync"
          iconColor="green"
          onPress={() => navigation.navigate('Sync')}
        />
      </Group>
      <SharingRows />
      <NotificationRows />
      <PrivacyRows />
      <SignOutRow />
    </Page>
  );
}
