import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { placeIdOf } from '@home-equipment/data/rules/places';
import { countOf } from '@home-equipment/data/words';

import EmptyState from '@app/components/EmptyState';
import ListPage from '@app/components/ListPage';
import Row from '@app/components/Row';
import type { ScreenProps } from '@app/routes';

import usePlaces from '../places/usePlaces';

export default function PlacesScreen({
  route,
}: ScreenProps<'Places'>): ReactElement {
  const { propertyId } = route.params;
  const navigation = useNavigation();
  const places = usePlaces(propertyId);
  return (
    <ListPage
      title="Places"
      loading={!places}
      sections={[
        {
          key: 'places',
          items: places ?? [],
          footer: 'An asset in “Unit 2, attic” is listed under Unit 2.',
        },
      ]}
      keyOf={({ key }) => key}
      renderRow={({ key, name, count }) => (
        <Row
          title={name}
          detail={countOf(count, 'asset')}
          onPress={() =>
            navigation.navigate('Place', {
              propertyId,
              placeId: placeIdOf(propertyId, key),
            })
          }
        />
      )}
      empty={
        <EmptyState
          icon="door"
          title="No places yet"
          message="Edit an asset and give it a place, such as “Unit 2” or “Basement”."
        />
      }
    />
  );
}
