import { useLingui } from '@lingui/react/macro';

import { useSpeech, useStopPlaybackOnBlur } from '../speech/speech-hooks';
import type { PlaylistItem } from '../speech/word-player';
import { useShowToast } from './toast';

/** Returns a function that plays words until the screen is left, with a notice on failure. */
export function usePlayWords(): (items: readonly PlaylistItem[]) => void {
  const { t } = useLingui();
  const { player } = useSpeech();
  const showToast = useShowToast();
  useStopPlaybackOnBlur();
  return (items) => {
    void player.playWords(items).then((end) => {
      if (end === 'failed') showToast(t`That word couldn’t be played. Please try again.`);
    });
  };
}
