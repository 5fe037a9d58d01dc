import type { Connection, Sql, SqlValue } from './connection';
import { migrate } from './migrations';
import { oneAtATime, type TakeTurn } from './turns';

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
  const inTurn = oneAtATime();
  let isOpen = true;

  const alone: TakeTurn = work =>
    inTurn(() => {
      if (!isOpen) throw new Error('The device database is closed.');
      return hold ? hold(work) : work();
    });
  const end = (how: 'close' | 'destroy'): Promise<void> =>
    inTurn(async () => {
      if (!isOpen) return;
      isOpen = false;
      await connection[how]();
    });

  const database: Database = {
    sql: <Row>(statement: string, params?: SqlValue[]) =>
      alone(() => run<Row>(statement, params)),
    transaction: work =>
      alone(async () => {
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
      }),
    close: () => end('close'),
    destroy: () => end('destroy'),
  };
  await database.transaction(migrate);
  return database;
}
