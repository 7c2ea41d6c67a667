import { useLingui } from '@lingui/react';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { MODE_TITLES } from '../../i18n/labels';
import { LoadFailureNotice } from '../../ui/load-failure-notice';
import { Screen } from '../../ui/screen';
import { MissedWords } from './missed-words';
import { ResultSummary } from './result-summary';
import { useRoundResult } from './use-round-result';

/** A round's result, opened from History. */
export function PastResultScreen(): ReactNode {
  const { i18n } = useLingui();
  const { result, hasFailed, retryQuery } = useRoundResult();
  if (result === null) return <Redirect href="/" />;
  return (
    <Screen bar="header">
      {hasFailed && <LoadFailureNotice onRetry={retryQuery} />}
      {result && (
        <>
          <ResultSummary result={result} title={i18n._(MODE_TITLES[result.mode])} />
          <MissedWords trials={result.trials} />
        </>
      )}
    </Screen>
  );
}
