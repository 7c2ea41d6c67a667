import { computeContrastDb, extractFeatures } from '../../src/audio/contrast';
import type { Clip } from '../../src/audio/clip';
import { decodeWav } from '../../src/audio/wav';
import type { RenderedPair } from './corpus';
import { type LevelReading, measureLevels } from './level-meter';
import { prepareWav } from './prepare-wav';
import type { EvaluationVoice } from './voices';

export const CONDITIONS = ['plain', 'perturbed', 'perturbed, raw'] as const;
export type Condition = (typeof CONDITIONS)[number];

export interface WordMeasurement {
  readonly raw: LevelReading;
  readonly normalized: LevelReading;
}

export interface PairMeasurement {
  readonly voice: EvaluationVoice;
  readonly label: string;
  readonly isMerged: boolean;
  readonly contrastDb: Readonly<Record<Condition, number>>;
  readonly words: readonly [WordMeasurement, WordMeasurement];
}

export function measurePair(voice: EvaluationVoice, pair: RenderedPair): PairMeasurement {
  const wordA = decodeVersions(pair.bytesA);
  const wordB = decodeVersions(pair.bytesB);
  const perturbedWordB = decodeVersions(pair.perturbedBytesB);
  return {
    voice,
    label: pair.texts.join('/'),
    isMerged: pair.isMerged,
    contrastDb: {
      plain: measureContrastDb(wordA.normalized, wordB.normalized),
      perturbed: measureContrastDb(wordA.normalized, perturbedWordB.normalized),
      'perturbed, raw': measureContrastDb(wordA.raw, perturbedWordB.raw),
    },
    words: [
      { raw: measureLevels(wordA.raw), normalized: measureLevels(wordA.normalized) },
      { raw: measureLevels(wordB.raw), normalized: measureLevels(wordB.normalized) },
    ],
  };
}

function decodeVersions(bytes: Uint8Array): { raw: Clip; normalized: Clip } {
  return { raw: decodeWav(bytes), normalized: decodeWav(prepareWav(bytes)) };
}

function measureContrastDb(clipA: Clip, clipB: Clip): number {
  return computeContrastDb(extractFeatures(clipA), extractFeatures(clipB));
}
