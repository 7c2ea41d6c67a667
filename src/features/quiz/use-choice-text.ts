import { useLingui } from '@lingui/react/macro';
import type { TextStyle } from 'react-native';

import { catalog } from '../../content/catalog';
import type { Side } from '../../domain/border';
import type { Trial } from '../../domain/round';
import { getChoiceWord } from '../../domain/trial-words';
import { fitWords } from '../../ui/fit-word';
import { useLayoutMetrics } from '../../ui/layout-metrics';
import { SPACING } from '../../ui/theme';
import { selectIpa } from '../../ui/word-text';

/** An answer button has a fixed height. */
export const MAX_CHOICE_SCALE = 1.15;
const KEYWORD_STYLE: TextStyle = { fontSize: 20, lineHeight: 26 };

/** A transcription is longer than its word, by its slashes and its stress and length marks. */
const IPA_WIDTH_RATIO = 0.8;

interface ChoiceText {
  /** For a screen reader. It holds no IPA. */
  readonly label: string;
  readonly title: string;
  readonly subtitle: string;
  readonly isEnglish: boolean;
  readonly titleStyle?: TextStyle;
  readonly subtitleStyle?: TextStyle;
}

/** Returns what an answer button shows in an AB, ABX or sound trial. */
export function useChoiceText(trial: Trial, side: Side, letter: string): ChoiceText {
  const { t } = useLingui();
  const { contentWidth, fontScale: systemFontScale } = useLayoutMetrics();
  const fontScale = Math.min(systemFontScale, MAX_CHOICE_SCALE);
  const { text: word, ipa } = getChoiceWord(trial, side, catalog);

  if (trial.referenceOrder !== null) {
    const title = t({ message: `Matched ${letter}`, comment: 'X matched reference A, or B.' });
    // The blank keeps the line's height, and the word stays hidden until the answer.
    const subtitle = trial.answer === null ? ' ' : word;
    const label = trial.answer === null ? title : `${title}, ${word}`;
    return { label, title, subtitle, isEnglish: false, subtitleStyle: KEYWORD_STYLE };
  }

  const sound = catalog.findBorder(trial.borderId)?.sounds[side];
  if (trial.kind === 'sound' && sound) {
    return {
      label: t`The sound in “${word}”`,
      title: selectIpa(sound.ipa, trial.voiceAccent),
      subtitle: word,
      isEnglish: true,
      subtitleStyle: KEYWORD_STYLE,
    };
  }

  const textWidth = contentWidth / 2 - SPACING.xl;
  const words = [trial.wordA, trial.wordB];
  return {
    label: word,
    title: word,
    subtitle: `/${selectIpa(ipa, trial.voiceAccent)}/`,
    isEnglish: true,
    titleStyle: fitWords(words, 'wordLarge', textWidth, fontScale),
    subtitleStyle: fitWords(words, 'ipa', textWidth * IPA_WIDTH_RATIO, fontScale),
  };
}
