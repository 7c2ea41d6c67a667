import { createSampleRound } from '../fakes/sample-history';

export const BORDER_URL = '/border/kit-fleece';
export const TRAIN_URL = '/train/kit-fleece';
export const QUIZ_URL = '/quiz?mode=AB&borderIds=kit-fleece';
export const SIDE_A_WORDS = ['ship', 'sit', 'rich', 'list', 'grin'];
export const SIDE_B_WORDS = ['sheep', 'seat', 'reach', 'least', 'green'];

/** Returns one finished "ship or sheep" round for each of correctCounts. */
export function createRounds(...correctCounts) {
  return correctCounts.map((correctCount) =>
    createSampleRound({ borderId: 'kit-fleece', correctCount }),
  );
}

/**
 * Returns a "ship or sheep" round with answeredCount correct answers, which "/quiz" resumes.
 * Its first targets are "ship" and "seat", and its last is "green".
 */
export function createActiveRound(answeredCount = 0, options = {}) {
  const { id, borderId, mode, startedAt, trials } = createSampleRound({
    borderId: 'kit-fleece',
    correctCount: answeredCount,
    ...options,
  });
  const clearLaterAnswer = (trial) =>
    trial.trialIndex < answeredCount ? trial : { ...trial, answer: null, answeredAt: null };
  return { id, borderId, mode, startedAt, trials: trials.map(clearLaterAnswer) };
}

export function updateTrials(round, changes) {
  return { ...round, trials: round.trials.map((trial) => ({ ...trial, ...changes })) };
}
