import { getRepeatRequest, isRoundExpired } from '../../../src/domain/round';
import { createSampleRound } from '../../fakes/sample-history';

const ROUND = createSampleRound({ borderId: 'kit-fleece', correctCount: 5, mode: 'ABX' });

it.each([
  [-3_600_000, false],
  [1_800_000, false],
  [1_800_001, true],
])('expires a round after %i ms: %p', (elapsedMs, expectedResult) => {
  const now = new Date(Date.parse(ROUND.startedAt) + elapsedMs);
  expect(isRoundExpired(ROUND, now)).toBe(expectedResult);
});

it('repeats the mode and border of a round', () => {
  expect(getRepeatRequest(ROUND)).toEqual({ mode: 'ABX', borderIds: ['kit-fleece'] });
});

it('repeats a mixed round with as many pairs from each border', () => {
  const round = createSampleRound({ borderIds: ['dress-trap', 'kit-fleece'], correctCount: 5 });
  expect(getRepeatRequest(round).borderIds).toEqual([
    ...Array(3).fill('dress-trap'),
    ...Array(2).fill('kit-fleece'),
  ]);
});
