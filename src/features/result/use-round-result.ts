import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import type { RoundResult } from '../../domain/round';
import type { UnsavedResult } from '../../round/result-saver';
import { useUnsavedResults } from '../../round/round-hooks';
import { useHistoryQuery } from '../../ui/use-history-query';

interface RoundResultQuery {
  /** Undefined while it loads, and null when no such round exists. */
  readonly result: RoundResult | null | undefined;
  readonly unsavedResult: UnsavedResult | undefined;
  readonly hasFailed: boolean;
  readonly retryQuery: () => void;
}

/** Loads the result of the route's roundId, from memory if its commit failed. */
export function useRoundResult(): RoundResultQuery {
  const { roundId } = useLocalSearchParams<{ roundId: string }>();
  const unsavedResult = useUnsavedResults().find(({ result }) => result.id === roundId);
  const { data, hasFailed, retryQuery } = useHistoryQuery(
    useCallback(
      (history) =>
        unsavedResult ? Promise.resolve(unsavedResult.result) : history.getRoundResult(roundId),
      [roundId, unsavedResult],
    ),
  );
  return { result: data, unsavedResult, hasFailed, retryQuery };
}
