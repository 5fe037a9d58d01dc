import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import type { LinkingOptions, ParamListBase } from '@react-navigation/native';

import { addressOf, stateAt } from './addresses';

declare const history: {
  replaceState(state: null, title: string, address: string): void;
};

const IS_WEB = Platform.OS === 'web';

const LINKING: LinkingOptions<ParamListBase> = {
  enabled: IS_WEB,
  prefixes: [],
  getStateFromPath: stateAt,
  getPathFromState: addressOf,
  // An address holds the whole trail, so it replaces what is open.
  getActionFromState: () => undefined,
};

/** Ties the open screens to a browser's address, Back and Forward. A bookmark waits through the sign-in. */
export default function useBrowserHistory(
  status: string,
): LinkingOptions<ParamListBase> | undefined {
  const wasSignedIn = useRef(false);
  useEffect(() => {
    if (status === 'ready') wasSignedIn.current = true;
    // Whoever signs in next starts at Home, not on the last user's screen.
    if (IS_WEB && status === 'signedOut' && wasSignedIn.current)
      history.replaceState(null, '', '/');
  }, [status]);
  return status === 'ready' ? LINKING : undefined;
}
