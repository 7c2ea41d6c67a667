import type { Side } from './border';
import type { Accent } from './voice';

export const TRIALS_PER_ROUND = 10;
export const PAIRS_PER_ROUND = 5;
const ROUND_TIME_LIMIT_MS = 30 * 60 * 1000;

export const ROUND_MODES = ['AB', 'ABX', 'newWords', 'mixed'] as const;
export type RoundMode = (typeof ROUND_MODES)[number];

export interface RoundRequest {
  readonly mode: RoundMode;
  /** One id; in a mixed round, one id for each of the five pairs, and an id may repeat. */
  readonly borderIds: readonly string[];
}

export interface Trial {
  readonly id: string;
  readonly trialIndex: number;
  readonly borderId: string;
  readonly pairId: string;
  /** The pair's words, so that history outlives a change to the catalog. */
  readonly wordA: string;
  readonly wordB: string;
  readonly kind: 'word' | 'sound';
  readonly target: Side;
  /** True on the first trial ever of a pair that Train does not show. */
  readonly isFirstHearing: boolean;
  readonly voiceId: string;
  readonly voiceName: string;
  readonly voiceAccent: Accent;
  readonly pitch: number;
  /** True when no clip could be rendered, so the engine speaks the trial directly. */
  readonly isLiveSpeech: boolean;
  /** The three reference fields are null except in ABX. */
  readonly referenceOrder: 'AB' | 'BA' | null;
  readonly referenceVoiceId: string | null;
  readonly referencePitch: number | null;
  /** The side of the border that the learner chose, whichever reference played first. */
  readonly answer: Side | null;
  readonly answeredAt: string | null;
}

export interface Round {
  readonly id: string;
  /** Null in a mixed round. */
  readonly borderId: string | null;
  readonly mode: RoundMode;
  /** ISO 8601, like every timestamp. */
  readonly startedAt: string;
  readonly trials: readonly Trial[];
}

/** A round with all ten answers. */
export interface CompletedRound extends Round {
  readonly finishedAt: string;
  /** "YYYY-MM-DD" in the time zone in which the round finished. */
  readonly localDate: string;
}

export interface ScoreChange {
  readonly borderId: string;
  readonly scoreBefore: number | null;
  readonly scoreAfter: number | null;
  /** Answers in the border's score window after the round. */
  readonly answerCount: number;
  readonly didUnlockAbx: boolean;
}

/** A completed round with its position in the history and its effect on the scores. */
export interface RoundResult extends CompletedRound {
  /** Starts at 1. Scores follow this order, never the clock. */
  readonly sequenceNumber: number;
  readonly correctCount: number;
  readonly scoreChanges: readonly ScoreChange[];
}

export function isTrialCorrect(trial: Pick<Trial, 'answer' | 'target'>): boolean {
  return trial.answer === trial.target;
}

export function isRoundExpired(round: Round, now: Date): boolean {
  return now.getTime() - Date.parse(round.startedAt) > ROUND_TIME_LIMIT_MS;
}

/** Returns the request for another round in the same mode on the same borders. */
export function getRepeatRequest({ mode, borderId, trials }: Round): RoundRequest {
  if (borderId !== null) return { mode, borderIds: [borderId] };
  // Sorted, every second trial stands for one of the five pairs.
  const trialBorderIds = trials.map((trial) => trial.borderId).sort();
  return { mode, borderIds: trialBorderIds.filter((_, index) => index % 2 === 0) };
}
