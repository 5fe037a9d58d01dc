import type { ReactElement } from 'react';

import EmptyState from '@app/components/EmptyState';
import Page from '@app/components/Page';
import { useCurrentProperty, usePropertyAccess } from '@app/data';
import type { ScreenProps } from '@app/routes';

import Scanner from '../components/Scanner';

export default function ScannerScreen({
  route,
}: ScreenProps<'Scan' | 'Scanner'>): ReactElement {
  const property = useCurrentProperty();
  const access = usePropertyAccess(property?.id);
  const forbidden = access?.whyNot('create', 'asset');
  if (!property || !access || forbidden) {
    return (
      <Page title="Scan">
        <EmptyState
          icon="lock-outline"
          title="Equipment cannot be added here"
          message={forbidden?.message}
        />
      </Page>
    );
  }
  return <Scanner {...route.params} property={property} owner={access.owner} />;
}
