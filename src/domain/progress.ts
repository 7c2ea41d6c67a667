import { isTrialCorrect } from './round';
import type { CompletedRound, RoundResult, ScoreChange, Trial } from './round';
import { computeBorderScore, getScoreBand, SCORE_WINDOW_SIZE } from './score';
import type { Answer } from './score';

export interface BorderProgress {
  /** The score window: at most 40 answers, oldest first. */
  readonly recentAnswers: readonly Answer[];
  readonly isAbxUnlocked: boolean;
  readonly abxAnswerCount: number;
  readonly firstHearingCount: number;
  readonly firstHearingCorrectCount: number;
  readonly lastHeardAt: string | null;
  /** sequenceNumber of the latest round on this border, or 0. */
  readonly lastSequenceNumber: number;
  /** finishedRoundCount at the latest Train visit, or null. */
  readonly roundCountAtLastTraining: number | null;
}

export interface PairProgress {
  readonly lastHeardAt: string;
  readonly lastSequenceNumber: number;
}

/** All that the map and the planner need. Its size is bounded by the catalog, not the history. */
export interface LearnerProgress {
  readonly finishedRoundCount: number;
  readonly borders: Readonly<Record<string, BorderProgress>>;
  readonly pairs: Readonly<Record<string, PairProgress>>;
}

export const EMPTY_BORDER_PROGRESS: BorderProgress = {
  recentAnswers: [],
  isAbxUnlocked: false,
  abxAnswerCount: 0,
  firstHearingCount: 0,
  firstHearingCorrectCount: 0,
  lastHeardAt: null,
  lastSequenceNumber: 0,
  roundCountAtLastTraining: null,
};

export const EMPTY_PROGRESS: LearnerProgress = { finishedRoundCount: 0, borders: {}, pairs: {} };

export function getBorderProgress(progress: LearnerProgress, borderId: string): BorderProgress {
  return progress.borders[borderId] ?? EMPTY_BORDER_PROGRESS;
}

export function updateBorderProgress(
  progress: LearnerProgress,
  borderId: string,
  changes: Partial<BorderProgress>,
): LearnerProgress {
  const border = { ...getBorderProgress(progress, borderId), ...changes };
  return { ...progress, borders: { ...progress.borders, [borderId]: border } };
}

export function applyTrainingVisit(progress: LearnerProgress, borderId: string): LearnerProgress {
  return updateBorderProgress(progress, borderId, {
    roundCountAtLastTraining: progress.finishedRoundCount,
  });
}

/** Returns the progress after round, and the round's result. The only code that changes a score. */
export function applyRound(
  progress: LearnerProgress,
  round: CompletedRound,
): { progress: LearnerProgress; result: RoundResult } {
  const sequenceNumber = progress.finishedRoundCount + 1;
  const heard = { lastHeardAt: round.finishedAt, lastSequenceNumber: sequenceNumber };
  const borders = { ...progress.borders };
  const pairs = { ...progress.pairs };
  const scoreChanges: ScoreChange[] = [];

  for (const borderId of new Set(round.trials.map((trial) => trial.borderId))) {
    const before = getBorderProgress(progress, borderId);
    const trials = round.trials.filter((trial) => trial.borderId === borderId);
    const after = { ...addTrials(before, trials), ...heard };
    borders[borderId] = after;
    scoreChanges.push({
      borderId,
      scoreBefore: computeBorderScore(before.recentAnswers),
      scoreAfter: computeBorderScore(after.recentAnswers),
      answerCount: after.recentAnswers.length,
      didUnlockAbx: after.isAbxUnlocked && !before.isAbxUnlocked,
    });
  }
  for (const trial of round.trials) pairs[trial.pairId] = heard;

  const correctCount = round.trials.filter(isTrialCorrect).length;
  return {
    progress: { finishedRoundCount: sequenceNumber, borders, pairs },
    result: { ...round, sequenceNumber, correctCount, scoreChanges },
  };
}

function addTrials(before: BorderProgress, trials: readonly Trial[]): BorderProgress {
  const answers = trials.map((trial) => ({
    target: trial.target,
    isCorrect: isTrialCorrect(trial),
  }));
  const recentAnswers = [...before.recentAnswers, ...answers].slice(-SCORE_WINDOW_SIZE);
  const firstHearings = trials.filter((trial) => trial.isFirstHearing);
  const abxTrials = trials.filter((trial) => trial.referenceOrder !== null);
  return {
    ...before,
    recentAnswers,
    isAbxUnlocked:
      before.isAbxUnlocked || getScoreBand(computeBorderScore(recentAnswers)) === 'high',
    abxAnswerCount: before.abxAnswerCount + abxTrials.length,
    firstHearingCount: before.firstHearingCount + firstHearings.length,
    firstHearingCorrectCount:
      before.firstHearingCorrectCount + firstHearings.filter(isTrialCorrect).length,
  };
}
