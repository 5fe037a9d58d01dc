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
  namesProperty = true,
}: Deadline & { namesProperty?: boolean }): ReactElement {
  const navigation = useNavigation();
  const properties = useProperties();
  return (
    <Row
      icon="shield-check"
      iconColor="orange"
      title={`${title} ${formatTimeLeft(due, useToday())}`}
      subtitle={whereIs(asset, namesProperty ? properties : [])}
      onPress={() => navigation.navigate('Asset', { assetId: asset.id })}
    />
  );
}
