import { groupBy, mapValues, partition } from 'es-toolkit';

import { CONTRAST_THRESHOLD_DB } from '../../src/audio/contrast';
import { type Condition, CONDITIONS, type PairMeasurement } from './measurement';
import { computePercentile } from './percentile';

const MIN_MERGED_REJECTION_RATE = 0.97;
const MAX_DISTINCT_REJECTION_RATE = 0.03;
const TUNING_PERCENTILE = 0.02;

/** Prints the error rates and returns the targets that the held-out split misses. */
export function reportContrast(pairs: readonly PairMeasurement[]): string[] {
  const [tuningPairs, heldOutPairs] = partition(pairs, ({ voice }) => voice.split === 'tuning');
  console.log(
    `\nContrast threshold: ${CONTRAST_THRESHOLD_DB} dB in use, ` +
      `${tuneThresholdDb(tuningPairs).toFixed(2)} dB optimal on the tuning split`,
  );

  console.log('\nPairs rejected, held-out voices and words');
  console.table(
    Object.fromEntries(
      CONDITIONS.map((condition) => [condition, formatRates(heldOutPairs, condition)]),
    ),
  );

  console.log('\nPairs rejected per voice, perturbed');
  const pairsByVoice = groupBy(
    pairs,
    ({ voice }) => `${voice.split} ${voice.engine} ${voice.name}`,
  );
  console.table(mapValues(pairsByVoice, (voicePairs) => formatRates(voicePairs, 'perturbed')));

  console.log('\nHeld-out errors, perturbed');
  for (const pair of heldOutPairs) {
    if (isRejected(pair, 'perturbed') !== pair.isMerged) {
      const outcome = pair.isMerged ? 'merged but accepted' : 'distinct but rejected';
      const contrastDb = pair.contrastDb.perturbed.toFixed(2);
      console.log(`  ${pair.voice.name} ${pair.label}: ${outcome}, ${contrastDb} dB`);
    }
  }

  return CONDITIONS.filter((condition) => !meetsTargets(heldOutPairs, condition)).map(
    (condition) => `contrast error rates (${condition})`,
  );
}

/** The geometric mean of a high merged contrast and a low distinct contrast. */
function tuneThresholdDb(pairs: readonly PairMeasurement[]): number {
  const [mergedPairs, distinctPairs] = partition(pairs, (pair) => pair.isMerged);
  const getContrastDb = (pair: PairMeasurement): number => pair.contrastDb.perturbed;
  return Math.sqrt(
    computePercentile(mergedPairs.map(getContrastDb), 1 - TUNING_PERCENTILE) *
      computePercentile(distinctPairs.map(getContrastDb), TUNING_PERCENTILE),
  );
}

function meetsTargets(pairs: readonly PairMeasurement[], condition: Condition): boolean {
  const [mergedPairs, distinctPairs] = partition(pairs, (pair) => pair.isMerged);
  return (
    countRejected(mergedPairs, condition) / mergedPairs.length >= MIN_MERGED_REJECTION_RATE &&
    countRejected(distinctPairs, condition) / distinctPairs.length <= MAX_DISTINCT_REJECTION_RATE
  );
}

function formatRates(
  pairs: readonly PairMeasurement[],
  condition: Condition,
): { merged: string; distinct: string } {
  const formatRate = (group: readonly PairMeasurement[]): string => {
    const rejectedCount = countRejected(group, condition);
    const percentage = ((100 * rejectedCount) / group.length).toFixed(1);
    return `${percentage} % (${rejectedCount}/${group.length})`;
  };
  const [mergedPairs, distinctPairs] = partition(pairs, (pair) => pair.isMerged);
  return { merged: formatRate(mergedPairs), distinct: formatRate(distinctPairs) };
}

function countRejected(pairs: readonly PairMeasurement[], condition: Condition): number {
  return pairs.filter((pair) => isRejected(pair, condition)).length;
}

function isRejected(pair: PairMeasurement, condition: Condition): boolean {
  return pair.contrastDb[condition] < CONTRAST_THRESHOLD_DB;
}
