// A real server on loopback, with a clock that tests can move. It uses PostgreSQL where TEST_DATABASE_URL is set.
// With TEST_S3_URL too, two servers share that database and a bucket, and take the requests in turn.
import { randomUUID } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { eq } from 'drizzle-orm';

import { pathOf } from '@home-equipment/data/api/endpoint';
import { uploadFile } from '@home-equipment/data/api/files';
import { recordEndpoints } from '@home-equipment/data/api/records';

import { openEmbedded } from '../src/database/embedded';
import { memberships, users } from '../src/database/tables';
import { openSession } from '../src/features/auth/sessions';
import { findOrCreateUser } from '../src/records/users';
import { startServer } from '../src/start';

import { HAS_SHARED_STORAGE, newBucket, newDatabase } from './shared-storage';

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

/** By an installation's address, its servers' addresses, with the next one first. */
const rotas = new Map();

function nextServer(url, endpoint) {
  const rota = rotas.get(url);
  // The operator's secret opens only the server whose data folder holds it.
  if (!rota || endpoint.path.startsWith('/api/operator/')) return url;
  rota.push(rota.shift());
  return rota[0];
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
    `${nextServer(url, endpoint)}${pathOf(endpoint, params)}${query ? `?${new URLSearchParams(query)}` : ''}`,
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

/** With an empty embedded database in it, unless the tests run on PostgreSQL. */
export async function newDataFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'home-equipment-'));
  if (!process.env.TEST_DATABASE_URL) {
    cpSync(await emptyDatabase(), path.join(folder, 'database'), {
      recursive: true,
    });
  }
  return folder;
}

export async function startTestServer(extraEnv = {}) {
  const [database, bucket] = [await newDatabase(), await newBucket()];
  const dataFolder = await newDataFolder();
  const others = HAS_SHARED_STORAGE ? [await newDataFolder()] : [];
  const envs = [dataFolder, ...others].map(DATA_DIR => ({
    PORT: '0',
    DATA_DIR,
    READER_WORKERS: '1',
    RECALL_FEED_URL: 'off',
    LOG_LEVEL: 'error',
    ...database?.env,
    ...bucket?.env,
    ...extraEnv,
  }));

  let aheadMs = 0;
  const printed = [];
  const servers = [];
  async function start() {
    for (const env of envs) {
      const server = await startServer({
        env: { PUBLIC_URL: servers[0]?.url, ...env },
        now: () => new Date(Date.now() + aheadMs),
        print: text => printed.push(text),
        webFolder: inCheckout('dist/web'),
      });
      env.PORT = new URL(server.url).port;
      servers.push(server);
    }
  }
  const stop = () => Promise.all(servers.splice(0).map(one => one.stop()));
  await start();
  const { url } = servers[0];
  rotas.set(
    url,
    servers.map(one => one.url),
  );

  async function newUser({
    plan = 'free',
    email = `${randomUUID()}@example.com`,
    timeZone = 'UTC',
  } = {}) {
    const { db, now } = servers[0].services;
    const { id } = await findOrCreateUser(db, email, timeZone, now());
    const { token } = await openSession(servers[0].services, id);
    const user = {
      id,
      email,
      token,
      send: (endpoint, parts = {}) =>
        request(url, endpoint, { ...parts, token: user.token }),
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
        servers[0].services.db
          .update(users)
          .set({ grantedPlan })
          .where(eq(users.id, id)),
      share: (property, other, role) =>
        servers[0].services.db.insert(memberships).values({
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
    servers,
    get services() {
      return servers[0].services;
    },
    get endpoints() {
      return servers[0].endpoints;
    },
    setDaysAhead(days) {
      aheadMs = days * 86_400_000;
    },
    /** The keys of an owner's files, as the store itself lists them. */
    storedKeys: async ({ id }) =>
      bucket?.keys(id) ??
      readdirSync(path.join(dataFolder, 'files', id)).map(
        name => `${id}/${name}`,
      ),
    async restart(meanwhile = () => {}) {
      await stop();
      meanwhile();
      await start();
    },
    async stop() {
      rotas.delete(url);
      await stop();
      for (const { DATA_DIR } of envs)
        rmSync(DATA_DIR, { recursive: true, force: true });
      await database?.remove();
      await bucket?.remove();
    },
  };
}
