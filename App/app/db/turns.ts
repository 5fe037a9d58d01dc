export type TakeTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

export interface Turns {
  /** Starts once all earlier work has ended, and later work waits for it. */
  alone: TakeTurn;
  /** Waits only for earlier work that runs alone. */
  together: TakeTurn;
}

export function takeTurns(): Turns {
  let lastAlone: Promise<unknown> = Promise.resolve();
  let all = lastAlone;
  return {
    alone(work) {
      const result = all.then(work);
      all = lastAlone = result.catch(() => undefined);
      return result;
    },
    together(work) {
      const result = lastAlone.then(work);
      // The results are dropped, or each would be kept for as long as the chain.
      all = Promise.allSettled([all, result]).then(() => undefined);
      return result;
    },
  };
}

/** Runs pieces of work one at a time, in the order that they were given. */
export function oneAtATime(): TakeTurn {
  return takeTurns().alone;
}
