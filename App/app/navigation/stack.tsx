import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { type RouteName, ROUTES } from '@app/routes';

import { SCREENS } from './screens';

export const Stack = createNativeStackNavigator();

export function stackScreen(
  route: RouteName,
  name: string = route,
): ReactElement {
  return (
    <Stack.Screen
      key={name}
      name={name}
      component={SCREENS[route] as ComponentType}
      options={
        ROUTES[route].kind === 'modal' ? { presentation: 'modal' } : undefined
      }
    />
  );
}
