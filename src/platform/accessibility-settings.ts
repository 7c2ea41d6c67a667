import { isEqual } from 'es-toolkit';
import { AccessibilityInfo, Dimensions, Platform } from 'react-native';

import { Observable } from '../services/observable';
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
    const timer = setTimeout(finishAnnouncement, Math.min(timeoutMs, MAX_ANNOUNCEMENT_MS));
    const subscription = AccessibilityInfo.addEventListener('announcementFinished', (event) => {
      if (event.announcement === text) finishAnnouncement();
    });
    function finishAnnouncement(): void {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
    AccessibilityInfo.announceForAccessibility(text);
  });
}

/** The system subscriptions last as long as the process. */
export function createAccessibilitySettings(): AccessibilitySettings {
  const state = new Observable<AccessibilityState>({
    isScreenReaderEnabled: false,
    isReduceMotionEnabled: false,
    fontScale: Dimensions.get('window').fontScale,
  });

  function updateState(changes: Partial<AccessibilityState>): void {
    const nextState = { ...state.getValue(), ...changes };
    if (!isEqual(nextState, state.getValue())) state.setValue(nextState);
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
    getState: state.getValue,
    subscribe: state.subscribe,
    announce: (text) =>
      state.getValue().isScreenReaderEnabled ? announceAndWait(text) : Promise.resolve(),
  };
}
