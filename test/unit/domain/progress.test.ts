import { applyRound, EMPTY_PROGRESS, getBorderProgress } from '../../../src/domain/progress';
import { createSampleRound } from '../../fakes/sample-history';

function applyRounds(correctCounts, options = {}) {
  return correctCounts.reduce(
    ({ progress }, correctCount) =>
      applyRound(progress, createSampleRound({ borderId: 'kit-fleece', correctCount, ...options })),
    { progress: EMPTY_PROGRESS },
  );
}

function getKitFleece({ progress }) {
  return getBorderProgress(progress, 'kit-fleece');
}

it('reports the score before and after a round', () => {
  expect(applyRounds([5, 7]).result.scoreChanges).toMatchObject([
    { borderId: 'kit-fleece', scoreBefore: 50, scoreAfter: 60 },
  ]);
});

it('numbers the rounds in order', () => {
  expect(applyRounds([5, 5, 5]).result.sequenceNumber).toBe(3);
});

it('records the latest round in which a pair was heard', () => {
  expect(applyRounds([5, 5]).progress.pairs['kit-fleece:ship-sheep']).toEqual({
    lastHeardAt: '2026-03-10T12:00:00.000Z',
    lastSequenceNumber: 2,
  });
});

it('keeps only the last 40 answers', () => {
  expect(getKitFleece(applyRounds([0, 10, 10, 10, 10])).recentAnswers).toHaveLength(40);
});

it('reports each border of a mixed round with its answer count', () => {
  const { result } = applyRounds([10], { borderIds: ['kit-fleece', 'dress-trap'] });
  expect(result.scoreChanges).toMatchObject([
    { borderId: 'kit-fleece', scoreAfter: null, answerCount: 6 },
    { borderId: 'dress-trap', scoreAfter: null, answerCount: 4 },
  ]);
});

it('counts the first hearings and the correct ones among them', () => {
  expect(getKitFleece(applyRounds([3], { mode: 'newWords' }))).toMatchObject({
    firstHearingCount: 5,
    firstHearingCorrectCount: 3,
  });
});

it.each([
  ['AB', 0],
  ['ABX', 10],
])('counts the ABX answers of an %s round: %i', (mode, expectedCount) => {
  expect(getKitFleece(applyRounds([5], { mode })).abxAnswerCount).toBe(expectedCount);
});

describe('the ABX unlock', () => {
  it('does not happen at exactly 70 %', () => {
    expect(getKitFleece(applyRounds([7])).isAbxUnlocked).toBe(false);
  });

  it('is reported by the round that passes 70 %', () => {
    expect(applyRounds([7, 8]).result.scoreChanges[0].didUnlockAbx).toBe(true);
  });

  it('is not reported again', () => {
    expect(applyRounds([8, 8]).result.scoreChanges[0].didUnlockAbx).toBe(false);
  });

  it('stays after the score drops', () => {
    expect(getKitFleece(applyRounds([8, 0, 0])).isAbxUnlocked).toBe(true);
  });
});
