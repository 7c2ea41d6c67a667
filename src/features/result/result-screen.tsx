import { useLingui } from '@lingui/react/macro';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { LoadFailureNotice } from '../../ui/load-failure-notice';
import { Screen } from '../../ui/screen';
import { MissedWords } from './missed-words';
import { ResultActions } from './result-actions';
import { ResultSummary } from './result-summary';
import { SaveFailureNotice, SaveRetryButton } from './save-failure';
import { useRoundResult } from './use-round-result';
import { VoiceTip } from './voice-tip';

export function ResultScreen(): ReactNode {
  const { t } = useLingui();
  const { result, unsavedResult, hasFailed, retryQuery } = useRoundResult();
  const backButton = (
    <Button
      variant="plain"
      isCompact
      label={t`Back to map`}
      onPress={() => router.dismissTo('/')}
    />
  );

  if (result === null) return <Redirect href="/" />;
  if (result === undefined) {
    return (
      <Screen bar="none" footer={hasFailed && backButton}>
        {hasFailed && <LoadFailureNotice onRetry={retryQuery} />}
      </Screen>
    );
  }

  const footer = unsavedResult ? (
    <>
      <SaveRetryButton />
      {backButton}
    </>
  ) : (
    <ResultActions result={result} />
  );
  return (
    <Screen bar="none" footer={footer}>
      {unsavedResult && <SaveFailureNotice isDiskFull={unsavedResult.isDiskFull} />}
      <ResultSummary result={result} title={t`Round complete`} />
      <VoiceTip borderIds={result.scoreChanges.map((change) => change.borderId)} />
      <MissedWords trials={result.trials} />
    </Screen>
  );
}
