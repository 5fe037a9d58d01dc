import workerpool from 'workerpool';

import { ReaderError, type ReaderErrorCode } from './reader-error';
import { type Caller, takeTurns } from './turns';

/** A task whose process crashed, failed or overran. */
export interface TaskFailure {
  task: string;
  account: string;
  error: ReaderError;
}

export interface LaneOptions {
  name: string;
  /** It calls `serveTasks`. */
  workerFile: string;
  workers: number;
  threads: number;
  /** For each account. */
  queueLimit: number;
  timeoutMs: number;
  /** Whether a task that is abandoned while it runs is stopped, at the cost of its process. */
  stopsAbandoned?: boolean;
  onFailure?(failure: TaskFailure): void;
}

export interface Lane {
  run(task: string, input: unknown, caller: Caller): Promise<unknown>;
  close(): Promise<void>;
}

/** A generous figure for one task, from which a refused caller's wait is estimated. */
const SECONDS_PER_TASK = 1;
/** WebAssembly heaps never shrink, so a process that has grown past this is replaced. */
const MOST_RESIDENT_BYTES = 700 * 2 ** 20;

/** Errors cross from the worker as plain copies, so their class is put back here. */
function asReaderError(error: Error & { code?: ReaderErrorCode }): ReaderError {
  if (error.name === 'ReaderError' && error.code) {
    return new ReaderError(error.code, error.message);
  }
  return error instanceof workerpool.Promise.TimeoutError
    ? new ReaderError('timeout', 'Reading this file took too long.')
    : new ReaderError('failed', 'Reading this file failed. Try again.', {
        cause: error,
      });
}

/** The worker's side of a lane. */
export function serveTasks(
  tasks: Record<string, (input: never) => unknown>,
): void {
  const reporting = Object.entries(tasks).map(([name, task]) => [
    name,
    async (input: never) => {
      try {
        return await task(input);
      } finally {
        workerpool.workerEmit(process.memoryUsage.rss());
      }
    },
  ]);
  workerpool.worker(Object.fromEntries(reporting));
}

/** A pool of one, as the library cannot end just one of a pool's processes. */
function openProcess({
  name,
  workerFile,
  threads,
}: LaneOptions): workerpool.Pool {
  return workerpool.pool(workerFile, {
    workerType: 'process',
    maxWorkers: 1,
    forkArgs: [name, String(threads)],
    forkOpts: {
      serialization: 'advanced',
      // The parent's flags (a loader, a debugger's port) are not the worker's.
      execArgv: [],
      // With fewer arenas, glibc reuses the memory that image threads free.
      env: { MALLOC_ARENA_MAX: '2', ...process.env },
    },
  });
}

/** A queue served by child processes, which start when first needed. One that crashes or overruns is replaced. */
export function openLane(options: LaneOptions): Lane {
  const { workers, queueLimit, stopsAbandoned, onFailure } = options;
  const processes = Array.from({ length: workers }, () => ({
    isBusy: false,
    pool: openProcess(options),
  }));
  const takeTurn = takeTurns({
    places: workers,
    waitingLimit: queueLimit,
    refusal(unfinished) {
      const seconds = Math.ceil((unfinished * SECONDS_PER_TASK) / workers);
      return new ReaderError(
        'busy',
        `The reader is busy. Try again in ${seconds} s.`,
        { retryAfterSeconds: seconds },
      );
    },
  });
  let closed = false;

  async function runNow(
    task: string,
    input: unknown,
    { account, signal }: Caller,
  ): Promise<unknown> {
    const free = processes.find(one => !one.isBusy);
    if (closed || !free)
      throw new ReaderError('failed', 'The reader has stopped.');
    signal?.throwIfAborted();
    free.isBusy = true;
    let residentBytes = 0;
    let hasFailed = false;
    const running = free.pool.exec(task, [input], {
      on: (bytes: number) => (residentBytes = bytes),
    });
    // A listener that returned the cancelled promise would end this process.
    const stop = (): void => void running.cancel();
    if (stopsAbandoned) signal?.addEventListener('abort', stop);
    try {
      return await running.timeout(options.timeoutMs);
    } catch (thrown) {
      const error = asReaderError(thrown as Error);
      hasFailed = ['timeout', 'failed'].includes(error.code);
      if (stopsAbandoned) signal?.throwIfAborted();
      if (hasFailed && !closed) onFailure?.({ task, account, error });
      throw error;
    } finally {
      signal?.removeEventListener('abort', stop);
      if (!closed && (hasFailed || residentBytes > MOST_RESIDENT_BYTES)) {
        free.pool.terminate(true).catch(() => undefined);
        free.pool = openProcess(options);
      }
      free.isBusy = false;
    }
  }

  return {
    run: (task, input, caller) =>
      takeTurn(caller, () => runNow(task, input, caller)),
    async close() {
      closed = true;
      await Promise.all(processes.map(({ pool }) => pool.terminate(true)));
    },
  };
}
