import { noop } from 'es-toolkit';

import type { DatabaseProvider } from '../services/database';
import {
  formatSnapshotName,
  listDatabaseFiles,
  MAIN_DATABASE_NAME,
  runWithDatabase,
  TEMPORARY_DATABASE_NAME,
} from './database-files';
import { readSchemaVersion } from './migrations';
import { isCorruptionError, StorageError } from './storage-error';

/** Does nothing when localDate has a snapshot. The main database must not be in a transaction. */
export async function takeSnapshot(provider: DatabaseProvider, localDate: string): Promise<void> {
  const { snapshots, generation } = await listDatabaseFiles(provider);
  // A snapshot of an earlier generation holds progress from before a recovery, so it is kept.
  const replacedSnapshots = snapshots.filter((snapshot) => snapshot.generation === generation);
  if (replacedSnapshots.some((snapshot) => snapshot.localDate === localDate)) return;

  if (!(await isDatabaseIntact(provider, MAIN_DATABASE_NAME))) {
    throw new StorageError('unreadable', `Integrity check failed: name=${MAIN_DATABASE_NAME}`);
  }
  await copyToTemporaryDatabase(provider, MAIN_DATABASE_NAME);
  await provider.rename(TEMPORARY_DATABASE_NAME, formatSnapshotName(generation, localDate));
  for (const { name } of replacedSnapshots) await provider.delete(name);
}

/** Rejects unless the copy passes the integrity check. */
export async function copyToTemporaryDatabase(
  provider: DatabaseProvider,
  sourceName: string,
): Promise<void> {
  await provider.delete(TEMPORARY_DATABASE_NAME);
  try {
    await provider.copy(sourceName, TEMPORARY_DATABASE_NAME);
    if (!(await isDatabaseIntact(provider, TEMPORARY_DATABASE_NAME))) {
      throw new Error(`Copy failed the integrity check: sourceName=${sourceName}`);
    }
  } catch (error) {
    // A partial copy would keep a full disk full.
    await provider.delete(TEMPORARY_DATABASE_NAME).catch(noop);
    throw error;
  }
}

/** Resolves false for a corrupt or empty file, and rejects when the check itself cannot run. */
export function isDatabaseIntact(provider: DatabaseProvider, name: string): Promise<boolean> {
  return runWithDatabase(provider, name, async (database) => {
    try {
      const [row] = await database.query<{ integrity_check: string }>('PRAGMA integrity_check(1)');
      return row?.integrity_check === 'ok' && (await readSchemaVersion(database)) > 0;
    } catch (error) {
      if (isCorruptionError(error)) return false;
      throw error;
    }
  });
}

/** Deletes every copy of the progress except the main database. */
export async function deleteDatabaseCopies(provider: DatabaseProvider): Promise<void> {
  const { snapshots, unreadableNames } = await listDatabaseFiles(provider);
  const snapshotNames = snapshots.map((snapshot) => snapshot.name);
  for (const name of [TEMPORARY_DATABASE_NAME, ...snapshotNames, ...unreadableNames]) {
    await provider.delete(name);
  }
}
