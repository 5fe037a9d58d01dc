import { setTimeout as sleep } from 'node:timers/promises';

/** Asks again until the answer is truthy. The test's own time limit ends the wait. */
export async function until(ask) {
  while (!(await ask())) await sleep(100);
}
