import { maxBy, minBy } from 'es-toolkit';

import { rankBorders } from './border-estimate';
import type { BorderEstimate } from './border-estimate';
import {
  isAtChance,
  isReviewDue,
  isTrainingDue,
  isUndecided,
  isWeak,
  planAdvancement,
  planBorderStep,
  planSearchRound,
} from './border-step';
import type { PlanContext, PlanInput, StudyStep } from './border-step';
import { PAIRS_PER_ROUND, TRIALS_PER_ROUND } from './round';
import { MIN_SCORED_ANSWER_COUNT } from './score';

export type { StudyStep };

const TRIALS_PER_PAIR = TRIALS_PER_ROUND / PAIRS_PER_ROUND;
const FIRST_SCORE_ROUND_NUMBER = 4;
const MAX_SEARCH_ROUND_COUNT = 8;
/** This many weak borders end the search early: they are enough to practice in turn. */
const SEARCH_WEAK_BORDER_COUNT = 3;
/** After the search, one round in this many goes to the border heard least recently. */
const ROTATION_INTERVAL = 4;

/** Returns the step of the first rule that applies, or null if no border has an eligible voice. */
export function planNextStep(input: PlanInput): StudyStep | null {
  const context = { ...input, borders: rankBorders(input) };
  return (
    planFirstScore(context) ??
    planReviewAfterBreak(context) ??
    planSearch(context) ??
    planScheduledRotation(context) ??
    planTraining(context) ??
    planGreenFollowUp(context) ??
    planWeakBorder(context) ??
    planRotation(context)
  );
}

/** Gives the weakest border the answers that it lacks, if no border has a score by round 4. */
function planFirstScore(context: PlanContext): StudyStep | null {
  const [weakest] = context.borders;
  if (!weakest || getNextRoundNumber(context) < FIRST_SCORE_ROUND_NUMBER) return null;
  if (context.borders.some((border) => border.score !== null)) return null;
  const missingAnswerCount = MIN_SCORED_ANSWER_COUNT - weakest.recentAnswers.length;
  return planSearchRound(weakest, context, Math.ceil(missingAnswerCount / TRIALS_PER_PAIR));
}

/** Resumes with the weakest scored border when even the latest round is weeks old. */
function planReviewAfterBreak(context: PlanContext): StudyStep | null {
  const latest = maxBy(context.borders, (border) => border.lastSequenceNumber);
  if (!latest || !isReviewDue(latest, context)) return null;
  const weakest = context.borders.find((border) => border.score !== null);
  return weakest ? planBorderStep(weakest, context) : null;
}

/** Plays mixed rounds with a new learner until there is enough to practice. */
function planSearch(context: PlanContext): StudyStep | null {
  const { borders } = context;
  const isSearchOver =
    getNextRoundNumber(context) > MAX_SEARCH_ROUND_COUNT ||
    borders.filter(isWeak).length >= SEARCH_WEAK_BORDER_COUNT ||
    borders.some(isAtChance);
  const border = borders.find(isUndecided);
  return border && !isSearchOver ? planSearchRound(border, context) : null;
}

/** Precedes the rules that favor some borders, so that they cannot starve the others. */
function planScheduledRotation(context: PlanContext): StudyStep | null {
  return getNextRoundNumber(context) % ROTATION_INTERVAL === 0 ? planRotation(context) : null;
}

/** Follows a round that left a border at chance with Train, and Train with a quiz. */
function planTraining(context: PlanContext): StudyStep | null {
  const wasJustTrained = (border: BorderEstimate): boolean =>
    border.roundCountAtLastTraining === context.progress.finishedRoundCount;
  const border =
    context.borders.filter(isAtChance).find(wasJustTrained) ??
    selectRecentlyPracticedBorders(context).find((recent) => isTrainingDue(recent, context));
  return border ? planBorderStep(border, context) : null;
}

/** Follows a round that left a border green with New words, then ABX, then more voices. */
function planGreenFollowUp(context: PlanContext): StudyStep | null {
  const steps = selectRecentlyPracticedBorders(context).map((border) =>
    planAdvancement(border, context),
  );
  return steps.find((step) => step !== null) ?? null;
}

/** Takes the weak borders in turn, and never one that the latest round had. */
function planWeakBorder(context: PlanContext): StudyStep | null {
  const border = findLeastRecentBorder(context.borders.filter(isWeak));
  if (!border || border.lastSequenceNumber === context.progress.finishedRoundCount) return null;
  return planBorderStep(border, context);
}

function planRotation(context: PlanContext): StudyStep | null {
  const border = findLeastRecentBorder(context.borders);
  return border ? planBorderStep(border, context) : null;
}

function getNextRoundNumber({ progress }: PlanContext): number {
  return progress.finishedRoundCount + 1;
}

/**
 * Returns the borders that had one of the last two rounds to themselves. Two rounds count,
 * because a scheduled rotation can postpone a follow-up by one.
 */
function selectRecentlyPracticedBorders({ borders, progress }: PlanContext): BorderEstimate[] {
  const { finishedRoundCount } = progress;
  return [finishedRoundCount, finishedRoundCount - 1].flatMap((sequenceNumber) => {
    const roundBorders = borders.filter((border) => border.lastSequenceNumber === sequenceNumber);
    return roundBorders.length === 1 ? roundBorders : [];
  });
}

/** Compares round numbers, never the clock. Of equally recent borders, the weakest wins. */
function findLeastRecentBorder(borders: readonly BorderEstimate[]): BorderEstimate | undefined {
  return minBy(borders, (border) => border.lastSequenceNumber);
}
