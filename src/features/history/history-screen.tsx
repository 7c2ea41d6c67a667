import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useProgress } from '../../storage/store-hooks';
import { Button } from '../../ui/button';
import { OverlappingSounds } from '../../ui/overlapping-sounds';
import { PageTitle } from '../../ui/page-title';
import { ScreenFrame, useContentStyle } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { BorderChartList } from './border-chart-list';
import { DayList } from './day-list';

export function HistoryScreen(): ReactNode {
  const { t } = useLingui();
  const { finishedRoundCount } = useProgress();
  const [view, setView] = useState<'days' | 'borders'>('days');

  const contentStyle = useContentStyle();
  const List = view === 'days' ? DayList : BorderChartList;

  // The switch is outside the lists, so that it keeps a screen reader's focus when they change.
  return (
    <ScreenFrame bar="tabs">
      <Column gap="md" style={[contentStyle, styles.header]}>
        <PageTitle title={t`History`} />
        <SegmentedControl
          accessibilityLabel={t`History`}
          options={[
            { value: 'days', label: t`By day` },
            { value: 'borders', label: t`By border` },
          ]}
          value={view}
          onChange={setView}
        />
      </Column>
      {finishedRoundCount === 0 ? <EmptyHistory /> : <List />}
    </ScreenFrame>
  );
}

function EmptyHistory(): ReactNode {
  const { t } = useLingui();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.empty}>
      <OverlappingSounds />
      <Text
        variant="heading"
        isCentered
        style={styles.emptyText}
      >{t`No rounds yet — pick a border on the map.`}</Text>
      <Column style={styles.emptyAction}>
        <Button variant="filled" label={t`Open the map`} onPress={() => router.navigate('/')} />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xxxl,
  },
  emptyText: { maxWidth: 260 },
  // Without an exact width, Yoga gives the button all the free height.
  emptyAction: { width: 240 },
});
