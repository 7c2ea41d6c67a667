import type { BorderEstimate, EstimateInput } from './border-estimate';
import { composeMixedRound } from './mixed-round';
import { countUnheardPairs, hasNewWordsRound } from './pair-selection';
import { PAIRS_PER_ROUND } from './round';
import type { RoundMode, RoundRequest } from './round';
import { getScoreBand } from './score';
import { RECOMMENDED_VOICE_COUNT } from './trial-generation';

/** From this probability, a border without a score is practiced as a weak one. */
const MIN_WEAK_PROBABILITY = 0.9;
/** A border stays at chance when two rounds' worth of answers score no more than this. */
const MAX_CHANCE_SCORE = 60;
const MIN_CHANCE_ANSWER_COUNT = 20;
const ROUNDS_BETWEEN_TRAININGS = 12;
const REVIEW_AGE_MS = 21 * 24 * 60 * 60 * 1000;

type RoundReason =
  'findWeakBorders' | 'firstScore' | 'weakBorder' | 'newWords' | 'abx' | 'review' | 'keepFresh';

export type StudyStep =
  | { kind: 'round'; request: RoundRequest; reason: RoundReason }
  | { kind: 'train'; borderId: string }
  | { kind: 'voices' };

export interface PlanInput extends EstimateInput {
  readonly now: Date;
  readonly hasTakenVoicesStep: boolean;
}

export interface PlanContext extends PlanInput {
  /** The result of rankBorders. */
  readonly borders: readonly BorderEstimate[];
}

/** Returns the step that border needs in its present state. */
export function planBorderStep(border: BorderEstimate, context: PlanContext): StudyStep {
  if (isUndecided(border)) return planSearchRound(border, context);
  if (isTrainingDue(border, context)) return { kind: 'train', borderId: border.borderId };
  if (isReviewDue(border, context)) return createRoundStep(border, 'AB', 'review');
  if (isWeak(border)) return createRoundStep(border, 'AB', 'weakBorder');
  return planAdvancement(border, context) ?? planMaintenance(border, context);
}

/** Returns a round with pairCount pairs of border, filled up with undecided borders. */
export function planSearchRound(
  border: BorderEstimate,
  context: PlanContext,
  pairCount = 1,
): StudyStep {
  const candidates = context.borders.filter(isUndecided);
  const request = composeMixedRound(context.catalog, border, candidates, pairCount);
  return request
    ? { kind: 'round', request, reason: 'findWeakBorders' }
    : createRoundStep(border, 'AB', 'firstScore');
}

/** Returns the next of the steps that a green border gets once each, or null after the last. */
export function planAdvancement(border: BorderEstimate, context: PlanContext): StudyStep | null {
  if (getScoreBand(border.score) !== 'high') return null;
  if (border.firstHearingCount === 0 && hasUnheardRound(border, context)) {
    return createRoundStep(border, 'newWords', 'newWords');
  }
  if (border.isAbxUnlocked && border.abxAnswerCount === 0) {
    return createRoundStep(border, 'ABX', 'abx');
  }
  const hasFewVoices = border.eligibleVoices.length < RECOMMENDED_VOICE_COUNT;
  return hasFewVoices && !context.hasTakenVoicesStep ? { kind: 'voices' } : null;
}

function planMaintenance(border: BorderEstimate, context: PlanContext): StudyStep {
  if (hasUnheardRound(border, context)) return createRoundStep(border, 'newWords', 'newWords');
  const candidates = context.borders
    .filter((candidate) => getScoreBand(candidate.score) === 'high')
    .sort((left, right) => left.lastSequenceNumber - right.lastSequenceNumber);
  const request = composeMixedRound(context.catalog, border, candidates);
  return request
    ? { kind: 'round', request, reason: 'keepFresh' }
    : createRoundStep(border, 'AB', 'keepFresh');
}

export function isWeak(border: BorderEstimate): boolean {
  return border.score === null
    ? border.weakProbability >= MIN_WEAK_PROBABILITY
    : getScoreBand(border.score) !== 'high';
}

export function isUndecided(border: BorderEstimate): boolean {
  return border.score === null && !isWeak(border);
}

export function isAtChance({ score, recentAnswers }: BorderEstimate): boolean {
  return (
    score !== null && score <= MAX_CHANCE_SCORE && recentAnswers.length >= MIN_CHANCE_ANSWER_COUNT
  );
}

export function isTrainingDue(border: BorderEstimate, { progress }: PlanContext): boolean {
  if (!isAtChance(border)) return false;
  if (border.roundCountAtLastTraining === null) return true;
  return progress.finishedRoundCount - border.roundCountAtLastTraining >= ROUNDS_BETWEEN_TRAININGS;
}

/** A clock that was set backward gives a negative age, which only postpones the review. */
export function isReviewDue({ lastHeardAt }: BorderEstimate, { now }: PlanContext): boolean {
  return lastHeardAt !== null && now.getTime() - Date.parse(lastHeardAt) >= REVIEW_AGE_MS;
}

function hasUnheardRound({ borderId }: BorderEstimate, context: PlanContext): boolean {
  return (
    hasNewWordsRound(context.catalog, borderId) &&
    countUnheardPairs(context.catalog, context.progress, borderId) >= PAIRS_PER_ROUND
  );
}

function createRoundStep(border: BorderEstimate, mode: RoundMode, reason: RoundReason): StudyStep {
  return { kind: 'round', request: { mode, borderIds: [border.borderId] }, reason };
}
