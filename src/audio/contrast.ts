import { mean, range } from 'es-toolkit';

import type { Clip } from './clip';
import { computeEnvelope, convertDbToPowerRatio, findBlockRange } from './envelope';
import { computeMfcc, FRAME_LENGTH } from './mfcc';
import { resampleForAnalysis } from './resampling';
import { computeAlignedDistances, type FrameSequence } from './time-warping';

export interface ClipFeatures {
  readonly frames: FrameSequence;
}

export function isContrastAudible(clipA: Clip, clipB: Clip): boolean {
  return areFeaturesDistinct(extractFeatures(clipA), extractFeatures(clipB));
}

export function extractFeatures(clip: Clip): ClipFeatures {
  const envelope = computeEnvelope(clip);
  const { start, end } = findBlockRange(envelope, 20);
  const samples = resampleForAnalysis({
    samples: clip.samples.subarray(start * envelope.blockLength, end * envelope.blockLength),
    sampleRate: clip.sampleRate,
  });
  const minPower = envelope.maxPower * convertDbToPowerRatio(-20);
  const frames = range(start, end, 2)
    .filter((blockIndex) => (envelope.powers[blockIndex] ?? 0) >= minPower)
    .map((blockIndex) => computeMfcc(samples, (blockIndex - start) * 40 - FRAME_LENGTH / 2));
  return { frames };
}

export function areFeaturesDistinct(featuresA: ClipFeatures, featuresB: ClipFeatures): boolean {
  const distances = computeAlignedDistances(featuresA.frames, featuresB.frames);
  return distances.some(
    (_, index) =>
      mean(distances.slice(Math.max(0, Math.min(index, distances.length - 8))).slice(0, 8)) > 3,
  );
}
