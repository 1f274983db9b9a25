export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement of any kind, with `?` placeholders, and returns its rows. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs several statements without parameters. */
  executeScript(sql: string): Promise<void>;
}

/** SQLite with foreign keys on. A commit is durable once it resolves. A full disk is a `DiskFullError`. */
export interface SqlDatabase extends SqlConnection {
  /** Rolls back if `task` rejects. Other calls wait, so `task` must use only its `transaction` argument. */
  runTransaction<Result>(task: (transaction: SqlConnection) => Promise<Result>): Promise<Result>;
}
