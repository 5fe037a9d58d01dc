import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import Row from '@app/components/Row';

export default function AddReceiptRow(params: {
  propertyId: string;
  assetId: string;
  newId?: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      button
      icon="plus"
      title="Add receipt"
      onPress={() => navigation.navigate('EditReceipt', params)}
    />
  );
}
