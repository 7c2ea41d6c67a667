import type { Database } from '../services/database';
import { StorageError } from './storage-error';
import { runInTransaction } from './transaction';

type Migration = (database: Database) => Promise<void>;

const VERSION_1_SCHEMA = `
  CREATE TABLE documents (
    name TEXT PRIMARY KEY,
    content TEXT NOT NULL
  ) STRICT;

  CREATE TABLE unfinished_rounds (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    content TEXT NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX active_round ON unfinished_rounds (status) WHERE status = 'active';

  CREATE TABLE finished_rounds (
    sequence_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    mode TEXT NOT NULL,
    local_date TEXT NOT NULL,
    finished_at TEXT NOT NULL,
    correct_count INTEGER NOT NULL,
    score_changes TEXT NOT NULL,
    content TEXT NOT NULL
  ) STRICT;
  CREATE INDEX rounds_by_day ON finished_rounds (local_date, correct_count);

  CREATE TABLE border_scores (
    border_id TEXT NOT NULL,
    sequence_number INTEGER NOT NULL,
    score INTEGER NOT NULL,
    PRIMARY KEY (border_id, sequence_number)
  ) STRICT, WITHOUT ROWID;
`;

/** The migration at index n turns version n into version n + 1. A released one is never edited. */
export const MIGRATIONS: readonly Migration[] = [(database) => database.execute(VERSION_1_SCHEMA)];

/** Returns 0 for an empty file. */
export async function readSchemaVersion(database: Database): Promise<number> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  if (row === undefined) throw new Error('PRAGMA user_version returned no row');
  return row.user_version;
}

/**
 * Applies the pending migrations and returns the result of load. Both share one transaction, so a
 * database that fails to load stays at its version.
 */
export function migrateAndLoad<Result>(
  database: Database,
  migrations: readonly Migration[],
  load: () => Promise<Result>,
): Promise<Result> {
  return runInTransaction(database, async () => {
    const version = await readSchemaVersion(database);
    if (version > migrations.length) {
      throw new StorageError(
        'newerVersion',
        `Database is newer than the app: version=${version}, supportedVersion=${migrations.length}`,
      );
    }
    if (version < migrations.length) {
      for (const migrate of migrations.slice(version)) await migrate(database);
      await database.execute(`PRAGMA user_version = ${migrations.length}`);
    }
    return load();
  });
}
