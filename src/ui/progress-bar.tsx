import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useTheme } from './theme';
import type { ColorName } from './theme';

interface ProgressBarProps {
  /** 0 to 1. */
  readonly fraction: number;
  readonly color?: ColorName;
}

/** A drawing only: the text beside it carries the value. */
export function ProgressBar({ fraction, color = 'text' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.divider }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.round } });
