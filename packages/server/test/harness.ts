// A real server on loopback, with a clock that tests can move. It uses PostgreSQL where TEST_DATABASE_URL is set.
import { randomUUID } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { eq } from 'drizzle-orm';
import pg from 'pg';

import { pathOf } from '@home-equipment/data/api/endpoint';
import { uploadFile } from '@home-equipment/data/api/files';
import { recordEndpoints } from '@home-equipment/data/api/records';

import { openEmbedded } from '../src/database/embedded';
import { memberships, users } from '../src/database/tables';
import { openSession } from '../src/features/auth/sessions';
import { findOrCreateUser } from '../src/records/users';
import { startServer } from '../src/start';

const inCheckout = name =>
  fileURLToPath(new URL(`../../../${name}`, import.meta.url));
export const HOME = { lat: 44.98, lng: -93.27 };

/** Copying an empty database is far quicker than making one. */
async function emptyDatabase() {
  const template = inCheckout('.cache/empty-database');
  if (existsSync(template)) return template;
  mkdirSync(path.dirname(template), { recursive: true });
  const draft = `${template}-${randomUUID()}`;
  await (await openEmbedded(draft)).close();
  try {
    renameSync(draft, template);
  } catch {
    rmSync(draft, { recursive: true });
  }
  return template;
}

async function onPostgres(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Calls an endpoint, and gives `{ status, headers, bytes, body }`. */
export async function request(
  url,
  endpoint,
  { params, query, body, files, token } = {} as never,
) {
  const form = files && new FormData();
  for (const file of files ?? []) form.append('file', new Blob([file]), 'file');
  const response = await fetch(
    `${url}${pathOf(endpoint, params)}${query ? `?${new URLSearchParams(query)}` : ''}`,
    {
      method: endpoint.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: form ?? (body && JSON.stringify(body)),
    },
  );
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    bytes,
    body: isJson ? JSON.parse(bytes.toString()) : undefined,
  };
}

export async function startTestServer(extraEnv = {}) {
  const dataFolder = mkdtempSync(path.join(tmpdir(), 'home-equipment-'));
  const env = {
    PORT: '0',
    DATA_DIR: dataFolder,
    READER_WORKERS: '1',
    RECALL_FEED_URL: 'off',
    ...extraEnv,
  };
  const database =
    process.env.TEST_DATABASE_URL && `test_${randomUUID().replaceAll('-', '')}`;
  if (database) {
    await onPostgres(`create database ${database}`);
    env.DATABASE_URL = new URL(
      `/${database}`,
      process.env.TEST_DATABASE_URL,
    ).href;
  } else {
    cpSync(await emptyDatabase(), path.join(dataFolder, 'database'), {
      recursive: true,
    });
  }

  let aheadMs = 0;
  const printed = [];
  const start = () =>
    startServer({
      env,
      now: () => new Date(Date.now() + aheadMs),
      print: text => printed.push(text),
      webFolder: inCheckout('dist/web'),
    });
  let running = await start();
  const { url } = running;
  env.PORT = new URL(url).port;

  async function newUser({
    plan = 'free',
    email = `${randomUUID()}@example.com`,
    timeZone = 'UTC',
  } = {}) {
    const { db, now } = running.services;
    const { id } = await findOrCreateUser(db, email, timeZone, now());
    const { token } = await openSession(running.services, id);
    const user = {
      id,
      email,
      token,
      send: (endpoint, parts = {}) =>
        request(url, endpoint, { ...parts, token }),
      /** Gives the body, or throws on a refusal. */
      async call(endpoint, parts = {}) {
        const { status, body } = await user.send(endpoint, parts);
        if (status !== 200)
          throw new Error(
            `${endpoint.path}: ${status} ${JSON.stringify(body)}`,
          );
        return body;
      },
      create: (type, body) => user.call(recordEndpoints(type).create, { body }),
      update: (type, id, body) =>
        user.call(recordEndpoints(type).update, { params: { id }, body }),
      remove: (type, id) =>
        user.call(recordEndpoints(type).remove, { params: { id } }),
      get: (type, id) =>
        user.call(recordEndpoints(type).get, { params: { id } }),
      list: async (type, query = {}) =>
        (
          await user.call(recordEndpoints(type).list, {
            query: { limit: 1000, ...query },
          })
        ).items,
      /** Locked at `HOME`. */
      newProperty: (fields = {}) =>
        user.create('property', { name: 'Maple Street', ...HOME, ...fields }),
      newAsset: (property, fields = {}) =>
        user.create('asset', {
          propertyId: property.id,
          module: 'hvac',
          brand: 'Acme',
          model: 'AB-100',
          ...fields,
        }),
      /** Gives the id of the document that the file waits for. */
      async upload(property, file, documentId = randomUUID()) {
        await user.call(uploadFile, {
          query: { propertyId: property.id, documentId },
          files: [file],
        });
        return documentId;
      },
      newDocument: async (property, file, fields = {}) =>
        user.create('document', {
          id: await user.upload(property, file),
          propertyId: property.id,
          kind: 'other',
          ...fields,
        }),
      setPlan: grantedPlan =>
        running.services.db
          .update(users)
          .set({ grantedPlan })
          .where(eq(users.id, id)),
      share: (property, other, role) =>
        running.services.db.insert(memberships).values({
          userId: other.id,
          propertyId: property.id,
          ownerId: id,
          role,
        }),
    };
    await user.setPlan(plan);
    return user;
  }

  return {
    url,
    dataFolder,
    /** The mail that it printed. */
    printed,
    newUser,
    get services() {
      return running.services;
    },
    get endpoints() {
      return running.endpoints;
    },
    setDaysAhead(days) {
      aheadMs = days * 86_400_000;
    },
    async restart() {
      await running.stop();
      running = await start();
    },
    async stop() {
      await running.stop();
      rmSync(dataFolder, { recursive: true, force: true });
      if (database) await onPostgres(`drop database ${database} with (force)`);
    },
  };
}
