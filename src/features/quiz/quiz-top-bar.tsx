import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isTrialCorrect, TRIALS_PER_ROUND } from '../../domain/round';
import type { RoundState } from '../../domain/round-state';
import { useFormatters } from '../../i18n/formatters';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { getAnswerTone, RADIUS, useTheme } from '../../ui/theme';
import type { ColorName } from '../../ui/theme';

/** The close button, and the round's progress once it has a state. */
export function QuizTopBar({ state }: { readonly state?: RoundState }): ReactNode {
  const { t } = useLingui();
  return (
    <Row gap="md">
      <IconButton icon={X} accessibilityLabel={t`Quit round`} onPress={() => router.back()} />
      {state && <TrialProgress state={state} />}
    </Row>
  );
}

function TrialProgress({ state }: { readonly state: RoundState }): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const number = formatNumber(state.trialIndex + 1);
  const total = formatNumber(TRIALS_PER_ROUND);
  const getUnansweredColor = (trialIndex: number): ColorName =>
    trialIndex === state.trialIndex ? 'text' : 'divider';

  return (
    <Row gap="md" isFlexible accessible role="img" aria-label={t`Question ${number} of ${total}`}>
      <Row isFlexible style={styles.segments}>
        {state.round.trials.map((trial) => {
          const isAnswered = trial.answer !== null;
          const isCorrect = isTrialCorrect(trial);
          const color = isAnswered
            ? getAnswerTone(isCorrect).color
            : getUnansweredColor(trial.trialIndex);
          // A wrong answer is hollow, so that color is not its only mark.
          const backgroundColor = isAnswered && !isCorrect ? colors.dangerTint : colors[color];
          return (
            <View
              key={trial.trialIndex}
              style={[styles.segment, { backgroundColor, borderColor: colors[color] }]}
            />
          );
        })}
      </Row>
      <Text variant="captionStrong" color="textMuted" maxScale={1.3} style={styles.count}>
        {number} / {total}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  segments: { gap: 3 },
  segment: { flex: 1, height: 9, borderWidth: 2, borderRadius: RADIUS.round },
  count: { fontVariant: ['tabular-nums'], writingDirection: 'ltr' },
});
