import { useLingui } from '@lingui/react/macro';
import { memo, useCallback, useState } from 'react';
import type { ReactNode } from 'react';

import type { Border } from '../../domain/border';
import { computeBorderScore, getScoreBand } from '../../domain/score';
import { useFormatters } from '../../i18n/formatters';
import { formatAnswerProgress, formatBorderName } from '../../i18n/labels';
import { useBorderProgress } from '../../storage/store-hooks';
import { BorderLabel } from '../../ui/border-label';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { LoadFailureNotice } from '../../ui/load-failure-notice';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { BAND_TONES, SPACING } from '../../ui/theme';
import type { ColorName } from '../../ui/theme';
import { useHistoryQuery } from '../../ui/use-history-query';
import { ScoreChart } from './score-chart';

const INITIAL_ROUND_LIMIT = 50;

export const BorderChartCard = memo(function BorderChartCard({
  border,
}: {
  readonly border: Border;
}): ReactNode {
  const { i18n } = useLingui();
  const { formatPercentage } = useFormatters();
  const { recentAnswers } = useBorderProgress(border.id);
  const score = computeBorderScore(recentAnswers);
  const { color } = BAND_TONES[getScoreBand(score)];
  const scoreText =
    score === null ? formatAnswerProgress(i18n, recentAnswers.length) : formatPercentage(score);

  return (
    <Card style={{ paddingVertical: SPACING.md }}>
      <Row
        gap="sm"
        accessible
        role="img"
        aria-label={`${formatBorderName(i18n, border)}, ${scoreText}`}
        style={{ flexWrap: 'wrap' }}
      >
        <BorderLabel border={border} />
        <Text variant={score === null ? 'captionStrong' : 'title'} color={color}>
          {scoreText}
        </Text>
      </Row>
      {score !== null && <ScoreHistory borderId={border.id} color={color} />}
    </Card>
  );
});

function ScoreHistory({ borderId, color }: { borderId: string; color: ColorName }): ReactNode {
  const { t } = useLingui();
  const [limit, setLimit] = useState(INITIAL_ROUND_LIMIT);
  const { data, hasFailed, retryQuery } = useHistoryQuery(
    useCallback((history) => history.listBorderScores(borderId, limit), [borderId, limit]),
  );
  if (hasFailed) return <LoadFailureNotice onRetry={retryQuery} />;
  return (
    <>
      <ScoreChart scores={data?.scores} color={color} />
      {data?.hasOlderScores && (
        <Button isCompact label={t`Show older rounds`} onPress={() => setLimit(limit * 4)} />
      )}
    </>
  );
}
