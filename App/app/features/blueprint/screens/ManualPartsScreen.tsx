import type { ReactElement } from 'react';

import Gone from '@app/components/Gone';
import Page from '@app/components/Page';
import { useRecord } from '@app/data';
import type { ScreenProps } from '@app/routes';

import ManualOffers from '../components/ManualOffers';
import useBlueprint from '../hooks/useBlueprint';

export default function ManualPartsScreen({
  route: { params },
}: ScreenProps<'ManualParts'>): ReactElement {
  const blueprint = useBlueprint(params.assetId);
  const manual = useRecord('document', params.documentId);
  if (!blueprint.data || !manual.data)
    return (
      <Page title="Manual" loading={blueprint.isPending || manual.isPending}>
        <Gone what="manual" />
      </Page>
    );
  return <ManualOffers blueprint={blueprint.data} manual={manual.data} />;
}
