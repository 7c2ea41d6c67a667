import { mapValues, round } from 'es-toolkit';

import type { LevelReading } from './level-meter';
import type { PairMeasurement } from './measurement';
import { computePercentile } from './percentile';

const MAX_LOUDNESS_SPREAD_DB = 1;
const MAX_ONSET_MS = 50;
/** The background noise of one voice reaches about this level, and is meant to be removed. */
const MAX_REMOVED_LEVEL_DB = -35;

/** Prints the level and timing of every word, and returns the targets that are missed. */
export function reportNormalization(pairs: readonly PairMeasurement[]): string[] {
  const words = pairs.flatMap((pair) => pair.words);
  const raw = summarizeReadings(pairs, 'raw');
  const normalized = summarizeReadings(pairs, 'normalized');
  const removedLevelDb = Math.max(...words.map((word) => word.removedLevelDb));

  console.log(`\nNormalization, ${words.length} clips of all voices`);
  console.table(
    mapValues(raw, (rawValue, name) => ({
      raw: round(rawValue, 2),
      normalized: round(normalized[name], 2),
    })),
  );
  console.log(`Loudest sound removed, relative to its word: ${removedLevelDb.toFixed(1)} dB`);

  const targets = {
    'loudness spread': normalized.loudnessSpreadDb <= MAX_LOUDNESS_SPREAD_DB,
    'onset delay': normalized.maxOnsetMs <= MAX_ONSET_MS,
    'soft consonants': removedLevelDb <= MAX_REMOVED_LEVEL_DB,
    clipping: normalized.maxPeak < 0.99,
  };
  return Object.entries(targets)
    .filter(([, isMet]) => !isMet)
    .map(([name]) => name);
}

interface ReadingSummary {
  /** Loudest minus quietest clip. */
  readonly loudnessSpreadDb: number;
  readonly maxPairDifferenceDb: number;
  readonly weightedSpreadDb: number;
  readonly maxWeightedPairDifferenceDb: number;
  readonly medianOnsetMs: number;
  readonly maxOnsetMs: number;
  readonly maxPeak: number;
}

function summarizeReadings(
  pairs: readonly PairMeasurement[],
  version: 'raw' | 'normalized',
): ReadingSummary {
  const listValues = (key: keyof LevelReading): number[] =>
    pairs.flatMap(({ words }) => words.map((word) => word[version][key]));
  const computeSpread = (key: keyof LevelReading): number =>
    Math.max(...listValues(key)) - Math.min(...listValues(key));
  const computeMaxPairDifference = (key: keyof LevelReading): number =>
    Math.max(...pairs.map(({ words: [a, b] }) => Math.abs(a[version][key] - b[version][key])));
  return {
    loudnessSpreadDb: computeSpread('activeLevelDb'),
    maxPairDifferenceDb: computeMaxPairDifference('activeLevelDb'),
    weightedSpreadDb: computeSpread('weightedLevelDb'),
    maxWeightedPairDifferenceDb: computeMaxPairDifference('weightedLevelDb'),
    medianOnsetMs: computePercentile(listValues('onsetMs'), 0.5),
    maxOnsetMs: Math.max(...listValues('onsetMs')),
    maxPeak: Math.max(...listValues('peak')),
  };
}
