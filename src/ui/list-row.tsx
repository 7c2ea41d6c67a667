import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { useLayoutMetrics } from './layout-metrics';
import { Column, Row } from './stack';
import { Text } from './text';
import { BUTTON_HEIGHT, SPACING } from './theme';
import type { ColorName } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: LucideIcon;
  readonly color?: ColorName;
  /** Shown at the end of the row. */
  readonly children?: ReactNode;
}

export function ListRow({ title, subtitle, icon, color, children }: ListRowProps): ReactNode {
  const { isLargeText } = useLayoutMetrics();
  return (
    <Row gap="md" style={styles.row}>
      {icon && !isLargeText && <Icon glyph={icon} color={color ?? 'textMuted'} />}
      <Column isFlexible>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

interface LinkRowProps extends ListRowProps {
  /** Replaces the label that is built from title and subtitle. */
  readonly accessibilityLabel?: string;
  readonly onPress: () => void;
}

export function LinkRow({
  accessibilityLabel,
  onPress,
  children,
  ...row
}: LinkRowProps): ReactNode {
  const defaultLabel = row.subtitle ? `${row.title}, ${row.subtitle}` : row.title;
  return (
    <Touchable accessibilityLabel={accessibilityLabel ?? defaultLabel} onPress={onPress}>
      <ListRow {...row}>
        {children}
        <Icon glyph={ChevronRight} size={18} color="textMuted" isDirectional />
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: BUTTON_HEIGHT, paddingVertical: SPACING.md },
});
