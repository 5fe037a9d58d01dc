/** Who a piece of work is for. */
export interface Caller {
  account: string;
  /** Aborts when the work is no longer wanted. */
  signal?: AbortSignal;
}

export interface TurnOptions {
  /** How much work runs at once. */
  places: number;
  /** How much of it may be one account's. Unless given, an account leaves one place free. */
  placesEach?: number;
  /** How much of one account's work may wait. */
  waitingLimit: number;
  /** The error for work past that limit, given how much the account has unfinished. */
  refusal(unfinished: number): Error;
}

/** Runs `work` when its account's turn comes. Work that is abandoned while it waits never starts. */
export type TakeTurn = <Result>(
  caller: Caller,
  work: () => Promise<Result>,
) => Promise<Result>;

interface Line {
  running: number;
  waiting: Set<() => void>;
  servedAt: number;
}

/** A queue in which accounts take turns, so that one with much to do holds up no other. */
export function takeTurns({
  places,
  placesEach = Math.max(1, places - 1),
  waitingLimit,
  refusal,
}: TurnOptions): TakeTurn {
  const lines = new Map<string, Line>();
  let running = 0;
  let served = 0;

  function startNext(): void {
    if (running >= places) return;
    const [line] = [...lines.values()]
      .filter(one => one.waiting.size && one.running < placesEach)
      .sort((a, b) => a.running - b.running || a.servedAt - b.servedAt);
    const [start] = line?.waiting ?? [];
    if (!line || !start) return;
    line.waiting.delete(start);
    line.running += 1;
    line.servedAt = ++served;
    running += 1;
    start();
  }

  return async ({ account, signal }, work) => {
    signal?.throwIfAborted();
    const line = lines.get(account) ?? {
      running: 0,
      waiting: new Set(),
      servedAt: 0,
    };
    const mustWait = running >= places || line.running >= placesEach;
    if (mustWait && line.waiting.size >= waitingLimit)
      throw refusal(line.running + line.waiting.size);
    lines.set(account, line);
    let hasStarted = false;
    try {
      await new Promise<void>((resolve, reject) => {
        const leave = (): void => {
          line.waiting.delete(start);
          reject(signal?.reason);
        };
        const start = (): void => {
          hasStarted = true;
          signal?.removeEventListener('abort', leave);
          resolve();
        };
        signal?.addEventListener('abort', leave, { once: true });
        line.waiting.add(start);
        startNext();
      });
      return await work();
    } finally {
      if (hasStarted) {
        line.running -= 1;
        running -= 1;
      }
      if (!line.running && !line.waiting.size && lines.get(account) === line)
        lines.delete(account);
      startNext();
    }
  };
}
