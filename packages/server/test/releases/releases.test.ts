// Each folder here holds what one release stored. Today's server must open it whole.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { openBackup, restoreBackup } from '../../src/features/backup/restore';
import { unindexedFiles } from '../../src/features/search/backlog';
import { startServer } from '../../src/start';
import { callerOf, fileHashes } from '../caller';
import { startTestServer } from '../harness';
import { until } from '../until';

import { decompressed, unpackFolder } from './packed-folder';

const HERE = fileURLToPath(new URL('.', import.meta.url));
const RELEASES = fs.readdirSync(HERE).filter(name => !name.endsWith('.ts'));
const byId = list => Object.fromEntries(list.map(one => [one.id, one]));
/** Today's reader may space a page's words differently. */
const withAnySnippet = answer =>
  answer.matches
    ? { matches: answer.matches.map(match => omit(match, ['snippet'])) }
    : answer;

describe.each(RELEASES)('release %s', release => {
  const stored = name => path.join(HERE, release, name);
  const expected = JSON.parse(fs.readFileSync(stored('expected.json'), 'utf8'));
  const { token } = expected.devices.owner;
  let work;
  beforeEach(() => {
    work = fs.mkdtempSync(path.join(tmpdir(), 'release-'));
  });
  afterEach(() => fs.rmSync(work, { recursive: true }));

  async function expectWhole({ url, services }, { restarted }) {
    // An upgrade may have every file read again.
    await until(async () => !(await unindexedFiles(services.db)).length);
    const rowCounts = {};
    for (const table of Object.keys(expected.rowCounts))
      rowCounts[table] = await services.db.$count(
        sql`${sql.identifier(table)}`,
      );
    expect(rowCounts).toEqual(expected.rowCounts);
    // What the limits count by.
    const miscounted = sql`record_count <> (select count(*) from records where owner_id = users.id and record is not null)`;
    expect(await services.db.$count(sql`users`, miscounted)).toBe(0);
    expect(await services.db.$count(sql`stored_files`, sql`size = 0`)).toBe(0);

    for (const device of Object.values(expected.devices)) {
      const sync = cursor =>
        callerOf(url, device.token)('POST', '/api/sync', { cursor });
      const afresh = await sync(null);
      const live = device.changes.filter(change => change.record);
      expect(afresh.changes).toHaveLength(live.length);
      expect(byId(afresh.changes)).toMatchObject(byId(live));
      const { owners, ...account } = device.account;
      expect(afresh.account).toMatchObject(account);
      expect(byId(afresh.account.owners)).toMatchObject(byId(owners));
      const resumed = await sync(device.cursor);
      const missed = restarted ? device.changes : [];
      expect(resumed.restarted).toBe(restarted);
      // A restarted pull has the deletions too, which a first pull leaves out.
      expect(
        resumed.changes.filter(one => one.record || !restarted),
      ).toHaveLength(restarted ? live.length : 0);
      expect(byId(resumed.changes)).toMatchObject(byId(missed));
    }

    const owner = callerOf(url, token);
    for (const [route, answer] of Object.entries(expected.answers))
      expect(await owner('GET', route)).toMatchObject(withAnySnippet(answer));
    expect(await fileHashes(url, token, Object.keys(expected.files))).toEqual(
      expected.files,
    );

    const { cursor } = await owner('POST', '/api/sync', {});
    const claimed = await owner('POST', '/api/documents', {
      ...expected.waitingUpload,
      kind: 'other',
    });
    expect(claimed.mime).toBe('application/pdf');
    expect(
      (await owner('POST', '/api/sync', { cursor })).changes,
    ).toMatchObject([{ id: claimed.id }]);
    await expect(
      owner('GET', `/api/assets/${expected.deletedAssetId}`),
    ).rejects.toThrow('404');
  }

  // The folder has its own database, so once is enough.
  (process.env.TEST_DATABASE_URL ? test.skip : test)(
    'its data folder opens',
    async () => {
      await unpackFolder(stored('data-folder.tar.br'), work);
      const server = await startServer({
        env: { PORT: '0', DATA_DIR: work, RECALL_FEED_URL: 'off' },
        now: () => new Date(expected.madeAt),
      });
      await expectWhole(server, { restarted: false }).finally(server.stop);
    },
  );

  test('its backup restores', async () => {
    const file = path.join(work, 'backup.tar');
    fs.writeFileSync(file, decompressed(stored('backup.tar.br')));
    const server = await startTestServer();
    try {
      server.setDaysAhead(
        (Date.parse(expected.madeAt) - Date.now()) / 86_400_000,
      );
      await restoreBackup(server.services, await openBackup(file));
      await server.restart();
      await expectWhole(server, { restarted: true });
    } finally {
      await server.stop();
    }
  });
});
