import { Children, Fragment, isValidElement } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { Column } from './stack';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';

const CARD_BORDER_WIDTH = 1;
/** The padding and border on each side of a card's content. */
export const CARD_INSET = SPACING.lg + CARD_BORDER_WIDTH;

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.surface, borderColor: colors.divider };
  return <View style={[styles.card, surface, style]} {...props} />;
}

interface ListCardProps {
  readonly title?: string;
  readonly role?: 'radiogroup';
  readonly children: ReactNode;
}

/** A card of rows with dividers, under an optional section title. */
export function ListCard({ title, role, children }: ListCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="sm">
      {title && (
        <Text variant="captionStrong" color="textMuted" accessibilityRole="header">
          {title}
        </Text>
      )}
      <Card role={role} style={styles.list}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View style={{ height: 1, backgroundColor: colors.divider }} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: CARD_BORDER_WIDTH,
  },
  list: { paddingVertical: 0, gap: 0 },
});
