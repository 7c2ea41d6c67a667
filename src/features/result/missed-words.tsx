import { useLingui } from '@lingui/react/macro';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalog } from '../../content/catalog';
import { getOppositeSide } from '../../domain/border';
import { isTrialCorrect } from '../../domain/round';
import type { Trial } from '../../domain/round';
import { getChoiceWord, getTrialPair } from '../../domain/trial-words';
import { canVoiceSpeakBorder, selectEligibleVoices } from '../../domain/voice';
import { formatVoice } from '../../i18n/labels';
import { createComparisonPlaylist, getComparisonKey } from '../../round/trial-playlists';
import { useIsPlaying } from '../../speech/speech-hooks';
import { useStorage } from '../../storage/storage-context';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RADIUS, SIDE_TONES, SPACING, TOUCH_TARGET_SIZE, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { usePlayWords } from '../../ui/use-play-words';
import { WordText } from '../../ui/word-text';

export function MissedWords({ trials }: { readonly trials: readonly Trial[] }): ReactNode {
  const { t } = useLingui();
  const storage = useStorage();
  const playWords = usePlayWords();
  const missedTrials = trials.filter((trial) => !isTrialCorrect(trial));

  /** A voice that has left the phone is replaced by an eligible one. */
  const compareWords = (trial: Trial): void => {
    const voices = storage.getVoices();
    const voice =
      voices.find(
        (voice) => voice.id === trial.voiceId && canVoiceSpeakBorder(voice, trial.borderId),
      ) ?? selectEligibleVoices(voices, trial.borderId)[0];
    const voiceId = voice?.id ?? trial.voiceId;
    playWords(createComparisonPlaylist({ ...trial, voiceId }, storage.getSettings().speed));
  };

  if (missedTrials.length === 0) {
    return <Notice variant="success" icon={Sparkles} title={t`You heard every word right`} />;
  }
  return (
    <ListCard title={t`Missed words`}>
      {missedTrials.map((trial) => (
        <MissedRow key={trial.id} trial={trial} onPress={() => compareWords(trial)} />
      ))}
    </ListCard>
  );
}

function MissedRow({ trial, onPress }: { trial: Trial; onPress: () => void }): ReactNode {
  const { i18n, t } = useLingui();
  const { colors } = useTheme();
  const chosenSide = getOppositeSide(trial.target);
  const isTargetPlaying = useIsPlaying(getComparisonKey(trial, trial.target));
  const isChoicePlaying = useIsPlaying(getComparisonKey(trial, chosenSide));
  const isPlaying = isTargetPlaying || isChoicePlaying;

  const targetWord = getTrialPair(trial, catalog).words[trial.target];
  const word = getChoiceWord(trial, chosenSide, catalog).text;
  const choice =
    trial.kind === 'sound' ? t`You chose the sound in “${word}”` : t`You chose “${word}”`;
  const voice = formatVoice(i18n, { name: trial.voiceName, accent: trial.voiceAccent });
  const choiceStyle = { backgroundColor: colors[SIDE_TONES[chosenSide].tint] };

  return (
    <Touchable
      accessibilityLabel={`${targetWord.text}. ${choice}. ${voice}. ${t`Compare the two`}`}
      onPress={onPress}
      style={styles.row}
    >
      <Column isFlexible align="flex-start">
        <WordText
          variant="wordSmall"
          word={targetWord}
          side={trial.target}
          style={isTargetPlaying && { backgroundColor: colors[SIDE_TONES[trial.target].tint] }}
        />
        {/* In one right-to-left text, the chosen word and the voice's name would swap places. */}
        <Row style={styles.details}>
          <Text variant="caption" style={isChoicePlaying && choiceStyle}>
            {choice}
          </Text>
          <Text variant="caption" color="textMuted">
            {voice}
          </Text>
        </Row>
      </Column>
      <View
        style={[
          styles.speaker,
          {
            borderColor: colors.divider,
            backgroundColor: isPlaying ? colors.inverse : colors.surface,
          },
        ]}
      >
        <Icon glyph={Volume2} color={isPlaying ? 'onInverse' : 'text'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
  details: { alignSelf: 'stretch', flexWrap: 'wrap', columnGap: SPACING.sm },
  speaker: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
});
