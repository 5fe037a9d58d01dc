// What a database holds, going by the database itself, so that a new table is in backups from its first day.
import { sql } from 'drizzle-orm';

import { type Database, queryRows } from '../../database/open';

export async function appliedMigrations(db: Database): Promise<number> {
  const rows = await queryRows(
    db,
    sql`select id from drizzle.__drizzle_migrations`,
  );
  return rows.length;
}

/** The keys of the files that a document has, or that wait for one. */
export async function usedFileKeys(db: Database): Promise<string[]> {
  const used = await queryRows<{ key: string }>(
    db,
    sql`select record->>'fileKey' as key from records where type = 'document' and record->>'fileKey' is not null
      union select file_key from uploads where details is not null`,
  );
  return used.map(({ key }) => key);
}

/** Each table's stored columns, with every table after those that it refers to. */
export async function tablesInOrder(
  db: Database,
): Promise<Map<string, string[]>> {
  const tables = await queryRows<{
    name: string;
    columns: string[];
    needs: string[];
  }>(
    db,
    sql`select relname::text as name,
        array(select attname::text from pg_attribute
          where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns,
        array(select p.relname::text from pg_constraint c join pg_class p on p.oid = c.confrelid where c.conrelid = t.oid) as needs
      from pg_class t where relkind = 'r' and relnamespace = 'public'::regnamespace`,
  );
  const ordered = new Map<string, string[]>();
  const visit = (wanted: string): void => {
    const table = tables.find(({ name }) => name === wanted);
    if (!table || ordered.has(wanted)) return;
    table.needs.forEach(visit);
    ordered.set(wanted, table.columns);
  };
  for (const { name } of tables) visit(name);
  return ordered;
}

export function columnList(columns: string[]): ReturnType<typeof sql.join> {
  return sql.join(
    columns.map(name => sql.identifier(name)),
    sql`, `,
  );
}
