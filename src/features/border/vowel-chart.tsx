import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SIDES } from '../../domain/border';
import type { Border } from '../../domain/border';
import { Card } from '../../ui/card';
import { fitWords } from '../../ui/fit-word';
import { useLayoutMetrics } from '../../ui/layout-metrics';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RADIUS, SIDE_TONES, SPACING, useTheme } from '../../ui/theme';
import {
  CHART_HEIGHT,
  createArrowPath,
  createGridPath,
  layOutLandmarks,
  layOutPaths,
  MARKER_SIZE,
} from './vowel-chart-geometry';

const AXIS_WIDTH = 64;
const MAX_PLOT_WIDTH = 300;

export function VowelChart({ border }: { readonly border: Border }): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { contentWidth } = useLayoutMetrics();
  const width = Math.min(MAX_PLOT_WIDTH, contentWidth - 2 * SPACING.lg - 2 - AXIS_WIDTH);
  const paths = layOutPaths(border, width);

  return (
    <Card
      accessible
      role="img"
      aria-label={t`Chart of the tongue’s position for both sounds`}
      style={styles.card}
    >
      <Row isLeftToRight align="flex-end" style={styles.chart}>
        <Column style={styles.opennessAxis}>
          <AxisLabel text={t({ message: 'Closed', comment: 'Vowel chart: jaw. Very short.' })} />
          <AxisLabel text={t({ message: 'Open', comment: 'Vowel chart: jaw. Very short.' })} />
        </Column>
        <View>
          <Row style={styles.backnessAxis}>
            <AxisLabel text={t({ message: 'Front', context: 'tongue position' })} />
            <AxisLabel text={t({ message: 'Back', context: 'tongue position' })} />
          </Row>
          <View>
            <Svg width={width} height={CHART_HEIGHT} fill="none" strokeLinecap="round">
              <Path d={createGridPath(width)} stroke={colors.divider} strokeWidth={1.5} />
              {SIDES.map((side) => {
                const arrowPath = createArrowPath(paths[side]);
                const stroke = colors[SIDE_TONES[side].color];
                return (
                  arrowPath && (
                    <Path
                      key={side}
                      d={arrowPath}
                      stroke={stroke}
                      strokeWidth={2.5}
                      strokeLinejoin="round"
                    />
                  )
                );
              })}
            </Svg>
            {layOutLandmarks(border, width).map(({ x, y, symbol }) => (
              <View key={symbol} style={[styles.marker, { left: x, top: y }]}>
                <Text
                  variant="ipa"
                  color="textMuted"
                  maxScale={1}
                  style={{ backgroundColor: colors.surface, paddingHorizontal: 2 }}
                >
                  {symbol}
                </Text>
              </View>
            ))}
            {SIDES.map((side) => {
              const [{ x, y }] = paths[side];
              const symbol = border.sounds[side].ipa.us;
              const backgroundColor = colors[SIDE_TONES[side].color];
              return (
                <View key={side} style={[styles.marker, { left: x, top: y, backgroundColor }]}>
                  <Text
                    variant="wordSmall"
                    color="surface"
                    maxScale={1}
                    style={[
                      fitWords([symbol], 'wordSmall', MARKER_SIZE - SPACING.md, 1),
                      styles.symbol,
                    ]}
                  >
                    {symbol}
                  </Text>
                </View>
              );
            })}
          </View>
        </View>
      </Row>
    </Card>
  );
}

function AxisLabel({ text }: { readonly text: string }): ReactNode {
  return (
    <Text variant="small" color="textMuted" maxScale={1}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  chart: { justifyContent: 'center' },
  opennessAxis: {
    width: AXIS_WIDTH,
    height: CHART_HEIGHT,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingVertical: SPACING.md,
  },
  backnessAxis: { justifyContent: 'space-between', paddingHorizontal: SPACING.xl },
  symbol: { marginTop: -3 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    marginTop: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
