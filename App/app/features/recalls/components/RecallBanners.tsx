import type { ReactElement } from 'react';

import { useCount, usePropertyAccess, useRecords } from '@app/data';

import LastCheck from './LastCheck';
import RecallBanner from './RecallBanner';

interface Props {
  propertyId: string;
  assetId?: string;
}

/** A property's recall warnings or, with `assetId`, one asset's, dismissed ones included. */
export default function RecallBanners({
  propertyId,
  assetId,
}: Props): ReactElement {
  const access = usePropertyAccess(propertyId);
  const { data: assets } = useCount('asset', { propertyId });
  const { data: recalls = [] } = useRecords('recall', {
    where: { propertyId, assetId },
    orderBy: '-date',
  });
  const shown = recalls.filter(recall => assetId || !recall.dismissed);
  const showsCheck = assetId ? shown.length > 0 : Boolean(assets);
  return (
    <>
      {shown.map(recall => (
        <RecallBanner
          key={recall.id}
          recall={recall}
          isOnCard={Boolean(assetId)}
        />
      ))}
      {showsCheck && access?.has('recalls') && (
        <LastCheck propertyId={propertyId} />
      )}
    </>
  );
}
