import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { downloadPlace } from '@home-equipment/data/api/fleet';
import { addDays } from '@home-equipment/data/dates';
import { assetTitle } from '@home-equipment/data/entities/asset';
import type { TaskStanding } from '@home-equipment/data/rules/due';
import { ascending } from '@home-equipment/data/rules/order';
import { placeIdOf } from '@home-equipment/data/rules/places';

import EmptyState from '@app/components/EmptyState';
import Group from '@app/components/Group';
import ListPage, { type ListSection } from '@app/components/ListPage';
import TaskRow from '@app/components/TaskRow';
import { useDeviceQuery, useRecord, useToday } from '@app/data';
import { DUE_TOPICS, DueTaskRow } from '@app/features/lifecycle';
import useShareDownload from '@app/hooks/useShareDownload';
import type { ScreenProps } from '@app/routes';
import { dotted } from '@app/utils/dotted';

import AssetRow from '../components/AssetRow';
import { listByPlace, type ListedAsset } from '../places/listByPlace';
import usePlaces from '../places/usePlaces';

const DAYS_AHEAD = 30;

export default function PlaceScreen({
  route,
}: ScreenProps<'Place'>): ReactElement {
  const { propertyId, placeId } = route.params;
  const navigation = useNavigation();
  const share = useShareDownload();
  const until = addDays(useToday(), DAYS_AHEAD);
  const property = useRecord('property', propertyId).data;
  const places = usePlaces(propertyId);
  const place = places?.find(
    ({ key }) => placeIdOf(propertyId, key) === placeId,
  );
  const { data: listed = [], isLoading } = useDeviceQuery(
    ['place', propertyId, place?.key],
    DUE_TOPICS,
    device => listByPlace(device, { propertyId, place: place?.key }),
    { enabled: !!place },
  );

  const tasks = listed
    .flatMap(one => one.tasks)
    .sort((a, b) => ascending(a.due, b.due));
  const sections: ListSection<ListedAsset | TaskStanding>[] = [
    {
      key: 'due',
      header: `Overdue, or due within ${DAYS_AHEAD} days`,
      items: tasks.filter(one => one.state === 'tracked' && one.due <= until),
    },
    { key: 'assets', header: 'Equipment', items: listed },
    {
      key: 'noRecord',
      header: 'No record',
      items: tasks.filter(one => one.state === 'noRecord'),
    },
  ];

  return (
    <ListPage
      title={place?.name ?? 'Place'}
      loading={!places || isLoading}
      sections={sections}
      keyOf={item => ('task' in item ? item.task : item.asset).id}
      renderRow={item =>
        'task' in item ? (
          <DueTaskRow
            item={item}
            note={dotted(assetTitle(item.asset), item.asset.place)}
            onPress={() =>
              navigation.navigate('Asset', {
                assetId: item.asset.id,
                tab: 'lifecycle',
              })
            }
          />
        ) : (
          <AssetRow {...item} />
        )
      }
      before={
        place && (
          <Group
            header={property?.name}
            footer="Its equipment, recall warnings and upkeep, for a turnover. Costs and notes are left out."
          >
            <TaskRow
              title="Share as PDF"
              icon="file-pdf-box"
              task={() =>
                share(
                  downloadPlace,
                  { query: { propertyId, place: place.name } },
                  `${property?.name} - ${place.name}`,
                  'pdf',
                )
              }
            />
          </Group>
        )
      }
      empty={
        <EmptyState
          icon="door"
          title="Nothing is here now"
          message="Its equipment was moved, retired or deleted."
        />
      }
    />
  );
}
