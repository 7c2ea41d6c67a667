import type { Side } from './border';
import type { Answer } from './score';

const MIN_ANSWER_COUNT_PER_SIDE = 5;
const MIN_ERROR_COUNT = 5;
/** Two-sided p of about 0.01, because the test is repeated after every round. */
const MIN_Z_SCORE = 2.6;

/**
 * Returns the side that the learner usually mishears as the other one, or null while a
 * two-proportion z-test cannot tell the two sides' error rates apart.
 */
export function findMisheardSide(answers: readonly Answer[]): Side | null {
  const answersA = answers.filter((answer) => answer.target === 'A');
  const answersB = answers.filter((answer) => answer.target === 'B');
  if (Math.min(answersA.length, answersB.length) < MIN_ANSWER_COUNT_PER_SIDE) return null;
  if (countErrors(answers) < MIN_ERROR_COUNT) return null;

  const pooledRate = computeErrorRate(answers);
  const standardError = Math.sqrt(
    pooledRate * (1 - pooledRate) * (1 / answersA.length + 1 / answersB.length),
  );
  const rateDifference = computeErrorRate(answersA) - computeErrorRate(answersB);
  if (Math.abs(rateDifference) <= MIN_Z_SCORE * standardError) return null;
  return rateDifference > 0 ? 'A' : 'B';
}

function countErrors(answers: readonly Answer[]): number {
  return answers.filter((answer) => !answer.isCorrect).length;
}

function computeErrorRate(answers: readonly Answer[]): number {
  return countErrors(answers) / answers.length;
}
