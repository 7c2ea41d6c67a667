import type { TextStyle } from 'react-native';

import { SERIF_LINE_HEIGHT_RATIO, TEXT_VARIANTS } from './typography';
import type { TextVariant } from './typography';

// An upper estimate of the mean letter width of Charis SIL, in em.
const LETTER_WIDTH_RATIO = 0.56;

/** Returns the font size at which each of texts fits on one line of the given width. */
export function fitWords(
  texts: readonly string[],
  variant: TextVariant,
  width: number,
  fontScale: number,
): TextStyle {
  const { size, maxScale } = TEXT_VARIANTS[variant];
  const letterCount = Math.max(...texts.map((text) => text.length));
  const fittingSize = width / (letterCount * LETTER_WIDTH_RATIO);
  const fontSize = Math.min(size * Math.min(fontScale, maxScale), fittingSize);
  return { fontSize, lineHeight: Math.round(fontSize * SERIF_LINE_HEIGHT_RATIO) };
}
