import { noop, orderBy } from 'es-toolkit';

import type { Database, DatabaseProvider } from '../services/database';

export const MAIN_DATABASE_NAME = 'progress.db';
/** A database is built under this name, and gets its final name once it is complete. */
export const TEMPORARY_DATABASE_NAME = 'temporary.db';

const SNAPSHOT_NAME_PATTERN = /^snapshot-(\d+)-(\d{4}-\d{2}-\d{2})\.db$/;
const UNREADABLE_NAME_PREFIX = 'unreadable-';

export interface Snapshot {
  readonly name: string;
  readonly generation: number;
  readonly localDate: string;
}

interface DatabaseFiles {
  readonly hasMainDatabase: boolean;
  /** Newest first. */
  readonly snapshots: readonly Snapshot[];
  readonly unreadableNames: readonly string[];
  /** The number of times that a recovery has replaced the main database. */
  readonly generation: number;
}

export async function listDatabaseFiles(provider: DatabaseProvider): Promise<DatabaseFiles> {
  const names = await provider.listNames();
  const unreadableNames = names.filter((name) => name.startsWith(UNREADABLE_NAME_PREFIX));
  return {
    hasMainDatabase: names.includes(MAIN_DATABASE_NAME),
    snapshots: orderBy(
      names.flatMap(parseSnapshotName),
      ['generation', 'localDate'],
      ['desc', 'desc'],
    ),
    unreadableNames,
    generation: unreadableNames.length,
  };
}

export function formatSnapshotName(generation: number, localDate: string): string {
  return `snapshot-${generation}-${localDate}.db`;
}

export function formatUnreadableName(generation: number, localDate: string): string {
  return `${UNREADABLE_NAME_PREFIX}${generation}-${localDate}.db`;
}

function parseSnapshotName(name: string): Snapshot[] {
  const [, generation, localDate] = SNAPSHOT_NAME_PATTERN.exec(name) ?? [];
  return localDate === undefined ? [] : [{ name, generation: Number(generation), localDate }];
}

export async function runWithDatabase<Result>(
  provider: DatabaseProvider,
  name: string,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await provider.open(name);
  try {
    return await operation(database);
  } finally {
    // The outcome of operation is already final, and a failed close must not replace it.
    await database.close().catch(noop);
  }
}
