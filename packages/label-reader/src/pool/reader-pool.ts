import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { openLane } from './lane';
import type {
  InteractiveTaskName,
  TaskInput,
  TaskName,
  TaskOutput,
} from './tasks';

export interface ReaderPoolOptions {
  /** Processes for the tasks that a user waits for. */
  workers?: number;
  /** Threads in each of them. */
  threads?: number;
  /** How many tasks may wait for a process before more are refused as busy. */
  queueLimit?: number;
  /** How long an interactive task may run before its process is replaced. */
  timeoutMs?: number;
  workerFile?: string;
}

export interface ReaderPool {
  /** Rejects only with a `ReaderError`. */
  run<Name extends TaskName>(
    task: Name,
    input: TaskInput<Name>,
  ): Promise<TaskOutput<Name>>;
  /** Starts a process and loads its networks, so that the first scan need not. */
  warmUp(): Promise<void>;
  close(): Promise<void>;
}

/** Every other task runs in the background. Named here because the tasks' own module loads native code. */
const INTERACTIVE: Record<InteractiveTaskName, true> = {
  readNameplate: true,
  readReceipt: true,
  readPartLabel: true,
  prepareUpload: true,
  renderPreview: true,
};

const MINUTE = 60_000;

/** The worker sits beside the bundled server; run from source, it is the checkout's last build. */
function builtWorkerFile(): string {
  const file = ['worker.mjs', '../../../../dist/server/worker.mjs']
    .map(path => fileURLToPath(new URL(path, import.meta.url)))
    .find(path => existsSync(path));
  if (!file) {
    throw new Error('The reader is not built: run `npm run build:server`.');
  }
  return file;
}

/** Runs the readers in child processes, which start when first needed. */
export function createReaderPool({
  threads = Math.min(2, availableParallelism()),
  workers = Math.max(
    1,
    Math.min(4, Math.floor(availableParallelism() / threads)),
  ),
  queueLimit = 40,
  timeoutMs = MINUTE,
  workerFile = builtWorkerFile(),
}: ReaderPoolOptions = {}): ReaderPool {
  const interactive = openLane({
    name: 'interactive',
    workerFile,
    workers,
    threads,
    queueLimit,
    timeoutMs,
  });
  const background = openLane({
    name: 'background',
    workerFile,
    workers: 1,
    threads: 1,
    queueLimit: Infinity,
    timeoutMs: 30 * MINUTE,
  });
  return {
    run: <Name extends TaskName>(task: Name, input: TaskInput<Name>) =>
      (task in INTERACTIVE ? interactive : background).run(
        task,
        input,
      ) as Promise<TaskOutput<Name>>,
    async warmUp() {
      await interactive.run('warmUp');
    },
    async close() {
      await Promise.all([interactive.close(), background.close()]);
    },
  };
}
