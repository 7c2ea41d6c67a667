import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Border } from '../../domain/border';
import { findMisheardSide } from '../../domain/confusion';
import {
  ABX_UNLOCK_SCORE,
  CHANCE_SCORE,
  computeBorderScore,
  getScoreBand,
} from '../../domain/score';
import { useFormatters } from '../../i18n/formatters';
import { formatAnswerProgress, formatConfusion } from '../../i18n/labels';
import { useBorderProgress } from '../../storage/store-hooks';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { BAND_TONES, SPACING, useTheme } from '../../ui/theme';

export function ScoreCard({ border }: { readonly border: Border }): ReactNode {
  const { i18n, t } = useLingui();
  const { formatPercentage } = useFormatters();
  const { recentAnswers } = useBorderProgress(border.id);
  const score = computeBorderScore(recentAnswers);
  const misheardSide = findMisheardSide(recentAnswers);
  const answerCount = recentAnswers.length;
  const chance = formatPercentage(CHANCE_SCORE);

  return (
    <Card accessible style={[styles.card, score === null && { gap: 2 }]}>
      {score === null ? (
        <Text variant="heading">
          {answerCount > 0 ? formatAnswerProgress(i18n, answerCount) : t`No score yet`}
        </Text>
      ) : (
        <>
          <Row gap="md" align="baseline" style={styles.scoreRow}>
            <Text variant="display" color={BAND_TONES[getScoreBand(score)].color}>
              {formatPercentage(score)}
            </Text>
            <Text variant="caption" color="textMuted">
              {t`${plural(answerCount, { one: 'last # answer', other: 'last # answers' })}`}
            </Text>
          </Row>
          <ScoreBar score={score} />
          {misheardSide && (
            <Text variant="captionStrong">{formatConfusion(i18n, border, misheardSide)}</Text>
          )}
        </>
      )}
      <Text variant="caption" color="textMuted">{t`Guessing scores about ${chance}.`}</Text>
      {!border.hasMinimalPairs && (
        <Text variant="caption" color="textMuted">
          {t`Few words differ in these sounds alone, so the quiz asks which sound you heard.`}
        </Text>
      )}
    </Card>
  );
}

/** The score as a bar, with a mark where the green band starts. */
function ScoreBar({ score }: { readonly score: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      <ProgressBar fraction={score / 100} color={BAND_TONES[getScoreBand(score)].color} />
      <Row style={StyleSheet.absoluteFill}>
        <View style={{ width: `${ABX_UNLOCK_SCORE}%` }} />
        <View style={[styles.mark, { backgroundColor: colors.text }]} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: SPACING.md },
  scoreRow: { flexWrap: 'wrap', rowGap: 0 },
  mark: { width: 2, height: 14, borderRadius: 1 },
});
