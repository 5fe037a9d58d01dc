import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import Page from '@app/components/Page';
import type { Action } from '@app/components/types';
import { useCurrentProperty, useDevice, useProperties } from '@app/data';
import { useDeclineSignInLinks } from '@app/features/auth';
import { SearchResults } from '@app/features/search';

import Overview from '../components/Overview';

export default function HomeScreen(): ReactElement | null {
  const navigation = useNavigation();
  const device = useDevice();

  const property = useCurrentProperty();
  const hasSeveral = useProperties().length > 1;
  const [query, setQuery] = useState('');
  useDeclineSignInLinks();
  if (!property) return null;

  const switcher: Action = {
    label: 'Switch property',
    icon: 'home-switch',
    onPress: () => navigation.navigate('SwitchProperty'),
  };
  return (
    <Page
      title={property.name}
      largeTitle
      search={{
        value: query,
        onChange: setQuery,
        placeholder: 'Equipment, parts, manuals',
      }}
      actions={hasSeveral ? [switcher] : []}
      onRefresh={() => device.syncNow()}
    >
      {query.trim() ? (
        <SearchResults query={query} propertyId={property.id} />
      ) : (
        <Overview key={property.id} property={property} />
      )}
    </Page>
  );
}
