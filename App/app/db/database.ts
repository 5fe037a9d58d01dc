import type { Connection, Sql, SqlValue } from './connection';
import { migrate } from './migrations';
import { takeTurns } from './turns';

export interface Database {
  /** One statement. It never sees half of a transaction. */
  sql: Sql;
  /** Inside `work`, use only the `sql` that it is given: the outer one waits for it to end. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
  destroy(): Promise<void>;
}

export async function openDatabase(connection: Connection): Promise<Database> {
  const { run, hold } = connection;
  const { alone, together } = takeTurns();
  let isOpen = true;

  function whileOpen<Result>(work: () => Promise<Result>): Promise<Result> {
    if (!isOpen) throw new Error('The device database is closed.');
    return hold ? hold(work) : work();
  }
  async function inTransaction<Result>(
    work: (sql: Sql) => Promise<Result>,
  ): Promise<Result> {
    await run('BEGIN IMMEDIATE');
    try {
      const result = await work(run);
      await run('COMMIT');
      return result;
    } catch (error) {
      // After a full disk, SQLite has rolled back already.
      await run('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
  const end = (how: 'close' | 'destroy'): Promise<void> =>
    alone(async () => {
      if (!isOpen) return;
      isOpen = false;
      await connection[how]();
    });

  const database: Database = {
    // A screen's reads leave at once, so that none waits for the screen to draw the answer to another.
    sql: <Row>(statement: string, params?: SqlValue[]) =>
      together(() => whileOpen(() => run<Row>(statement, params))),
    transaction: work => alone(() => whileOpen(() => inTransaction(work))),
    close: () => end('close'),
    destroy: () => end('destroy'),
  };
  await database.transaction(migrate);
  return database;
}
