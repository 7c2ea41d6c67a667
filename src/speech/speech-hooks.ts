import { createContext, useCallback, useMemo, useSyncExternalStore } from 'react';

import { selectEligibleVoices } from '../domain/voice';
import type { Voice } from '../domain/voice';
import { useIsForeground, useServices } from '../services/services-context';
import { useEffectWhileFocused } from '../services/use-effect-while-focused';
import { useRequiredContext } from '../services/use-required-context';
import { useVoices } from '../storage/store-hooks';
import type { Speech } from './speech';

export const SpeechContext = createContext<Speech | null>(null);

export function useSpeech(): Speech {
  return useRequiredContext(SpeechContext, 'SpeechContext');
}

export function useEligibleVoices(borderId: string): Voice[] {
  const voices = useVoices();
  return useMemo(() => selectEligibleVoices(voices, borderId), [voices, borderId]);
}

/** Re-renders only when the playlist item with this key starts or ends. */
export function useIsPlaying(key: string): boolean {
  const { playingKey } = useSpeech().player;
  return useSyncExternalStore(playingKey.subscribe, () => playingKey.getValue() === key);
}

export function useStopPlaybackOnBlur(): void {
  const { player } = useSpeech();
  useEffectWhileFocused(useCallback(() => () => player.stopPlayback(), [player]));
}

/** Keeps the audio route open while the screen is in front. */
export function useOpenAudioRoute(): void {
  const { audioPlayer } = useServices();
  const { clipCache, player } = useSpeech();
  const isForeground = useIsForeground();

  useEffectWhileFocused(
    useCallback(() => {
      if (!isForeground) return;
      const pendingRelease = clipCache
        .prepareSilence()
        .then((silenceUri) => audioPlayer.holdRoute(silenceUri, () => player.reportInterruption()))
        // Words still play without a held route.
        .catch(console.warn);
      return () => void pendingRelease.then((releaseRoute) => releaseRoute?.());
    }, [audioPlayer, clipCache, player, isForeground]),
  );
}
