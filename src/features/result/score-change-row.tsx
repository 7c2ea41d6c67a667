import { useLingui } from '@lingui/react/macro';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Border } from '../../domain/border';
import type { ScoreChange } from '../../domain/round';
import { useFormatters } from '../../i18n/formatters';
import { formatAnswerProgress, formatBorderName } from '../../i18n/labels';
import { BorderLabel } from '../../ui/border-label';
import { Icon } from '../../ui/icon';
import { useLayoutMetrics } from '../../ui/layout-metrics';
import { ScorePill } from '../../ui/score-pill';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

interface ScoreChangeRowProps {
  readonly border: Border;
  readonly change: ScoreChange;
}

export function ScoreChangeRow({ border, change }: ScoreChangeRowProps): ReactNode {
  const { i18n, t } = useLingui();
  const { formatPercentage } = useFormatters();
  const { isNarrowWindow, isLargeText } = useLayoutMetrics();
  const hasRoomForInlineLabel = !isNarrowWindow && !isLargeText;
  const { scoreBefore, scoreAfter } = change;
  const before = scoreBefore === null ? '—' : formatPercentage(scoreBefore);
  const after =
    scoreAfter === null
      ? formatAnswerProgress(i18n, change.answerCount)
      : formatPercentage(scoreAfter);
  const changeText =
    scoreBefore === null ? t`First score: ${after}` : t`Score went from ${before} to ${after}`;

  return (
    <Row
      gap="sm"
      accessible
      role="img"
      aria-label={`${formatBorderName(i18n, border)}, ${scoreAfter === null ? after : changeText}`}
      style={styles.row}
    >
      <BorderLabel border={border} isInline={scoreAfter === null && hasRoomForInlineLabel} />
      {scoreAfter === null ? (
        <Text variant="captionStrong" color="textMuted">
          {after}
        </Text>
      ) : (
        <Row gap="sm">
          <ScorePill score={scoreBefore} text={before} />
          <Icon glyph={ArrowRight} size={16} isDirectional />
          <ScorePill score={scoreAfter} text={after} />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap', paddingVertical: SPACING.sm } });
