import type { ReactElement } from 'react';

import type { Owner } from '@home-equipment/data/entities/account';
import { PLAN_LIMITS, trialDaysLeft } from '@home-equipment/data/rules/plans';

import Row from '@app/components/Row';
import UsageMeter from '@app/components/UsageMeter';
import { useNow } from '@app/data';

/** Rows for a Group. After the trial there is no allowance to show. */
export default function ScanUsage({ owner }: { owner: Owner }): ReactElement {
  const now = useNow();
  const limits = PLAN_LIMITS[owner.plan];
  const isFree = owner.plan === 'free';
  if (isFree && trialDaysLeft(owner, now) === 0)
    return <Row title="Manual entry" detail="Unlimited" />;
  return (
    <>
      <UsageMeter
        label="AI assets"
        used={owner.usage.aiAssets}
        limit={limits.aiAssets}
      />
      <UsageMeter
        label="Scans"
        used={owner.usage.scans}
        limit={limits.scans}
        hint={isFree ? undefined : 'Renews on the 1st'}
      />
    </>
  );
}
