import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { RADIUS, useTheme } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  readonly icon: LucideIcon;
  readonly accessibilityLabel: string;
  readonly isHighlighted?: boolean;
  /** Makes the button a switch whose state is isHighlighted. */
  readonly isToggle?: boolean;
  readonly isPlain?: boolean;
  readonly onPress: () => void;
}

export function IconButton({
  icon,
  accessibilityLabel,
  isHighlighted = false,
  isToggle = false,
  isPlain = false,
  onPress,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityRole={isToggle ? 'switch' : 'button'}
      isSelected={isToggle ? isHighlighted : undefined}
      onPress={onPress}
      style={[
        styles.button,
        !isPlain && {
          borderWidth: 1,
          backgroundColor: isHighlighted ? colors.inverse : colors.surface,
          borderColor: isHighlighted ? colors.inverse : colors.divider,
        },
      ]}
    >
      <Icon glyph={icon} color={isHighlighted ? 'onInverse' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
