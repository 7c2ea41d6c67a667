import { range } from 'es-toolkit';
import FFT from 'fft.js';

import { convertDbToPowerRatio } from './envelope';
import { ANALYSIS_SAMPLE_RATE } from './resampling';

/** 32 ms at the analysis sample rate. */
const FRAME_LENGTH = 256;

const MIN_FREQUENCY_HZ = 200;
const MAX_FREQUENCY_HZ = 3400;
const BAND_COUNT = 16;
const COEFFICIENT_COUNT = 8;
const PRE_EMPHASIS = 0.9;
/** Bands further below the word's strongest band hold mostly noise, which varies between renders. */
const SPECTRAL_RANGE_DB = 30;

interface MelFilter {
  readonly firstBin: number;
  readonly weights: readonly number[];
}

const fft = new FFT(FRAME_LENGTH);
const hannWindow = range(FRAME_LENGTH).map(
  (index) => Math.sin((Math.PI * (index + 0.5)) / FRAME_LENGTH) ** 2,
);
const melFilters = range(BAND_COUNT).map(createMelFilter);
// Coefficient 0 is the level. It is omitted, so that gain has no effect.
const cosineBasis = range(1, COEFFICIENT_COUNT + 1).map((order) =>
  range(BAND_COUNT).map(
    (bandIndex) =>
      (Math.SQRT2 / BAND_COUNT) * Math.cos((Math.PI * order * (bandIndex + 0.5)) / BAND_COUNT),
  ),
);

/**
 * Returns the mel-frequency cepstral coefficients of the frame around each center index. They are
 * scaled so that the Euclidean distance of two frames is the RMS difference of their smoothed
 * spectra in dB. The samples must be at ANALYSIS_SAMPLE_RATE.
 */
export function computeMfccFrames(
  samples: Float32Array,
  centerIndices: readonly number[],
): number[][] {
  const frames = centerIndices.map((centerIndex) => computeBandPowers(samples, centerIndex));
  const maxBandPower = Math.max(Number.EPSILON, ...frames.map((powers) => Math.max(...powers)));
  const floorPower = maxBandPower * convertDbToPowerRatio(-SPECTRAL_RANGE_DB);
  return frames.map((bandPowers) => {
    const bandLevels = bandPowers.map((power) => 10 * Math.log10(power + floorPower));
    return cosineBasis.map((basis) => computeDotProduct(basis, bandLevels));
  });
}

function computeBandPowers(samples: Float32Array, centerIndex: number): number[] {
  const startIndex = centerIndex - FRAME_LENGTH / 2;
  const frame = new Float64Array(FRAME_LENGTH);
  for (let index = 0; index < FRAME_LENGTH; index++) {
    frame[index] = (samples[startIndex + index] ?? 0) * (hannWindow[index] ?? 0);
  }
  const spectrum = new Float64Array(2 * FRAME_LENGTH);
  fft.realTransform(spectrum, frame);
  return melFilters.map((filter) => applyMelFilter(spectrum, filter));
}

function applyMelFilter(spectrum: Float64Array, { firstBin, weights }: MelFilter): number {
  let power = 0;
  for (let index = 0; index < weights.length; index++) {
    const real = spectrum[2 * (firstBin + index)] ?? 0;
    const imaginary = spectrum[2 * (firstBin + index) + 1] ?? 0;
    power += (weights[index] ?? 0) * (real * real + imaginary * imaginary);
  }
  return power;
}

function computeDotProduct(a: readonly number[], b: readonly number[]): number {
  let product = 0;
  for (let index = 0; index < a.length; index++) {
    product += (a[index] ?? 0) * (b[index] ?? 0);
  }
  return product;
}

/** A triangular filter with the pre-emphasis folded into its weights. */
function createMelFilter(bandIndex: number): MelFilter {
  const lowBin = computeEdgeBin(bandIndex);
  const centerBin = computeEdgeBin(bandIndex + 1);
  const highBin = computeEdgeBin(bandIndex + 2);
  const firstBin = Math.ceil(lowBin);
  const weights = range(firstBin, Math.ceil(highBin)).map((bin) => {
    const rise = (bin - lowBin) / (centerBin - lowBin);
    const fall = (highBin - bin) / (highBin - centerBin);
    const emphasis =
      1 + PRE_EMPHASIS ** 2 - 2 * PRE_EMPHASIS * Math.cos((2 * Math.PI * bin) / FRAME_LENGTH);
    return Math.min(rise, fall) * emphasis;
  });
  return { firstBin, weights };
}

/** Band edges are evenly spaced on the mel scale, which is linear in log(700 + frequency). */
function computeEdgeBin(edgeIndex: number): number {
  const ratio = (700 + MAX_FREQUENCY_HZ) / (700 + MIN_FREQUENCY_HZ);
  const frequencyHz = (700 + MIN_FREQUENCY_HZ) * ratio ** (edgeIndex / (BAND_COUNT + 1)) - 700;
  return (frequencyHz * FRAME_LENGTH) / ANALYSIS_SAMPLE_RATE;
}
