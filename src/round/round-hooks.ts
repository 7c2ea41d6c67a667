import { createContext, useCallback, useSyncExternalStore } from 'react';

import { catalog } from '../content/catalog';
import type { RoundRequest } from '../domain/round';
import { planNextStep } from '../domain/study-plan';
import type { StudyStep } from '../domain/study-plan';
import { useIsForeground, useServices } from '../services/services-context';
import { useEffectWhileFocused } from '../services/use-effect-while-focused';
import { useRequiredContext } from '../services/use-required-context';
import { useProgress, useSetting, useVoices } from '../storage/store-hooks';
import type { UnsavedResult } from './result-saver';
import type { RoundServices } from './round-services';

export const RoundContext = createContext<RoundServices | null>(null);

export function useRoundServices(): RoundServices {
  return useRequiredContext(RoundContext, 'RoundContext');
}

export function useUnsavedResults(): readonly UnsavedResult[] {
  const { unsavedResults } = useRoundServices().resultSaver;
  return useSyncExternalStore(unsavedResults.subscribe, unsavedResults.getValue);
}

export function useNextStep(): StudyStep | null {
  const { clock, systemSettings } = useServices();
  const progress = useProgress();
  const voices = useVoices();
  const hasTakenVoicesStep = useSetting('hasTakenVoicesStep');
  // A review can come due while the app is in the background, so each return plans again.
  useIsForeground();
  return planNextStep({
    catalog,
    progress,
    voices,
    languageTag: systemSettings.getLanguageTags()[0] ?? 'en',
    now: clock.getNow(),
    hasTakenVoicesStep,
  });
}

/** Renders the clips of requests, in order, while the screen is in front. */
export function usePrefetchRounds(requests: readonly RoundRequest[]): void {
  const { roundPreparer } = useRoundServices();
  const isForeground = useIsForeground();
  // Compared by value, so that a render with equal requests does not restart the work.
  const requestsJson = JSON.stringify(requests);

  useEffectWhileFocused(
    useCallback(() => {
      if (!isForeground) return;
      const controller = new AbortController();
      void roundPreparer.prefetchRounds(
        JSON.parse(requestsJson) as RoundRequest[],
        controller.signal,
      );
      return () => controller.abort();
    }, [roundPreparer, requestsJson, isForeground]),
  );
}
