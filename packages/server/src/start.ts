import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import type { Endpoint } from '@home-equipment/data/api/endpoint';
import { Refusal } from '@home-equipment/data/refusal';
import {
  createReaderPool,
  takeTurns,
  type TaskFailure,
} from '@home-equipment/label-reader';

import { claimDataFolder } from './data-folder';
import { type Database, openDatabase } from './database/open';
import { installation } from './database/tables';
import { describeFault } from './faults';
import { FEATURES } from './features';
import { userOfSession } from './features/auth/sessions';
import { admitOperator, hasServed } from './features/operator/key';
import { diskFileStore } from './file-store/disk';
import { createApi } from './http/api';
import { createHttpApp } from './http/app';
import { startJobs } from './jobs';
import { log, logFault } from './log';
import { createMailer } from './mail';
import { BUILT_WEB_APP } from './paths';
import { openPrinter } from './printer';
import { upgradeRecords } from './records/upgrade';
import { newSecret } from './secrets';
import type { Services } from './services';
import { type Environment, readSettings, serverSettings } from './settings';

export interface ServerOptions {
  env: Environment;
  now?: () => Date;
  /** Where mail goes when no SMTP server is set. */
  print?: (text: string) => void;
  webFolder?: string;
  /** Off for a server that lives only as long as one command. */
  runsJobs?: boolean;
  /** Lets it pair a used data folder with an empty database, which is otherwise a sign of a lost one. */
  isRestoring?: boolean;
  /** The demo adds its plan switch here, so that no setting can turn it on. */
  extraFeatures?: typeof FEATURES;
}

export interface RunningServer {
  /** Where it listens, as seen from this machine. */
  url: string;
  services: Services;
  endpoints: Endpoint[];
  stop(): Promise<void>;
}

async function loadInstallation(
  db: Database,
): Promise<Services['installation']> {
  const [row] = await db
    .insert(installation)
    .values({ id: randomUUID(), epoch: randomUUID(), signingKey: newSecret() })
    .onConflictDoUpdate({ target: installation.isOnly, set: { isOnly: true } })
    .returning();
  return row as Services['installation'];
}

function localUrl({ address, family, port }: AddressInfo): string {
  if (['0.0.0.0', '::'].includes(address)) return `http://127.0.0.1:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

function logTaskFailure({ task, account, error }: TaskFailure): void {
  logFault("A worker's task failed", error.cause ?? error, {
    task,
    account,
    reason: error.code,
  });
}

const REPORT_TURNS = {
  places: Infinity,
  placesEach: 1,
  waitingLimit: 10,
  refusal: () =>
    new Refusal(
      429,
      'rate_limited',
      'Several reports are being made for you. Try again when they are done.',
      10,
    ),
};

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const {
    env,
    now = () => new Date(),
    print = console.log,
    webFolder = BUILT_WEB_APP,
    runsJobs = true,
    isRestoring = false,
    extraFeatures = [],
  } = options;
  const settings = readSettings(serverSettings, env);
  log.level = settings.LOG_LEVEL;
  const mailer = createMailer(settings, print);
  const closers: (() => unknown)[] = [];
  async function stop(): Promise<void> {
    for (const close of closers.splice(0).reverse()) await close();
  }

  try {
    const folder = claimDataFolder(settings.DATA_DIR);
    closers.push(folder.release);
    const files = settings.S3_BUCKET
      ? (await import('./file-store/s3')).s3FileStore(settings, folder)
      : diskFileStore(path.join(folder.path, 'files'));
    const { db, jobOptions, close } = await openDatabase(
      folder.path,
      settings.DATABASE_URL,
    );
    closers.push(close);
    if (
      !isRestoring &&
      hasServed(folder.path) &&
      !(await db.$count(installation))
    ) {
      throw new Error(
        `The data folder ${folder.path} has been used, but its database is empty. ` +
          'Check DATABASE_URL, or restore a backup. To start afresh, use a new data folder.',
      );
    }
    const jobs = await startJobs(db, jobOptions, runsJobs);
    closers.push(jobs.stop);
    const reader = createReaderPool({
      workers: settings.READER_WORKERS,
      threads: settings.READER_THREADS,
      queueLimit: settings.READER_QUEUE_LIMIT,
      onFailure: logTaskFailure,
    });
    const printer = openPrinter(folder, logTaskFailure);
    const app = await createHttpApp(settings, webFolder);
    // Together: jobs must know of the stop before the reader goes, and one that waits on the reader ends only then.
    closers.push(() =>
      Promise.all([jobs.stop(), app.close(), reader.close(), printer.close()]),
    );

    const url = (): string => localUrl(app.server.address() as AddressInfo);
    const services: Services = {
      env,
      db,
      folder,
      files,
      jobs,
      mailer,
      reader,
      printer,
      oneAtATime: takeTurns(REPORT_TURNS),
      now,
      installation: await loadInstallation(db),
      writeHooks: [],
      startedAt: Date.now(),
      publicUrl: () => settings.PUBLIC_URL ?? url(),
    };
    await upgradeRecords(db);
    const api = createApi(app, token => userOfSession(services, token));
    for (const addFeature of [...FEATURES, ...extraFeatures])
      await addFeature(api, services);
    await app.listen({ host: settings.HOST, port: settings.PORT });
    await admitOperator(folder.path, url());
    return { url: url(), services, endpoints: api.endpoints, stop };
  } catch (error) {
    await stop();
    throw new Error(describeFault(error));
  }
}
