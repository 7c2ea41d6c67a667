import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { useLayoutMetrics } from './layout-metrics';
import { Row } from './stack';
import { Text } from './text';
import { BUTTON_HEIGHT, RADIUS, SPACING, TOUCH_TARGET_SIZE, useTheme } from './theme';
import type { ColorName } from './theme';
import { Touchable } from './touchable';

interface ButtonColors {
  readonly text: ColorName;
  readonly subtitle: ColorName;
  readonly background?: ColorName;
  readonly border?: ColorName;
}

const BUTTON_COLORS = {
  filled: { text: 'onInverse', subtitle: 'onInverseMuted', background: 'inverse' },
  outlined: { text: 'text', subtitle: 'textMuted', background: 'surface', border: 'divider' },
  plain: { text: 'text', subtitle: 'textMuted' },
  disabled: { text: 'textMuted', subtitle: 'textMuted', background: 'neutralTint' },
} as const satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  readonly label: string;
  readonly subtitle?: string;
  readonly icon?: LucideIcon;
  readonly variant?: 'filled' | 'outlined' | 'plain';
  readonly isCompact?: boolean;
  readonly isDisabled?: boolean;
  readonly maxScale?: number;
  readonly onPress: () => void;
}

export function Button({
  label,
  subtitle,
  icon,
  variant = 'outlined',
  isCompact = false,
  isDisabled = false,
  maxScale,
  onPress,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { isLargeText, isNarrowWindow } = useLayoutMetrics();
  const palette: ButtonColors = BUTTON_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      accessibilityLabel={subtitle ? `${label}, ${subtitle}` : label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        {
          minHeight: isCompact ? TOUCH_TARGET_SIZE : BUTTON_HEIGHT,
          backgroundColor: palette.background && colors[palette.background],
          borderColor: palette.border ? colors[palette.border] : 'transparent',
        },
      ]}
    >
      <Row gap="sm" style={styles.content}>
        {icon && !isLargeText && (
          <Icon glyph={icon} size={subtitle ? 16 : 18} color={palette.text} />
        )}
        <Text
          variant={isCompact || isNarrowWindow ? 'label' : 'heading'}
          color={palette.text}
          maxScale={maxScale}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
      {subtitle && (
        <Text
          variant="small"
          color={palette.subtitle}
          maxScale={maxScale}
          isCentered
          style={styles.subtitle}
        >
          {subtitle}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    // Fills a cell of EqualColumns, so that two neighbors have the same height.
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  content: { justifyContent: 'center' },
  label: { flexShrink: 1 },
  subtitle: { marginTop: -2, marginBottom: 2 },
});
