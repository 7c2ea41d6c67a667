import { useEffect } from 'react';

import { useServices } from '../services/services-context';

export function useKeepScreenAwake(isActive: boolean): void {
  const { appLifecycle } = useServices();
  useEffect(
    () => (isActive ? appLifecycle.keepScreenAwake() : undefined),
    [appLifecycle, isActive],
  );
}
