import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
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
  // On the tab, the gap after the list's header spaces the first row.
  const paddingTop = bar === 'tabs' ? 0 : SPACING.sm;
  return (
    <FlatList
      contentContainerStyle={[contentStyle, { gap: SPACING.sm, paddingTop, paddingBottom }]}
      {...props}
    />
  );
}
