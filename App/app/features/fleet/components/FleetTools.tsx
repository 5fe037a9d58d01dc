import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Property } from '@home-equipment/data/entities/property';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { usePropertyAccess } from '@app/data';

export default function FleetTools({
  property,
}: {
  property: Property;
}): ReactElement | null {
  const navigation = useNavigation();
  const access = usePropertyAccess(property.id);
  if (!access?.has('batchAdd')) return null;
  const params = { propertyId: property.id };
  const seesReports = access.role !== 'employee';
  return (
    <Group title="Fleet">
      <Row
        title="Batch add"
        icon="table-plus"
        iconColor="blue"
        onPress={() => navigation.navigate('BatchAdd', params)}
      />
      {seesReports && (
        <Row
          title="Tax ledger"
          icon="calculator-variant"
          iconColor="green"
          onPress={() => navigation.navigate('TaxLedger', params)}
        />
      )}
      {seesReports && (
        <Row
          title="Insurance dossier"
          icon="shield-home"
          iconColor="indigo"
          onPress={() => navigation.navigate('Dossier', params)}
        />
      )}
    </Group>
  );
}
