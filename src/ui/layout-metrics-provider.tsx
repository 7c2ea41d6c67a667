import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAccessibilityState } from '../services/services-context';
import { computeLayoutMetrics, LayoutMetricsContext } from './layout-metrics';

/** Subscribes to the window size and the font scale once, instead of in each component. */
export function LayoutMetricsProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const { fontScale } = useAccessibilityState();
  const metrics = useMemo(
    () => computeLayoutMetrics(width, height, fontScale),
    [width, height, fontScale],
  );
  return <LayoutMetricsContext value={metrics}>{children}</LayoutMetricsContext>;
}
