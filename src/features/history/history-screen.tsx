import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useProgress } from '../../storage/store-hooks';
import { Button } from '../../ui/button';
import { OverlappingSounds } from '../../ui/overlapping-sounds';
import { PageTitle } from '../../ui/page-title';
import { Screen, ScreenFrame } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { BackupNote } from './backup-note';
import { BorderChartList } from './border-chart-list';
import { DayList } from './day-list';

export function HistoryScreen(): ReactNode {
  const { t } = useLingui();
  const { finishedRoundCount } = useProgress();
  const [view, setView] = useState<'days' | 'borders'>('days');

  const header = (
    <Column gap="md">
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
      <BackupNote />
    </Column>
  );

  if (finishedRoundCount === 0) {
    return (
      <Screen bar="tabs">
        {header}
        <EmptyHistory />
      </Screen>
    );
  }
  return (
    <ScreenFrame bar="tabs">
      {view === 'days' ? <DayList header={header} /> : <BorderChartList header={header} />}
    </ScreenFrame>
  );
}

function EmptyHistory(): ReactNode {
  const { t } = useLingui();
  return (
    <Column gap="xl" align="center" style={styles.empty}>
      <OverlappingSounds />
      <Text
        variant="heading"
        isCentered
        style={styles.emptyText}
      >{t`No rounds yet — pick a border on the map.`}</Text>
      <Column style={styles.emptyAction}>
        <Button variant="filled" label={t`Open the map`} onPress={() => router.navigate('/')} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  emptyText: { maxWidth: 260 },
  // Without an exact width, Yoga gives the button all the free height.
  emptyAction: { width: 240 },
});
