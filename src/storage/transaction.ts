import { noop } from 'es-toolkit';

import type { Database } from '../services/database';

export async function runInTransaction<Result>(
  database: Database,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    await database.execute('BEGIN');
    const result = await operation();
    await database.execute('COMMIT');
    return result;
  } catch (error) {
    await rollBackTransaction(database);
    throw error;
  }
}

/** Never rejects: SQLite rolls back by itself after some errors, and ROLLBACK then fails. */
export function rollBackTransaction(database: Database): Promise<void> {
  return database.execute('ROLLBACK').catch(noop);
}
