import { noop } from 'es-toolkit';
import { del, entries, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUri from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DatabaseProvider } from '../../src/services/database';
import { createSqlJsDatabaseProvider } from '../../test/fakes/sql-js-database';

const pendingSqlJs = initSqlJs({ locateFile: () => wasmUri });

/** Runs SQLite in memory, and mirrors its files to IndexedDB so that they survive a reload. */
export async function createPersistentDatabaseProvider(): Promise<DatabaseProvider> {
  const files = new Map(await entries<string, Uint8Array>());
  return createSqlJsDatabaseProvider(await pendingSqlJs, files, (name) => {
    void (files.has(name) ? set(name, files.get(name)) : del(name));
  });
}

export async function createTemporaryDatabaseProvider(): Promise<DatabaseProvider> {
  return createSqlJsDatabaseProvider(await pendingSqlJs, new Map(), noop);
}
