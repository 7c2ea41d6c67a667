import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import type { Side, Transcription, Word } from '../domain/border';
import type { Accent } from '../domain/voice';
import { Text } from './text';
import type { TextProps } from './text';
import { SIDE_TONES, useTheme } from './theme';
import { SERIF_BOLD_FONT } from './typography';

interface WordTextProps extends TextProps {
  readonly word: Word;
  readonly side: Side;
}

/** An English word whose vowel letters take the color of its side. */
export function WordText({ word, side, variant = 'word', ...props }: WordTextProps): ReactNode {
  const { colors } = useTheme();
  const [vowelStart, vowelEnd] = word.vowelRange;
  return (
    <Text variant={variant} {...props}>
      {word.text.slice(0, vowelStart)}
      <NativeText style={{ color: colors[SIDE_TONES[side].color], fontFamily: SERIF_BOLD_FONT }}>
        {word.text.slice(vowelStart, vowelEnd)}
      </NativeText>
      {word.text.slice(vowelEnd)}
    </Text>
  );
}

/** Accents other than US follow British dictionaries. */
export function selectIpa(transcription: Transcription, accent: Accent): string {
  return accent === 'US' ? transcription.us : transcription.uk;
}
