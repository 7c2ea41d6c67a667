import { createContext } from 'react';

import { useRequiredContext } from '../services/use-required-context';
import { MAX_CONTENT_WIDTH, SPACING } from './theme';

const LARGE_FONT_SCALE = 1.3;
const NARROW_WINDOW_WIDTH = 360;
const SHORT_WINDOW_HEIGHT = 700;

interface LayoutMetrics {
  readonly windowHeight: number;
  readonly screenPadding: number;
  /** The width inside screenPadding. */
  readonly contentWidth: number;
  readonly fontScale: number;
  /** When true, rows of controls stack and footers scroll with the content. */
  readonly isLargeText: boolean;
  readonly isShortWindow: boolean;
  readonly isNarrowWindow: boolean;
}

export const LayoutMetricsContext = createContext<LayoutMetrics | null>(null);

export function useLayoutMetrics(): LayoutMetrics {
  return useRequiredContext(LayoutMetricsContext, 'LayoutMetricsContext');
}

export function computeLayoutMetrics(
  width: number,
  height: number,
  fontScale: number,
): LayoutMetrics {
  const isNarrowWindow = width < NARROW_WINDOW_WIDTH;
  const screenPadding = isNarrowWindow ? SPACING.lg : SPACING.xl;
  return {
    windowHeight: height,
    screenPadding,
    contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * screenPadding,
    fontScale,
    isLargeText: fontScale > LARGE_FONT_SCALE,
    isShortWindow: height < SHORT_WINDOW_HEIGHT,
    isNarrowWindow,
  };
}
