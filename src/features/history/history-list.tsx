import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { FlatListProps } from 'react-native';

import { useBottomPadding, useContentStyle } from '../../ui/screen';
import { SPACING } from '../../ui/theme';

interface HistoryListProps<Item> extends FlatListProps<Item> {
  readonly bar: 'header' | 'tabs';
}

/** A virtualized list with the margins of Screen. */
export function HistoryList<Item>({ bar, ...props }: HistoryListProps<Item>): ReactNode {
  const contentStyle = useContentStyle();
  const paddingBottom = useBottomPadding(bar);
  return (
    <FlatList
      contentContainerStyle={[contentStyle, styles.content, { paddingBottom }]}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.sm },
  header: { marginBottom: SPACING.xs },
});
