import type { ReactElement } from 'react';

import { countOf } from '@home-equipment/data/words';

import {
  useCurrentProperty,
  useDeviceQuery,
  usePropertyAccess,
} from '@app/data';

import { listOfferedIds } from '../dueLists';
import { DUE_TOPICS } from '../standings';

import TaskOffer from './TaskOffer';

/** For one property at a time, since plans and roles differ between them. */
export default function OfferedEverywhere({
  propertyId,
}: {
  propertyId?: string;
}): ReactElement | null {
  const current = useCurrentProperty();
  const id = propertyId ?? current?.id;
  const access = usePropertyAccess(id);
  const enabled = Boolean(
    access?.has('automaticTasks') && access.can('create', 'lifecycleTask'),
  );
  const { data: assetIds } = useDeviceQuery(
    ['offered', id],
    DUE_TOPICS,
    device => listOfferedIds(device, id),
    { enabled },
  );
  if (!enabled || !assetIds?.length) return null;
  return (
    <TaskOffer
      title={`Recommended tasks for ${countOf(assetIds.length, 'unit')}`}
      message="Each unit's Lifecycle tab lists its own."
      assetIds={assetIds}
      isInPlan
    />
  );
}
