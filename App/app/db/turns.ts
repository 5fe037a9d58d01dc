export type TakeTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs pieces of work one at a time, in the order that they were given. */
export function oneAtATime(): TakeTurn {
  let last: Promise<unknown> = Promise.resolve();
  return work => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
