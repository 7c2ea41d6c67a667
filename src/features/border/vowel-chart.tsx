import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SIDES } from '../../domain/border';
import type { Border } from '../../domain/border';
import { Card, CARD_INSET } from '../../ui/card';
import { useLayoutMetrics } from '../../ui/layout-metrics';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RADIUS, SIDE_TONES, SPACING, useTheme } from '../../ui/theme';
import {
  CHART_HEIGHT,
  createArrowPath,
  createGridPath,
  createOutlinePath,
  getMarkerWidth,
  layOutLandmarks,
  layOutPaths,
  MARGIN,
  MARKER_SIZE,
} from './vowel-chart-geometry';

const AXIS_WIDTH = 60;
const MAX_PLOT_WIDTH = 340;

export function VowelChart({ border }: { readonly border: Border }): ReactNode {
  const { t } = useLingui();
  const { colors, isDark } = useTheme();
  const { contentWidth } = useLayoutMetrics();
  const width = Math.min(MAX_PLOT_WIDTH, contentWidth - 2 * CARD_INSET - AXIS_WIDTH);
  const areaColor = isDark ? colors.divider : colors.neutralTint;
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
              <Path
                d={createOutlinePath(width)}
                fill={areaColor}
                stroke={areaColor}
                strokeWidth={2 * MARGIN}
                strokeLinejoin="round"
              />
              <Path
                d={createGridPath(width)}
                stroke={colors.surface}
                strokeWidth={1}
                strokeOpacity={0.8}
              />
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
              <View key={symbol} style={[styles.marker, getMarkerFrame(x, y, MARKER_SIZE)]}>
                <Text variant="ipa" color="textMuted" maxScale={1}>
                  {symbol}
                </Text>
              </View>
            ))}
            {SIDES.map((side) => {
              const [{ x, y }] = paths[side];
              const sound = border.sounds[side];
              const frame = getMarkerFrame(x, y, getMarkerWidth(sound));
              const backgroundColor = colors[SIDE_TONES[side].color];
              return (
                <View key={side} style={[styles.marker, frame, { backgroundColor }]}>
                  <Text variant="ipa" color="surface" maxScale={1} style={styles.symbol}>
                    {sound.ipa.us}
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

function getMarkerFrame(centerX: number, centerY: number, width: number): ViewStyle {
  return { left: centerX - width / 2, top: centerY - MARKER_SIZE / 2, width, height: MARKER_SIZE };
}

function AxisLabel({ text }: { readonly text: string }): ReactNode {
  return (
    <Text variant="small" color="textMuted" maxScale={1}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  chart: { justifyContent: 'center' },
  opennessAxis: {
    width: AXIS_WIDTH,
    height: CHART_HEIGHT,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingVertical: SPACING.sm,
  },
  backnessAxis: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
    marginBottom: SPACING.xs,
  },
  symbol: { marginTop: -3, fontSize: 19, lineHeight: 25 },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
