import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { TRIALS_PER_ROUND } from '../../domain/round';
import { useFormatters } from '../../i18n/formatters';
import { useLayoutMetrics } from '../../ui/layout-metrics';
import { useEntranceStyle } from '../../ui/motion';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

export function ScoreRing({ correctCount }: { readonly correctCount: number }): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { isShortWindow } = useLayoutMetrics();
  const size = isShortWindow ? 120 : 152;
  const strokeWidth = isShortWindow ? 9 : 12;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth };
  const entranceStyle = useEntranceStyle();
  const count = formatNumber(correctCount);
  const total = formatNumber(TRIALS_PER_ROUND);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t`${count} of ${total} correct`}
      style={[styles.ring, { width: size, height: size }, entranceStyle]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size} fill="none">
          <Circle {...circle} stroke={colors.divider} />
          {correctCount > 0 && (
            <Circle
              {...circle}
              stroke={correctCount === TRIALS_PER_ROUND ? colors.success : colors.text}
              strokeLinecap="round"
              strokeDasharray={[(circumference * correctCount) / TRIALS_PER_ROUND, circumference]}
            />
          )}
        </Svg>
      </View>
      <Row align="baseline" isLeftToRight>
        <Text variant="figure" style={isShortWindow && styles.smallCount}>
          {count}
        </Text>
        <Text
          variant={isShortWindow ? 'heading' : 'subtitle'}
          color="textMuted"
          maxScale={1}
          style={styles.total}
        >
          /{total}
        </Text>
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  smallCount: { fontSize: 40 },
  total: { writingDirection: 'ltr' },
});
