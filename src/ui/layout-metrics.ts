import { useWindowDimensions } from 'react-native';

import { useAccessibilityState } from '../services/services-context';
import { MAX_CONTENT_WIDTH, SPACING } from './theme';

const LARGE_FONT_SCALE = 1.3;
const NARROW_WINDOW_WIDTH = 360;
const SHORT_WINDOW_HEIGHT = 700;

interface LayoutMetrics {
  readonly screenPadding: number;
  /** The width inside screenPadding. */
  readonly contentWidth: number;
  readonly fontScale: number;
  /** When true, rows of controls stack and footers scroll with the content. */
  readonly isLargeText: boolean;
  readonly isShortWindow: boolean;
  readonly isNarrowWindow: boolean;
}

export function useLayoutMetrics(): LayoutMetrics {
  const { width, height } = useWindowDimensions();
  const { fontScale } = useAccessibilityState();
  const isNarrowWindow = width < NARROW_WINDOW_WIDTH;
  const screenPadding = isNarrowWindow ? SPACING.lg : SPACING.xl;
  return {
    screenPadding,
    contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * screenPadding,
    fontScale,
    isLargeText: fontScale > LARGE_FONT_SCALE,
    isShortWindow: height < SHORT_WINDOW_HEIGHT,
    isNarrowWindow,
  };
}
