import { range, sum } from 'es-toolkit';

import { type Clip, convertMsToSampleCount, findTrailingZerosIndex } from './clip';

export const BLOCK_MS = 5;

/** In blocks. A window of 20 ms spans a pitch period of any voice, which removes the ripple. */
const WINDOW_RADIUS = 2;

/** The power of a clip over time. */
export interface Envelope {
  /** Samples per block. */
  readonly blockLength: number;
  /** Mean square of the 20 ms centered on the start of each block, without the DC offset. */
  readonly powers: readonly number[];
  readonly maxPower: number;
}

/** An inclusive start index and an exclusive end index. */
export interface BlockRange {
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
    let blockSum = 0;
    let squareSum = 0;
    for (let index = blockStart; index < blockEnd; index++) {
      const sample = samples[index] ?? 0;
      blockSum += sample;
      squareSum += sample * sample;
    }
    sums.push(blockSum);
    squareSums.push(squareSum);
  }

  const powers = range(sums.length + WINDOW_RADIUS).map((blockIndex) => {
    const start = Math.max(0, blockIndex - WINDOW_RADIUS);
    const end = Math.min(sums.length, blockIndex + WINDOW_RADIUS);
    const offsetEnergy =
      sum(sums.slice(start, end)) ** 2 / Math.max(1, (end - start) * blockLength);
    const energy = sum(squareSums.slice(start, end)) - offsetEnergy;
    return Math.max(0, energy) / (2 * WINDOW_RADIUS * blockLength);
  });
  return { blockLength, powers, maxPower: Math.max(...powers) };
}

export function getPowerBelowMax({ maxPower }: Envelope, rangeDb: number): number {
  return maxPower * convertDbToPowerRatio(-rangeDb);
}

/** Returns the blocks from the first to the last one within rangeDb of the loudest. */
export function findBlockRange(envelope: Envelope, rangeDb: number): BlockRange {
  const minPower = getPowerBelowMax(envelope, rangeDb);
  return {
    start: envelope.powers.findIndex((power) => power >= minPower),
    end: envelope.powers.findLastIndex((power) => power >= minPower) + 1,
  };
}
