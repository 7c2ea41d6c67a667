import { CharisSIL_400Regular } from '@expo-google-fonts/charis-sil/400Regular';
import { CharisSIL_700Bold } from '@expo-google-fonts/charis-sil/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

import { needsSystemFont } from '../i18n/supported-locales';

export const FONT_FILES = {
  CharisSIL_400Regular,
  CharisSIL_700Bold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
};

const SERIF_FONT = 'CharisSIL_400Regular';
export const SERIF_BOLD_FONT = 'CharisSIL_700Bold';
export const SERIF_LINE_HEIGHT_RATIO = 1.3;

const INTER_FONTS = {
  '400': 'Inter_400Regular',
  '600': 'Inter_600SemiBold',
  '700': 'Inter_700Bold',
} as const;

type FontWeight = keyof typeof INTER_FONTS;

interface TextVariantStyle {
  readonly size: number;
  /** "serif" is for English words and IPA. */
  readonly font: FontWeight | 'serif';
  /** Large text grows less, as it does in the platforms' own type scales. */
  readonly maxScale: number;
}

export const TEXT_VARIANTS = {
  figure: { size: 48, font: '700', maxScale: 1 },
  display: { size: 30, font: '700', maxScale: 1.2 },
  title: { size: 24, font: '700', maxScale: 1.3 },
  subtitle: { size: 20, font: '700', maxScale: 1.5 },
  heading: { size: 17, font: '600', maxScale: 1.8 },
  label: { size: 15, font: '600', maxScale: 2 },
  body: { size: 15, font: '400', maxScale: 2 },
  captionStrong: { size: 13, font: '600', maxScale: 2 },
  caption: { size: 13, font: '400', maxScale: 2 },
  smallStrong: { size: 12, font: '600', maxScale: 2 },
  small: { size: 12, font: '400', maxScale: 2 },
  symbol: { size: 56, font: 'serif', maxScale: 1 },
  wordLarge: { size: 40, font: 'serif', maxScale: 1.2 },
  word: { size: 25, font: 'serif', maxScale: 1.5 },
  wordSmall: { size: 22, font: 'serif', maxScale: 1.5 },
  ipa: { size: 16, font: 'serif', maxScale: 1.8 },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getInterfaceFont(
  weight: FontWeight,
  locale: string,
): Pick<TextStyle, 'fontFamily'> & { fontWeight: FontWeight | 'normal' } {
  return needsSystemFont(locale)
    ? { fontWeight: weight }
    : { fontFamily: INTER_FONTS[weight], fontWeight: 'normal' };
}

export function getTextStyle(
  variant: TextVariant,
  locale: string,
  fontScale: number,
): TextStyle & { lineHeight: number } {
  const { size, font, maxScale } = TEXT_VARIANTS[variant];
  const fontSize = size * Math.min(fontScale, maxScale);
  if (font === 'serif') {
    const lineHeight = Math.round(fontSize * SERIF_LINE_HEIGHT_RATIO);
    // Nested in bold text, an inherited weight would make Android fall back to the system font.
    return { fontFamily: SERIF_FONT, fontWeight: 'normal', fontSize, lineHeight, letterSpacing: 0 };
  }

  const isHeadline = size >= TEXT_VARIANTS.subtitle.size;
  const latinLineHeightRatio = isHeadline ? 1.25 : 1.4;
  // Scripts outside Inter stack marks above and below the letters, and several of them join.
  const isLatin = !needsSystemFont(locale);
  return {
    ...getInterfaceFont(font, locale),
    fontSize,
    lineHeight: Math.round(fontSize * (isLatin ? latinLineHeightRatio : 1.5)),
    letterSpacing: isLatin && isHeadline ? -0.02 * fontSize : 0,
  };
}
