import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { memo, useCallback, useState } from 'react';
import type { ReactNode } from 'react';

import { TRIALS_PER_ROUND } from '../../domain/round';
import { computePercentage } from '../../domain/score';
import { useFormatters } from '../../i18n/formatters';
import { useIsForeground, useServices } from '../../services/services-context';
import type { DaySummary } from '../../storage/history';
import { LoadFailureNotice } from '../../ui/load-failure-notice';
import { useHistoryQuery } from '../../ui/use-history-query';
import { AccuracyRow } from './accuracy-row';
import { BackupNote } from './backup-note';
import { HistoryList } from './history-list';

const PAGE_SIZE = 30;

export function DayList(): ReactNode {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const {
    data: days,
    hasFailed,
    retryQuery,
  } = useHistoryQuery(useCallback((history) => history.listDays(limit), [limit]));
  return (
    <HistoryList
      bar="tabs"
      data={days}
      keyExtractor={(day) => day.localDate}
      renderItem={({ item }) => <DayRow {...item} />}
      initialNumToRender={8}
      windowSize={5}
      onEndReached={() => days?.length === limit && setLimit(limit + PAGE_SIZE)}
      ListHeaderComponent={BackupNote}
      ListEmptyComponent={hasFailed ? <LoadFailureNotice onRetry={retryQuery} /> : null}
    />
  );
}

const DayRow = memo(function DayRow({
  localDate,
  roundCount,
  correctCount,
}: DaySummary): ReactNode {
  const { t } = useLingui();
  const { clock } = useServices();
  const { formatWeekdayAndDate, formatPercentage } = useFormatters();
  // The date can change while the app is in the background, so each return reads it again.
  useIsForeground();
  const title = localDate === clock.getLocalDate() ? t`Today` : formatWeekdayAndDate(localDate);
  const subtitle = t`${plural(roundCount, { one: '# round', other: '# rounds' })}`;
  const accuracy = computePercentage(correctCount, roundCount * TRIALS_PER_ROUND);
  const percentage = formatPercentage(accuracy);
  return (
    <AccuracyRow
      title={title}
      subtitle={subtitle}
      accuracy={accuracy}
      accuracyText={percentage}
      accessibilityLabel={`${title}, ${subtitle}, ${t`${percentage} correct`}`}
      onPress={() => router.navigate(`/day/${localDate}`)}
    />
  );
});
