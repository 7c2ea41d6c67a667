import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Animated } from 'react-native';

import { isTrialCorrect } from '../../domain/round';
import type { Trial } from '../../domain/round';
import type { StimulusKey } from '../../round/trial-playlists';
import { useIsPlaying } from '../../speech/speech-hooks';
import { Icon } from '../../ui/icon';
import { useEntranceStyle } from '../../ui/motion';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { getAnswerTone } from '../../ui/theme';
import type { Tone } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { HaloCircle } from './halo-circle';

const CORE_RATIO = 0.61;
const MIN_DISPLAY_LETTER_SIZE = 72;
const PLAYING_TONE: Tone = { color: 'inverse', tint: 'divider' };
const IDLE_LETTER_TONE: Tone = { color: 'surface', tint: 'divider' };

interface TrialStageProps {
  readonly trial: Trial;
  readonly size: number;
  readonly isReplayable: boolean;
  readonly onReplay: (key: StimulusKey) => void;
}

/** The speaker or the three ABX letters, and after an answer the verdict. */
export function TrialStage({ trial, size, ...replay }: TrialStageProps): ReactNode {
  if (trial.answer !== null) return <Verdict isCorrect={isTrialCorrect(trial)} size={size} />;
  if (trial.referenceOrder === null) return <Speaker size={size} {...replay} />;

  const letterProps = { ...replay, size: size / 2 };
  return (
    <Column align="center">
      <Row gap="xl" isLeftToRight>
        <Letter letter="A" stimulusKey="firstReference" {...letterProps} />
        <Letter letter="B" stimulusKey="secondReference" {...letterProps} />
      </Row>
      <Letter letter="X" stimulusKey="target" {...letterProps} />
    </Column>
  );
}

type ReplayProps = Omit<TrialStageProps, 'trial'>;

function Speaker({ size, isReplayable, onReplay }: ReplayProps): ReactNode {
  const { t } = useLingui();
  const isPlaying = useIsPlaying('target');
  return (
    <Touchable
      accessibilityLabel={t`Play again`}
      isDisabled={!isReplayable}
      onPress={() => onReplay('target')}
    >
      <HaloCircle
        size={size}
        coreSize={size * CORE_RATIO}
        tone={PLAYING_TONE}
        haloScale={isPlaying ? 1 : 0.76}
      >
        <Icon glyph={Volume2} size={size / 4} color="onInverse" />
      </HaloCircle>
    </Touchable>
  );
}

interface LetterProps extends ReplayProps {
  readonly letter: string;
  readonly stimulusKey: StimulusKey;
}

function Letter({ letter, stimulusKey, size, isReplayable, onReplay }: LetterProps): ReactNode {
  const { t } = useLingui();
  const isPlaying = useIsPlaying(stimulusKey);
  return (
    <Touchable
      accessibilityLabel={t({ message: `Play ${letter}`, comment: 'The letter is A, B or X.' })}
      isDisabled={!isReplayable}
      onPress={() => onReplay(stimulusKey)}
    >
      <HaloCircle
        size={size}
        coreSize={size * 0.82}
        tone={isPlaying ? PLAYING_TONE : IDLE_LETTER_TONE}
        haloScale={isPlaying ? 1 : 0.845}
      >
        <Text
          variant={size < MIN_DISPLAY_LETTER_SIZE ? 'subtitle' : 'display'}
          color={isPlaying ? 'onInverse' : 'text'}
          maxScale={1}
        >
          {letter}
        </Text>
      </HaloCircle>
    </Touchable>
  );
}

function Verdict({ isCorrect, size }: { isCorrect: boolean; size: number }): ReactNode {
  const { t } = useLingui();
  const entranceStyle = useEntranceStyle();
  return (
    <Animated.View
      style={entranceStyle}
      accessible
      role="img"
      aria-label={isCorrect ? t`Correct` : t`Wrong`}
    >
      <HaloCircle
        size={size}
        coreSize={size * CORE_RATIO}
        tone={getAnswerTone(isCorrect)}
        haloScale={1}
      >
        <Icon glyph={isCorrect ? Check : X} size={size / 3.5} color="background" />
      </HaloCircle>
    </Animated.View>
  );
}
