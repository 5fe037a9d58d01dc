import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDate, today } from '@home-equipment/data/dates';

import DetailRow from '@app/components/DetailRow';
import Gone from '@app/components/Gone';
import Group from '@app/components/Group';
import Page from '@app/components/Page';
import { useProperties, usePropertyAccess } from '@app/data';
import { SharePassport } from '@app/features/reports';
import type { ScreenProps } from '@app/routes';

import PropertyActions from '../components/PropertyActions';
import PropertyBanners from '../components/PropertyBanners';
import { KIND_NAMES } from '../kinds';

export default function PropertyScreen({
  route,
}: ScreenProps<'Property'>): ReactElement {
  const { propertyId } = route.params;
  const navigation = useNavigation();
  const property = useProperties().find(one => one.id === propertyId);
  const access = usePropertyAccess(propertyId);
  if (!property || !access) {
    return (
      <Page title="Property">
        <Gone what="property" />
      </Page>
    );
  }
  const edit = {
    label: 'Edit',
    onPress: () => navigation.navigate('EditProperty', { propertyId }),
  };
  const { lockedAt } = property;
  return (
    <Page
      title={property.name}
      actions={access.can('update', 'property') ? [edit] : []}
    >
      <PropertyBanners property={property} />
      <Group>
        <DetailRow
          label="Address"
          value={property.address}
          placeholder="Not given"
        />
        <DetailRow label="Type" value={KIND_NAMES[property.kind]} />
        <DetailRow
          label="Home base"
          value={lockedAt && `Locked ${formatDate(today(new Date(lockedAt)))}`}
          placeholder={
            property.lat === null ? 'Not locked' : 'Locks at the next sync'
          }
        />
        {access.role !== 'owner' && (
          <DetailRow
            label="Shared by"
            value={access.owner.name}
            placeholder="Its owner"
          />
        )}
      </Group>
      <SharePassport property={property} />
      <PropertyActions property={property} />
    </Page>
  );
}
