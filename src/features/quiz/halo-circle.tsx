import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useMotionDuration } from '../../ui/motion';
import { RADIUS, useTheme } from '../../ui/theme';
import type { Tone } from '../../ui/theme';

const ENTRANCE_KEYFRAMES = { from: { opacity: 0.4, transform: [{ scale: 0.8 }] } };

interface HaloCircleProps {
  readonly size: number;
  readonly coreSize: number;
  readonly tone: Tone;
  /** The halo's diameter as a fraction of size. */
  readonly haloScale: number;
  /** Grows into place when it mounts. */
  readonly hasEntrance?: boolean;
  readonly children: ReactNode;
}

/** A filled circle in a halo that grows while a word sounds. */
export function HaloCircle({
  size,
  coreSize,
  tone,
  haloScale,
  hasEntrance = false,
  children,
}: HaloCircleProps): ReactNode {
  const { colors } = useTheme();
  const durationMs = useMotionDuration('short');
  return (
    <Animated.View
      style={[
        styles.circle,
        { width: size, height: size },
        hasEntrance &&
          durationMs > 0 && {
            animationName: ENTRANCE_KEYFRAMES,
            animationDuration: durationMs,
            animationTimingFunction: 'ease-out',
          },
      ]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {
            borderRadius: RADIUS.round,
            backgroundColor: colors[tone.tint],
            transform: [{ scale: haloScale }],
            transitionProperty: 'transform',
            transitionDuration: durationMs,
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
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
