import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatTimeLeft } from '@home-equipment/data/rules/due';
import type { Deadline } from '@home-equipment/data/rules/reminders';

import Row from '@app/components/Row';
import { useProperties, useToday } from '@app/data';

import { whereIs } from '../wording';

export default function WarrantyRow({
  title,
  asset,
  due,
}: Deadline): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      icon="shield-check"
      iconColor="orange"
      title={`${title} ${formatTimeLeft(due, useToday())}`}
      subtitle={whereIs(asset, useProperties())}
      onPress={() => navigation.navigate('Asset', { assetId: asset.id })}
    />
  );
}
