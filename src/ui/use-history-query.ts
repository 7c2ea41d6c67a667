import { useEffect, useState } from 'react';

import type { History } from '../storage/history';
import { useStorage } from '../storage/storage-context';
import { useProgress } from '../storage/store-hooks';

interface HistoryQuery<Data> {
  /** Undefined until the first result. The previous result stays while a new one loads. */
  readonly data: Data | undefined;
  readonly hasFailed: boolean;
  readonly retryQuery: () => void;
}

/** Runs a memoized query, and again after each change to the history. */
export function useHistoryQuery<Data>(
  query: (history: History) => Promise<Data>,
): HistoryQuery<Data> {
  const { history } = useStorage();
  const progress = useProgress();
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<{ data?: Data; hasFailed: boolean }>({ hasFailed: false });

  useEffect(() => {
    let isCurrent = true;
    query(history).then(
      (data) => isCurrent && setState({ data, hasFailed: false }),
      () => isCurrent && setState({ hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [query, history, progress, attemptCount]);

  return {
    data: state.data,
    hasFailed: state.hasFailed,
    retryQuery: () => setAttemptCount((count) => count + 1),
  };
}
