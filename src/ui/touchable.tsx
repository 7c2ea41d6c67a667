import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { TOUCH_TARGET_SIZE } from './theme';

interface TouchableProps {
  readonly accessibilityLabel: string;
  readonly accessibilityRole?: 'button' | 'radio' | 'switch' | 'tab';
  readonly isDisabled?: boolean;
  /** The state of a radio, a switch or a tab. */
  readonly isSelected?: boolean;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The base of every control: labelled, at least 48 by 48, and dimmed while pressed. */
export function Touchable({
  accessibilityLabel,
  accessibilityRole = 'button',
  isDisabled = false,
  isSelected,
  onPress,
  style,
  children,
}: TouchableProps): ReactNode {
  const isTab = accessibilityRole === 'tab';
  return (
    <Pressable
      accessibilityRole={accessibilityRole}
      accessibilityLabel={accessibilityLabel}
      aria-selected={isTab ? isSelected : undefined}
      aria-checked={isTab ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE },
  pressed: { opacity: 0.7 },
});
