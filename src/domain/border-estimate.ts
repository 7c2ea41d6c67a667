import type { Catalog } from './border';
import { getTypicalWeakBorderIds } from './language-priors';
import { getBorderProgress } from './progress';
import type { BorderProgress, LearnerProgress } from './progress';
import { computeBorderScore } from './score';
import type { Answer } from './score';
import { selectEligibleVoices } from './voice';
import type { Voice } from './voice';

/** The two hypotheses: the learner barely hears the contrast, or hears it and sometimes slips. */
const WEAK_ACCURACY = 0.6;
const STRONG_ACCURACY = 0.92;
/** The probability of the first hypothesis before any answer. */
const DEFAULT_PRIOR = 0.25;
const TYPICAL_BORDER_PRIOR = 0.3;

export interface BorderEstimate extends BorderProgress {
  readonly borderId: string;
  readonly score: number | null;
  readonly weakProbability: number;
  readonly eligibleVoices: readonly Voice[];
}

export interface EstimateInput {
  readonly catalog: Catalog;
  readonly progress: LearnerProgress;
  readonly voices: readonly Voice[];
  readonly languageTag: string;
}

/** Returns the borders that have an eligible voice, the one most likely to be weak first. */
export function rankBorders(input: EstimateInput): BorderEstimate[] {
  const typicalIds = getTypicalWeakBorderIds(input.languageTag);
  const catalogIds = input.catalog.borders.map((border) => border.id);
  // The sort is stable, so ties keep this order.
  const borderIds = new Set([...typicalIds.filter((id) => catalogIds.includes(id)), ...catalogIds]);

  return [...borderIds]
    .map((borderId) => {
      const progress = getBorderProgress(input.progress, borderId);
      const prior = typicalIds.includes(borderId) ? TYPICAL_BORDER_PRIOR : DEFAULT_PRIOR;
      return {
        ...progress,
        borderId,
        score: computeBorderScore(progress.recentAnswers),
        weakProbability: computeWeakProbability(prior, progress.recentAnswers),
        eligibleVoices: selectEligibleVoices(input.voices, borderId),
      };
    })
    .filter((border) => border.eligibleVoices.length > 0)
    .sort((left, right) => right.weakProbability - left.weakProbability);
}

/** Applies Bayes' rule. Unlike the score, it is defined for fewer than 10 answers. */
function computeWeakProbability(prior: number, answers: readonly Answer[]): number {
  const correctCount = answers.filter((answer) => answer.isCorrect).length;
  const errorCount = answers.length - correctCount;
  const computeLikelihood = (accuracy: number): number =>
    accuracy ** correctCount * (1 - accuracy) ** errorCount;
  const weakWeight = prior * computeLikelihood(WEAK_ACCURACY);
  const strongWeight = (1 - prior) * computeLikelihood(STRONG_ACCURACY);
  return weakWeight / (weakWeight + strongWeight);
}
