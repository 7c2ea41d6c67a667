import type { Database, DatabaseProvider } from '../../src/services/database';
import { MAIN_DATABASE_NAME } from '../../src/storage/database-files';

type DatabaseFault = 'unreadable' | 'diskFull';

/**
 * before: the call fails without effect. after: the call takes effect and then fails.
 * persistent: this call and all later ones fail without effect, as when the process has ended.
 */
type FailureTiming = 'before' | 'after' | 'persistent';

interface FaultyDatabaseProvider {
  readonly provider: DatabaseProvider;
  /**
   * unreadable: queries on the main database fail, until the fault is cleared or the file is
   * renamed, as a recovery does. diskFull: every call that writes data fails.
   */
  readonly setFault: (fault: DatabaseFault | null) => void;
  /** Fails the call at callIndex, counted from now, with an I/O error. */
  readonly scheduleFailure: (callIndex: number, timing: FailureTiming) => void;
  readonly cancelFailure: () => void;
  /** Returns the number of provider and database calls so far. */
  readonly getCallCount: () => number;
}

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|CREATE|ALTER)\b/;
const FAULT_MESSAGES = {
  unreadable: 'database disk image is malformed',
  diskFull: 'database or disk is full',
};

export function createFaultyDatabaseProvider(provider: DatabaseProvider): FaultyDatabaseProvider {
  let fault: DatabaseFault | null = null;
  let failure: { callIndex: number; timing: FailureTiming } | null = null;
  let callCount = 0;

  const interceptCall = async <Result>(
    affectingFault: DatabaseFault | null,
    call: () => Promise<Result>,
  ): Promise<Result> => {
    const callIndex = callCount++;
    if (fault !== null && fault === affectingFault) throw new Error(FAULT_MESSAGES[fault]);
    if (failure === null || callIndex < failure.callIndex) return call();
    if (callIndex > failure.callIndex && failure.timing !== 'persistent') return call();
    if (failure.timing === 'after') await call();
    throw new Error(`disk I/O error: callIndex=${callIndex}`);
  };

  const wrapDatabase = (database: Database, name: string): Database => {
    const getWriteFault = (sql: string): DatabaseFault | null =>
      WRITE_STATEMENT_PATTERN.test(sql) ? 'diskFull' : null;
    const queryFault = name === MAIN_DATABASE_NAME ? 'unreadable' : null;
    return {
      execute: (sql) => interceptCall(getWriteFault(sql), () => database.execute(sql)),
      run: (sql, parameters) =>
        interceptCall(getWriteFault(sql), () => database.run(sql, parameters)),
      query: (sql, parameters) => interceptCall(queryFault, () => database.query(sql, parameters)),
      // The locks are released even by a failed close, as they are when a process ends.
      close: () => database.close().then(() => interceptCall(null, () => Promise.resolve())),
    };
  };

  return {
    provider: {
      open: (name) =>
        interceptCall(null, async () => wrapDatabase(await provider.open(name), name)),
      listNames: () => interceptCall(null, () => provider.listNames()),
      copy: (sourceName, destinationName) =>
        interceptCall('diskFull', () => provider.copy(sourceName, destinationName)),
      rename: (sourceName, destinationName) =>
        interceptCall(null, async () => {
          await provider.rename(sourceName, destinationName);
          if (fault === 'unreadable' && sourceName === MAIN_DATABASE_NAME) fault = null;
        }),
      delete: (name) => interceptCall(null, () => provider.delete(name)),
    },
    setFault: (nextFault) => {
      fault = nextFault;
    },
    scheduleFailure: (callIndex, timing) => {
      failure = { callIndex: callCount + callIndex, timing };
    },
    cancelFailure: () => {
      failure = null;
    },
    getCallCount: () => callCount,
  };
}
