/** Nearest-rank percentile. fraction 0 gives the minimum and 1 the maximum. */
export function computePercentile(values: readonly number[], fraction: number): number {
  const sortedValues = values.toSorted((a, b) => a - b);
  return sortedValues[Math.round(fraction * (values.length - 1))] ?? NaN;
}
