import type { LearnerProgress } from '../domain/progress';
import type { RoundResult } from '../domain/round';
import type { Database } from '../services/database';
import type { Clock } from '../services/system-services';
import { serializeBackup } from './backup-file';
import type { Backup, BackupSummary } from './backup-file';
import { processInBatches, scaleProgress } from './batches';
import type { ProgressListener } from './batches';
import type { Connection } from './connection';
import { writeDocument } from './documents';
import {
  deleteFinishedRounds,
  insertRoundResults,
  readFinishedRoundIds,
  readRoundResults,
} from './finished-rounds';
import { replayRoundLog } from './replay';
import { createRoundLog, mergeRoundLogs } from './round-log';
import type { RoundLog } from './round-log';
import { deleteActiveRound } from './unfinished-rounds';

export interface BackupOperations {
  /** Returns the text of a backup file. */
  readonly exportBackup: (onProgress: ProgressListener) => Promise<string>;
  readonly summarizeBackup: (backup: Backup) => Promise<BackupSummary>;
  /** Merges by round id and recomputes the scores, all or nothing. Discards the active round. */
  readonly restoreBackup: (
    backup: Backup,
    onProgress: ProgressListener,
  ) => Promise<{ addedRoundCount: number }>;
}

export function createBackupOperations(connection: Connection, clock: Clock): BackupOperations {
  const { reader, read, write } = connection;
  return {
    exportBackup: async (onProgress) => {
      const log = await read((database) =>
        readRoundLog(database, reader.getProgress(), scaleProgress(onProgress, 0, 0.5)),
      );
      const exportedAt = clock.getNow().toISOString();
      return serializeBackup({ ...log, exportedAt }, scaleProgress(onProgress, 0.5, 1));
    },

    summarizeBackup: async ({ rounds }) => {
      const localIds = await read(readFinishedRoundIds);
      const localDates = rounds.map((round) => round.localDate).sort();
      return {
        roundCount: rounds.length,
        newRoundCount: rounds.filter((round) => !localIds.has(round.id)).length,
        firstDate: localDates[0] ?? null,
        lastDate: localDates.at(-1) ?? null,
      };
    },

    restoreBackup: (backup, onProgress) =>
      write(async ({ database, commit }) => {
        const onReadProgress = scaleProgress(onProgress, 0, 0.2);
        const onReplayProgress = scaleProgress(onProgress, 0.2, 0.5);
        const onWriteProgress = scaleProgress(onProgress, 0.5, 1);
        const localLog = await readRoundLog(database, reader.getProgress(), onReadProgress);
        const mergedLog = mergeRoundLogs(localLog, backup);
        const { progress, results } = await replayRoundLog(mergedLog, onReplayProgress);
        await commit({ progress, activeRound: null }, async () => {
          await deleteActiveRound(database);
          await deleteFinishedRounds(database);
          await processInBatches(results.length, onWriteProgress, (startIndex, endIndex) =>
            insertRoundResults(database, results.slice(startIndex, endIndex)),
          );
          await writeDocument(database, 'progress', progress);
        });
        return { addedRoundCount: results.length - localLog.rounds.length };
      }),
  };
}

async function readRoundLog(
  database: Database,
  progress: LearnerProgress,
  onProgress: ProgressListener,
): Promise<RoundLog> {
  const results: RoundResult[] = [];
  await processInBatches(progress.finishedRoundCount, onProgress, async (startIndex, endIndex) => {
    results.push(...(await readRoundResults(database, startIndex, endIndex)));
  });
  return createRoundLog(results, progress);
}
