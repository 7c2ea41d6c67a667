import {
  applyRound,
  EMPTY_PROGRESS,
  getBorderProgress,
  updateBorderProgress,
} from '../domain/progress';
import type { LearnerProgress, PairProgress } from '../domain/progress';
import type { RoundResult } from '../domain/round';
import { processInBatches } from './batches';
import type { ProgressListener } from './batches';
import type { RoundLog } from './round-log';

/** Recomputes the progress and every round's result from log. */
export async function replayRoundLog(
  log: RoundLog,
  onProgress: ProgressListener,
): Promise<{ progress: LearnerProgress; results: RoundResult[] }> {
  const results: RoundResult[] = [];
  const pairs: Record<string, PairProgress> = {};
  // These unlocks apply from the start, so that no round reports them as new.
  const carriedUnlocks = log.abxUnlocks.filter((unlock) => unlock.roundId === null);
  let progress = applyAbxUnlocks(EMPTY_PROGRESS, carriedUnlocks);

  await processInBatches(log.rounds.length, onProgress, (startIndex, endIndex) => {
    for (const round of log.rounds.slice(startIndex, endIndex)) {
      // applyRound only adds to pairs. Collecting them here saves a copy of all pairs per round.
      const applied = applyRound({ ...progress, pairs: {} }, round);
      Object.assign(pairs, applied.progress.pairs);
      progress = applied.progress;
      results.push(applied.result);
    }
  });

  // Merged rounds can lower the score that once unlocked a border, and ABX never locks again.
  progress = applyAbxUnlocks({ ...progress, pairs }, log.abxUnlocks);
  return { progress: replayTrainingVisits(progress, log), results };
}

function applyAbxUnlocks(
  progress: LearnerProgress,
  unlocks: RoundLog['abxUnlocks'],
): LearnerProgress {
  return unlocks.reduce(
    (updated, { borderId }) => updateBorderProgress(updated, borderId, { isAbxUnlocked: true }),
    progress,
  );
}

function replayTrainingVisits(progress: LearnerProgress, log: RoundLog): LearnerProgress {
  return log.trainingVisits.reduce((updated, { borderId, previousRoundId }) => {
    const roundCount = log.rounds.findIndex((round) => round.id === previousRoundId) + 1;
    const knownRoundCount = getBorderProgress(updated, borderId).roundCountAtLastTraining ?? 0;
    return updateBorderProgress(updated, borderId, {
      roundCountAtLastTraining: Math.max(roundCount, knownRoundCount),
    });
  }, progress);
}
