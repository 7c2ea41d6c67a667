import { sortBy } from 'es-toolkit';

import type { Catalog, WordPair } from './border';
import type { LearnerProgress } from './progress';
import { shuffleItems } from './random';
import type { RandomSource } from './random';
import { PAIRS_PER_ROUND } from './round';
import type { RoundRequest } from './round';

/** A border without minimal pairs joins mixed rounds only with a pool of this many rows. */
const MIN_MIXED_SOUND_PAIR_COUNT = 20;

export function getCorePairs(catalog: Catalog, borderId: string): WordPair[] {
  return catalog.getPairs(borderId).filter((pair) => pair.isCore);
}

export function getFurtherPairs(catalog: Catalog, borderId: string): WordPair[] {
  return catalog.getPairs(borderId).filter((pair) => !pair.isCore);
}

export function hasNewWordsRound(catalog: Catalog, borderId: string): boolean {
  return getFurtherPairs(catalog, borderId).length >= PAIRS_PER_ROUND;
}

export function countUnheardPairs(
  catalog: Catalog,
  progress: LearnerProgress,
  borderId: string,
): number {
  return getFurtherPairs(catalog, borderId).filter((pair) => !(pair.id in progress.pairs)).length;
}

export function canJoinMixedRound(catalog: Catalog, borderId: string): boolean {
  return (
    catalog.getBorder(borderId).hasMinimalPairs ||
    catalog.getPairs(borderId).length >= MIN_MIXED_SOUND_PAIR_COUNT
  );
}

interface PairSelectionInput {
  readonly request: RoundRequest;
  readonly catalog: Catalog;
  readonly progress: LearnerProgress;
  readonly random: RandomSource;
  /** True for a pair that every eligible voice is known to merge. It is selected last. */
  readonly isKnownMerged: (pair: WordPair) => boolean;
}

/** Returns the five pairs of a round: from each border's pool, those heard least recently. */
export function selectRoundPairs(input: PairSelectionInput): WordPair[] {
  const { borderIds, mode } = input.request;
  return [...new Set(borderIds)].flatMap((borderId) => {
    const pairCount =
      mode === 'mixed' ? borderIds.filter((id) => id === borderId).length : PAIRS_PER_ROUND;
    return rankPairs(getPairPool(input, borderId), input).slice(0, pairCount);
  });
}

function getPairPool(input: PairSelectionInput, borderId: string): readonly WordPair[] {
  const { request, catalog, random } = input;
  // The catalog order is kept, so that the most common unheard words come first.
  if (request.mode === 'newWords') return getFurtherPairs(catalog, borderId);
  // Without minimal pairs, the consonants identify a known word, so the pool is the whole border.
  const pairs = catalog.getBorder(borderId).hasMinimalPairs
    ? getCorePairs(catalog, borderId)
    : catalog.getPairs(borderId);
  return shuffleItems(pairs, random);
}

function rankPairs(pairs: readonly WordPair[], input: PairSelectionInput): WordPair[] {
  const getRank = (pair: WordPair): number =>
    input.isKnownMerged(pair)
      ? Number.MAX_SAFE_INTEGER
      : (input.progress.pairs[pair.id]?.lastSequenceNumber ?? 0);
  return sortBy(pairs, [getRank]);
}
