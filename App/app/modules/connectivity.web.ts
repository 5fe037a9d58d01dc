// In Chromium, NetInfo listens to navigator.connection and not to the online and offline events.
const PROBE_AGAIN_MS = { online: 60_000, offline: 5_000 };
const PROBE_TIMEOUT_MS = 15_000;

export function watchConnection(
  serverUrl: string,
  listener: (online: boolean) => void,
): () => void {
  let last: boolean | undefined;
  let latestProbe = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function report(online: boolean): void {
    if (online !== last) listener(online);
    last = online;
  }

  // Runs whatever `navigator.onLine` says: a server on this computer needs no network.
  async function probe(): Promise<void> {
    const thisProbe = ++latestProbe;
    clearTimeout(timer);
    const online = await fetch(`${serverUrl}/api/health`, {
      cache: 'no-store',
      signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
    }).then(
      response => response.ok,
      () => false,
    );
    if (thisProbe !== latestProbe) return;
    timer = setTimeout(probe, PROBE_AGAIN_MS[online ? 'online' : 'offline']);
    report(online);
  }

  window.addEventListener('online', probe);
  window.addEventListener('offline', probe);
  report(navigator.onLine);
  void probe();
  return () => {
    latestProbe++;
    clearTimeout(timer);
    window.removeEventListener('online', probe);
    window.removeEventListener('offline', probe);
  };
}
