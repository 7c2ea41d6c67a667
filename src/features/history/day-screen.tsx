import { useLingui } from '@lingui/react/macro';
import { Redirect, router, Stack, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import type { ReactNode } from 'react';

import { catalog } from '../../content/catalog';
import { TRIALS_PER_ROUND } from '../../domain/round';
import { computePercentage } from '../../domain/score';
import { useFormatters } from '../../i18n/formatters';
import { formatBorderName, MODE_TITLES } from '../../i18n/labels';
import type { RoundSummary } from '../../storage/history';
import { LoadFailureNotice } from '../../ui/load-failure-notice';
import { ScreenFrame } from '../../ui/screen';
import { useHistoryQuery } from '../../ui/use-history-query';
import { AccuracyRow } from './accuracy-row';
import { HistoryList } from './history-list';

export function DayScreen(): ReactNode {
  const { localDate } = useLocalSearchParams<{ localDate: string }>();
  const { formatDate } = useFormatters();
  const {
    data: rounds,
    hasFailed,
    retryQuery,
  } = useHistoryQuery(useCallback((history) => history.listRoundsOfDay(localDate), [localDate]));
  // A link can hold any text, and only a day with rounds is known to be a valid date.
  if (rounds?.length === 0) return <Redirect href="/history" />;

  return (
    <ScreenFrame bar="header">
      <Stack.Screen options={{ title: rounds ? formatDate(localDate) : '' }} />
      <HistoryList
        bar="header"
        data={rounds}
        keyExtractor={(round) => round.id}
        renderItem={({ item }) => <RoundRow round={item} />}
        ListEmptyComponent={hasFailed ? <LoadFailureNotice onRetry={retryQuery} /> : null}
      />
    </ScreenFrame>
  );
}

function RoundRow({ round }: { readonly round: RoundSummary }): ReactNode {
  const { i18n, t } = useLingui();
  const { formatTime, formatNumber } = useFormatters();
  const border = round.mode === 'mixed' ? undefined : catalog.findBorder(round.borderIds[0] ?? '');
  const modeTitle = i18n._(MODE_TITLES[round.mode]);
  const time = formatTime(new Date(round.finishedAt));
  const title = border ? formatBorderName(i18n, border) : modeTitle;
  const subtitle = border ? `${time} · ${modeTitle}` : time;
  const count = formatNumber(round.correctCount);
  const total = formatNumber(TRIALS_PER_ROUND);
  return (
    <AccuracyRow
      title={title}
      subtitle={subtitle}
      accuracy={computePercentage(round.correctCount, TRIALS_PER_ROUND)}
      accuracyText={`${count}/${total}`}
      accessibilityLabel={`${title}, ${subtitle}, ${t`${count} of ${total} correct`}`}
      onPress={() =>
        router.navigate({ pathname: '/round/[roundId]', params: { roundId: round.id } })
      }
    />
  );
}
