import { isEqual } from 'es-toolkit';

import { applyTrainingVisit, EMPTY_PROGRESS } from '../domain/progress';
import type { Settings } from '../domain/settings';
import type { Voice } from '../domain/voice';
import type { DatabaseProvider } from '../services/database';
import type { Clock } from '../services/system-services';
import { createBackupOperations } from './backup-operations';
import type { BackupOperations } from './backup-operations';
import { openConnection } from './connection';
import { writeDocument } from './documents';
import type { Documents } from './documents';
import { deleteFinishedRounds } from './finished-rounds';
import { createHistory } from './history';
import type { History } from './history';
import { createRoundOperations } from './round-operations';
import type { RoundOperations } from './round-operations';
import { deleteDatabaseCopies, takeSnapshot } from './snapshots';
import { deleteUnfinishedRounds } from './unfinished-rounds';
import type { WorkingSetReader } from './working-store';

/**
 * Asynchronous operations run one at a time in call order and reject with a StorageError.
 * The getters show a write only after it has committed.
 */
export interface AppStorage extends WorkingSetReader, RoundOperations, BackupOperations {
  readonly history: History;
  readonly updateSettings: (changes: Partial<Settings>) => Promise<void>;
  /** update receives the voices as all earlier writes left them. */
  readonly updateVoices: (update: (voices: readonly Voice[]) => readonly Voice[]) => Promise<void>;
  readonly recordTrainingVisit: (borderId: string) => Promise<void>;
  /** Keeps the settings and voices. Deletes the snapshots and the kept unreadable files. */
  readonly resetProgress: () => Promise<void>;
  /** Rejects as unreadable when the database fails its integrity check. */
  readonly takeDailySnapshot: () => Promise<void>;
  readonly close: () => Promise<void>;
}

export async function openStorage(provider: DatabaseProvider, clock: Clock): Promise<AppStorage> {
  const connection = await openConnection(provider);
  const { reader, write } = connection;

  const updateDocument = <Name extends keyof Documents>(
    name: Name,
    getCurrent: () => Documents[Name],
    update: (current: Documents[Name]) => Documents[Name],
  ): Promise<void> =>
    write(async ({ database, commit }) => {
      const content = update(getCurrent());
      if (isEqual(content, getCurrent())) return;
      await commit({ [name]: content }, () => writeDocument(database, name, content));
    });

  return {
    ...reader,
    ...createRoundOperations(connection),
    ...createBackupOperations(connection, clock),
    history: createHistory(connection),
    close: connection.close,

    updateSettings: (changes) =>
      updateDocument('settings', reader.getSettings, (settings) => ({ ...settings, ...changes })),

    updateVoices: (update) => updateDocument('voices', reader.getVoices, update),

    recordTrainingVisit: (borderId) =>
      updateDocument('progress', reader.getProgress, (progress) =>
        applyTrainingVisit(progress, borderId),
      ),

    resetProgress: () =>
      write(async ({ database, commit }) => {
        // The copies go first, so that an empty map means that no copy remains.
        await deleteDatabaseCopies(provider);
        await commit({ progress: EMPTY_PROGRESS, activeRound: null }, async () => {
          await deleteUnfinishedRounds(database);
          await deleteFinishedRounds(database);
          await writeDocument(database, 'progress', EMPTY_PROGRESS);
        });
      }),

    takeDailySnapshot: () =>
      write(async () => {
        // A snapshot without rounds would hide an older one that has progress to restore.
        if (reader.getProgress().finishedRoundCount === 0) return;
        await takeSnapshot(provider, clock.getLocalDate());
      }),
  };
}
