// A backup is a tar archive: `manifest.json`, `tables/<table>/<n>.json`, `files/<key>`, and last an empty `end`.
import { sql } from 'drizzle-orm';

import { type Database, queryRows } from '../../database/open';

export interface Manifest {
  migrations: number;
}

export async function manifestOf(db: Database): Promise<Manifest> {
  const [row] = await queryRows<Manifest>(
    db,
    sql`select count(*)::int as migrations from drizzle.__drizzle_migrations`,
  );
  return row as Manifest;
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
