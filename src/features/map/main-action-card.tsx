import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';

import { catalog } from '../../content/catalog';
import { TRIALS_PER_ROUND } from '../../domain/round';
import type { Round } from '../../domain/round';
import { useFormatters } from '../../i18n/formatters';
import { formatBorderName, MODE_TITLES } from '../../i18n/labels';
import { useNextStep, usePrefetchRounds, useUnsavedResults } from '../../round/round-hooks';
import { HeroCard } from '../../ui/hero-card';
import { NextStepCard } from '../../ui/next-step-card';
import { Notice } from '../../ui/notice';
import { getResultHref } from '../../ui/routes';
import { useResumableRound } from './use-resumable-round';

/** The one card that says what to do now: save a result, resume a round, or the next step. */
export function MainActionCard(): ReactNode {
  const { t } = useLingui();
  const unsavedResult = useUnsavedResults().at(-1)?.result;
  const resumableRound = useResumableRound();
  const step = useNextStep();
  usePrefetchRounds(step?.kind === 'round' ? [step.request] : []);

  if (unsavedResult) {
    return (
      <HeroCard
        overline={t`Round complete`}
        title={t`Not saved yet`}
        subtitle={t`Open the result to save it`}
        onPress={() => router.navigate(getResultHref(unsavedResult.id))}
      />
    );
  }
  if (resumableRound) return <ResumeCard round={resumableRound} />;
  if (step) return <NextStepCard step={step} onStart={(href) => router.navigate(href)} />;
  return (
    <Notice
      icon={VolumeX}
      title={t`Enable more voices in Settings`}
      body={t`All voices are turned off.`}
      action={{ label: t`Choose voices`, onPress: () => router.navigate('/settings/voices') }}
    />
  );
}

function ResumeCard({ round }: { readonly round: Round }): ReactNode {
  const { i18n, t } = useLingui();
  const { formatNumber } = useFormatters();
  const border = round.borderId === null ? undefined : catalog.findBorder(round.borderId);
  const number = formatNumber(round.trials.filter((trial) => trial.answer !== null).length + 1);
  const total = formatNumber(TRIALS_PER_ROUND);
  return (
    <HeroCard
      overline={t`Resume your round`}
      title={border ? formatBorderName(i18n, border) : i18n._(MODE_TITLES[round.mode])}
      subtitle={t`Question ${number} of ${total}`}
      onPress={() => router.navigate('/quiz')}
    />
  );
}
