import { useAccessibilityState } from '../services/services-context';

const MOTION_DURATIONS_MS = { short: 200, long: 300 } as const;

/** Returns the duration of an animation in ms, which is 0 with Reduce Motion. */
export function useMotionDuration(length: keyof typeof MOTION_DURATIONS_MS): number {
  return useAccessibilityState().isReduceMotionEnabled ? 0 : MOTION_DURATIONS_MS[length];
}
