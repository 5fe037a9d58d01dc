import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Owner } from '@home-equipment/data/entities/account';
import { PLAN_NAMES, trialDaysLeft } from '@home-equipment/data/rules/plans';
import { countOf } from '@home-equipment/data/words';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { type Access, useNow } from '@app/data';
import { ScanUsage } from '@app/features/scanner';

function standingOf(
  owner: Owner,
  now: Date,
): { title: string; detail?: string } {
  if (owner.plan !== 'free') return { title: `${PLAN_NAMES[owner.plan]} plan` };
  const days = trialDaysLeft(owner, now);
  if (days === null) return { title: 'Free trial', detail: 'Not started' };
  return {
    title: 'Free trial',
    detail: days ? `${countOf(days, 'day')} left` : 'Ended',
  };
}

export default function PlanUsage({
  access: { owner, role },
}: {
  access: Access;
}): ReactElement {
  const navigation = useNavigation();
  const now = useNow();

  const isOwner = role === 'owner';
  return (
    <Group
      title="Plan"
      footer={isOwner ? undefined : "This property runs on its owner's plan."}
    >
      <Row
        {...standingOf(owner, now)}
        onPress={isOwner ? () => navigation.navigate('Plans') : undefined}
      />
      <ScanUsage owner={owner} />
    </Group>
  );
}
