import type { Sql } from './connection';
import { markedTerms } from './termMark';

const RECORD_COLUMNS = `
  id TEXT PRIMARY KEY, type TEXT NOT NULL, feed TEXT, property_id TEXT, asset_id TEXT,
  search TEXT NOT NULL, data TEXT NOT NULL`;

/** A database's `user_version` counts the steps that it has taken. Add steps; never change one. */
const MIGRATIONS: string[][] = [
  [
    // What screens show. A row that a queued edit made or changed has no feed.
    `CREATE TABLE records (${RECORD_COLUMNS})`,
    'CREATE INDEX records_by_property ON records (type, property_id)',
    'CREATE INDEX records_by_asset ON records (asset_id, type)',
    'CREATE INDEX records_edited ON records (feed) WHERE feed IS NULL',
    // The server's version of each row that a queued edit changed or deleted.
    `CREATE TABLE shadowed (${RECORD_COLUMNS})`,
    `CREATE TABLE edits (
      position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, record_id TEXT NOT NULL,
      state TEXT NOT NULL, refusal TEXT, data TEXT NOT NULL)`,
    'CREATE INDEX edits_by_record ON edits (record_id)',
    `CREATE TABLE uploads (
      document_id TEXT PRIMARY KEY, property_id TEXT NOT NULL, files TEXT NOT NULL,
      state TEXT NOT NULL, refusal TEXT, kept_at INTEGER NOT NULL, retry_at INTEGER NOT NULL DEFAULT 0)`,
    `CREATE TABLE downloads (
      document_id TEXT NOT NULL, variant TEXT NOT NULL, file TEXT NOT NULL,
      PRIMARY KEY (document_id, variant))`,
    'CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
  ],
  [
    // Orders assets as `assetTitle` names them.
    `ALTER TABLE records ADD COLUMN asset_title TEXT AS (coalesce(
      nullif(data ->> 'name', ''),
      ltrim(coalesce(nullif(data ->> 'brand', 'Unknown'), '') || ' ' ||
        coalesce(nullif(data ->> 'systemType', ''), data ->> 'model'))))`,
    // All that decides an asset's blueprint.
    `ALTER TABLE records ADD COLUMN asset_kind TEXT AS (
      json_extract(data, '$.brand', '$.model', '$.systemType'))`,
    // Null for a task that counts from its asset's install date.
    `ALTER TABLE records ADD COLUMN task_due TEXT AS (date(
      coalesce(data ->> 'lastDoneAt', data ->> 'trackedFrom'), (data ->> 'intervalDays') || ' days'))`,
    `CREATE INDEX assets_by_module ON records
      (type, property_id, data ->> 'module', asset_title COLLATE NOCASE, id) WHERE type = 'asset'`,
    `CREATE INDEX assets_by_creation ON records
      (type, property_id, (data ->> 'createdAt') COLLATE NOCASE DESC, id) WHERE type = 'asset'`,
    "CREATE INDEX assets_by_kind ON records (type, asset_kind, property_id, id) WHERE type = 'asset'",
    "CREATE INDEX tasks_by_due ON records (type, task_due, id) WHERE type = 'lifecycleTask'",
    // Search reads this alone, and none of the records that do not match.
    "CREATE INDEX records_by_text ON records (type, property_id, id, search) WHERE search != ''",
    // The updates and deletes that the server took, less their values, in case it is restored from a backup.
    `CREATE TABLE acknowledged (
      position INTEGER PRIMARY KEY, acknowledged_at TEXT NOT NULL, data TEXT NOT NULL)`,
    'CREATE INDEX acknowledged_by_time ON acknowledged (acknowledged_at)',
  ],
  [
    'DROP INDEX tasks_by_due',
    'ALTER TABLE records DROP COLUMN task_due',
    'DROP INDEX assets_by_kind',
    'ALTER TABLE records DROP COLUMN asset_kind',
    `ALTER TABLE records ADD COLUMN asset_kind TEXT AS (
      json_extract(data, '$.brand', '$.model', '$.typeKey'))`,
    "CREATE INDEX assets_by_kind ON records (type, asset_kind, property_id, id) WHERE type = 'asset'",
    // The later of an asset's two warranties. Only assets that have one are in the index.
    `ALTER TABLE records ADD COLUMN warranty_end TEXT AS (nullif(max(
      coalesce(data ->> 'warrantyEndDate', ''), coalesce(data ->> 'laborWarrantyEndDate', '')), ''))`,
    "CREATE INDEX assets_by_warranty ON records (warranty_end) WHERE type = 'asset' AND warranty_end IS NOT NULL",
    // Home and the lists count and order the assets in service from these alone.
    'DROP INDEX assets_by_module',
    'DROP INDEX assets_by_creation',
    ...Object.entries({
      module: "data ->> 'module', data ->> 'place', asset_title",
      creation: "(data ->> 'createdAt') COLLATE NOCASE DESC",
      age: "data ->> 'typeKey', coalesce(data ->> 'mfgDate', data ->> 'installDate')",
    }).map(
      ([name, columns]) => `CREATE INDEX assets_by_${name} ON records
        (type, property_id, data ->> 'retiredOn', ${columns}, id) WHERE type = 'asset'`,
    ),
    // Each task's standing, worked out from its asset's records. The triggers note which assets are out of date.
    `CREATE TABLE task_standings (
      id TEXT NOT NULL, asset_id TEXT NOT NULL, property_id TEXT NOT NULL, place TEXT NOT NULL,
      state TEXT NOT NULL, due TEXT NOT NULL, last_done TEXT, need TEXT,
      PRIMARY KEY (asset_id, id)) WITHOUT ROWID`,
    'CREATE INDEX standings_by_need ON task_standings (need, due, property_id, asset_id, state) WHERE need IS NOT NULL',
    'CREATE INDEX standings_by_due ON task_standings (state, due, place, id, property_id)',
    'CREATE TABLE stale_assets (id TEXT PRIMARY KEY) WITHOUT ROWID',
    ...[
      ['INSERT', 'new'],
      ['DELETE', 'old'],
    ].map(
      ([
        event,
        row,
      ]) => `CREATE TRIGGER stale_after_${event} AFTER ${event} ON records
        WHEN ${row}.type IN ('asset', 'lifecycleTask', 'serviceEntry', 'part')
        BEGIN INSERT OR IGNORE INTO stale_assets VALUES (coalesce(${row}.asset_id, ${row}.id)); END`,
    ),
    // Every row gets its search text anew when the store is brought up to date.
    'DROP INDEX records_by_text',
    "UPDATE records SET search = '' WHERE search != ''",
    `CREATE VIRTUAL TABLE record_terms USING fts5(
      terms, content = '', detail = none, columnsize = 0, tokenize = "ascii tokenchars '_'")`,
    `CREATE TRIGGER terms_after_insert AFTER INSERT ON records WHEN new.search != ''
      BEGIN INSERT INTO record_terms (rowid, terms) VALUES (new.rowid, ${markedTerms('new')}); END`,
    `CREATE TRIGGER terms_after_delete AFTER DELETE ON records WHEN old.search != ''
      BEGIN INSERT INTO record_terms (record_terms, rowid, terms) VALUES ('delete', old.rowid, ${markedTerms('old')}); END`,
  ],
];

export async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql<{ user_version: number }>('PRAGMA user_version');
  const taken = row?.user_version ?? 0;
  if (taken > MIGRATIONS.length) {
    throw new Error(
      "This device's data was saved by a newer version of the app. Update the app to open it.",
    );
  }
  if (taken === MIGRATIONS.length) return;
  for (const statement of MIGRATIONS.slice(taken).flat()) await sql(statement);
  await sql(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
