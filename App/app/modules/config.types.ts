/** Settings that are fixed when the app is built. */
export interface BuildConfig {
  /** With no trailing slash. Empty if the build names none, and the user has to. */
  defaultServerUrl: string;
  /** Empty keeps crash reports off. */
  sentryDsn: string;
}
