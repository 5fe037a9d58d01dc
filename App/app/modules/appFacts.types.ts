/** What a fault report says about the app and the device. None of it tells users apart. */
export interface AppFacts {
  /** As Sentry's build tools name it: `id@version+build`. */
  release: string;
  build: string;
  system: string;
  systemVersion: string;
  model: string;
}
