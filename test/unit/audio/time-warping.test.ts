import { computeAlignedDistances } from '../../../src/audio/time-warping';

describe('computeAlignedDistances', () => {
  it('aligns a repeated frame at no cost', () => {
    expect(computeAlignedDistances([[1], [5], [9]], [[1], [5], [5], [9]])).toEqual([0, 0, 0, 0]);
  });

  it('returns the distances in time order', () => {
    expect(computeAlignedDistances([[0], [10], [20]], [[1], [12], [20]])).toEqual([1, 2, 0]);
  });

  it('measures the Euclidean distance of two frames', () => {
    expect(computeAlignedDistances([[0, 0]], [[3, 4]])).toEqual([5]);
  });
});
