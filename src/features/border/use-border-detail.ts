import { catalog } from '../../content/catalog';
import type { Border, Side } from '../../domain/border';
import { hasNewWordsRound } from '../../domain/pair-selection';
import type { RoundMode } from '../../domain/round';
import { NATURAL_PITCH } from '../../domain/trial-generation';
import { usePrefetchRounds } from '../../round/round-hooks';
import { useEligibleVoices, useSpeech } from '../../speech/speech-hooks';
import { useBorderProgress, useSetting } from '../../storage/store-hooks';
import { usePlayWords } from '../../ui/use-play-words';

interface BorderDetail {
  readonly hasEligibleVoice: boolean;
  readonly hasNewWords: boolean;
  readonly playKeyword: (side: Side) => void;
}

export function getKeywordKey(side: Side): string {
  return `keyword:${side}`;
}

export function useBorderDetail(border: Border): BorderDetail {
  const { rotation } = useSpeech();
  const playWords = usePlayWords();
  const speed = useSetting('speed');
  const voices = useEligibleVoices(border.id);
  const { isAbxUnlocked } = useBorderProgress(border.id);
  const hasNewWords = hasNewWordsRound(catalog, border.id);
  const hasEligibleVoice = voices.length > 0;

  // Train takes the same voice and words as the AB round, so this prepares it too.
  const modes: RoundMode[] = ['AB'];
  if (isAbxUnlocked) modes.push('ABX');
  if (hasNewWords) modes.push('newWords');
  usePrefetchRounds(modes.map((mode) => ({ mode, borderIds: [border.id] })));

  const playKeyword = (side: Side): void => {
    const [voice] = rotation.orderVoices(voices);
    if (!voice) return;
    const { text } = border.sounds[side].keyword;
    const utterance = { text, voiceId: voice.id, speed, pitch: NATURAL_PITCH };
    playWords([{ key: getKeywordKey(side), utterance }]);
  };

  return { hasEligibleVoice, hasNewWords, playKeyword };
}
