import type { ReactElement } from 'react';

import { useRecord } from '@app/data';
import type { ScreenProps } from '@app/utils/screens';

import GonePage from '../components/GonePage';
import ManualOffers from '../components/ManualOffers';
import useBlueprint from '../hooks/useBlueprint';

export default function ManualPartsScreen({
  route: { params },
}: ScreenProps<'ManualParts'>): ReactElement {
  const blueprint = useBlueprint(params.assetId);
  const manual = useRecord('document', params.documentId);
  if (!blueprint.data || !manual.data)
    return (
      <GonePage
        what="Manual"
        loading={blueprint.isPending || manual.isPending}
      />
    );
  return <ManualOffers blueprint={blueprint.data} manual={manual.data} />;
}
