import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Border } from '../../domain/border';
import { computeBorderScore, getScoreBand } from '../../domain/score';
import { useFormatters } from '../../i18n/formatters';
import { formatAnswerProgress, formatBorderName, formatKeywords } from '../../i18n/labels';
import { useBorderProgress } from '../../storage/store-hooks';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { BAND_TONES, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface BorderTileProps {
  readonly border: Border;
  readonly width: number;
}

export function BorderTile({ border, width }: BorderTileProps): ReactNode {
  const { i18n, t } = useLingui();
  const { colors } = useTheme();
  const { formatPercentage } = useFormatters();
  const { recentAnswers } = useBorderProgress(border.id);
  const score = computeBorderScore(recentAnswers);
  const band = getScoreBand(score);
  const tone = BAND_TONES[band];
  const scoreText = score === null ? null : formatPercentage(score);
  const progressText =
    score === null && recentAnswers.length > 0
      ? formatAnswerProgress(i18n, recentAnswers.length)
      : null;
  const statusText = scoreText ?? progressText ?? t`No score yet`;

  return (
    <Touchable
      accessibilityLabel={`${formatBorderName(i18n, border)}, ${statusText}`}
      onPress={() => router.navigate(`/border/${border.id}`)}
      style={[styles.tile, { width, backgroundColor: colors[tone.tint] }]}
    >
      <Row isLeftToRight style={styles.symbols}>
        <Text variant="wordSmall">{border.sounds.A.ipa.us}</Text>
        <View style={[styles.separator, { backgroundColor: colors.outline }]} />
        <Text variant="wordSmall">{border.sounds.B.ipa.us}</Text>
      </Row>
      <Text variant="small" color="textMuted">
        {formatKeywords(border)}
      </Text>
      <Row style={styles.status}>
        <Text
          variant={progressText ? 'small' : 'label'}
          color={tone.color}
          style={{ flexShrink: 1 }}
        >
          {scoreText ?? progressText ?? '—'}
        </Text>
        {band === 'high' && <Icon glyph={Check} size={16} color={tone.color} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'flex-start',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.tile,
  },
  symbols: { gap: 6 },
  separator: { width: 1, height: 18 },
  status: { alignSelf: 'stretch', justifyContent: 'space-between', minHeight: 21, marginTop: 2 },
});
