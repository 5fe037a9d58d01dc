import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { addDays, type CalendarDate } from '@home-equipment/data/dates';
import type { TaskStanding } from '@home-equipment/data/rules/due';
import type { Deadline } from '@home-equipment/data/rules/reminders';

import ChoiceRow from '@app/components/ChoiceRow';
import EmptyState from '@app/components/EmptyState';
import Group from '@app/components/Group';
import ListPage, { type ListSection } from '@app/components/ListPage';
import {
  type Device,
  useDeviceQuery,
  usePages,
  useProperties,
  useToday,
} from '@app/data';

import DueTaskRow from '../components/DueTaskRow';
import NotificationPrompt from '../components/NotificationPrompt';
import OfferedEverywhere from '../components/OfferedEverywhere';
import WarrantyRow from '../components/WarrantyRow';
import {
  type DueQuery,
  listDueTasks,
  listWarrantyEnds,
  SOON_DAYS,
} from '../dueLists';
import { DUE_TOPICS } from '../standings';
import { whereIs } from '../wording';

/** In the order of the sections, so that a page cuts off only the last. */
async function readTasks(
  device: Device,
  limit: number,
  soon: CalendarDate,
  propertyId?: string,
): Promise<TaskStanding[]> {
  const queries: DueQuery[] = [
    { until: soon },
    { states: ['noRecord'] },
    { after: soon },
  ];
  const items: TaskStanding[] = [];
  for (const query of queries) {
    const room = limit - items.length;
    items.push(
      ...(await listDueTasks(device, { ...query, propertyId, limit: room })),
    );
  }
  return items;
}

function sectionsOf(
  items: TaskStanding[],
  warranties: Deadline[],
  today: CalendarDate,
  soon: CalendarDate,
): ListSection<TaskStanding | Deadline>[] {
  const tracked = items.filter(({ state }) => state === 'tracked');
  return [
    {
      key: 'overdue',
      title: 'Overdue',
      headerTone: 'danger',
      items: tracked.filter(({ due }) => due < today),
    },
    {
      key: 'soon',
      title: `Next ${SOON_DAYS} days`,
      items: [
        ...warranties,
        ...tracked.filter(({ due }) => due >= today && due <= soon),
      ],
    },
    {
      key: 'noRecord',
      title: 'No record',
      items: items.filter(({ state }) => state === 'noRecord'),
      footer:
        'These units are older than their log. Say when each task was last done, and its reminders start.',
    },
    {
      key: 'later',
      title: 'Later',
      items: tracked.filter(({ due }) => due > soon),
    },
  ];
}

export default function RemindersScreen(): ReactElement {
  const navigation = useNavigation();
  const properties = useProperties();
  const today = useToday();
  const soon = addDays(today, SOON_DAYS);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const propertyId = properties.find(one => one.id === chosenId)?.id;
  const { items, isLoading, loadMore } = usePages(
    ['reminders', propertyId, soon],
    DUE_TOPICS,
    (device, limit) => readTasks(device, limit, soon, propertyId),
  );
  const { data: warranties = [] } = useDeviceQuery(
    ['warranties', propertyId, today],
    ['asset'],
    device => listWarrantyEnds(device, today, { until: soon, propertyId }),
  );
  const several = {
    label: 'Mark several done',
    icon: 'checkbox-multiple-marked-outline',
    onPress: () => navigation.navigate('MarkDone', { propertyId }),
  } as const;

  return (
    <ListPage
      title="Reminders"
      loading={isLoading}
      actions={
        items.filter(({ due }) => due <= soon).length > 1 ? [several] : []
      }
      onEndReached={loadMore}
      sections={sectionsOf(items, warranties, today, soon)}
      keyOf={item =>
        'task' in item ? item.task.id : item.asset.id + item.title
      }
      before={
        <>
          {properties.length > 1 && (
            <Group>
              <ChoiceRow
                label="Property"
                noneLabel="All properties"
                options={properties.map(one => ({
                  value: one.id,
                  label: one.name,
                }))}
                value={propertyId ?? null}
                onChange={setChosenId}
              />
            </Group>
          )}
          {items.length > 0 && <NotificationPrompt />}
          <OfferedEverywhere propertyId={propertyId} />
        </>
      }
      renderRow={item =>
        'task' in item ? (
          <DueTaskRow
            item={item}
            note={whereIs(item.asset, properties)}
            onPress={() =>
              navigation.navigate('Asset', {
                assetId: item.asset.id,
                tab: 'lifecycle',
              })
            }
          />
        ) : (
          <WarrantyRow {...item} />
        )
      }
      empty={
        <EmptyState
          icon="bell-outline"
          title="Nothing is due"
          message="Add equipment, or add a task on an asset's Lifecycle tab, and its upkeep shows here."
          action={{
            label: 'Scan a nameplate',
            onPress: () => navigation.navigate('Scanner'),
          }}
        />
      }
    />
  );
}
