import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Property } from '@home-equipment/data/entities/property';
import { keepsLedger } from '@home-equipment/data/rules/ledger';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useCount, usePropertyAccess } from '@app/data';

import usePortfolio from '../hooks/usePortfolio';

export default function FleetTools({
  property,
}: {
  property: Property;
}): ReactElement | null {
  const navigation = useNavigation();
  const access = usePropertyAccess(property.id);
  const isFleet = access?.has('batchAdd');
  const { properties } = usePortfolio(property.id);
  const inLedger = useCount(
    'receipt',
    { propertyId: property.id, inLedger: true },
    { enabled: !isFleet },
  ).data;
  if (!access || !(isFleet || keepsLedger(properties.length, !!inLedger)))
    return null;
  const params = { propertyId: property.id };
  const seesReports = access.role !== 'employee';
  return (
    <Group title={isFleet ? 'Fleet' : 'From the Fleet plan'}>
      <Row
        title={isFleet ? 'Batch add' : 'Export assets'}
        icon={isFleet ? 'table-plus' : 'export-variant'}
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
      {seesReports && isFleet && (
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
