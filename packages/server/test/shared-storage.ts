// The storage that several servers share. Each installation gets a database and a bucket of its own.
import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { s3Client } from '../src/file-store/s3';
import { readSettings, serverSettings } from '../src/settings';

/** TEST_S3_URL is `http://KEY:SECRET@HOST:PORT`. */
const { TEST_DATABASE_URL, TEST_S3_URL } = process.env;

export const HAS_SHARED_STORAGE = Boolean(TEST_DATABASE_URL && TEST_S3_URL);

async function onPostgres(statement: string) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function newDatabase() {
  if (!TEST_DATABASE_URL) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  return {
    env: { DATABASE_URL: new URL(`/${name}`, TEST_DATABASE_URL).href },
    remove: () => onPostgres(`drop database ${name} with (force)`),
  };
}

export async function newBucket() {
  if (!TEST_S3_URL) return undefined;
  const { origin, username, password } = new URL(TEST_S3_URL);
  const Bucket = `test-${randomUUID()}`;
  const env = {
    S3_BUCKET: Bucket,
    S3_ENDPOINT: origin,
    S3_ACCESS_KEY_ID: username,
    S3_SECRET_ACCESS_KEY: password,
  };
  const s3 = s3Client(readSettings(serverSettings, env));
  await s3.createBucket({ Bucket });
  return {
    env,
    async keys(Prefix: string) {
      const { Contents = [] } = await s3.listObjectsV2({ Bucket, Prefix });
      return Contents.map(({ Key }) => Key);
    },
    // SeaweedFS deletes a bucket with all that it holds.
    remove: () => s3.deleteBucket({ Bucket }).finally(() => s3.destroy()),
  };
}
