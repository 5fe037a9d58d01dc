import { setImmediate as nextTurn } from 'node:timers/promises';

/** More than a small request takes from its first byte to its answer. An idle turn costs microseconds. */
const TURNS = 12;
const SLICE_MS = 15;

let lastInLine = Promise.resolve();

/**
 * Await it between the steps of long work, to let the requests that have arrived finish: the embedded database answers
 * without ever leaving the thread to them. However much long work there is, its steps then run one at a time.
 */
export function giveWay(): Promise<void> {
  return (lastInLine = lastInLine.then(async () => {
    for (let turn = 0; turn < TURNS; turn += 1) await nextTurn();
  }));
}

/** For a long loop: await it in each round. It gives way every few milliseconds, and throws once `signal` aborts. */
export function pacer(signal?: AbortSignal): () => Promise<void> {
  let sliceEndsAt = performance.now() + SLICE_MS;
  return async () => {
    if (performance.now() < sliceEndsAt) return;
    await giveWay();
    signal?.throwIfAborted();
    sliceEndsAt = performance.now() + SLICE_MS;
  };
}
