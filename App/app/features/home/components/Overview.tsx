import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Property } from '@home-equipment/data/entities/property';
import { countOf } from '@home-equipment/data/words';

import Banner from '@app/components/Banner';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { usePropertyAccess, useSyncStatus } from '@app/data';
import { FleetTools } from '@app/features/fleet';
import { NeedsAttention } from '@app/features/lifecycle';
import { PastEquipmentRow } from '@app/features/ownership';
import { PropertyBanners } from '@app/features/properties';
import { LastRecallCheck, RecallBanners } from '@app/features/recalls';
import { PendingInvitations } from '@app/features/sharing';

import Equipment from './Equipment';
import PlanUsage from './PlanUsage';

export default function Overview({
  property,
}: {
  property: Property;
}): ReactElement {
  const propertyId = property.id;
  const navigation = useNavigation();
  const access = usePropertyAccess(propertyId);
  const { refused } = useSyncStatus();
  return (
    <>
      <RecallBanners propertyId={propertyId} />
      <PendingInvitations />
      {refused > 0 && (
        <Banner
          tone="danger"
          message={`The server did not accept ${countOf(refused, 'change')}.`}
          actions={[
            { label: 'Review', onPress: () => navigation.navigate('Sync') },
          ]}
        />
      )}
      <PropertyBanners property={property} />
      <NeedsAttention propertyId={propertyId} />
      <Equipment
        propertyId={propertyId}
        canAdd={!!access?.can('create', 'asset')}
      />
      <Group>
        <Row
          title="Places"
          icon="door"
          iconColor="indigo"
          onPress={() => navigation.navigate('Places', { propertyId })}
        />
        <Row
          title="Receipts"
          icon="receipt-text"
          iconColor="green"
          onPress={() => navigation.navigate('Receipts', { propertyId })}
        />
        <Row
          title="Shopping list"
          icon="cart"
          iconColor="orange"
          onPress={() => navigation.navigate('ShoppingList')}
        />
        <PastEquipmentRow propertyId={propertyId} />
        <Row
          title="Property details"
          icon="home"
          iconColor="blue"
          onPress={() => navigation.navigate('Property', { propertyId })}
        />
      </Group>
      <FleetTools property={property} />
      {access && <PlanUsage access={access} />}
      <LastRecallCheck propertyId={propertyId} />
    </>
  );
}
