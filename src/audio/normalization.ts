import { mean } from 'es-toolkit';

import { type Clip, convertMsToSampleCount } from './clip';
import {
  computeEnvelope,
  convertDbToPowerRatio,
  type Envelope,
  getPowerBelowMax,
} from './envelope';
import { findWordBlocks } from './word-bounds';

const LEAD_IN_MS = 15;
const TAIL_MS = 40;
const FADE_MS = 5;
/** The blocks within this range of the loudest one determine the level. */
const ACTIVE_RANGE_DB = 20;
/** Leaves room for the peaks, which reach 20 dB above the level of a word. */
const TARGET_LEVEL_DBFS = -21;
const MAX_PEAK = 0.98;
/** ExoPlayer can fail to play a file that is shorter than one second. */
const MIN_FILE_MS = 1050;
const MIN_PADDING_MS = 200;

/** Trims the silence around the word and sets its level. Throws for an implausibly short word. */
export function normalizeClip(clip: Clip): Clip {
  const { sampleRate } = clip;
  const envelope = computeEnvelope(clip);
  const { start, end } = findWordBlocks(envelope);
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

function computeActivePower(envelope: Envelope): number {
  const minPower = getPowerBelowMax(envelope, ACTIVE_RANGE_DB);
  return mean(envelope.powers.filter((power) => power >= minPower));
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
