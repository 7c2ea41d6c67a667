import { isEqual } from 'es-toolkit';
import { AccessibilityInfo, Dimensions, Platform } from 'react-native';

import type { AccessibilitySettings, AccessibilityState } from '../services/system-services';

const ANNOUNCEMENT_LATENCY_MS = 500;
const ANNOUNCEMENT_MS_PER_CHARACTER = 70;
const MAX_ANNOUNCEMENT_MS = 10_000;

/**
 * VoiceOver reports the end of an announcement, unless it drops it. TalkBack never does, so on
 * Android the estimated duration is the only signal.
 */
function announceAndWait(text: string): Promise<void> {
  const estimatedMs = ANNOUNCEMENT_LATENCY_MS + text.length * ANNOUNCEMENT_MS_PER_CHARACTER;
  const timeoutMs = Platform.OS === 'ios' ? 2 * estimatedMs : estimatedMs;

  return new Promise((resolve) => {
    const timer = setTimeout(finish, Math.min(timeoutMs, MAX_ANNOUNCEMENT_MS));
    const subscription = AccessibilityInfo.addEventListener('announcementFinished', (event) => {
      if (event.announcement === text) finish();
    });
    function finish(): void {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
    AccessibilityInfo.announceForAccessibility(text);
  });
}

/** The system subscriptions last as long as the process. */
export function createAccessibilitySettings(): AccessibilitySettings {
  const listeners = new Set<() => void>();
  let state: AccessibilityState = {
    isScreenReaderEnabled: false,
    isReduceMotionEnabled: false,
    fontScale: Dimensions.get('window').fontScale,
  };

  function updateState(changes: Partial<AccessibilityState>): void {
    const nextState = { ...state, ...changes };
    if (isEqual(nextState, state)) return;
    state = nextState;
    listeners.forEach((listener) => listener());
  }
  function setScreenReader(isScreenReaderEnabled: boolean): void {
    updateState({ isScreenReaderEnabled });
  }
  function setReduceMotion(isReduceMotionEnabled: boolean): void {
    updateState({ isReduceMotionEnabled });
  }

  AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader, console.warn);
  AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion, console.warn);
  AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReader);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);
  Dimensions.addEventListener('change', ({ window }) =>
    updateState({ fontScale: window.fontScale }),
  );

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    announce: (text) => (state.isScreenReaderEnabled ? announceAndWait(text) : Promise.resolve()),
  };
}
