import { computeBorderScore, getScoreBand } from '../../../src/domain/score';

function createAnswers(correctCount, wrongCount) {
  return [
    ...Array(wrongCount).fill({ target: 'A', isCorrect: false }),
    ...Array(correctCount).fill({ target: 'A', isCorrect: true }),
  ];
}

describe('computeBorderScore', () => {
  it('returns null when fewer than 10 answers exist', () => {
    expect(computeBorderScore(createAnswers(9, 0))).toBeNull();
  });

  it('returns the percentage correct from the tenth answer', () => {
    expect(computeBorderScore(createAnswers(7, 3))).toBe(70);
  });

  it('ignores answers before the last 40', () => {
    expect(computeBorderScore(createAnswers(30, 50))).toBe(75);
  });

  it('rounds to a whole percentage', () => {
    expect(computeBorderScore(createAnswers(20, 10))).toBe(67);
  });
});

describe('getScoreBand', () => {
  it.each([
    [null, 'none'],
    [0, 'low'],
    [49, 'low'],
    [50, 'medium'],
    [70, 'medium'],
    [71, 'high'],
  ])('maps score %p to band %p', (score, expectedBand) => {
    expect(getScoreBand(score)).toBe(expectedBand);
  });
});
