export type SqlValue = string | number | null;

/** Runs one statement, and gives its rows. */
export type Sql = <Row = Record<string, SqlValue>>(
  statement: string,
  params?: SqlValue[],
) => Promise<Row[]>;

/** What each platform's SQLite has to offer. */
export interface Connection {
  /** Statements run in the order that they were given, awaited or not. */
  run: Sql;
  /** Keeps other users of the same file out while `work` runs. Absent where there are none. */
  hold?<Result>(work: () => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
  /** Closes the database and deletes its file. */
  destroy(): Promise<void>;
}
