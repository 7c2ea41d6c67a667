import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';

import { useLayoutMetrics } from './layout-metrics';
import { SPACING } from './theme';

interface StackProps extends ViewProps {
  readonly gap?: keyof typeof SPACING;
  readonly align?: ViewStyle['alignItems'];
  /** Takes the remaining space of the parent. */
  readonly isFlexible?: boolean;
}

export function Column({ gap, align, isFlexible, style, ...props }: StackProps): ReactNode {
  const layout = { gap: gap && SPACING[gap], alignItems: align, flex: isFlexible ? 1 : undefined };
  return <View style={[layout, style]} {...props} />;
}

interface RowProps extends StackProps {
  /** Keeps side A on the left in a right-to-left locale. */
  readonly isLeftToRight?: boolean;
}

export function Row({ align = 'center', isLeftToRight, style, ...props }: RowProps): ReactNode {
  const layout: ViewStyle = { flexDirection: 'row', ...(isLeftToRight && { direction: 'ltr' }) };
  return <Column align={align} style={[layout, style]} {...props} />;
}

interface EqualColumnsProps {
  readonly children: readonly [ReactNode, ReactNode];
  readonly isLeftToRight?: boolean;
}

/** Two cells of equal size, side by side, or stacked when the text is large. */
export function EqualColumns({ children, isLeftToRight }: EqualColumnsProps): ReactNode {
  const { isLargeText } = useLayoutMetrics();
  const [first, second] = children;
  if (isLargeText || !first || !second) {
    return (
      <Column gap="sm">
        {first}
        {second}
      </Column>
    );
  }
  return (
    <Row gap="sm" align="stretch" isLeftToRight={isLeftToRight}>
      <Column isFlexible>{first}</Column>
      <Column isFlexible>{second}</Column>
    </Row>
  );
}
