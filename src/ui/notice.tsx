import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useLayoutMetrics } from './layout-metrics';
import { Column, Row } from './stack';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';

interface NoticeProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly body?: string;
  /** A screen reader announces an alert when it appears. */
  readonly isAlert?: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  readonly onDismiss?: () => void;
}

export function Notice({ icon, title, body, isAlert, action, onDismiss }: NoticeProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isLargeText } = useLayoutMetrics();
  return (
    <Column
      gap="md"
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'polite' : undefined}
      style={[styles.notice, { backgroundColor: colors.neutralTint }]}
    >
      <Row gap="md" align="flex-start">
        {!isLargeText && <Icon glyph={icon} />}
        <Column gap="xs" isFlexible>
          <Text variant="label">{title}</Text>
          {body && (
            <Text variant="caption" color="textMuted">
              {body}
            </Text>
          )}
        </Column>
        {onDismiss && (
          <View style={styles.dismissButton}>
            <IconButton icon={X} accessibilityLabel={t`Dismiss`} isPlain onPress={onDismiss} />
          </View>
        )}
      </Row>
      {action && <Button {...action} isCompact />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.lg, borderRadius: RADIUS.card },
  // Aligns the glyph, not its 48-point target, with the padding.
  dismissButton: { margin: -14 },
});
