import { useLingui } from '@lingui/react';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';

import { getDirection } from '../i18n/supported-locales';
import { useLayoutMetrics } from './layout-metrics';
import { useTheme } from './theme';
import type { ColorName } from './theme';
import { getTextStyle, TEXT_VARIANTS } from './typography';
import type { TextVariant } from './typography';

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly isCentered?: boolean;
  /** An upper limit on the font scale, for text in a box of fixed size. */
  readonly maxScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  maxScale = Infinity,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { locale } = useLingui().i18n;
  const { fontScale } = useLayoutMetrics();
  const isEnglish = TEXT_VARIANTS[variant].font === 'serif';
  return (
    <NativeText
      // getTextStyle applies the scale of AccessibilitySettings instead.
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[
        getTextStyle(variant, locale, Math.min(fontScale, maxScale)),
        { color: colors[color], writingDirection: isEnglish ? 'ltr' : getDirection(locale) },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
