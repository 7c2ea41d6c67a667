import { useLingui } from '@lingui/react/macro';
import { router, useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { isTrialCorrect, TRIALS_PER_ROUND } from '../../domain/round';
import type { Round, Trial } from '../../domain/round';
import { isLastTrial } from '../../domain/round-state';
import type { RoundState } from '../../domain/round-state';
import { getTargetText } from '../../domain/trial-words';
import { useRoundServices } from '../../round/round-hooks';
import { RoundRunner } from '../../round/round-runner';
import {
  useAccessibilityState,
  useIsForeground,
  useServices,
} from '../../services/services-context';
import { getResultHref } from '../../ui/routes';
import { useShowToast } from '../../ui/toast';
import { useKeepScreenAwake } from '../../ui/use-keep-screen-awake';

interface RunningRound {
  readonly runner: RoundRunner;
  readonly state: RoundState;
  readonly hasExpired: boolean;
}

/** Runs round while the app is in front, confirms a quit, and leaves the screen at the end. */
export function useRoundRunner(round: Round): RunningRound {
  const { t } = useLingui();
  const { dialogs } = useServices();
  const { isScreenReaderEnabled } = useAccessibilityState();
  const { interruptionCount } = useRoundServices().speech.player;
  const runner = useNewRunner(round);
  const state = useSyncExternalStore(runner.state.subscribe, runner.state.getValue);
  const outcome = useSyncExternalStore(runner.outcome.subscribe, runner.outcome.getValue);
  const [isConfirmingQuit, setIsConfirmingQuit] = useState(false);
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const isActive = isForeground && isFocused && !isConfirmingQuit;

  useKeepScreenAwake(outcome === null && !state.isPaused && state.phase !== 'audioFailed');
  // isScreenReaderEnabled selects the feedback timer or the Next button, so a change resumes again.
  useEffect(() => {
    if (!isActive) return;
    runner.resume();
    return () => runner.pause();
  }, [runner, isActive, isScreenReaderEnabled]);

  useEffect(() => interruptionCount.subscribe(() => runner.pause()), [interruptionCount, runner]);

  useEffect(() => {
    if (outcome === 'finished') router.replace(getResultHref(round.id));
    if (outcome === 'quit') router.back();
  }, [outcome, round.id]);

  const confirmQuit = async (): Promise<void> => {
    setIsConfirmingQuit(true);
    const isConfirmed = await dialogs.confirm({
      title: t`Quit this round?`,
      message: t`Your answers in this round won’t be saved.`,
      confirmLabel: t`Quit`,
      cancelLabel: t`Keep going`,
    });
    if (isConfirmed) runner.quit();
    else setIsConfirmingQuit(false);
  };

  // Covers the close button, the Android back button and the iOS back gesture.
  usePreventRemove(outcome === null, () => {
    const isComplete = isLastTrial(state) && state.phase === 'feedback';
    if (isComplete) runner.advance();
    else if (!isConfirmingQuit) void confirmQuit();
  });

  return { runner, state, hasExpired: outcome === 'expired' };
}

function useNewRunner(round: Round): RoundRunner {
  const { i18n, t } = useLingui();
  const { accessibilitySettings } = useServices();
  const roundServices = useRoundServices();
  const showToast = useShowToast();

  const describeTrial = (trial: Trial): string => {
    const number = i18n.number(trial.trialIndex + 1);
    const total = i18n.number(TRIALS_PER_ROUND);
    if (trial.answer === null) return t`Question ${number} of ${total}`;
    const word = getTargetText(trial);
    return isTrialCorrect(trial) ? t`Correct. It was ${word}.` : t`Wrong. It was ${word}.`;
  };

  const [runner] = useState(
    () =>
      new RoundRunner(roundServices, round, {
        announceTrial: (trial) => accessibilitySettings.announce(describeTrial(trial)),
        reportComparisonFailure: () =>
          showToast(t`That word couldn’t be played. Please try again.`),
      }),
  );
  return runner;
}
