import type { Side } from './border';

export const SCORE_WINDOW_SIZE = 40;
export const MIN_SCORED_ANSWER_COUNT = 10;
export const CHANCE_SCORE = 50;
export const ABX_UNLOCK_SCORE = 70;

export type ScoreBand = 'none' | 'low' | 'medium' | 'high';

export interface Answer {
  readonly target: Side;
  readonly isCorrect: boolean;
}

/**
 * Returns the percentage correct over the last 40 answers, or null below 10 answers.
 * The value is rounded, so the band and the ABX unlock always agree with the figure on screen.
 */
export function computeBorderScore(answers: readonly Answer[]): number | null {
  if (answers.length < MIN_SCORED_ANSWER_COUNT) return null;
  const recentAnswers = answers.slice(-SCORE_WINDOW_SIZE);
  const correctCount = recentAnswers.filter((answer) => answer.isCorrect).length;
  return computePercentage(correctCount, recentAnswers.length);
}

export function computePercentage(count: number, totalCount: number): number {
  return Math.round((100 * count) / totalCount);
}

export function getScoreBand(score: number | null): ScoreBand {
  if (score === null) return 'none';
  if (score < CHANCE_SCORE) return 'low';
  return score > ABX_UNLOCK_SCORE ? 'high' : 'medium';
}
