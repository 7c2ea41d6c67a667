import { createContext, useSyncExternalStore } from 'react';

import type { Services } from './services';
import type { AccessibilityState } from './system-services';
import { useRequiredContext } from './use-required-context';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useAccessibilityState(): AccessibilityState {
  const { accessibilitySettings } = useServices();
  return useSyncExternalStore(accessibilitySettings.subscribe, accessibilitySettings.getState);
}

export function useIsForeground(): boolean {
  const { appLifecycle } = useServices();
  return useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isForeground);
}
