import { copyFileSync, existsSync, mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import SqliteDatabase from 'better-sqlite3';

import type { Database, DatabaseProvider, SqlValue } from '../../src/services/database';

const JOURNAL_SUFFIX = '-journal';

/** Real SQLite files in directory. Uses no timer, so it works under fake timers. */
export function createNodeDatabaseProvider(directory: string): DatabaseProvider {
  mkdirSync(directory, { recursive: true });
  const getPath = (name: string): string => join(directory, name);
  return {
    open: (name) => runAsync(() => openDatabase(getPath(name))),
    listNames: () =>
      runAsync(() => readdirSync(directory).filter((name) => !name.endsWith(JOURNAL_SUFFIX))),
    copy: (sourceName, destinationName) =>
      runAsync(() => copyFileSync(getPath(sourceName), getPath(destinationName))),
    rename: (sourceName, destinationName) =>
      runAsync(() => renameDatabase(getPath(sourceName), getPath(destinationName))),
    delete: (name) =>
      runAsync(() => {
        rmSync(getPath(name), { force: true });
        rmSync(getPath(name) + JOURNAL_SUFFIX, { force: true });
      }),
  };
}

function openDatabase(path: string): Database {
  const database = new SqliteDatabase(path);
  return {
    execute: (sql) => runAsync(() => void database.exec(sql)),
    run: (sql, parameters) => runAsync(() => void database.prepare(sql).run(parameters)),
    query: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      runAsync(() => database.prepare(sql).all(parameters) as Row[]),
    close: () => runAsync(() => void database.close()),
  };
}

function renameDatabase(sourcePath: string, destinationPath: string): void {
  rmSync(destinationPath + JOURNAL_SUFFIX, { force: true });
  renameSync(sourcePath, destinationPath);
  if (existsSync(sourcePath + JOURNAL_SUFFIX)) {
    renameSync(sourcePath + JOURNAL_SUFFIX, destinationPath + JOURNAL_SUFFIX);
  }
}

function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}
