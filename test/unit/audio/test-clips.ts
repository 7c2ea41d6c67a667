import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { areFeaturesDistinct, extractFeatures } from '../../../src/audio/contrast';
import { normalizeClip, padClip } from '../../../src/audio/normalization';
import { decodeWav, encodeWav } from '../../../src/audio/wav';

export const SAMPLE_RATE = 16_000;

export function readFixtureClip(name) {
  return decodeWav(readFileSync(join(__dirname, '../../fixtures/audio', `${name}.wav`)));
}

/** Returns the clip as the app reads it back from its cache. */
export function prepareClip(clip) {
  return decodeWav(encodeWav(padClip(normalizeClip(clip))));
}

export function isContrastAudible(clipA, clipB) {
  return areFeaturesDistinct(extractFeatures(clipA), extractFeatures(clipB));
}

/** Concatenates segments. Each is a sum of equal sine tones, or silence without frequenciesHz. */
export function createToneClip(segments) {
  const samples = segments.flatMap(({ durationMs, amplitude = 0.2, frequenciesHz = [] }) =>
    Array.from({ length: (durationMs * SAMPLE_RATE) / 1000 }, (_, index) =>
      frequenciesHz.reduce(
        (sum, hz) => sum + amplitude * Math.sin((2 * Math.PI * hz * index) / SAMPLE_RATE),
        0,
      ),
    ),
  );
  return { samples: Float32Array.from(samples), sampleRate: SAMPLE_RATE };
}

export function mapSamples(clip, transform) {
  return { ...clip, samples: clip.samples.map(transform) };
}

export function getClipDurationMs(clip) {
  return (clip.samples.length / clip.sampleRate) * 1000;
}
