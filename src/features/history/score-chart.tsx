import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Suspense, useMemo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/formatters';
import { useServices } from '../../services/services-context';
import { CARD_INSET } from '../../ui/card';
import { useLayoutMetrics } from '../../ui/layout-metrics';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import type { ColorName } from '../../ui/theme';
import {
  CHART_HEIGHT,
  createScoreChartOption,
  getScoreOffset,
  MARKED_SCORES,
} from './score-chart-option';

const AXIS_WIDTH = 36;
const AXIS_LABEL_HEIGHT = 16;

interface ScoreChartProps {
  /** Oldest first. Undefined while they load, which reserves the chart's height. */
  readonly scores: readonly number[] | undefined;
  readonly color: ColorName;
}

export function ScoreChart({ scores, color }: ScoreChartProps): ReactNode {
  const { t } = useLingui();
  const { Chart } = useServices();
  const { colors } = useTheme();
  const { formatPercentage } = useFormatters();
  const width = useLayoutMetrics().contentWidth - 2 * CARD_INSET - AXIS_WIDTH;
  const option = useMemo(
    () => scores && createScoreChartOption(scores, { line: colors[color], mark: colors.outline }),
    [scores, colors, color],
  );
  if (!scores || !option) return <View style={styles.chart} />;

  const roundCount = scores.length;
  const firstScore = formatPercentage(scores[0] ?? 0);
  return (
    <Row
      isLeftToRight
      accessible
      role="img"
      aria-label={t`Chart of ${plural(roundCount, { one: '# round', other: '# rounds' })}, starting at ${firstScore}`}
      style={styles.chart}
    >
      <View style={[styles.chart, { width: AXIS_WIDTH }]}>
        {MARKED_SCORES.map((score) => (
          <Text
            key={score}
            variant="small"
            color="textMuted"
            maxScale={1}
            style={[
              styles.axisLabel,
              { top: getScoreOffset(score, scores) - AXIS_LABEL_HEIGHT / 2 },
            ]}
          >
            {formatPercentage(score)}
          </Text>
        ))}
      </View>
      <Suspense>
        <Chart option={option} width={width} height={CHART_HEIGHT} />
      </Suspense>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  axisLabel: { position: 'absolute', lineHeight: AXIS_LABEL_HEIGHT },
});
