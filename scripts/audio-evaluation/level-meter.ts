import { mean } from 'es-toolkit';

import type { Clip } from '../../src/audio/clip';

// This meter shares no code with src/audio: its window slides by one sample and has another length.

const WINDOW_MS = 25;
const DC_CUTOFF_HZ = 10;
const ACTIVE_RANGE_DB = 20;
/** The /f/ of one voice stays 38 dB below its vowel, and is the start of the word. */
const ONSET_RANGE_DB = 40;

export interface LevelReading {
  /** RMS of the windows within 20 dB of the loudest, in dBFS. */
  readonly activeLevelDb: number;
  /** The same after the K-weighting of ITU-R BS.1770. */
  readonly weightedLevelDb: number;
  /** The end of the first window within 40 dB of the loudest. */
  readonly onsetMs: number;
  readonly peak: number;
}

export function measureLevels(clip: Clip): LevelReading {
  const { sampleRate } = clip;
  const samples = removeDcOffset(clip);
  const powers = computeSlidingPowers(samples, sampleRate);
  const minOnsetPower = findMaximum(powers) * 10 ** (-ONSET_RANGE_DB / 10);
  const onsetIndex = powers.findIndex((power) => power >= minOnsetPower);
  const weightedSamples = applyKWeighting(samples, sampleRate);
  return {
    activeLevelDb: computeActiveLevelDb(powers),
    weightedLevelDb: computeActiveLevelDb(computeSlidingPowers(weightedSamples, sampleRate)),
    onsetMs: (onsetIndex / sampleRate) * 1000,
    peak: findMaximum(clip.samples.map(Math.abs)),
  };
}

/** Returns the level of the loudest window that trimming removed, relative to the loudest one. */
export function measureRemovedLevelDb(rawClip: Clip, trimmedClip: Clip): number {
  // Gain does not move the peak, so the peak locates the trimmed clip within the raw one.
  const startIndex = findPeakIndex(rawClip) - findPeakIndex(trimmedClip);
  const samples = removeDcOffset(rawClip);
  const removedSamples = samples
    .slice()
    .fill(0, startIndex, startIndex + trimmedClip.samples.length);
  const findMaxPower = (values: Float32Array): number =>
    findMaximum(computeSlidingPowers(values, rawClip.sampleRate));
  return 10 * Math.log10(findMaxPower(removedSamples) / findMaxPower(samples));
}

function findPeakIndex({ samples }: Clip): number {
  const amplitudes = samples.map(Math.abs);
  return amplitudes.indexOf(findMaximum(amplitudes));
}

/** A one-pole high-pass. The offset of one voice is inaudible, but only 35 dB below its vowel. */
function removeDcOffset({ samples, sampleRate }: Clip): Float32Array {
  const smoothing = (2 * Math.PI * DC_CUTOFF_HZ) / sampleRate;
  let offset = 0;
  return samples.map((sample) => {
    offset += smoothing * (sample - offset);
    return sample - offset;
  });
}

/** Returns the mean square of the window that ends at each sample. */
function computeSlidingPowers(samples: Float32Array, sampleRate: number): number[] {
  const windowLength = Math.round((WINDOW_MS * sampleRate) / 1000);
  const paddedSamples = new Float32Array(samples.length + 2 * windowLength);
  paddedSamples.set(samples, windowLength);
  const powers: number[] = [];
  let squareSum = 0;
  for (let index = windowLength; index < paddedSamples.length; index++) {
    squareSum += (paddedSamples[index] ?? 0) ** 2 - (paddedSamples[index - windowLength] ?? 0) ** 2;
    powers.push(squareSum / windowLength);
  }
  return powers;
}

function computeActiveLevelDb(powers: readonly number[]): number {
  const minPower = findMaximum(powers) * 10 ** (-ACTIVE_RANGE_DB / 10);
  return 10 * Math.log10(mean(powers.filter((power) => power >= minPower)));
}

function findMaximum(values: Iterable<number>): number {
  let maximum = -Infinity;
  for (const value of values) {
    maximum = Math.max(maximum, value);
  }
  return maximum;
}

/** The +4 dB shelf of K-weighting. Its second stage, a 38 Hz high-pass, is below speech. */
function applyKWeighting(samples: Float32Array, sampleRate: number): Float32Array {
  const k = Math.tan((Math.PI * 1681.97) / sampleRate);
  const q = Math.SQRT1_2;
  const gain = 10 ** (4 / 20);
  const b0 = gain + (Math.sqrt(gain) * k) / q + k * k;
  const b1 = 2 * (k * k - gain);
  const b2 = gain - (Math.sqrt(gain) * k) / q + k * k;
  const a0 = 1 + k / q + k * k;
  const a1 = 2 * (k * k - 1);
  const a2 = 1 - k / q + k * k;
  let state1 = 0;
  let state2 = 0;
  return samples.map((input) => {
    const output = (b0 * input + state1) / a0;
    state1 = b1 * input - a1 * output + state2;
    state2 = b2 * input - a2 * output;
    return output;
  });
}
