import { type Clip, convertMsToSampleCount, findTrailingZerosIndex } from './clip';

export const BLOCK_MS = 5;

/** The power of a clip over time. */
export interface Envelope {
  /** Samples per block. */
  readonly blockLength: number;
  /** Mean square of the 20 ms centered on the start of each block, without the DC offset. */
  readonly powers: readonly number[];
  readonly maxPower: number;
}

/** An inclusive start index and an exclusive end index. */
interface IndexRange {
  readonly start: number;
  readonly end: number;
}

export function convertDbToPowerRatio(decibels: number): number {
  return 10 ** (decibels / 10);
}

export function computeEnvelope({ samples, sampleRate }: Clip): Envelope {
  const blockLength = convertMsToSampleCount(BLOCK_MS, sampleRate);
  const endIndex = findTrailingZerosIndex(samples);
  const sums: number[] = [];
  const squareSums: number[] = [];
  for (let blockStart = 0; blockStart < endIndex; blockStart += blockLength) {
    const blockEnd = Math.min(blockStart + blockLength, endIndex);
    let sum = 0;
    let squareSum = 0;
    for (let index = blockStart; index < blockEnd; index++) {
      const sample = samples[index] ?? 0;
      sum += sample;
      squareSum += sample * sample;
    }
    sums.push(sum);
    squareSums.push(squareSum);
  }

  const powers = sums.map((_, blockIndex) => {
    const mean = averageBlocks(sums, blockIndex) / blockLength;
    return Math.max(0, averageBlocks(squareSums, blockIndex) / blockLength - mean * mean);
  });
  return { blockLength, powers, maxPower: powers.reduce((a, b) => Math.max(a, b), 0) };
}

/** Returns the blocks from the first to the last one within rangeDb of the loudest. */
export function findBlockRange({ powers, maxPower }: Envelope, rangeDb: number): IndexRange {
  const minPower = maxPower * convertDbToPowerRatio(-rangeDb);
  return {
    start: powers.findIndex((power) => power >= minPower),
    end: powers.findLastIndex((power) => power >= minPower) + 1,
  };
}

/** Four blocks span at least one pitch period of a low voice, which removes the pitch ripple. */
function averageBlocks(values: readonly number[], blockIndex: number): number {
  const neighbors = values.slice(Math.max(0, blockIndex - 2), blockIndex + 2);
  return neighbors.reduce((a, b) => a + b, 0) / neighbors.length;
}
