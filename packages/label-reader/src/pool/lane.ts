import workerpool from 'workerpool';

import { ReaderError, type ReaderErrorCode } from './reader-error';

export interface LaneOptions {
  name: 'interactive' | 'background';
  workerFile: string;
  workers: number;
  threads: number;
  queueLimit: number;
  timeoutMs: number;
}

export interface Lane {
  run(task: string, input?: unknown): Promise<unknown>;
  close(): Promise<void>;
}

/** A generous figure for one task, from which a refused caller's wait is estimated. */
const SECONDS_PER_TASK = 1;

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

/** A queue served by child processes. One that crashes or overruns is replaced. */
export function openLane(options: LaneOptions): Lane {
  const { name, workers, queueLimit } = options;
  const pool = workerpool.pool(options.workerFile, {
    workerType: 'process',
    maxWorkers: workers,
    forkArgs: [name, String(options.threads)],
    forkOpts: {
      serialization: 'advanced',
      // The parent's flags (a loader, a debugger's port) are not the worker's.
      execArgv: [],
      // With fewer arenas, glibc reuses the memory that image threads free.
      env: { MALLOC_ARENA_MAX: '2', ...process.env },
    },
  });
  let unfinished = 0;
  let closed = false;

  return {
    async run(task, input) {
      if (closed) throw new ReaderError('failed', 'The reader has stopped.');
      if (unfinished >= workers + queueLimit) {
        const seconds = Math.ceil((unfinished * SECONDS_PER_TASK) / workers);
        throw new ReaderError(
          'busy',
          `The reader is busy. Try again in ${seconds} s.`,
          { retryAfterSeconds: seconds },
        );
      }
      unfinished += 1;
      try {
        return await pool.exec(task, [input]).timeout(options.timeoutMs);
      } catch (error) {
        // After a process dies, the library leaves its queue standing until another task arrives.
        if (!closed && pool.stats().pendingTasks > 0)
          pool.exec('methods').catch(() => undefined);
        throw asReaderError(error as Error);
      } finally {
        unfinished -= 1;
      }
    },
    async close() {
      closed = true;
      await pool.terminate(true);
    },
  };
}
