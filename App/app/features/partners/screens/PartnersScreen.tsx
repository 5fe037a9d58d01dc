import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { countOf } from '@home-equipment/data/words';

import EmptyState from '@app/components/EmptyState';
import ListPage from '@app/components/ListPage';
import Row from '@app/components/Row';
import {
  useCountsBy,
  useCurrentProperty,
  usePropertyAccess,
  useRecords,
} from '@app/data';
import { dotted } from '@app/utils/dotted';

export default function PartnersScreen(): ReactElement {
  const navigation = useNavigation();
  const access = usePropertyAccess(useCurrentProperty()?.id);
  const { data: partners } = useRecords('partner', { orderBy: 'name' });
  const { data: assetCounts = {} } = useCountsBy('asset', 'partnerId', {
    retiredOn: null,
  });
  const add = {
    label: 'Add partner',
    icon: 'plus',
    onPress: () => navigation.navigate('EditPartner', {}),
  } as const;

  const canAdd = access?.can('create', 'partner');
  return (
    <ListPage
      title="Partners"
      loading={!partners}
      actions={canAdd ? [add] : []}
      sections={[{ key: 'all', items: partners ?? [] }]}
      keyOf={partner => partner.id}
      renderRow={({ id, name, trade }) => (
        <Row
          title={name}
          subtitle={dotted(trade, countOf(assetCounts[id] ?? 0, 'asset'))}
          icon="account-wrench"
          iconColor="orange"
          onPress={() => navigation.navigate('EditPartner', { partnerId: id })}
        />
      )}
      empty={
        <EmptyState
          icon="account-wrench"
          title="No partners yet"
          iconColor="orange"
          message="Link a contractor to your equipment, and request service or a quote from its card."
          action={canAdd ? { ...add, label: 'Add a contractor' } : undefined}
        />
      }
    />
  );
}
