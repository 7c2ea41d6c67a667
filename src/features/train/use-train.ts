import { useLingui } from '@lingui/react/macro';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';

import { catalog } from '../../content/catalog';
import type { Border, WordPair } from '../../domain/border';
import { getCorePairs } from '../../domain/pair-selection';
import { NATURAL_PITCH } from '../../domain/trial-generation';
import type { Voice } from '../../domain/voice';
import { formatVoice } from '../../i18n/labels';
import { useOpenAudioRoute, useSpeech, useStopPlaybackOnBlur } from '../../speech/speech-hooks';
import type { PlaylistItem } from '../../speech/word-player';
import { useSetting } from '../../storage/store-hooks';
import { useShowToast } from '../../ui/toast';
import { useKeepScreenAwake } from '../../ui/use-keep-screen-awake';
import { getTrainWordKey, orderTrainWords } from './train-playlist';
import type { PlayOrder, TrainWord } from './train-playlist';
import { useRecordVisit } from './use-record-visit';
import { useTrainPrefetch } from './use-train-prefetch';
import { useTrainVoice } from './use-train-voice';

interface TrainOptions {
  readonly speed: number;
  readonly order: PlayOrder;
  readonly isRepeating: boolean;
}

export interface Train {
  readonly pairs: readonly WordPair[];
  readonly voice: Voice | undefined;
  readonly options: TrainOptions;
  readonly isPlayingAll: boolean;
  readonly hasSpeechError: boolean;
  /** Undefined when only one voice is eligible. */
  readonly switchVoice: (() => void) | undefined;
  readonly changeOptions: (changes: Partial<TrainOptions>) => void;
  /** Stable, so that the word cards do not re-render with the controls. */
  readonly playWord: (word: TrainWord) => void;
  readonly togglePlayAll: () => void;
}

export function useTrain(border: Border): Train {
  const { i18n, t } = useLingui();
  const { player } = useSpeech();
  const showToast = useShowToast();
  const pairs = useMemo(() => getCorePairs(catalog, border.id), [border.id]);
  const { voice, nextVoice, selectVoice } = useTrainVoice(border.id);
  const speed = useSetting('speed');
  const [options, setOptions] = useState<TrainOptions>({
    speed,
    order: 'pairs',
    isRepeating: false,
  });
  const [isPlayingAll, setIsPlayingAll] = useState(false);
  const [hasSpeechError, setHasSpeechError] = useState(false);

  useOpenAudioRoute();
  useStopPlaybackOnBlur();
  useKeepScreenAwake(isPlayingAll);
  useTrainPrefetch(pairs, voice?.id, options.speed);
  useRecordVisit(border.id);

  const switchToVoice = (selectedVoice: Voice): void => {
    selectVoice(selectedVoice);
    const voiceName = formatVoice(i18n, selectedVoice);
    showToast(t`Now speaking: ${voiceName}`);
  };

  // A playlist reads these for each word, so a change applies without restarting Play all.
  const latest = useRef({ voice, nextVoice, options, switchToVoice });
  useLayoutEffect(() => {
    latest.current = { voice, nextVoice, options, switchToVoice };
  });

  /** After a failure, skips to the next eligible voice and starts over, once. */
  const playWords = useCallback(
    async (createWords: () => Iterable<TrainWord>): Promise<void> => {
      function* createItems(fallbackVoice?: Voice): Generator<PlaylistItem> {
        let overrideVoice = fallbackVoice;
        for (const word of createWords()) {
          const voiceId = (overrideVoice ?? latest.current.voice)?.id;
          if (voiceId === undefined) return;
          overrideVoice = undefined;
          const { text } = word.pair.words[word.side];
          const { speed } = latest.current.options;
          const utterance = { text, voiceId, speed, pitch: NATURAL_PITCH };
          yield { key: getTrainWordKey(word), utterance };
        }
      }

      setHasSpeechError(false);
      let end = await player.playWords(createItems());
      const fallbackVoice = latest.current.nextVoice;
      if (end === 'failed' && fallbackVoice) {
        latest.current.switchToVoice(fallbackVoice);
        end = await player.playWords(createItems(fallbackVoice));
      }
      if (end === 'failed') setHasSpeechError(true);
    },
    [player],
  );

  function* createAllWords(): Generator<TrainWord> {
    do {
      yield* orderTrainWords(pairs, latest.current.options.order);
    } while (latest.current.options.isRepeating);
  }

  const togglePlayAll = (): void => {
    setIsPlayingAll(!isPlayingAll);
    if (isPlayingAll) player.stopPlayback();
    else void playWords(createAllWords).then(() => setIsPlayingAll(false));
  };

  return {
    pairs,
    voice,
    options,
    isPlayingAll,
    hasSpeechError,
    switchVoice: nextVoice && (() => switchToVoice(nextVoice)),
    changeOptions: (changes) => setOptions({ ...options, ...changes }),
    playWord: useCallback((word) => void playWords(() => [word]), [playWords]),
    togglePlayAll,
  };
}
