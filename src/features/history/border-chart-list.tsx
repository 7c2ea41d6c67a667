import type { ReactNode } from 'react';

import { catalog } from '../../content/catalog';
import { getBorderProgress } from '../../domain/progress';
import { computeBorderScore } from '../../domain/score';
import { useProgress } from '../../storage/store-hooks';
import { BackupNote } from './backup-note';
import { BorderChartCard } from './border-chart-card';
import { HistoryList } from './history-list';

/** The borders that have answers: those with a score first, most recently heard on top. */
export function BorderChartList(): ReactNode {
  const progress = useProgress();
  const rows = catalog.borders
    .map((border) => ({ border, ...getBorderProgress(progress, border.id) }))
    .filter(({ recentAnswers }) => recentAnswers.length > 0)
    .map((row) => ({ ...row, hasScore: computeBorderScore(row.recentAnswers) !== null }))
    .sort(
      (left, right) =>
        Number(right.hasScore) - Number(left.hasScore) ||
        right.lastSequenceNumber - left.lastSequenceNumber,
    );
  return (
    <HistoryList
      bar="tabs"
      data={rows}
      keyExtractor={({ border }) => border.id}
      renderItem={({ item }) => <BorderChartCard border={item.border} />}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={3}
      ListHeaderComponent={BackupNote}
    />
  );
}
