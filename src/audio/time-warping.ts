/** One feature vector per frame. */
export type FrameSequence = readonly (readonly number[])[];

/**
 * Aligns two non-empty sequences by dynamic time warping, and returns the Euclidean distance of the
 * two frames at each step of the cheapest path.
 */
export function computeAlignedDistances(framesA: FrameSequence, framesB: FrameSequence): number[] {
  // A row-major matrix with an extra first row and column, so that every cell has three neighbors.
  const columnCount = framesB.length + 1;
  const pathCosts = new Float64Array((framesA.length + 1) * columnCount).fill(Infinity);
  pathCosts[0] = 0;

  const getCost = (cell: number): number => pathCosts[cell] ?? Infinity;
  const findPredecessor = (cell: number): number => {
    const left = cell - 1;
    const above = cell - columnCount;
    const diagonal = above - 1;
    const straight = getCost(left) < getCost(above) ? left : above;
    return getCost(straight) < getCost(diagonal) ? straight : diagonal;
  };

  framesA.forEach((frameA, indexA) => {
    framesB.forEach((frameB, indexB) => {
      const cell = (indexA + 1) * columnCount + indexB + 1;
      pathCosts[cell] = getCost(findPredecessor(cell)) + computeDistance(frameA, frameB);
    });
  });

  const distances: number[] = [];
  for (let cell = pathCosts.length - 1; cell > 0; cell = findPredecessor(cell)) {
    distances.push(getCost(cell) - getCost(findPredecessor(cell)));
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
