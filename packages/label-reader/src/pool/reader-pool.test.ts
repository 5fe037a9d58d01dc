import { fileURLToPath } from 'node:url';

import { openLane } from './lane';
import { ReaderError } from './reader-error';
import { createReaderPool, type ReaderPool } from './reader-pool';

const workerFile = fileURLToPath(
  new URL('../../test/unruly-worker.mjs', import.meta.url),
);

let pool: ReaderPool;
const open = (options = {}) =>
  (pool = createReaderPool({ workerFile, workers: 1, ...options }));
const scan = (path = 'fine') => pool.run('readNameplate', { path });
afterEach(() => pool.close());

test('a refusal keeps its class, code and message', async () => {
  open();
  const error = await scan('refuse').catch(error => error);
  expect(error).toBeInstanceOf(ReaderError);
  expect(error).toMatchObject({ code: 'unsupported', message: 'Not a photo.' });
});

test('a crash fails only its own task', async () => {
  open();
  const [crashed, next] = await Promise.allSettled([scan('crash'), scan()]);
  expect(crashed).toMatchObject({ reason: { code: 'failed' } });
  expect(next).toMatchObject({ value: 'scans' });
});

test('a hung process is replaced', async () => {
  open({ timeoutMs: 5000 });
  await expect(scan('hang')).rejects.toMatchObject({ code: 'timeout' });
  await expect(scan()).resolves.toBe('scans');
});

test('twenty scans at once finish, and one past the limit is told when to retry', async () => {
  open({ queueLimit: 19 });
  const scans = Array.from({ length: 20 }, () => scan());
  await expect(scan()).rejects.toMatchObject({
    code: 'busy',
    retryAfterSeconds: 20,
  });
  expect(await Promise.all(scans)).toHaveLength(20);
});

test('background work has a process of its own', async () => {
  open();
  await expect(pool.run('readPages', { path: 'fine' })).resolves.toBe(
    'background',
  );
  const stuck = pool
    .run('readPages', { path: 'hang' })
    .catch(error => error.code);
  await expect(scan()).resolves.toBe('scans');
  await pool.close();
  expect(await stuck).toBe('failed');
});

test("one account's hung work and full queue hold up no other's, and the failure is reported", async () => {
  const failures = [];
  open({
    workers: 2,
    queueLimit: 1,
    timeoutMs: 5000,
    onFailure: one => failures.push(one),
  });
  const scanAs = (account, path) =>
    pool.run('readNameplate', { path }, { account });
  const hung = scanAs('heavy', 'hang').catch(error => error.code);
  const waiting = scanAs('heavy', 'fine');
  await expect(scanAs('heavy', 'fine')).rejects.toMatchObject({ code: 'busy' });
  await expect(
    Promise.race([hung, waiting.then(() => 'own'), scanAs('light', 'fine')]),
  ).resolves.toBe('scans');
  await waiting;
  expect(failures).toMatchObject([
    { task: 'readNameplate', account: 'heavy', error: { code: 'timeout' } },
  ]);
});

test('a lane can stop a running task that is abandoned, and goes on with the next', async () => {
  const lane = (pool = openLane({
    name: 'any',
    workerFile,
    workers: 1,
    threads: 1,
    queueLimit: 1,
    timeoutMs: 600_000,
    stopsAbandoned: true,
  }));
  const run = (path, signal) =>
    lane.run('readNameplate', { path }, { account: 'one', signal });
  await run('fine');
  const [abandoned, next] = await Promise.allSettled([
    run('hang', AbortSignal.timeout(200)),
    run('fine'),
  ]);
  expect(abandoned.reason.name).toBe('TimeoutError');
  expect(next.value).toBe('any');
});
