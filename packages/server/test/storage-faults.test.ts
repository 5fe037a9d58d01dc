// A real server, on a disk that fills up and with a database that goes away.
import { spawn, spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { callerOf, fileHashes } from './caller';
import { newAssetEdits, newPhoto, uploadOf } from './loads';
import { startRelay } from './relay';
import { runCommand, startServerProcess } from './server-process';
import { newDatabase } from './shared-storage';
import { canMount, mountSmallDisk } from './small-disk';

const MB = 2 ** 20;
const describeIf = condition => (condition ? describe : describe.skip);
const { TEST_DATABASE_URL } = process.env;

async function serve(options) {
  const server = await startServerProcess(options);
  const { token } = await server.signIn('owner@example.com');
  const call = callerOf(server.url, token);
  const { id: propertyId } = await call('POST', '/api/properties', {
    name: 'Home',
  });
  return {
    ...server,
    call,
    propertyId,
    hashes: ids => fileHashes(server.url, token, ids),
    push: edits => call('POST', '/api/sync', { edits }),
    assetCount: async () =>
      (await call('GET', '/api/assets?limit=1000')).items.length,
    newDocument: async () =>
      (await call('POST', '/api/documents', { propertyId, kind: 'photo' })).id,
    upload: (id, file) => call('POST', ...uploadOf(propertyId, id, file)),
  };
}

describeIf(canMount && !TEST_DATABASE_URL)('on a small disk', () => {
  let disk, dataFolder, server;
  beforeAll(async () => {
    disk = await mountSmallDisk(200);
    dataFolder = path.join(disk.path, 'data');
    server = await serve({ dataFolder });
  });
  afterEach(() => disk.free());
  afterAll(async () => {
    await server?.stop('SIGKILL');
    await disk.remove();
  });

  test('an upload that does not fit leaves nothing, and fits once there is room', async () => {
    const id = await server.newDocument();
    const photo = await newPhoto(600);
    // No room to receive it; none for the reader's copy; none but the database's reserve.
    for (const room of [photo.length / 2, photo.length * 1.5, 30 * MB]) {
      disk.leave(room);
      await expect(server.upload(id, photo)).rejects.toThrow(
        /507.*disk is full/,
      );
    }
    expect(fs.readdirSync(path.join(dataFolder, 'scratch'))).toEqual([]);
    expect(
      await server.call('PATCH', `/api/documents/${id}`, {
        title: 'Still writable',
      }),
    ).toMatchObject({ fileKey: null });

    disk.free();
    const { fileKey } = await server.upload(id, photo);
    expect(fileKey).toContain((await server.hashes([id]))[id]);
  });

  test('a backup that does not fit keeps the one before it', async () => {
    const target = await mountSmallDisk(4);
    const file = path.join(target.path, 'home.tar');
    try {
      fs.writeFileSync(file, 'the one before');
      target.leave(4096);
      await expect(runCommand({ dataFolder }, 'backup', file)).rejects.toThrow(
        'No backup was made. The disk is full',
      );
      target.free();
      expect(fs.readdirSync(target.path)).toEqual(['home.tar']);
      expect(fs.readFileSync(file, 'utf8')).toBe('the one before');

      disk.leave(0);
      await expect(runCommand({ dataFolder }, 'backup', file)).rejects.toThrow(
        'No backup was made',
      );
      disk.free();
      expect(await runCommand({ dataFolder }, 'backup', file)).toMatch(
        'Backed up',
      );
    } finally {
      await target.remove();
    }
  });

  // Its log grows by 16 MB at once, and the database stops where that fails.
  test.each([
    ['table', 0, 'could not extend file'],
    ['log', 15 * MB, 'database stopped'],
  ])(
    'a write that the %s has no room for is refused whole, and the server recovers',
    async (_, room, logged) => {
      let acknowledged = await server.assetCount();
      let edits;
      async function pushUntilRefused() {
        for (; ; acknowledged += edits.length) {
          disk.leave(room);
          edits = newAssetEdits(server.propertyId, 50, () =>
            randomBytes(5000).toString('hex'),
          );
          await server.push(edits);
        }
      }
      await expect(pushUntilRefused()).rejects.toThrow(/507.*disk is full/);
      await expect(server.push(edits)).rejects.toThrow('507');
      expect(server.errors()).toMatch(logged);

      disk.free();
      expect(await server.assetCount()).toBe(acknowledged);
      await server.push(edits);
      expect(await server.assetCount()).toBe(acknowledged + edits.length);
    },
  );

  describeIf(spawnSync('strace', ['true']).status === 0)(
    'with its system calls traced',
    () => {
      test('a file, its folders and the commit are flushed before the answer', async () => {
        const [id, photo] = [await server.newDocument(), await newPhoto(64)];
        const calls = 'trace=fsync,/^rename,write,writev';
        const tracer = spawn('strace', [
          '-fy',
          '-e',
          calls,
          '-p',
          String(server.pid),
        ]);
        let trace = '';
        tracer.stderr.on('data', chunk => (trace += chunk));
        await once(tracer.stderr, 'data');
        await server.upload(id, photo);
        tracer.kill();
        await once(tracer, 'close');
        const flushed = end => `fsync\\(\\d+<[^>]*${end}>`;
        const [beforeAnswer] = trace.split('HTTP/1.1 200');
        for (const folder of ['/files/[\\w-]+', '/files', '/data']) {
          const order = [
            flushed('/prepared'),
            'rename[^\\n]*/files/',
            flushed(folder),
            flushed('/pg_wal/\\w+'),
          ];
          expect(beforeAnswer).toMatch(new RegExp(order.join('.*'), 's'));
        }
      });
    },
  );
});

describeIf(TEST_DATABASE_URL)('when PostgreSQL goes away', () => {
  const dataFolder = path.join(tmpdir(), `lost-${randomUUID()}`);
  let database, relay, server;
  beforeAll(async () => {
    database = await newDatabase();
    relay = await startRelay(database.env.DATABASE_URL);
    server = await serve({ dataFolder, env: { DATABASE_URL: relay.url } });
  });
  afterAll(async () => {
    await server?.stop('SIGKILL');
    relay.close();
    await database.remove();
    fs.rmSync(dataFolder, { recursive: true });
  });
  const UNREACHABLE = /503.*cannot reach its storage/;

  test.each(['begin', 'commit'])(
    'at "%s", a write is refused whole, and applies once when it is back',
    async statement => {
      // More often than the server has connections, in case it loses one each time.
      for (let round = 0; round < 12; round++) {
        const before = await server.assetCount();
        const edits = newAssetEdits(server.propertyId, 3);
        relay.failAt(statement);
        await expect(server.push(edits)).rejects.toThrow(UNREACHABLE);
        await expect(server.call('GET', '/api/health')).rejects.toThrow(
          UNREACHABLE,
        );
        relay.mend();
        expect([before, before + 3]).toContain(await server.assetCount());
        await server.push(edits);
        expect(await server.assetCount()).toBe(before + 3);
      }
    },
  );

  test('an upload that it cuts short can be sent again', async () => {
    const [id, photo] = [await server.newDocument(), await newPhoto(64)];
    relay.failAt('update "uploads"');
    await expect(server.upload(id, photo)).rejects.toThrow(UNREACHABLE);
    await expect(
      startServerProcess({
        dataFolder: path.join(dataFolder, 'other'),
        env: { DATABASE_URL: relay.url },
      }),
    ).rejects.toThrow('cannot be reached');
    relay.mend();
    const { fileKey } = await server.upload(id, photo);
    expect(fileKey).toContain((await server.hashes([id]))[id]);
  });
});
