import type { DatabaseProvider } from '../services/database';
import type { Clock } from '../services/system-services';
import {
  formatUnreadableName,
  listDatabaseFiles,
  MAIN_DATABASE_NAME,
  runWithDatabase,
  TEMPORARY_DATABASE_NAME,
} from './database-files';
import type { Snapshot } from './database-files';
import { migrateAndLoad, MIGRATIONS } from './migrations';
import { copyToTemporaryDatabase, isDatabaseIntact } from './snapshots';
import { runWithStorageErrors, StorageError } from './storage-error';
import { loadWorkingSet } from './working-set';

/** Returns the latest snapshot that passes the integrity check. */
export function findLatestSnapshot(provider: DatabaseProvider): Promise<Snapshot | null> {
  return runWithStorageErrors('unreadable', async () => {
    const { snapshots } = await listDatabaseFiles(provider);
    for (const snapshot of snapshots) {
      if (await isDatabaseIntact(provider, snapshot.name)) return snapshot;
    }
    return null;
  });
}

/** Replaces the main database, which must be closed, with a copy of the latest snapshot. */
export function restoreLatestSnapshot(provider: DatabaseProvider, clock: Clock): Promise<void> {
  return runWithStorageErrors('writeFailed', async () => {
    const snapshot = await findLatestSnapshot(provider);
    if (snapshot === null) throw new StorageError('unreadable', 'No intact snapshot exists');
    await copyToTemporaryDatabase(provider, snapshot.name);
    await installTemporaryDatabase(provider, clock);
  });
}

/** Replaces the main database, which must be closed, with an empty one. Keeps the snapshots. */
export function startFresh(provider: DatabaseProvider, clock: Clock): Promise<void> {
  return runWithStorageErrors('writeFailed', async () => {
    await provider.delete(TEMPORARY_DATABASE_NAME);
    await installTemporaryDatabase(provider, clock);
  });
}

/** Proves that the temporary database loads, then makes it the main one and keeps the old file. */
async function installTemporaryDatabase(provider: DatabaseProvider, clock: Clock): Promise<void> {
  await runWithDatabase(provider, TEMPORARY_DATABASE_NAME, (database) =>
    migrateAndLoad(database, MIGRATIONS, () => loadWorkingSet(database)),
  );
  const { hasMainDatabase, generation } = await listDatabaseFiles(provider);
  if (hasMainDatabase) {
    const unreadableName = formatUnreadableName(generation, clock.getLocalDate());
    await provider.rename(MAIN_DATABASE_NAME, unreadableName);
  }
  await provider.rename(TEMPORARY_DATABASE_NAME, MAIN_DATABASE_NAME);
}
