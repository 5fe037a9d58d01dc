import type { Asset } from '@home-equipment/data/entities/asset';

import { useRecords } from '@app/data';

/** The units that took over from a retired one. */
export default function useSuccessors({
  id,
  propertyId,
  retiredOn,
}: Asset): Asset[] {
  const { data = [] } = useRecords(
    'asset',
    { where: { propertyId, replacesId: id } },
    { enabled: !!retiredOn },
  );
  return retiredOn ? data : [];
}
