import { catalog } from '../../content/catalog';
import { hasNewWordsRound } from '../../domain/pair-selection';
import { getBorderProgress } from '../../domain/progress';
import type { LearnerProgress } from '../../domain/progress';
import { PAIRS_PER_ROUND, ROUND_MODES } from '../../domain/round';
import type { RoundRequest } from '../../domain/round';

interface QuizParams {
  readonly mode?: string;
  readonly borderIds?: string;
}

/** Returns null unless params name a round that the learner may start. A link can hold anything. */
export function parseRoundRequest(
  params: QuizParams,
  progress: LearnerProgress,
): RoundRequest | null {
  const mode = ROUND_MODES.find((candidate) => candidate === params.mode);
  const borderIds = String(params.borderIds).split(',');
  const isAllowed = (borderId: string): boolean =>
    catalog.findBorder(borderId) !== undefined &&
    (mode !== 'ABX' || getBorderProgress(progress, borderId).isAbxUnlocked) &&
    (mode !== 'newWords' || hasNewWordsRound(catalog, borderId));
  const expectedCount = mode === 'mixed' ? PAIRS_PER_ROUND : 1;
  return mode && borderIds.length === expectedCount && borderIds.every(isAllowed)
    ? { mode, borderIds }
    : null;
}
