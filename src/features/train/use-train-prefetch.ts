import { delay } from 'es-toolkit';
import { useCallback } from 'react';

import type { WordPair } from '../../domain/border';
import { NATURAL_PITCH } from '../../domain/trial-generation';
import { useServices } from '../../services/services-context';
import { useEffectWhileFocused } from '../../services/use-effect-while-focused';
import { useSpeech } from '../../speech/speech-hooks';

// Skips the speeds that a moving slider passes.
const DEBOUNCE_DELAY_MS = 200;

/** Renders the ten clips in the background, and checks that the voice makes each contrast. */
export function useTrainPrefetch(
  pairs: readonly WordPair[],
  voiceId: string | undefined,
  speed: number,
): void {
  const { canSynthesizeToFile } = useServices().speechEngine;
  const { clipCache, contrastChecker } = useSpeech();

  useEffectWhileFocused(
    useCallback(() => {
      if (voiceId === undefined || !canSynthesizeToFile) return;
      const controller = new AbortController();
      const job = { priority: 'background', signal: controller.signal } as const;
      const prefetchClips = async (): Promise<void> => {
        await delay(DEBOUNCE_DELAY_MS, { signal: job.signal });
        for (const pair of pairs) {
          for (const { text } of [pair.words.A, pair.words.B]) {
            await clipCache.prepareClip({ text, voiceId, speed, pitch: NATURAL_PITCH }, job);
          }
          await contrastChecker.isPairAudible(voiceId, pair, job);
        }
      };
      // A tap on the word repeats a failed synthesis, and handles its failure.
      prefetchClips().catch(() => undefined);
      return () => controller.abort();
    }, [pairs, voiceId, speed, canSynthesizeToFile, clipCache, contrastChecker]),
  );
}
