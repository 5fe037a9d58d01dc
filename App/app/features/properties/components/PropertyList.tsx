import { type ReactElement, useState } from 'react';

import { countOf } from '@home-equipment/data/words';

import type { BadgeProps } from '@app/components/Badge';
import EmptyState from '@app/components/EmptyState';
import ListPage from '@app/components/ListPage';
import Row from '@app/components/Row';
import { useAccount, useCountsBy, useProperties } from '@app/data';

import useAddProperty from '../hooks/useAddProperty';
import { KIND_LOOKS } from '../kinds';

interface Props {
  title: string;
  /** Makes the list a choice. */
  checkedId?: string;
  onPress: (propertyId: string) => void;
}

const SEARCH_FROM = 6;

export default function PropertyList({
  title,
  checkedId,
  onPress,
}: Props): ReactElement {
  const { user } = useAccount();
  const addProperty = useAddProperty();
  const counts = useCountsBy('asset', 'propertyId', {}).data;
  const recalls = useCountsBy('recall', 'propertyId', {
    dismissed: false,
  }).data;
  const [query, setQuery] = useState('');
  const words = query.toLowerCase().split(/\s+/);
  const all = useProperties();
  const found = all.filter(({ name, address }) =>
    words.every(word => `${name} ${address}`.toLowerCase().includes(word)),
  );
  function badgeOf(id: string, isOwnPrimary: boolean): BadgeProps | undefined {
    if (recalls?.[id]) return { label: 'Recall', tone: 'danger' };
    return isOwnPrimary && all.length > 1 ? { label: 'Primary' } : undefined;
  }

  return (
    <ListPage
      title={title}
      search={
        all.length >= SEARCH_FROM || query
          ? { value: query, onChange: setQuery, placeholder: 'Name or address' }
          : undefined
      }
      actions={[{ label: 'Add property', icon: 'plus', onPress: addProperty }]}
      sections={[
        { key: 'own', items: found.filter(one => one.ownerId === user.id) },
        {
          key: 'shared',
          header: 'Shared with you',
          items: found.filter(one => one.ownerId !== user.id),
        },
      ]}
      keyOf={property => property.id}
      renderRow={({ id, name, address, kind, isPrimary, ownerId }) => (
        <Row
          {...KIND_LOOKS[kind]}
          title={name}
          subtitle={[address, countOf(counts?.[id] ?? 0, 'asset')]
            .filter(Boolean)
            .join(' · ')}
          badge={badgeOf(id, isPrimary && ownerId === user.id)}
          checked={checkedId ? id === checkedId : undefined}
          onPress={() => onPress(id)}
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
