import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useAccessibilityState } from '../services/services-context';

const DURATION_MS = 200;
const ENTRANCE_SCALE = 0.8;

/** Returns a value that eases to target on the UI thread, or jumps there with Reduce Motion. */
export function useEasedValue(target: number, initialValue = target): Animated.Value {
  const { isReduceMotionEnabled } = useAccessibilityState();
  const [value] = useState(() => new Animated.Value(isReduceMotionEnabled ? target : initialValue));
  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: target,
      duration: isReduceMotionEnabled ? 0 : DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [value, target, isReduceMotionEnabled]);
  return value;
}

/** Returns the style of an Animated.View that grows into place when it mounts. */
export function useEntranceStyle(): { transform: { scale: Animated.Value }[] } {
  return { transform: [{ scale: useEasedValue(1, ENTRANCE_SCALE) }] };
}
