import { Platform } from 'react-native';
import type {
  InitialState,
  LinkingOptions,
  ParamListBase,
} from '@react-navigation/native';

function openScreens(state: InitialState | undefined): string[] {
  if (!state) return [];
  const last = state.index ?? state.routes.length - 1;
  return state.routes
    .slice(state.type === 'tab' ? last : 0, last + 1)
    .flatMap(route => [route.name, ...openScreens(route.state)]);
}

const FIRST_SCREENS = /^(Tabs|Home|FirstProperty|.*Start)$/;

/**
 * Makes a browser's Back and Forward move between screens. An address is the trail of open screens, such as
 * /settings/partners. It holds none of their parameters, which can be private, so loading one starts at Home.
 */
export const BROWSER_HISTORY: LinkingOptions<ParamListBase> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath: () => ({ routes: [{ name: 'Tabs' }] }),
  getPathFromState: state =>
    `/${openScreens(state)
      .filter(name => !FIRST_SCREENS.test(name))
      .map(name => name.replace(/\B[A-Z]/g, '-$&').toLowerCase())
      .join('/')}`,
};
