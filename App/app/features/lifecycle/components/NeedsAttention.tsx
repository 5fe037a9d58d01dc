import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { addDays, type CalendarDate } from '@home-equipment/data/dates';
import { assetTitle } from '@home-equipment/data/entities/asset';
import { countOf } from '@home-equipment/data/words';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { type Device, useDeviceQuery, useToday } from '@app/data';
import { dotted } from '@app/utils/dotted';

import {
  countDueTasks,
  listDueTasks,
  listWarrantyEnds,
  SOON_DAYS,
} from '../dueLists';
import { listOutlooks, withAssets } from '../replacements';
import { DUE_TOPICS } from '../standings';

import WarrantyRow from './WarrantyRow';

const MOST_NAMED = 2;

async function readOverdue(
  device: Device,
  propertyId: string,
  today: CalendarDate,
) {
  const late = { propertyId, until: addDays(today, -1) };
  const [overdueCount, [oldest]] = await Promise.all([
    countDueTasks(device, late),
    listDueTasks(device, { ...late, limit: 1 }),
  ]);
  return { overdueCount, oldest };
}

async function readEnding(
  device: Device,
  propertyId: string,
  today: CalendarDate,
) {
  const [outlooks, warranties] = await Promise.all([
    listOutlooks(device, propertyId, today),
    listWarrantyEnds(device, today, {
      propertyId,
      until: addDays(today, SOON_DAYS),
    }),
  ]);
  const ageing = outlooks.filter(one => one.stage !== 'within');
  return {
    warranties,
    ageingCount: ageing.length,
    firstAgeing: await withAssets(device, ageing.slice(0, MOST_NAMED)),
  };
}

/** A few rows at most, and nothing while all is well. */
export default function NeedsAttention({
  propertyId,
}: {
  propertyId: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const { data: overdue } = useDeviceQuery(
    ['overdue', propertyId, today],
    DUE_TOPICS,
    device => readOverdue(device, propertyId, today),
  );
  // Apart, so that a task marked done does not work out every unit's age again.
  const { data: ending } = useDeviceQuery(
    ['ending', propertyId, today],
    ['asset'],
    device => readEnding(device, propertyId, today),
  );
  if (!overdue || !ending) return null;
  const { overdueCount, oldest } = overdue;
  const { warranties, ageingCount, firstAgeing } = ending;
  const [warranty] = warranties;
  const toReminders = (): void => navigation.navigate('Reminders');
  return (
    <Group header="Needs attention">
      {oldest && (
        <Row
          icon="bell"
          iconColor="red"
          title={`${countOf(overdueCount, 'task')} overdue`}
          subtitle={dotted(oldest.task.title, assetTitle(oldest.asset))}
          lines={1}
          onPress={toReminders}
        />
      )}
      {warranty && warranties.length === 1 && (
        <WarrantyRow {...warranty} namesProperty={false} />
      )}
      {warranties.length > 1 && (
        <Row
          icon="shield-check"
          iconColor="orange"
          title={`${warranties.length} warranties end within ${SOON_DAYS} days`}
          onPress={toReminders}
        />
      )}
      {ageingCount > 0 && (
        <Row
          icon="timer-sand"
          iconColor="orange"
          title={`${countOf(ageingCount, 'unit')} may need replacing`}
          subtitle={firstAgeing.map(one => assetTitle(one.asset)).join(', ')}
          lines={1}
          onPress={() => navigation.navigate('Replacements', { propertyId })}
        />
      )}
    </Group>
  );
}
