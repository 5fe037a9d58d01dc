import type { ReactElement } from 'react';

import { useRecords } from '@app/data';

import RecallBanner from './RecallBanner';
import RecallsElsewhere from './RecallsElsewhere';

interface Props {
  propertyId: string;
  assetId?: string;
}

/** A property's recall warnings or, with `assetId`, one asset's, dismissed ones included. */
export default function RecallBanners({
  propertyId,
  assetId,
}: Props): ReactElement {
  const { data: recalls = [] } = useRecords('recall', {
    where: { propertyId, assetId },
    orderBy: '-date',
  });
  const shown = recalls.filter(recall => assetId || !recall.dismissed);

  return (
    <>
      {shown.map(recall => (
        <RecallBanner
          key={recall.id}
          recall={recall}
          isOnCard={Boolean(assetId)}
        />
      ))}
      {!assetId && <RecallsElsewhere propertyId={propertyId} />}
    </>
  );
}
