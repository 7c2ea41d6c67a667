import { useLingui } from '@lingui/react/macro';
import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getRepeatRequest } from '../../domain/round';
import type { RoundResult } from '../../domain/round';
import { useNextStep, usePrefetchRounds } from '../../round/round-hooks';
import { Button } from '../../ui/button';
import { NextStepCard } from '../../ui/next-step-card';
import { getQuizHref } from '../../ui/routes';
import { EqualColumns } from '../../ui/stack';

export function ResultActions({ result }: { readonly result: RoundResult }): ReactNode {
  const { t } = useLingui();
  const step = useNextStep();
  const repeatRequest = getRepeatRequest(result);
  const stepRequests = step?.kind === 'round' ? [step.request] : [];
  usePrefetchRounds([repeatRequest, ...stepRequests]);

  const again = {
    label: t({ message: 'Again', comment: 'Start another round of the same kind.' }),
    onPress: () => router.replace(getQuizHref(repeatRequest)),
  };
  const backToMap = { label: t`Back to map`, onPress: () => router.dismissTo('/') };

  if (!step || isEqual(stepRequests, [repeatRequest])) {
    return (
      <>
        <Button variant="filled" {...again} />
        <Button variant="plain" isCompact {...backToMap} />
      </>
    );
  }
  return (
    <>
      <NextStepCard step={step} onStart={(href) => router.replace(href)} />
      <EqualColumns>
        <Button isCompact {...again} />
        <Button isCompact {...backToMap} />
      </EqualColumns>
    </>
  );
}
