import { delay } from 'es-toolkit';
import type { SqlJsStatic } from 'sql.js';

import type { Database, DatabaseProvider, SqlValue } from '../../src/services/database';

/** Keeps each database's committed bytes in files, and calls onChange when an entry changes. */
export function createSqlJsDatabaseProvider(
  sqlJs: SqlJsStatic,
  files: Map<string, Uint8Array>,
  onChange: (name: string) => void,
): DatabaseProvider {
  const writeFile = (name: string, bytes: Uint8Array): void => {
    files.set(name, bytes);
    onChange(name);
  };
  const deleteFile = (name: string): void => {
    if (files.delete(name)) onChange(name);
  };
  const copyFile = (sourceName: string, destinationName: string): void => {
    const bytes = files.get(sourceName);
    if (bytes === undefined) throw new Error(`Database does not exist: name=${sourceName}`);
    writeFile(destinationName, bytes);
  };
  return {
    open: (name) =>
      runAsync(() => {
        if (!files.has(name)) writeFile(name, new Uint8Array());
        return openDatabase(sqlJs, files.get(name), (bytes) => writeFile(name, bytes));
      }),
    listNames: () => runAsync(() => [...files.keys()]),
    copy: (sourceName, destinationName) => runAsync(() => copyFile(sourceName, destinationName)),
    rename: (sourceName, destinationName) =>
      runAsync(() => {
        copyFile(sourceName, destinationName);
        deleteFile(sourceName);
      }),
    delete: (name) => runAsync(() => deleteFile(name)),
  };
}

function openDatabase(
  sqlJs: SqlJsStatic,
  bytes: Uint8Array | undefined,
  onCommit: (bytes: Uint8Array) => void,
): Database {
  // sql.js writes into the array that it is given.
  const database = new sqlJs.Database(bytes && new Uint8Array(bytes));
  let isInTransaction = false;
  let hasUnsavedWrites = false;

  const runStatement = (sql: string, parameters?: SqlValue[]): void => {
    database.run(sql, parameters);
    if (sql === 'BEGIN') isInTransaction = true;
    else if (sql === 'COMMIT' || sql === 'ROLLBACK') isInTransaction = false;
    else if (!sql.startsWith('PRAGMA synchronous')) hasUnsavedWrites = true;
    // export reopens the connection, which would roll an open transaction back.
    if (hasUnsavedWrites && !isInTransaction) {
      hasUnsavedWrites = false;
      onCommit(database.export());
    }
  };

  return {
    execute: (sql) => runAsync(() => runStatement(sql)),
    run: (sql, parameters) => runAsync(() => runStatement(sql, [...parameters])),
    query: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      runAsync(() => {
        const statement = database.prepare(sql, [...parameters]);
        try {
          const rows: Row[] = [];
          while (statement.step()) rows.push(statement.getAsObject() as Row);
          return rows;
        } finally {
          statement.free();
        }
      }),
    close: () => runAsync(() => database.close()),
  };
}

/** Settles in a later task, as expo-sqlite does, so that a write does not delay the current frame. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return delay(0).then(operation);
}
