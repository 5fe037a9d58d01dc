// Only the pool is exported, so that native code stays out of the importing process.
export { type Lane, openLane, serveTasks, type TaskFailure } from './pool/lane';
export { ReaderError, type ReaderErrorCode } from './pool/reader-error';
export {
  createReaderPool,
  type ReaderPool,
  type ReaderPoolOptions,
} from './pool/reader-pool';
export type { TaskInput, TaskName, TaskOutput } from './pool/tasks';
export { type Caller, type TakeTurn, takeTurns } from './pool/turns';
