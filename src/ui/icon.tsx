import { useLingui } from '@lingui/react';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getDirection } from '../i18n/supported-locales';
import { useTheme } from './theme';
import type { ColorName } from './theme';

interface IconProps {
  readonly glyph: LucideIcon;
  readonly size?: number;
  readonly color?: ColorName;
  /** Mirrors the icon in a right-to-left locale. */
  readonly isDirectional?: boolean;
}

export function Icon({
  glyph: Glyph,
  size = 20,
  color = 'text',
  isDirectional = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const { locale } = useLingui().i18n;
  const isMirrored = isDirectional && getDirection(locale) === 'rtl';
  const icon = <Glyph aria-hidden size={size} color={colors[color]} />;
  return isMirrored ? <View style={{ transform: [{ scaleX: -1 }] }}>{icon}</View> : icon;
}
