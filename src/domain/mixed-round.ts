import type { Catalog } from './border';
import type { BorderEstimate } from './border-estimate';
import { canJoinMixedRound } from './pair-selection';
import { PAIRS_PER_ROUND } from './round';
import type { RoundRequest } from './round';

/**
 * Returns a mixed round of firstPairCount pairs of first, and pairs of the earliest candidates
 * that one voice can speak with it. Returns null if first cannot be mixed with any candidate.
 */
export function composeMixedRound(
  catalog: Catalog,
  first: BorderEstimate,
  candidates: readonly BorderEstimate[],
  firstPairCount = 1,
): RoundRequest | null {
  if (!canJoinMixedRound(catalog, first.borderId)) return null;
  const otherIds: string[] = [];
  let sharedVoices = first.eligibleVoices;

  for (const { borderId, eligibleVoices } of candidates) {
    if (firstPairCount + otherIds.length >= PAIRS_PER_ROUND) break;
    if (borderId === first.borderId || !canJoinMixedRound(catalog, borderId)) continue;
    const remainingVoices = sharedVoices.filter((voice) => eligibleVoices.includes(voice));
    if (remainingVoices.length === 0) continue;
    sharedVoices = remainingVoices;
    otherIds.push(borderId);
  }
  if (otherIds.length === 0) return null;

  const borderIds = [...Array<string>(firstPairCount).fill(first.borderId), ...otherIds];
  // With fewer than five ids, the list repeats.
  while (borderIds.length < PAIRS_PER_ROUND) borderIds.push(...borderIds);
  return { mode: 'mixed', borderIds: borderIds.slice(0, PAIRS_PER_ROUND) };
}
