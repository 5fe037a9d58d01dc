// Operator commands prove themselves with a secret that only the data folder's owner can read.
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { FastifyRequest } from 'fastify';

import { Refusal } from '@home-equipment/data/refusal';

import { bearerToken } from '../../http/api';
import { isSameSecret, newSecret } from '../../secrets';

export interface OperatorKey {
  url: string;
  secret: string;
}

const keyFile = (dataFolder: string): string =>
  path.join(dataFolder, 'operator.json');

/** Whether any server has started on this folder before. */
export function hasServed(dataFolder: string): boolean {
  return existsSync(keyFile(dataFolder));
}

export async function admitOperator(
  dataFolder: string,
  url: string,
): Promise<void> {
  const key: OperatorKey = { url, secret: newSecret() };
  await rm(keyFile(dataFolder), { force: true });
  await writeFile(keyFile(dataFolder), JSON.stringify(key), {
    mode: 0o600,
    flag: 'wx',
  });
}

export async function readOperatorKey(
  dataFolder: string,
): Promise<OperatorKey> {
  return JSON.parse(await readFile(keyFile(dataFolder), 'utf8')) as OperatorKey;
}

export async function requireOperator(
  dataFolder: string,
  request: FastifyRequest,
): Promise<void> {
  const { secret } = await readOperatorKey(dataFolder);
  if (!isSameSecret(bearerToken(request), secret)) {
    throw new Refusal(
      401,
      'not_operator',
      "This needs the operator's secret from the data folder.",
    );
  }
}
