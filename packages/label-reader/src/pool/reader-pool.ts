import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { type LaneOptions, openLane } from './lane';
import type {
  InteractiveTaskName,
  TaskInput,
  TaskName,
  TaskOutput,
} from './tasks';
import type { Caller } from './turns';

export interface ReaderPoolOptions {
  /** Processes for scans, and as many again for uploads and previews. One account leaves one of each free. */
  workers?: number;
  /** Threads in each of them. */
  threads?: number;
  /** How many of one account's scans may wait for a process before more are refused as busy. */
  queueLimit?: number;
  /** How long an interactive task may run before its process is replaced. */
  timeoutMs?: number;
  workerFile?: string;
  onFailure?: LaneOptions['onFailure'];
}

export interface ReaderPool {
  /** Rejects only with a `ReaderError`, or with the reason of the caller's signal. Accounts take turns. */
  run<Name extends TaskName>(
    task: Name,
    input: TaskInput<Name>,
    caller?: Caller,
  ): Promise<TaskOutput<Name>>;
  /** Starts a process and loads its networks, so that the first scan need not. */
  warmUp(): Promise<void>;
  close(): Promise<void>;
}

/** Every other task runs in the background. Named here because the tasks' own module loads native code. */
const LANE_OF: Record<InteractiveTaskName, 'scans' | 'files'> = {
  readNameplate: 'scans',
  scanNameplate: 'scans',
  readPlateSpot: 'scans',
  readReceipt: 'scans',
  readPartLabel: 'scans',
  preparePage: 'files',
  prepareUpload: 'files',
  renderPreview: 'files',
};

const MINUTE = 60_000;
/** A screen of previews asks for many at once, and each is quick. */
const FILES_PER_SCAN = 10;
const ANYONE: Caller = { account: '' };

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
  workers = 1 +
    Math.max(1, Math.min(4, Math.floor(availableParallelism() / threads))),
  queueLimit = 40,
  timeoutMs = MINUTE,
  workerFile = builtWorkerFile(),
  onFailure,
}: ReaderPoolOptions = {}): ReaderPool {
  const common = { workerFile, workers, threads, timeoutMs, onFailure };
  const lanes = {
    scans: openLane({ ...common, name: 'scans', queueLimit }),
    files: openLane({
      ...common,
      name: 'files',
      queueLimit: queueLimit * FILES_PER_SCAN,
    }),
    background: openLane({
      ...common,
      name: 'background',
      workers: 1,
      threads: 1,
      queueLimit: Infinity,
      timeoutMs: 30 * MINUTE,
    }),
  };
  return {
    run: <Name extends TaskName>(
      task: Name,
      input: TaskInput<Name>,
      caller = ANYONE,
    ) =>
      lanes[
        task in LANE_OF ? LANE_OF[task as InteractiveTaskName] : 'background'
      ].run(task, input, caller) as Promise<TaskOutput<Name>>,
    async warmUp() {
      await Promise.all([
        lanes.scans.run('warmUp', undefined, ANYONE),
        lanes.files.run('start', undefined, ANYONE),
      ]);
    },
    async close() {
      await Promise.all(Object.values(lanes).map(lane => lane.close()));
    },
  };
}
