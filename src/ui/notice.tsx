import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../services/services-context';
import { Button } from './button';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useLayoutMetrics } from './layout-metrics';
import { Column, Row } from './stack';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';
import type { ColorName } from './theme';

const NOTICE_COLORS = {
  neutral: { title: 'text', background: 'neutralTint', border: 'neutralTint' },
  card: { title: 'text', background: 'surface', border: 'divider' },
  success: { title: 'success', background: 'successTint', border: 'successTint' },
  // Red is reserved for scores and wrong answers, so a strong outline marks an alert.
  alert: { title: 'text', background: 'surface', border: 'text' },
} as const satisfies Record<string, Record<string, ColorName>>;

const ICON_SIZE = 20;

interface NoticeProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly body?: string;
  /** A screen reader announces an alert when it appears. */
  readonly variant?: keyof typeof NOTICE_COLORS;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  readonly onDismiss?: () => void;
}

export function Notice({
  icon,
  title,
  body,
  variant = 'neutral',
  action,
  onDismiss,
}: NoticeProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isLargeText } = useLayoutMetrics();
  const palette = NOTICE_COLORS[variant];
  const isAlert = variant === 'alert';
  const { announce } = useServices().accessibilitySettings;
  // iOS has no live regions.
  useEffect(() => {
    if (isAlert) void announce(title);
  }, [isAlert, title, announce]);

  return (
    <Column
      gap="md"
      role={isAlert ? 'alert' : undefined}
      style={[
        styles.notice,
        { backgroundColor: colors[palette.background], borderColor: colors[palette.border] },
      ]}
    >
      <Column gap="xs">
        <Row gap="md" align="flex-start">
          {!isLargeText && <Icon glyph={icon} size={ICON_SIZE} color={palette.title} />}
          <Text variant="label" maxScale={1.7} color={palette.title} style={styles.text}>
            {title}
          </Text>
          {onDismiss && (
            <View style={styles.dismissButton}>
              <IconButton icon={X} accessibilityLabel={t`Dismiss`} isPlain onPress={onDismiss} />
            </View>
          )}
        </Row>
        {body && (
          <Row gap="md" style={styles.body}>
            {!isLargeText && <View style={{ width: ICON_SIZE }} />}
            <Text variant="caption" color="textMuted" style={styles.text}>
              {body}
            </Text>
          </Row>
        )}
      </Column>
      {action && <Button {...action} isCompact />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.lg - 1, borderRadius: RADIUS.card, borderWidth: 1 },
  text: { flex: 1 },
  // Lets a touch reach the part of the dismiss button that it covers.
  body: { pointerEvents: 'none' },
  // Aligns the glyph, not its 48-point target, with the padding.
  dismissButton: { margin: -14 },
});
