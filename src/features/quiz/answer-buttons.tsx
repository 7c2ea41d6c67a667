import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Side } from '../../domain/border';
import type { Trial } from '../../domain/round';
import { getChoiceOrder } from '../../domain/trial-words';
import { getComparisonKey } from '../../round/trial-playlists';
import { useIsPlaying } from '../../speech/speech-hooks';
import { Icon } from '../../ui/icon';
import { useLayoutMetrics } from '../../ui/layout-metrics';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { getAnswerTone, RADIUS, SPACING, useTheme } from '../../ui/theme';
import type { ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { MAX_CHOICE_SCALE, useChoiceText } from './use-choice-text';
import { useQuizMetrics } from './use-quiz-metrics';

interface AnswerButtonsProps {
  readonly trial: Trial;
  readonly isEnabled: boolean;
  readonly onAnswer: (side: Side) => void;
}

export function AnswerButtons(props: AnswerButtonsProps): ReactNode {
  const [firstSide, secondSide] = getChoiceOrder(props.trial);
  return (
    <Row gap="sm" align="stretch" isLeftToRight>
      <AnswerButton {...props} side={firstSide} letter="A" />
      <AnswerButton {...props} side={secondSide} letter="B" />
    </Row>
  );
}

interface AnswerButtonProps extends AnswerButtonsProps {
  readonly side: Side;
  /** The ABX name of this position. */
  readonly letter: string;
}

function AnswerButton({ trial, side, letter, isEnabled, onAnswer }: AnswerButtonProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { answerHeight } = useQuizMetrics();
  const { isShortWindow } = useLayoutMetrics();
  const isPlaying = useIsPlaying(getComparisonKey(trial, side));
  const choice = useChoiceText(trial, side, letter);

  const isTarget = side === trial.target;
  const isMarked = trial.answer !== null && (isTarget || side === trial.answer);
  const tone = getAnswerTone(isTarget);
  const markText = isTarget
    ? t({ message: 'Played', comment: 'Short mark on the word that was played.' })
    : t({ message: 'Your choice', comment: 'Short mark on the wrong word that was tapped.' });
  const markedBackground = isPlaying ? tone.color : tone.tint;
  // ABX plays three words before it accepts an answer, long enough for the wait to be shown.
  const isWaiting = trial.referenceOrder !== null && trial.answer === null && !isEnabled;
  const idleBackground = isWaiting ? 'neutralTint' : 'surface';
  const matchVariant = isShortWindow ? 'heading' : 'subtitle';
  const pickColor = (color: ColorName): ColorName => (isPlaying ? 'background' : color);

  return (
    <Touchable
      accessibilityLabel={isMarked ? `${choice.label}, ${markText}` : choice.label}
      isDisabled={!isEnabled}
      onPress={() => onAnswer(side)}
      style={[
        styles.button,
        !choice.isEnglish && styles.matchButton,
        {
          height: answerHeight,
          backgroundColor: colors[isMarked ? markedBackground : idleBackground],
          borderColor: colors[isMarked ? tone.color : 'divider'],
        },
      ]}
    >
      <Text
        variant={choice.isEnglish ? 'wordLarge' : matchVariant}
        color={pickColor(isWaiting ? 'textMuted' : 'text')}
        maxScale={MAX_CHOICE_SCALE}
        isCentered
        style={choice.titleStyle}
      >
        {choice.title}
      </Text>
      <Text
        variant="ipa"
        color={pickColor('textMuted')}
        maxScale={MAX_CHOICE_SCALE}
        style={choice.subtitleStyle}
      >
        {choice.subtitle}
      </Text>
      <Row gap="xs" style={styles.mark}>
        {isMarked && (
          <>
            <Icon glyph={isTarget ? Check : X} size={14} color={pickColor(tone.color)} />
            <Text variant="smallStrong" color={pickColor(tone.color)} maxScale={MAX_CHOICE_SCALE}>
              {markText}
            </Text>
          </>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.card + 4,
    borderWidth: 2,
  },
  // The revealed word goes above the title and balances the mark, so the title stays centered.
  matchButton: { flexDirection: 'column-reverse', paddingBottom: 26 },
  mark: { position: 'absolute', bottom: 6 },
});
