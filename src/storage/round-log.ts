import type { LearnerProgress } from '../domain/progress';
import type { CompletedRound, RoundResult } from '../domain/round';
import { extractCompletedRound } from './finished-rounds';

interface AbxUnlock {
  readonly borderId: string;
  /** The round that unlocked the border. Null when a merge kept the unlock without such a round. */
  readonly roundId: string | null;
}

interface TrainingVisit {
  readonly borderId: string;
  /** The last round before the border's latest Train visit, or null when there was none. */
  readonly previousRoundId: string | null;
}

/** The facts from which the progress and the history can be recomputed. */
export interface RoundLog {
  readonly abxUnlocks: readonly AbxUnlock[];
  readonly trainingVisits: readonly TrainingVisit[];
  /** In the order in which they count, which can differ from the order of finishedAt. */
  readonly rounds: readonly CompletedRound[];
}

export function createRoundLog(
  results: readonly RoundResult[],
  progress: LearnerProgress,
): RoundLog {
  const unlockingRoundIds = new Map(
    results.flatMap(({ id, scoreChanges }) =>
      scoreChanges.filter((change) => change.didUnlockAbx).map(({ borderId }) => [borderId, id]),
    ),
  );
  const borders = Object.entries(progress.borders);
  return {
    abxUnlocks: borders
      .filter(([, border]) => border.isAbxUnlocked)
      .map(([borderId]) => ({ borderId, roundId: unlockingRoundIds.get(borderId) ?? null })),
    trainingVisits: borders.flatMap(([borderId, { roundCountAtLastTraining: roundCount }]) =>
      roundCount === null ? [] : { borderId, previousRoundId: results[roundCount - 1]?.id ?? null },
    ),
    rounds: results.map(extractCompletedRound),
  };
}

export function mergeRoundLogs(local: RoundLog, imported: RoundLog): RoundLog {
  return {
    abxUnlocks: [...local.abxUnlocks, ...imported.abxUnlocks],
    trainingVisits: [...local.trainingVisits, ...imported.trainingVisits],
    rounds: mergeRounds(local.rounds, imported.rounds),
  };
}

/**
 * Keeps the order of each list, even where its clock ran backward. finishedAt decides only between
 * two rounds that no list orders. Where the lists disagree on a round or an order, local wins.
 */
function mergeRounds(
  localRounds: readonly CompletedRound[],
  importedRounds: readonly CompletedRound[],
): CompletedRound[] {
  const localIds = new Set(localRounds.map((round) => round.id));
  const importedIds = new Set(importedRounds.map((round) => round.id));
  const isImportedFirst = (imported: CompletedRound, local: CompletedRound): boolean =>
    !localIds.has(imported.id) &&
    (importedIds.has(local.id) || Date.parse(imported.finishedAt) < Date.parse(local.finishedAt));

  const mergedRounds = new Map<string, CompletedRound>();
  let localIndex = 0;
  for (const imported of importedRounds) {
    while (!mergedRounds.has(imported.id)) {
      const local = localRounds[localIndex];
      if (local === undefined || isImportedFirst(imported, local)) {
        mergedRounds.set(imported.id, imported);
      } else {
        mergedRounds.set(local.id, local);
        localIndex += 1;
      }
    }
  }
  return [...mergedRounds.values(), ...localRounds.slice(localIndex)];
}
