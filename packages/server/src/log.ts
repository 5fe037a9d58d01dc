// The operator's log: one JSON object a line, on the error output. Ids go in it; addresses, secrets and users' text never do.
import { pino } from 'pino';

import { describeFault, rootCause } from './faults';

export const log = pino(
  {
    base: undefined,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: level => ({ level }) },
  },
  process.stderr,
);

/** `context` says where it happened: a route, a job, an account's id. */
export function logFault(
  message: string,
  error: unknown,
  context: object = {},
): void {
  const frames = rootCause(error).stack?.match(/(?<=^ +at ).*/gm);
  log.error({ ...context, fault: describeFault(error), frames }, message);
}
