import { clamp } from 'es-toolkit';

import { type Clip, convertMsToSampleCount } from './clip';
import {
  BLOCK_MS,
  computeEnvelope,
  convertDbToPowerRatio,
  type Envelope,
  findBlockRange,
} from './envelope';

/** An initial /f/ or /h/ can be this far below the vowel. */
const MAX_ONSET_RANGE_DB = 43;
/** Sound this close to the vowel's level is speech, whatever the noise floor. */
const MIN_ONSET_RANGE_DB = 36;
const NOISE_MARGIN_DB = 10;
const NOISE_PERCENTILE = 0.1;
/** Wider than the onset range, because a long tail delays nothing and a final /t/ can be faint. */
const TAIL_RANGE_DB = 55;
const LEAD_IN_MS = 15;
const TAIL_MS = 40;
const FADE_MS = 5;
/** The blocks within this range of the loudest one determine the level. */
const ACTIVE_RANGE_DB = 20;
const MIN_WORD_MS = 80;
const TARGET_LEVEL_DBFS = -20;
const MAX_PEAK = 0.98;
/** ExoPlayer can fail to play a file that is shorter than one second. */
const MIN_FILE_MS = 1050;
const MIN_PADDING_MS = 200;

/** Trims the silence around the word and sets its level. Throws for an implausibly short word. */
export function normalizeClip(clip: Clip): Clip {
  const { sampleRate } = clip;
  const envelope = computeEnvelope(clip);
  assertPlausibleDuration(envelope);

  const { start } = findBlockRange(envelope, computeOnsetRangeDb(envelope));
  const { end } = findBlockRange(envelope, TAIL_RANGE_DB);
  const samples = clip.samples.slice(
    Math.max(0, start * envelope.blockLength - convertMsToSampleCount(LEAD_IN_MS, sampleRate)),
    end * envelope.blockLength + convertMsToSampleCount(TAIL_MS, sampleRate),
  );

  const gain = Math.sqrt(convertDbToPowerRatio(TARGET_LEVEL_DBFS) / computeActivePower(envelope));
  applyGain(samples, Math.min(gain, MAX_PEAK / findPeak(samples)));
  applyFades(samples, convertMsToSampleCount(FADE_MS, sampleRate));
  return { samples, sampleRate };
}

/** Appends silence: at least 200 ms, and enough for the clip to last just over one second. */
export function padClip({ samples, sampleRate }: Clip): Clip {
  const paddedSamples = new Float32Array(
    Math.max(
      convertMsToSampleCount(MIN_FILE_MS, sampleRate),
      samples.length + convertMsToSampleCount(MIN_PADDING_MS, sampleRate),
    ),
  );
  paddedSamples.set(samples);
  return { samples: paddedSamples, sampleRate };
}

/** Counts blocks instead of measuring their span, so that two distant clicks are not a word. */
function assertPlausibleDuration({ powers, maxPower }: Envelope): void {
  const minPower = maxPower * convertDbToPowerRatio(-MIN_ONSET_RANGE_DB);
  const durationMs = powers.filter((power) => power > minPower).length * BLOCK_MS;
  if (durationMs < MIN_WORD_MS) {
    throw new Error(`Word is too short: durationMs=${durationMs}, minimum=${MIN_WORD_MS}`);
  }
}

/** A voice built from recordings has background noise, which must not count as the onset. */
function computeOnsetRangeDb({ powers, maxPower }: Envelope): number {
  const sortedPowers = Float64Array.from(powers).sort();
  const noisePower = sortedPowers[Math.floor(powers.length * NOISE_PERCENTILE)] ?? 0;
  const signalToNoiseDb = 10 * Math.log10(maxPower / noisePower);
  return clamp(signalToNoiseDb - NOISE_MARGIN_DB, MIN_ONSET_RANGE_DB, MAX_ONSET_RANGE_DB);
}

function computeActivePower({ powers, maxPower }: Envelope): number {
  const minPower = maxPower * convertDbToPowerRatio(-ACTIVE_RANGE_DB);
  const activePowers = powers.filter((power) => power >= minPower);
  return activePowers.reduce((a, b) => a + b, 0) / activePowers.length;
}

function findPeak(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0, { length } = samples; index < length; index++) {
    const sample = samples[index] ?? 0;
    const amplitude = sample < 0 ? -sample : sample;
    if (amplitude > peak) {
      peak = amplitude;
    }
  }
  return peak;
}

function applyGain(samples: Float32Array, gain: number): void {
  for (let index = 0, { length } = samples; index < length; index++) {
    samples[index] = (samples[index] ?? 0) * gain;
  }
}

/** A cut at a nonzero sample would click. */
function applyFades(samples: Float32Array, fadeLength: number): void {
  for (let index = 0; index < fadeLength; index++) {
    const mirrorIndex = samples.length - 1 - index;
    samples[index] = ((samples[index] ?? 0) * index) / fadeLength;
    samples[mirrorIndex] = ((samples[mirrorIndex] ?? 0) * index) / fadeLength;
  }
}
