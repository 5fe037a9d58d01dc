import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import Row from '@app/components/Row';
import { useCount } from '@app/data';

export default function PastEquipmentRow({
  propertyId,
}: {
  propertyId: string;
}): ReactElement {
  const navigation = useNavigation();
  const { data: count } = useCount('asset', {
    propertyId,
    retiredOn: { not: null },
  });
  return (
    <Row
      title="Past equipment"
      icon="archive"
      iconColor="grey"
      detail={count ? String(count) : undefined}
      onPress={() => navigation.navigate('PastEquipment', { propertyId })}
    />
  );
}
