import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAccessibilityState } from '../../services/services-context';
import { RADIUS, useTheme } from '../../ui/theme';
import type { Tone } from '../../ui/theme';

const TRANSITION_DURATION_MS = 200;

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
  const { isReduceMotionEnabled } = useAccessibilityState();
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {
            borderRadius: RADIUS.round,
            backgroundColor: colors[tone.tint],
            transform: [{ scale: haloScale }],
            transitionProperty: 'transform',
            transitionDuration: isReduceMotionEnabled ? 0 : TRANSITION_DURATION_MS,
            transitionTimingFunction: 'ease-out',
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
