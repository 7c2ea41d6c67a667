import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { useLayoutMetrics } from './layout-metrics';
import { Column } from './stack';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';

interface MessageProps {
  /** "spinner" shows that the app is working. */
  readonly icon: LucideIcon | 'spinner';
  readonly title: string;
  readonly body?: string;
  readonly children?: ReactNode;
}

/** A centered explanation that fills the free space of a screen. */
export function Message({ icon, title, body, children }: MessageProps): ReactNode {
  const { colors } = useTheme();
  const { isShortWindow, isLargeText } = useLayoutMetrics();
  const badgeSize = isShortWindow || isLargeText ? 80 : 112;
  return (
    <Column gap="xl" style={styles.message}>
      <View
        style={[
          styles.badge,
          { width: badgeSize, height: badgeSize, backgroundColor: colors.neutralTint },
        ]}
      >
        {icon === 'spinner' ? (
          <ActivityIndicator size="large" color={colors.text} aria-label={title} />
        ) : (
          <Icon glyph={icon} size={badgeSize * 0.4} />
        )}
      </View>
      <Column gap="sm" style={styles.text}>
        <Text
          variant={isShortWindow && !isLargeText ? 'subtitle' : 'title'}
          isCentered
          accessibilityRole="header"
        >
          {title}
        </Text>
        {body && (
          <Text color="textMuted" isCentered>
            {body}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.lg },
  text: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
