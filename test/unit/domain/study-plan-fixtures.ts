import { createCompletedRound } from '../../../scripts/learner-simulation/completed-round';
import { US_VOICE } from '../../../scripts/learner-simulation/study-run';
import { catalog } from '../../../src/content/catalog';
import { applyRound, EMPTY_BORDER_PROGRESS, EMPTY_PROGRESS } from '../../../src/domain/progress';
import { createSeededRandom } from '../../../src/domain/random';

export const NOW = new Date('2026-03-01T12:00:00Z');
export const BORDER_IDS = catalog.borders.map((border) => border.id);

export function addDays(date, dayCount) {
  return new Date(date.getTime() + dayCount * 24 * 60 * 60 * 1000);
}

export function createVoice(id, overrides = {}) {
  return { ...US_VOICE, id, talkerId: id, ...overrides };
}

export function createVoiceForBorders(id, borderIds) {
  const excludedBorderIds = BORDER_IDS.filter((borderId) => !borderIds.includes(borderId));
  return createVoice(id, { excludedBorderIds });
}

export function createInput(overrides = {}) {
  return {
    catalog,
    progress: EMPTY_PROGRESS,
    voices: ['first', 'second', 'third'].map((id) => createVoice(id)),
    languageTag: 'en-US',
    now: NOW,
    hasTakenVoicesStep: false,
    ...overrides,
  };
}

export function createAnswers(correctCount, errorCount, target = 'A') {
  return [
    ...Array(correctCount).fill({ target, isCorrect: true }),
    ...Array(errorCount).fill({ target, isCorrect: false }),
  ];
}

export function createRoundStep(mode, borderId, reason) {
  return { kind: 'round', request: { mode, borderIds: [borderId] }, reason };
}

/** Returns progress after a round of request whose first correctCount answers are correct. */
export function playRound(progress, request, correctCount) {
  const round = createCompletedRound({
    request,
    catalog,
    progress,
    voice: US_VOICE,
    now: NOW,
    random: createSeededRandom(1),
    isAnswerCorrect: (_borderId, trialIndex) => trialIndex < correctCount,
  });
  return applyRound(progress, round).progress;
}

/**
 * Returns progress in which every border is green and has had ABX and all its words, except for
 * the fields in overridesByBorderId. By default, the next round is not a scheduled rotation.
 */
export function createGreenProgress(overridesByBorderId = {}, finishedRoundCount = 100) {
  const heard = { lastHeardAt: NOW.toISOString(), lastSequenceNumber: 50 };
  const green = {
    ...EMPTY_BORDER_PROGRESS,
    ...heard,
    recentAnswers: createAnswers(38, 2),
    isAbxUnlocked: true,
    abxAnswerCount: 10,
    firstHearingCount: 5,
  };
  return {
    finishedRoundCount,
    borders: Object.fromEntries(
      BORDER_IDS.map((id) => [id, { ...green, ...overridesByBorderId[id] }]),
    ),
    pairs: Object.fromEntries(BORDER_IDS.flatMap(catalog.getPairs).map(({ id }) => [id, heard])),
  };
}
