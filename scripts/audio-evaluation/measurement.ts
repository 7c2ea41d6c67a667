import { computeContrastDb, extractFeatures } from '../../src/audio/contrast';
import type { Clip } from '../../src/audio/clip';
import { normalizeClip } from '../../src/audio/normalization';
import { prepareWav } from '../../src/audio/prepare-wav';
import { decodeWav } from '../../src/audio/wav';
import type { RenderedPair } from './corpus';
import { type LevelReading, measureLevels, measureRemovedLevelDb } from './level-meter';
import type { EvaluationVoice } from './voices';

export const CONDITIONS = ['plain', 'perturbed', 'perturbed, raw'] as const;
export type Condition = (typeof CONDITIONS)[number];

interface WordVersions {
  readonly raw: Clip;
  readonly normalized: Clip;
}

interface WordMeasurement {
  readonly raw: LevelReading;
  readonly normalized: LevelReading;
  readonly removedLevelDb: number;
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
    words: [measureWord(wordA), measureWord(wordB)],
  };
}

function decodeVersions(bytes: Uint8Array): WordVersions {
  return { raw: decodeWav(bytes), normalized: decodeWav(prepareWav(bytes)) };
}

function measureWord({ raw, normalized }: WordVersions): WordMeasurement {
  return {
    raw: measureLevels(raw),
    normalized: measureLevels(normalized),
    removedLevelDb: measureRemovedLevelDb(raw, normalizeClip(raw)),
  };
}

function measureContrastDb(clipA: Clip, clipB: Clip): number {
  return computeContrastDb(extractFeatures(clipA), extractFeatures(clipB));
}
