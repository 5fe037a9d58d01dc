import type { ReaderPool, TakeTurn } from '@home-equipment/label-reader';

import type { DataFolder } from './data-folder';
import type { Database } from './database/open';
import type { FileStore } from './file-store/file-store';
import type { Jobs } from './jobs';
import type { Mailer } from './mail';
import type { Printer } from './printer';
import type { WriteHook } from './records/writer';
import type { Environment } from './settings';

/** What every feature is given. */
export interface Services {
  /** For a feature's own settings, through `readSettings`. */
  env: Environment;
  db: Database;
  folder: DataFolder;
  files: FileStore;
  jobs: Jobs;
  mailer: Mailer;
  reader: ReaderPool;
  printer: Printer;
  /** For reports, which hold a whole property in memory: an account makes one at a time. */
  oneAtATime: TakeTurn;
  installation: { id: string; epoch: string; signingKey: string };
  /** Each runs inside every write's transaction, with the records that changed. */
  writeHooks: WriteHook[];
  /** In epoch milliseconds, by the machine's clock. */
  startedAt: number;
  now(): Date;
  /** The origin for links. It comes from the settings, never from a request. */
  publicUrl(): string;
}
