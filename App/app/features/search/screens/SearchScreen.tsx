import { type ReactElement, useState } from 'react';

import { assetTitle } from '@home-equipment/data/entities/asset';

import EmptyState from '@app/components/EmptyState';
import Page from '@app/components/Page';
import { useCurrentProperty, useRecord } from '@app/data';
import type { ScreenProps } from '@app/routes';

import SearchResults from '../components/SearchResults';

export default function SearchScreen({
  route,
}: ScreenProps<'Search'>): ReactElement {
  const assetId = route.params?.assetId;
  const { data: asset } = useRecord('asset', assetId);
  const property = useCurrentProperty();
  const [query, setQuery] = useState('');
  const propertyId = asset?.propertyId ?? property?.id;
  const scope = asset ? assetTitle(asset) : property?.name;
  return (
    <Page
      title="Search"
      search={{
        value: query,
        onChange: setQuery,
        placeholder: 'Search',
        autoFocus: true,
      }}
    >
      {propertyId && query.trim() ? (
        <SearchResults
          query={query}
          propertyId={propertyId}
          assetId={assetId}
        />
      ) : (
        <EmptyState
          icon="magnify"
          title={scope ?? 'Search'}
          message="Type a part number, a repair, a vendor or words from a manual."
        />
      )}
    </Page>
  );
}
