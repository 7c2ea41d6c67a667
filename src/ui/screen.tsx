import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutMetrics } from './layout-metrics';
import { MAX_CONTENT_WIDTH, SPACING, useTheme } from './theme';

interface ScreenFrameProps {
  /** The navigator's bar on this screen, which already covers one safe-area inset. */
  readonly bar: 'header' | 'tabs' | 'none';
  readonly children: ReactNode;
}

interface ScreenProps extends ScreenFrameProps {
  /** The main actions, pinned within thumb reach. With large text they scroll instead. */
  readonly footer?: ReactNode;
  /** Pins the footer with large text too. Its own text size must then be limited. */
  readonly isFooterAlwaysPinned?: boolean;
}

interface Heights {
  viewport: number;
  content: number;
}

/** Returns the style that centers content in a column of readable width. */
export function useContentStyle(): ViewStyle {
  const { screenPadding } = useLayoutMetrics();
  return { ...styles.content, paddingHorizontal: screenPadding };
}

/** Returns the padding that keeps the end of a screen's content above the home indicator. */
export function useBottomPadding(bar: ScreenFrameProps['bar']): number {
  const insets = useSafeAreaInsets();
  return SPACING.md + (bar === 'tabs' ? 0 : insets.bottom);
}

/** The background and top inset of a screen that brings its own scrolling list. */
export function ScreenFrame({ bar, children }: ScreenFrameProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = {
    flex: 1,
    backgroundColor: colors.background,
    paddingTop: bar === 'header' ? 0 : insets.top,
  };
  return <View style={frame}>{children}</View>;
}

export function Screen({
  bar,
  footer,
  isFooterAlwaysPinned = false,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const contentStyle = useContentStyle();
  const { isOverflowing, recordHeights } = useOverflow();
  const { isLargeText } = useLayoutMetrics();
  const paddingBottom = useBottomPadding(bar);
  const isFooterPinned = Boolean(footer) && (isFooterAlwaysPinned || !isLargeText);
  return (
    <ScreenFrame bar={bar}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[contentStyle, styles.body, !isFooterPinned && { paddingBottom }]}
        onLayout={({ nativeEvent }) => recordHeights({ viewport: nativeEvent.layout.height })}
        onContentSizeChange={(_, height) => recordHeights({ content: height })}
      >
        {children}
        {footer && !isFooterPinned && <View style={styles.scrollingFooter}>{footer}</View>}
      </ScrollView>
      {isFooterPinned && (
        <View
          style={{ borderTopWidth: 1, borderColor: isOverflowing ? colors.divider : 'transparent' }}
        >
          <View style={[contentStyle, styles.pinnedFooter, { paddingBottom }]}>{footer}</View>
        </View>
      )}
    </ScreenFrame>
  );
}

/** Tells whether content scrolls under the footer, which then needs an edge. */
function useOverflow(): {
  isOverflowing: boolean;
  recordHeights: (heights: Partial<Heights>) => void;
} {
  const heightsRef = useRef<Heights>({ viewport: Infinity, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);
  const recordHeights = (heights: Partial<Heights>): void => {
    const { viewport, content } = Object.assign(heightsRef.current, heights);
    setIsOverflowing(content > viewport + SPACING.md);
  };
  return { isOverflowing, recordHeights };
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  body: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  pinnedFooter: { gap: SPACING.sm, paddingTop: SPACING.sm },
  scrollingFooter: { gap: SPACING.sm, marginTop: 'auto' },
});
