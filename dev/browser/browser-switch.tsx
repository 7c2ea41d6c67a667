import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { SwitchProps } from 'react-native';

import { RADIUS, TOUCH_TARGET_SIZE } from '../../src/ui/theme';

/** Has the proportions of the iOS switch. react-native-web's own ignores thumbColor while on. */
export function BrowserSwitch({
  accessibilityLabel,
  value = false,
  trackColor,
  thumbColor,
  onValueChange,
}: SwitchProps): ReactNode {
  const backgroundColor = (value ? trackColor?.true : trackColor?.false) ?? undefined;
  return (
    <Pressable
      accessibilityRole="switch"
      accessibilityLabel={accessibilityLabel}
      aria-checked={value}
      onPress={() => void onValueChange?.(!value)}
      style={styles.target}
    >
      <View
        style={[styles.track, { backgroundColor, alignItems: value ? 'flex-end' : 'flex-start' }]}
      >
        <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: { width: 51, padding: 2, borderRadius: RADIUS.round },
  thumb: { width: 27, height: 27, borderRadius: RADIUS.round },
});
