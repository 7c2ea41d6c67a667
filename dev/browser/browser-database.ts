import { del, entries, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUri from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DatabaseProvider } from '../../src/services/database';
import { createSqlJsDatabaseProvider } from '../../test/fakes/sql-js-database';

/** Runs SQLite in memory, and mirrors its files to IndexedDB so that they survive a reload. */
export async function createPersistentDatabaseProvider(): Promise<DatabaseProvider> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUri });
  const files = new Map(await entries<string, Uint8Array>());
  return createSqlJsDatabaseProvider(sqlJs, files, (name) => {
    void (files.has(name) ? set(name, files.get(name)) : del(name));
  });
}
