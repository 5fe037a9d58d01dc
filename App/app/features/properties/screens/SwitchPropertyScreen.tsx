import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useCurrentProperty } from '@app/data';
import { useAppDispatch } from '@app/redux/hooks';
import { propertySelected } from '@app/redux/preferencesSlice';

import PropertyList from '../components/PropertyList';

export default function SwitchPropertyScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const current = useCurrentProperty();

  function choose(propertyId: string): void {
    dispatch(propertySelected(propertyId));
    navigation.goBack();
  }

  return (
    <PropertyList
      title="Switch property"
      checkedId={current?.id}
      onPress={choose}
    />
  );
}
