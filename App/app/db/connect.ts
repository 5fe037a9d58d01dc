import { open } from '@op-engineering/op-sqlite';

import type { Connection, SqlValue } from './connection';

export async function connect(name: string): Promise<Connection> {
  const sqlite = open({ name: `${name}.sqlite` });
  await sqlite.execute('PRAGMA journal_mode = WAL');
  return {
    run: async <Row>(statement: string, params: SqlValue[] = []) =>
      (await sqlite.execute(statement, params)).rows as Row[],
    close: async () => sqlite.close(),
    destroy: async () => sqlite.delete(),
  };
}
