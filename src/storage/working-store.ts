import { memoize } from 'es-toolkit';
import { createStore } from 'tinybase/store';
import type { Store, Table } from 'tinybase/store';

import { EMPTY_BORDER_PROGRESS } from '../domain/progress';
import type { BorderProgress, LearnerProgress } from '../domain/progress';
import type { Round, Trial } from '../domain/round';
import type { Settings } from '../domain/settings';
import type { Voice } from '../domain/voice';
import type { Unsubscribe } from '../services/system-services';
import type { WorkingSet } from './working-set';

/** Each getter returns the same object until its data changes. */
export interface WorkingSetReader {
  readonly getSettings: () => Settings;
  /** In saved order. */
  readonly getVoices: () => readonly Voice[];
  readonly getProgress: () => LearnerProgress;
  readonly getBorderProgress: (borderId: string) => BorderProgress;
  readonly getActiveRound: () => Round | null;
  readonly subscribe: (listener: () => void) => Unsubscribe;
}

export interface WorkingStore {
  readonly reader: WorkingSetReader;
  /** Applies changes in one TinyBase transaction. */
  readonly publish: (changes: Partial<WorkingSet>) => void;
}

/** The row id in the tables that hold one row: settings, progress and rounds. */
const CURRENT_ROW_ID = 'current';

/** Holds the committed working set in TinyBase tables. */
export function createWorkingStore(workingSet: WorkingSet): WorkingStore {
  const store = createStore();
  const publish = (changes: Partial<WorkingSet>): void => {
    store.transaction(() => writeTables(store, changes));
  };
  publish(workingSet);
  return { reader: createReader(store), publish };
}

function writeTables(store: Store, changes: Partial<WorkingSet>): void {
  const { settings, voices, progress, activeRound } = changes;
  if (settings !== undefined) replaceTable(store, 'settings', { [CURRENT_ROW_ID]: settings });
  if (voices !== undefined) replaceTable(store, 'voices', keyByIndex(voices));
  if (progress !== undefined) {
    const { borders, ...totals } = progress;
    replaceTable(store, 'progress', { [CURRENT_ROW_ID]: totals });
    replaceTable(store, 'borders', borders);
  }
  if (activeRound === null) {
    store.delTable('rounds').delTable('trials');
  } else if (activeRound !== undefined) {
    const { trials, ...round } = activeRound;
    replaceTable(store, 'rounds', { [CURRENT_ROW_ID]: round });
    replaceTable(store, 'trials', keyByIndex(trials));
  }
}

function keyByIndex(rows: readonly object[]): Record<string, object> {
  return Object.fromEntries(rows.entries());
}

function replaceTable(store: Store, tableId: string, rows: Record<string, object>): void {
  // setTable ignores an empty table.
  if (Object.keys(rows).length === 0) store.delTable(tableId);
  else store.setTable(tableId, rows as Table);
}

function createReader(store: Store): WorkingSetReader {
  // Only writeTables writes to the store, so each row has the type that it was written with.
  const readRow = (tableId: string, rowId = CURRENT_ROW_ID): unknown => ({
    ...store.getRow(tableId, rowId),
  });
  const readList = (tableId: string): unknown[] =>
    Object.values(store.getTable(tableId)).map((row) => ({ ...row }));

  const cacheUntilTableChange = <Value>(tableIds: string[], read: () => Value): (() => Value) =>
    cacheUntilInvalidated(read, (invalidate) => {
      for (const tableId of tableIds) store.addTableListener(tableId, invalidate);
    });

  const getBorderReader = memoize((borderId: string) =>
    cacheUntilInvalidated(
      () =>
        store.hasRow('borders', borderId)
          ? (readRow('borders', borderId) as BorderProgress)
          : EMPTY_BORDER_PROGRESS,
      (invalidate) => store.addRowListener('borders', borderId, invalidate),
    ),
  );
  const getBorderProgress = (borderId: string): BorderProgress => getBorderReader(borderId)();

  return {
    getSettings: cacheUntilTableChange(['settings'], () => readRow('settings') as Settings),
    getVoices: cacheUntilTableChange(['voices'], () => readList('voices') as Voice[]),
    getBorderProgress,
    getProgress: cacheUntilTableChange(['progress', 'borders'], () => ({
      ...(readRow('progress') as Omit<LearnerProgress, 'borders'>),
      borders: Object.fromEntries(
        store.getRowIds('borders').map((borderId) => [borderId, getBorderProgress(borderId)]),
      ),
    })),
    getActiveRound: cacheUntilTableChange(['rounds', 'trials'], () =>
      store.hasTable('rounds')
        ? { ...(readRow('rounds') as Omit<Round, 'trials'>), trials: readList('trials') as Trial[] }
        : null,
    ),
    subscribe: (listener) => {
      // This kind of listener runs after the table and row listeners have invalidated the caches.
      const listenerId = store.addDidFinishTransactionListener(() => listener());
      return () => void store.delListener(listenerId);
    },
  };
}

/** TinyBase returns a new object on each read, and useSyncExternalStore needs a stable one. */
function cacheUntilInvalidated<Value>(
  read: () => Value,
  addListener: (invalidate: () => void) => void,
): () => Value {
  let cache: { value: Value } | null = null;
  addListener(() => {
    cache = null;
  });
  return () => (cache ??= { value: read() }).value;
}
