import type { Account } from '@home-equipment/data/entities/account';
import type { TypedRecord } from '@home-equipment/data/records';
import { currentShape } from '@home-equipment/data/shape';

import type { Sql } from '../../db/connection';
import type { Database } from '../../db/database';

import { selectJson } from './lists';
import { liftOverlay } from './overlay';
import { replayQueue } from './queue';
import { putRows, readSetting, writeSetting } from './rows';

const PAGE_SIZE = 5000;

async function storeAllAgain(sql: Sql): Promise<void> {
  for (let after = ''; ;) {
    const rows = await selectJson<TypedRecord & { feed: string }>(
      sql,
      `SELECT json_object('type', type, 'feed', feed, 'record', json(data)) AS data
       FROM records WHERE id > ? ORDER BY id LIMIT ?`,
      [after, PAGE_SIZE],
    );
    const last = rows.at(-1);
    if (!last) return;
    await putRows(sql, rows);
    after = last.record.id;
  }
}

/** Brings the records that an earlier release stored up to date, and lays the queued edits on them again. */
export async function upgradeRecords(
  database: Database,
  atSignIn: Account,
): Promise<void> {
  const shape = currentShape();
  if ((await readSetting(database.sql, 'shape')) === shape) return;
  await database.transaction(async sql => {
    const kept = await readSetting<{ account: Account }>(sql, 'account');
    await liftOverlay(sql);
    await storeAllAgain(sql);
    await replayQueue(sql, kept?.account ?? atSignIn);
    await writeSetting(sql, 'shape', shape);
  });
}
