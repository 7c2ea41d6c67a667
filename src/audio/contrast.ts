import { mean, range, windowed } from 'es-toolkit';

import { type Clip, convertMsToSampleCount } from './clip';
import { BLOCK_MS, computeEnvelope, findBlockRange, getPowerBelowMax } from './envelope';
import { computeMfccFrames } from './mfcc';
import { resampleForAnalysis } from './resampling';
import { computeAlignedDistances, type FrameSequence } from './time-warping';

/** Set from the tuning split of `npm run evaluate:audio`, which prints the current optimum. */
export const CONTRAST_THRESHOLD_DB = 2.5;

/** Frames further below the loudest one are mostly consonants, which a minimal pair shares. */
const VOWEL_RANGE_DB = 15;
/** Wider than VOWEL_RANGE_DB, because the loudest block before resampling can be a fricative. */
const CROP_RANGE_DB = 18;
const HOP_MS = 10;
/** Half a frame, plus the length of the resampling kernel. */
const FRAME_MARGIN_MS = 20;
/** 80 ms, about one short vowel. A mean over the whole word would dilute the vowel's difference. */
const WINDOW_STEP_COUNT = 8;

export interface ClipFeatures {
  /** The MFCCs of the loud frames, in order. */
  readonly frames: FrameSequence;
}

/** Separate from the comparison, so that a caller can yield to the event loop between clips. */
export function extractFeatures(clip: Clip): ClipFeatures {
  const analysisClip = resampleForAnalysis(cropToLoudBlocks(clip));
  // Measured after resampling, so that fricative energy above 4 kHz selects no frame.
  const envelope = computeEnvelope(analysisClip);
  const { start, end } = findBlockRange(envelope, VOWEL_RANGE_DB);
  const minPower = getPowerBelowMax(envelope, VOWEL_RANGE_DB);
  const centerIndices = range(start, end, HOP_MS / BLOCK_MS)
    .filter((blockIndex) => (envelope.powers[blockIndex] ?? 0) > minPower)
    .map((blockIndex) => blockIndex * envelope.blockLength);
  return { frames: computeMfccFrames(analysisClip.samples, centerIndices) };
}

/** Tells whether two words of one voice differ in more than level, timing and sample rate. */
export function areFeaturesDistinct(featuresA: ClipFeatures, featuresB: ClipFeatures): boolean {
  return computeContrastDb(featuresA, featuresB) >= CONTRAST_THRESHOLD_DB;
}

/** Returns the spectral distance where the aligned words differ most, or 0 if one is silent. */
export function computeContrastDb(featuresA: ClipFeatures, featuresB: ClipFeatures): number {
  if (featuresA.frames.length === 0 || featuresB.frames.length === 0) {
    return 0;
  }
  const distances = computeAlignedDistances(featuresA.frames, featuresB.frames);
  const windows = windowed(distances, Math.min(WINDOW_STEP_COUNT, distances.length));
  return Math.max(...windows.map(mean));
}

/** Resampling is the most expensive step, so it skips the silence and the soft consonants. */
function cropToLoudBlocks(clip: Clip): Clip {
  const envelope = computeEnvelope(clip);
  const { start, end } = findBlockRange(envelope, CROP_RANGE_DB);
  const marginLength = convertMsToSampleCount(FRAME_MARGIN_MS, clip.sampleRate);
  const samples = clip.samples.subarray(
    Math.max(0, start * envelope.blockLength - marginLength),
    end * envelope.blockLength + marginLength,
  );
  return { samples, sampleRate: clip.sampleRate };
}
