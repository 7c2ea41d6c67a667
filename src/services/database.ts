export type SqlValue = string | number | null;

/** One SQLite connection. Calls must not overlap. A rejection contains SQLite's error message. */
export interface Database {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: readonly SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The SQLite files of one directory. A database's rollback journal is part of that database. */
export interface DatabaseProvider {
  /** Creates an empty database when name does not exist. */
  open(name: string): Promise<Database>;
  listNames(): Promise<string[]>;
  /** sourceName may be open, but not in a transaction. destinationName must not exist. */
  copy(sourceName: string, destinationName: string): Promise<void>;
  /** sourceName must be closed and may be corrupt. destinationName must not exist. */
  rename(sourceName: string, destinationName: string): Promise<void>;
  /** name must be closed. Accepts a missing database. */
  delete(name: string): Promise<void>;
}
