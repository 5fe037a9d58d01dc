import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import PropertyList from '../components/PropertyList';

export default function PropertiesScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <PropertyList
      title="Properties"
      onPress={propertyId => navigation.navigate('Property', { propertyId })}
    />
  );
}
