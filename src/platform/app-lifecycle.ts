import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';

import type { AppLifecycle, Unsubscribe } from '../services/system-services';

/** The state is "unknown" or null during launch, which counts as foreground. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background' && state !== 'inactive';
}

export function isForeground(): boolean {
  return isForegroundState(AppState.currentState);
}

export function subscribeToForeground(listener: () => void): Unsubscribe {
  let wasForeground = isForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    if (isForegroundState(state) === wasForeground) return;
    wasForeground = !wasForeground;
    listener();
  });
  return () => subscription.remove();
}

export function createAppLifecycle(): AppLifecycle {
  let wakeLockCount = 0;

  function keepScreenAwake(): () => void {
    wakeLockCount += 1;
    const tag = `wake-lock-${wakeLockCount}`;
    // Both calls reject when Android has no current activity, and then there is no screen to hold.
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(() => undefined);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    };
  }

  return { isForeground, subscribe: subscribeToForeground, keepScreenAwake };
}
