import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { addDays, type CalendarDate } from '@home-equipment/data/dates';
import { assetTitle } from '@home-equipment/data/entities/asset';
import type { DueTask } from '@home-equipment/data/rules/reminders';

import EmptyState from '@app/components/EmptyState';
import ListPage, { type ListSection } from '@app/components/ListPage';
import { listDueTasks, usePages, useProperties, useToday } from '@app/data';
import { dotted } from '@app/utils/dotted';

import DueTaskRow from '../components/DueTaskRow';
import NotificationPrompt from '../components/NotificationPrompt';
import { DUE_TOPICS } from '../hooks/useDueTasks';

const SOON_DAYS = 30;

function sectionsOf(
  items: DueTask[],
  today: CalendarDate,
): ListSection<DueTask>[] {
  const soon = addDays(today, SOON_DAYS);
  return [
    {
      key: 'overdue',
      title: 'Overdue',
      headerTone: 'danger',
      items: items.filter(({ due }) => due < today),
    },
    {
      key: 'soon',
      title: `Next ${SOON_DAYS} days`,
      items: items.filter(({ due }) => due >= today && due <= soon),
    },
    {
      key: 'later',
      title: 'Later',
      items: items.filter(({ due }) => due > soon),
    },
  ];
}

export default function RemindersScreen(): ReactElement {
  const navigation = useNavigation();
  const properties = useProperties();
  const { items, isLoading, loadMore } = usePages(
    ['reminders'],
    DUE_TOPICS,
    ({ sql }, limit) => listDueTasks(sql, { limit }),
  );

  function whereIs({ asset }: DueTask): string {
    const property =
      properties.length > 1 &&
      properties.find(one => one.id === asset.propertyId)?.name;
    return dotted(...new Set([assetTitle(asset), asset.place, property]));
  }

  return (
    <ListPage
      title="Reminders"
      loading={isLoading}
      onEndReached={loadMore}
      sections={sectionsOf(items, useToday())}
      keyOf={item => item.task.id}
      before={items.length > 0 && <NotificationPrompt />}
      renderRow={item => (
        <DueTaskRow
          item={item}
          note={whereIs(item)}
          onPress={() =>
            navigation.navigate('Asset', {
              assetId: item.asset.id,
              tab: 'lifecycle',
            })
          }
        />
      )}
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
