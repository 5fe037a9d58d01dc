import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Property } from '@home-equipment/data/entities/property';

import Group from '@app/components/Group';
import Row from '@app/components/Row';

export default function SharePassport({
  property,
}: {
  property: Property;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Group footer="Every asset's record and upkeep schedule, for a buyer or an insurer.">
      <Row
        title="Home passport"
        icon="passport"
        iconColor="blue"
        onPress={() =>
          navigation.navigate('Passport', { propertyId: property.id })
        }
      />
    </Group>
  );
}
