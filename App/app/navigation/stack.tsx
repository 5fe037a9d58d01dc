import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import type { FeatureScreen } from '@app/utils/screens';

export const Stack = createNativeStackNavigator();

export function stackScreen({
  name,
  component,
  isModal,
}: Omit<FeatureScreen, 'name'> & { name: string }): ReactElement {
  return (
    <Stack.Screen
      key={name}
      name={name}
      component={component as ComponentType}
      options={isModal ? { presentation: 'modal' } : undefined}
    />
  );
}
