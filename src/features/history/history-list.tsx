import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { FlatListProps } from 'react-native';

import { useContentStyle } from '../../ui/screen';
import { SPACING } from '../../ui/theme';

/** A virtualized list with the margins of Screen. */
export function HistoryList<Item>(props: FlatListProps<Item>): ReactNode {
  const contentStyle = useContentStyle();
  return <FlatList contentContainerStyle={[contentStyle, styles.content]} {...props} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
