import { type ErrorEvent, init } from '@sentry/react-native';

import { appFacts } from './appFacts';

const BUILD_FACTS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
] as const;

/** Keeps the kind of error and where in the code it happened. Anything else could hold a user's words. */
function withoutUserContent(event: ErrorEvent): ErrorEvent {
  const { system, systemVersion, model } = appFacts();
  return {
    ...Object.fromEntries(BUILD_FACTS.map(key => [key, event[key]])),
    type: undefined,
    contexts: {
      os: { name: system, version: systemVersion },
      device: { model },
    },
    exception: {
      values: event.exception?.values?.map(
        ({ type, mechanism, stacktrace }) => ({
          type,
          mechanism: mechanism && {
            type: mechanism.type,
            handled: mechanism.handled,
          },
          stacktrace: {
            frames: stacktrace?.frames?.map(frame => ({
              filename: frame.filename,
              function: frame.function,
              lineno: frame.lineno,
              colno: frame.colno,
              in_app: frame.in_app,
            })),
          },
        }),
      ),
    },
  };
}

/** Does nothing without a DSN. */
export function startCrashReports(dsn: string): void {
  if (!dsn) return;
  // With its native part off, Sentry learns none of these by itself.
  const { release, build } = appFacts();
  init({
    dsn,
    release,
    dist: build,
    beforeSend: withoutUserContent,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    // Native reports would bypass beforeSend, and can quote an error's message.
    enableNative: false,
  });
}
