import { Directory, File } from 'expo-file-system';
import { backupDatabaseAsync, defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { Database, DatabaseProvider } from '../services/database';
import { deleteIfPresent, runAsync } from './file-operations';

/** SQLite's only side file in its default journal mode, which the app never changes. */
const JOURNAL_SUFFIX = '-journal';

/**
 * expo-sqlite cannot list or rename databases, and its deleteDatabaseAsync leaves the journal
 * behind, so those operations use expo-file-system.
 */
export function createExpoDatabaseProvider(): DatabaseProvider {
  // defaultDatabaseDirectory is a path, and expo-file-system takes a URI.
  const directory = new Directory(`file://${String(defaultDatabaseDirectory)}`);

  const deleteFile = (fileName: string): void => deleteIfPresent(new File(directory, fileName));

  return {
    open: async (name) => wrapDatabase(await openConnection(name)),

    listNames: () =>
      runAsync(() => {
        const entries = directory.exists ? directory.list() : [];
        return entries.map((entry) => entry.name).filter((name) => !name.endsWith(JOURNAL_SUFFIX));
      }),

    // Unlike a file copy, SQLite's backup syncs the destination to the disk.
    copy: (sourceName, destinationName) =>
      runWithConnection(sourceName, (sourceDatabase) =>
        runWithConnection(destinationName, (destDatabase) =>
          backupDatabaseAsync({ sourceDatabase, destDatabase }),
        ),
      ),

    rename: (sourceName, destinationName) =>
      runAsync(() => {
        // SQLite would apply a leftover journal to whichever database takes its name.
        deleteFile(destinationName + JOURNAL_SUFFIX);
        new File(directory, sourceName).rename(destinationName);
        const journal = new File(directory, sourceName + JOURNAL_SUFFIX);
        if (journal.exists) journal.rename(destinationName + JOURNAL_SUFFIX);
      }),

    delete: (name) =>
      runAsync(() => {
        deleteFile(name);
        deleteFile(name + JOURNAL_SUFFIX);
      }),
  };
}

function openConnection(name: string): Promise<SQLiteDatabase> {
  // A cached connection would stay attached to a file that has since been renamed or deleted.
  return openDatabaseAsync(name, { useNewConnection: true });
}

async function runWithConnection(
  name: string,
  operation: (connection: SQLiteDatabase) => Promise<void>,
): Promise<void> {
  const connection = await openConnection(name);
  try {
    await operation(connection);
  } finally {
    await connection.closeAsync();
  }
}

function wrapDatabase(connection: SQLiteDatabase): Database {
  return {
    execute: (sql) => connection.execAsync(sql),
    run: async (sql, parameters) => {
      await connection.runAsync(sql, [...parameters]);
    },
    query: (sql, parameters = []) => connection.getAllAsync(sql, [...parameters]),
    close: () => connection.closeAsync(),
  };
}
