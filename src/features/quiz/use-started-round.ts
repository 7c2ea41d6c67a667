import { useCallback, useState } from 'react';

import type { Round, RoundRequest } from '../../domain/round';
import type { Voice } from '../../domain/voice';
import { useRoundServices } from '../../round/round-hooks';
import { useEffectWhileFocused } from '../../services/use-effect-while-focused';
import { useVoices } from '../../storage/store-hooks';

/** Prepares and stores a round. A blocked round is prepared again once the voices change. */
export function useStartedRound(request: RoundRequest): Round | 'preparing' | 'blocked' {
  const { roundPreparer, storage } = useRoundServices();
  const voices = useVoices();
  const [round, setRound] = useState<Round | null>(null);
  const [blockedVoices, setBlockedVoices] = useState<readonly Voice[] | null>(null);
  const isBlocked = blockedVoices === voices;

  useEffectWhileFocused(
    useCallback(() => {
      if (round || isBlocked) return;
      const controller = new AbortController();
      const startRound = async (): Promise<void> => {
        const startedRound = await roundPreparer.startRound(request, controller.signal);
        if (!startedRound) {
          setBlockedVoices(voices);
          return;
        }
        setRound(startedRound);
        await storage.saveActiveRound(startedRound);
      };
      startRound().catch((error: unknown) => {
        if (!controller.signal.aborted) console.warn(error);
      });
      return () => controller.abort();
    }, [round, isBlocked, voices, request, roundPreparer, storage]),
  );

  return round ?? (isBlocked ? 'blocked' : 'preparing');
}
