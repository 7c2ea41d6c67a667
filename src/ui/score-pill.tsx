import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getScoreBand } from '../domain/score';
import { Text } from './text';
import { BAND_TONES, RADIUS, SPACING, useTheme } from './theme';

interface ScorePillProps {
  /** Decides the color. */
  readonly score: number | null;
  readonly text: string;
}

export function ScorePill({ score, text }: ScorePillProps): ReactNode {
  const { colors } = useTheme();
  const tone = BAND_TONES[getScoreBand(score)];
  return (
    <View style={[styles.pill, { backgroundColor: colors[tone.tint] }]}>
      <Text variant="label" color={tone.color} isCentered maxScale={1.5}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 60,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
  },
});
