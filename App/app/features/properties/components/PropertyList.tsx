import { type ReactElement, useState } from 'react';

import type { Property } from '@home-equipment/data/entities/property';

import EmptyState from '@app/components/EmptyState';
import ListPage from '@app/components/ListPage';
import { useAccount, useCountsBy, useProperties } from '@app/data';

import useAddProperty from '../hooks/useAddProperty';

import PropertyRow from './PropertyRow';

interface Props {
  title: string;
  /** Makes the list a choice. */
  checkedId?: string;
  onPress: (propertyId: string) => void;
}

const SEARCH_FROM = 6;
const GROUPS = [
  { key: 'recalled', header: 'With a recall warning', headerTone: 'danger' },
  { key: 'own' },
  { key: 'shared', header: 'Shared with you' },
] as const;

export default function PropertyList({
  title,
  checkedId,
  onPress,
}: Props): ReactElement {
  const { user } = useAccount();
  const addProperty = useAddProperty();
  const counts = useCountsBy('asset', 'propertyId', { retiredOn: null }).data;
  const recalls = useCountsBy('recall', 'propertyId', {
    dismissed: false,
    matchedBy: 'model',
  }).data;
  const [query, setQuery] = useState('');
  const words = query.toLowerCase().split(/\s+/);
  const all = useProperties();
  const found = all.filter(({ name, address }) =>
    words.every(word => `${name} ${address}`.toLowerCase().includes(word)),
  );
  const groupOf = ({ id, ownerId }: Property): string => {
    if (recalls?.[id]) return 'recalled';
    return ownerId === user.id ? 'own' : 'shared';
  };

  return (
    <ListPage
      title={title}
      search={
        all.length >= SEARCH_FROM || query
          ? { value: query, onChange: setQuery, placeholder: 'Name or address' }
          : undefined
      }
      actions={[{ label: 'Add property', icon: 'plus', onPress: addProperty }]}
      sections={GROUPS.map(group => ({
        ...group,
        items: found.filter(one => groupOf(one) === group.key),
      }))}
      keyOf={property => property.id}
      renderRow={property => (
        <PropertyRow
          property={property}
          assets={counts?.[property.id] ?? 0}
          checked={checkedId ? property.id === checkedId : undefined}
          onPress={() => onPress(property.id)}
        />
      )}
      empty={
        <EmptyState
          icon="magnify"
          title="No property matches"
          message="Try another name or address."
        />
      }
    />
  );
}
