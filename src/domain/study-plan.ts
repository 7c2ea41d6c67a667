import { maxBy, minBy } from 'es-toolkit/array';

import { rankBorders } from './border-estimate';
import type { BorderEstimate, EstimateInput } from './border-estimate';
import { composeMixedRound } from './mixed-round';
import { countUnheardPairs, hasNewWordsRound } from './pair-selection';
import { PAIRS_PER_ROUND, TRIALS_PER_ROUND } from './round';
import type { RoundMode, RoundRequest } from './round';
import { getScoreBand, MIN_SCORED_ANSWER_COUNT } from './score';

const FIRST_SCORE_ROUND = 4;
const SEARCH_ROUND_COUNT = 8;
const SETTLED_PROBABILITY = 0.9;
const LIKELY_WEAK_PROBABILITY = 0.75;
const COVERAGE_INTERVAL = 4;
const NEAR_CHANCE_SCORE = 60;
const MIN_NEAR_CHANCE_ANSWER_COUNT = 20;
const TRAINING_INTERVAL = 12;
const REVIEW_AGE_MS = 21 * 24 * 60 * 60 * 1000;
const RECOMMENDED_VOICE_COUNT = 3;

type RoundReason =
  'findWeakBorders' | 'firstScore' | 'weakBorder' | 'newWords' | 'abx' | 'review' | 'keepFresh';

export type StudyStep =
  | { kind: 'round'; request: RoundRequest; reason: RoundReason }
  | { kind: 'train'; borderId: string }
  | { kind: 'voices' };

interface PlanInput extends EstimateInput {
  readonly now: Date;
  readonly isVoiceTipDismissed: boolean;
}

interface PlanContext extends PlanInput {
  readonly borders: readonly BorderEstimate[];
  readonly roundCount: number;
}

/** Returns the next step, or null if no border has an eligible voice. */
export function planNextStep(input: PlanInput): StudyStep | null {
  const context = {
    ...input,
    borders: rankBorders(input),
    roundCount: input.progress.finishedRoundCount,
  };
  return (
    planFirstScore(context) ?? planSearch(context) ?? planPractice(context) ?? planCoverage(context)
  );
}

function planFirstScore(context: PlanContext): StudyStep | null {
  const [weakest] = context.borders;
  if (!weakest || context.roundCount + 1 < FIRST_SCORE_ROUND) return null;
  if (context.borders.some((border) => border.score !== null)) return null;
  const missingCount = MIN_SCORED_ANSWER_COUNT - weakest.recentAnswers.length;
  const pairCount = Math.ceil(missingCount / (TRIALS_PER_ROUND / PAIRS_PER_ROUND));
  return createSearchStep(context, weakest, pairCount);
}

function planSearch(context: PlanContext): StudyStep | null {
  if (context.roundCount >= SEARCH_ROUND_COUNT) return null;
  const [first] = selectUnsettledBorders(context);
  return first ? createSearchStep(context, first) : null;
}

function planPractice(context: PlanContext): StudyStep | null {
  const { borders, roundCount } = context;
  if ((roundCount + 1) % COVERAGE_INTERVAL === 0) return null;
  const border = maxBy(
    borders.filter((border) => isWeak(border) && border.lastSequenceNumber < roundCount),
    (border) => roundCount - border.lastSequenceNumber,
  );
  if (!border) return null;
  const isTrainingDue =
    (border.score ?? 100) <= NEAR_CHANCE_SCORE &&
    border.recentAnswers.length >= MIN_NEAR_CHANCE_ANSWER_COUNT &&
    roundCount - (border.roundCountAtLastTraining ?? -Infinity) >= TRAINING_INTERVAL;
  return isTrainingDue
    ? { kind: 'train', borderId: border.borderId }
    : createSingleStep(border, 'AB', 'weakBorder');
}

function planCoverage(context: PlanContext): StudyStep | null {
  const { catalog, progress } = context;
  const border = minBy(context.borders, (border) => border.lastSequenceNumber);
  if (!border) return null;
  if (border.score === null) return createSearchStep(context, border);
  if (context.now.getTime() - Date.parse(border.lastHeardAt ?? '') >= REVIEW_AGE_MS)
    return createSingleStep(border, 'AB', 'review');
  if (isWeak(border)) return createSingleStep(border, 'AB', 'weakBorder');
  if (!context.isVoiceTipDismissed && border.eligibleVoices.length < RECOMMENDED_VOICE_COUNT)
    return { kind: 'voices' };
  if (border.isAbxUnlocked && border.abxAnswerCount === 0)
    return createSingleStep(border, 'ABX', 'abx');
  if (
    hasNewWordsRound(catalog, border.borderId) &&
    countUnheardPairs(catalog, progress, border.borderId) > 0
  )
    return createSingleStep(border, 'newWords', 'newWords');
  return createSingleStep(border, 'AB', 'keepFresh');
}

function isWeak(border: BorderEstimate): boolean {
  return border.score === null
    ? border.weakProbability >= LIKELY_WEAK_PROBABILITY
    : getScoreBand(border.score) !== 'high';
}

function selectUnsettledBorders(context: PlanContext): BorderEstimate[] {
  return context.borders.filter(
    (border) => border.score === null && border.weakProbability < SETTLED_PROBABILITY,
  );
}

function createSearchStep(context: PlanContext, first: BorderEstimate, pairCount = 1): StudyStep {
  const request = composeMixedRound(
    context.catalog,
    first,
    selectUnsettledBorders(context),
    pairCount,
  );
  return request
    ? { kind: 'round', request, reason: 'findWeakBorders' }
    : createSingleStep(first, 'AB', 'firstScore');
}

function createSingleStep(border: BorderEstimate, mode: RoundMode, reason: RoundReason): StudyStep {
  return { kind: 'round', request: { mode, borderIds: [border.borderId] }, reason };
}
