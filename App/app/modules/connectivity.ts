import NetInfo from '@react-native-community/netinfo';

/**
 * Tells the listener whether our server can be reached: at once, and on every change.
 * Returns a function that stops watching. One watch at a time: a new one ends the last.
 */
export function watchConnection(
  serverUrl: string,
  listener: (online: boolean) => void,
): () => void {
  let watching = true;
  let last: boolean | undefined;
  const report = (online: boolean): void => {
    if (watching && online !== last) listener(online);
    last = online;
  };
  // Left alone, NetInfo would ask Google, and would miss a server on a network with no internet.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/health`,
    reachabilityMethod: 'GET',
    // Reported from here too: Android's own "no internet" reaches the listener, and would stand uncorrected.
    reachabilityTest: async response => {
      report(response.ok);
      return response.ok;
    },
    reachabilityShouldRun: () => watching,
    useNativeReachability: false,
  });
  const unsubscribe = NetInfo.addEventListener(
    ({ isConnected, isInternetReachable }) => {
      // Null means "not known yet", when a request is worth trying.
      report(isConnected !== false && isInternetReachable !== false);
    },
  );
  return () => {
    if (!watching) return;
    watching = false;
    unsubscribe();
    // The only way to stop NetInfo's probe timer.
    NetInfo.configure({
      reachabilityShouldRun: () => false,
      useNativeReachability: false,
    });
  };
}
