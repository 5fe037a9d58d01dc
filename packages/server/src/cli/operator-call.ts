import { existsSync } from 'node:fs';

import type { Endpoint } from '@home-equipment/data/api/endpoint';

import { claimDataFolder, FolderInUseError } from '../data-folder';
import { readOperatorKey } from '../features/operator/key';
import { readSettings, serverSettings } from '../settings';
import type { RunningServer, ServerOptions } from '../start';

export type OperatorCall = (
  endpoint: Endpoint,
  body?: unknown,
) => Promise<Response>;

function isServing(dataFolder: string): boolean {
  try {
    claimDataFolder(dataFolder).release();
    return false;
  } catch (error) {
    if (error instanceof FolderInUseError) return true;
    throw error;
  }
}

/** A server on loopback that lives only as long as one command. */
export async function startCommandServer(
  dataFolder?: string,
  options: Pick<ServerOptions, 'isRestoring'> = {},
): Promise<RunningServer> {
  const { startServer } = await import('../start');
  const env = {
    ...process.env,
    ...(dataFolder && { DATA_DIR: dataFolder }),
    HOST: '127.0.0.1',
    PORT: '0',
  };
  return startServer({ ...options, env, runsJobs: false });
}

/** Reaches the server that runs on a data folder, or starts one on loopback for as long as the work takes. */
export async function asOperator<Result>(
  dataOption: string | undefined,
  work: (call: OperatorCall) => Promise<Result>,
): Promise<Result> {
  const { DATA_DIR, DATABASE_URL } = readSettings(serverSettings, process.env);
  const dataFolder = dataOption ?? DATA_DIR;
  if (!DATABASE_URL && !existsSync(dataFolder)) {
    throw new Error(
      `There is no data folder at ${dataFolder}. Name the server's with --data.`,
    );
  }
  const own = isServing(dataFolder)
    ? undefined
    : await startCommandServer(dataFolder);
  try {
    const { url, secret } = await readOperatorKey(dataFolder);
    return await work(async ({ method, path }, body = {}) => {
      const response = await fetch(url + path, {
        method,
        headers: {
          authorization: `Bearer ${secret}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify(body),
      });
      if (response.ok) return response;
      throw new Error(((await response.json()) as { message: string }).message);
    });
  } finally {
    await own?.stop();
  }
}
