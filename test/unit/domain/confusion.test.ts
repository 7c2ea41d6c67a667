import { findMisheardSide } from '../../../src/domain/confusion';
import { createSeededRandom } from '../../../src/domain/random';
import { createAnswers } from './study-plan-fixtures';

const SAMPLE_COUNT = 2000;

/** Returns how often a full score window gives a side, with the given accuracy on each side. */
function measureClaimRate(accuracies) {
  const random = createSeededRandom(1);
  const drawAnswer = () => {
    const target = random() < 0.5 ? 'A' : 'B';
    return { target, isCorrect: random() < accuracies[target] };
  };
  const sides = Array.from({ length: SAMPLE_COUNT }, () =>
    findMisheardSide(Array.from({ length: 40 }, drawAnswer)),
  );
  return sides.filter((side) => side !== null).length / SAMPLE_COUNT;
}

describe('findMisheardSide', () => {
  it.each([
    ['A', 'B'],
    ['B', 'A'],
  ])('returns %s when most errors have that target', (side, otherSide) => {
    const answers = [...createAnswers(8, 12, side), ...createAnswers(18, 2, otherSide)];
    expect(findMisheardSide(answers)).toBe(side);
  });

  it.each([
    ['no answer exists', [0, 0], [0, 0]],
    ['no answer is wrong', [20, 0], [20, 0]],
    ['every answer is wrong', [0, 20], [0, 20]],
    ['fewer than five errors exist', [1, 4], [20, 0]],
    ['a side has fewer than five answers', [0, 16], [4, 0]],
    ['the errors follow only the number of targets', [15, 15], [5, 5]],
  ])('returns null when %s', (_name, countsA, countsB) => {
    const answers = [...createAnswers(...countsA, 'A'), ...createAnswers(...countsB, 'B')];
    expect(findMisheardSide(answers)).toBeNull();
  });

  it.each([0.5, 0.7, 0.9])('rarely returns a side at a symmetric accuracy of %d', (accuracy) => {
    expect(measureClaimRate({ A: accuracy, B: accuracy })).toBeLessThan(0.02);
  });

  it('usually returns a side for a strongly asymmetric learner', () => {
    expect(measureClaimRate({ A: 0.4, B: 0.9 })).toBeGreaterThan(0.7);
  });
});
