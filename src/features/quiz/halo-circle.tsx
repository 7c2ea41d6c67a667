import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useEasedValue } from '../../ui/motion';
import { RADIUS, useTheme } from '../../ui/theme';
import type { Tone } from '../../ui/theme';

interface HaloCircleProps {
  readonly size: number;
  readonly coreSize: number;
  readonly tone: Tone;
  /** The halo's diameter as a fraction of size. */
  readonly haloScale: number;
  readonly children: ReactNode;
}

/** A filled circle in a halo that grows while a word sounds. */
export function HaloCircle({
  size,
  coreSize,
  tone,
  haloScale,
  children,
}: HaloCircleProps): ReactNode {
  const { colors } = useTheme();
  const scale = useEasedValue(haloScale);
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {
            borderRadius: RADIUS.round,
            backgroundColor: colors[tone.tint],
            transform: [{ scale }],
          },
        ]}
      />
      <View
        style={[
          styles.circle,
          { width: coreSize, height: coreSize, backgroundColor: colors[tone.color] },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
