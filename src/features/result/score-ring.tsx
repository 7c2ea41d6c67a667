import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { TRIALS_PER_ROUND } from '../../domain/round';
import { useFormatters } from '../../i18n/formatters';
import { useLayoutMetrics } from '../../ui/layout-metrics';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

const STROKE_WIDTH = 12;

export function ScoreRing({ correctCount }: { readonly correctCount: number }): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const size = useLayoutMetrics().isShortWindow ? 132 : 152;
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH };
  const count = formatNumber(correctCount);
  const total = formatNumber(TRIALS_PER_ROUND);

  return (
    <View
      accessible
      role="img"
      aria-label={t`${count} of ${total} correct`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size} fill="none">
          <Circle {...circle} stroke={colors.divider} />
          {correctCount > 0 && (
            <Circle
              {...circle}
              stroke={colors.text}
              strokeLinecap="round"
              strokeDasharray={[(circumference * correctCount) / TRIALS_PER_ROUND, circumference]}
            />
          )}
        </Svg>
      </View>
      <Row align="baseline" isLeftToRight>
        <Text variant="figure">{count}</Text>
        <Text variant="heading" color="textMuted" maxScale={1} style={styles.total}>
          /{total}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  total: { writingDirection: 'ltr' },
});
