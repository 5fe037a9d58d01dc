import type { RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

export type RouteName = keyof ReactNavigation.RootParamList;

export interface ScreenProps<Name extends RouteName> {
  route: RouteProp<
    { [Route in RouteName]: ReactNavigation.RootParamList[Route] },
    Name
  >;
}

/** What a feature gives the navigator. A modal covers the tabs; a page is pushed inside the current one. */
export interface FeatureScreen {
  name: RouteName;
  component: ComponentType<never>;
  isModal?: boolean;
}
