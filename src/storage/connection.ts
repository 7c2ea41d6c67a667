import { noop } from 'es-toolkit';
import PQueue from 'p-queue';

import type { Database, DatabaseProvider } from '../services/database';
import { listDatabaseFiles, MAIN_DATABASE_NAME } from './database-files';
import { migrateAndLoad, MIGRATIONS, readSchemaVersion } from './migrations';
import { runWithStorageErrors } from './storage-error';
import { rollBackTransaction, runInTransaction } from './transaction';
import { loadWorkingSet } from './working-set';
import type { WorkingSet } from './working-set';
import { createWorkingStore } from './working-store';
import type { WorkingSetReader } from './working-store';

interface WriteContext {
  readonly database: Database;
  /** Runs writeRows in one SQL transaction, and publishes changes once it has committed. */
  readonly commit: (changes: Partial<WorkingSet>, writeRows: () => Promise<void>) => Promise<void>;
}

/** Runs operations on the main database one at a time, in call order. */
export interface Connection {
  readonly reader: WorkingSetReader;
  readonly read: <Result>(operation: (database: Database) => Promise<Result>) => Promise<Result>;
  readonly write: <Result>(
    operation: (context: WriteContext) => Promise<Result>,
  ) => Promise<Result>;
  readonly close: () => Promise<void>;
}

export function openConnection(provider: DatabaseProvider): Promise<Connection> {
  return runWithStorageErrors('unreadable', async () => {
    const database = await provider.open(MAIN_DATABASE_NAME);
    try {
      await assertNotErased(database, provider);
      // EXTRA also syncs the deletion of the rollback journal, which is the commit point.
      await database.execute('PRAGMA synchronous = EXTRA');
      const workingSet = await migrateAndLoad(database, MIGRATIONS, () => loadWorkingSet(database));
      return createConnection(database, workingSet);
    } catch (error) {
      await database.close().catch(noop);
      throw error;
    }
  });
}

/** SQLite opens a missing or zero-length file as a new database, which would hide the loss. */
async function assertNotErased(database: Database, provider: DatabaseProvider): Promise<void> {
  if ((await readSchemaVersion(database)) > 0) return;
  const { snapshots } = await listDatabaseFiles(provider);
  if (snapshots.length > 0) {
    throw new Error(`Database is empty but has snapshots: snapshotCount=${snapshots.length}`);
  }
}

function createConnection(database: Database, workingSet: WorkingSet): Connection {
  const { reader, publish } = createWorkingStore(workingSet);
  // Reads are queued too, because they share the connection and would see uncommitted rows.
  const queue = new PQueue({ concurrency: 1 });
  let isReloadRequired = false;

  const commit: WriteContext['commit'] = async (changes, writeRows) => {
    // A failed transaction can still be open, or can have reached the disk before it failed.
    isReloadRequired = true;
    await runInTransaction(database, writeRows);
    isReloadRequired = false;
    publish(changes);
  };

  const reloadWorkingSet = async (): Promise<void> => {
    await rollBackTransaction(database);
    publish(await runInTransaction(database, () => loadWorkingSet(database)));
    isReloadRequired = false;
  };

  const enqueueOperation = <Result>(
    defaultReason: 'unreadable' | 'writeFailed',
    operation: () => Promise<Result>,
  ): Promise<Result> =>
    // throwOnTimeout only removes void from the result type: the queue has no timeout.
    queue.add(() => runWithStorageErrors(defaultReason, operation), { throwOnTimeout: true });

  return {
    reader,
    read: (operation) =>
      enqueueOperation('unreadable', async () => {
        if (isReloadRequired) await reloadWorkingSet();
        return operation(database);
      }),
    write: (operation) =>
      enqueueOperation('writeFailed', async () => {
        if (isReloadRequired) await reloadWorkingSet();
        return operation({ database, commit });
      }),
    close: () => enqueueOperation('writeFailed', () => database.close()),
  };
}
