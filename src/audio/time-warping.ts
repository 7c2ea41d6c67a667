/** One feature vector per frame. */
export type FrameSequence = readonly (readonly number[])[];

/** Aligns two sequences by dynamic time warping and returns the distance at each step of the path. */
export function computeAlignedDistances(framesA: FrameSequence, framesB: FrameSequence): number[] {
  const columnCount = framesB.length + 1;
  const costs = new Float64Array((framesA.length + 1) * columnCount).fill(Infinity);
  const previousCells = new Int32Array(costs.length);
  costs[0] = 0;
  framesA.forEach((frameA, indexA) => {
    framesB.forEach((frameB, indexB) => {
      const cell = (indexA + 1) * columnCount + indexB + 1;
      let previousCell = cell - columnCount - 1;
      for (const candidate of [cell - 1, cell - columnCount]) {
        if ((costs[candidate] ?? Infinity) < (costs[previousCell] ?? Infinity)) {
          previousCell = candidate;
        }
      }
      costs[cell] = (costs[previousCell] ?? Infinity) + computeDistance(frameA, frameB);
      previousCells[cell] = previousCell;
    });
  });
  const distances: number[] = [];
  for (let cell = costs.length - 1; cell > 0; cell = previousCells[cell] ?? 0) {
    distances.push((costs[cell] ?? 0) - (costs[previousCells[cell] ?? 0] ?? 0));
  }
  return distances.reverse();
}

function computeDistance(frameA: readonly number[], frameB: readonly number[]): number {
  let squareSum = 0;
  for (let index = 0; index < frameA.length; index++) {
    const difference = (frameA[index] ?? 0) - (frameB[index] ?? 0);
    squareSum += difference * difference;
  }
  return Math.sqrt(squareSum);
}
