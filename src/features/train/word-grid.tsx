import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIDES } from '../../domain/border';
import type { Border, WordPair } from '../../domain/border';
import type { Accent } from '../../domain/voice';
import { useIsPlaying } from '../../speech/speech-hooks';
import { useLayoutMetrics } from '../../ui/layout-metrics';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RADIUS, SIDE_TONES, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { selectIpa, WordText } from '../../ui/word-text';
import { getTrainWordKey } from './train-playlist';
import type { TrainWord } from './train-playlist';

interface WordGridProps {
  readonly border: Border;
  readonly pairs: readonly WordPair[];
  readonly accent: Accent;
  readonly onPress: (word: TrainWord) => void;
}

export const WordGrid = memo(function WordGrid({
  border,
  pairs,
  accent,
  onPress,
}: WordGridProps): ReactNode {
  const { isShortWindow, isLargeText } = useLayoutMetrics();
  const isCompact = isShortWindow && !isLargeText;
  const gap = isCompact ? 'xs' : 'sm';
  return (
    <Column gap={gap} style={styles.grid}>
      {!isCompact && (
        <Row gap={gap} isLeftToRight aria-hidden>
          {SIDES.map((side) => (
            <Text
              key={side}
              variant="word"
              color={SIDE_TONES[side].color}
              isCentered
              style={styles.symbol}
            >
              {selectIpa(border.sounds[side].ipa, accent)}
            </Text>
          ))}
        </Row>
      )}
      {pairs.map((pair) => (
        <Row key={pair.id} gap={gap} align="stretch" isLeftToRight style={styles.row}>
          {SIDES.map((side) => (
            <WordCard
              key={side}
              pair={pair}
              side={side}
              accent={accent}
              isCompact={isCompact}
              onPress={onPress}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
});

type WordCardProps = TrainWord &
  Pick<WordGridProps, 'accent' | 'onPress'> & {
    /** Puts the IPA beside the word, so that more rows fit above the controls. */
    readonly isCompact: boolean;
  };

function WordCard({ pair, side, accent, isCompact, onPress }: WordCardProps): ReactNode {
  const { colors } = useTheme();
  const isPlaying = useIsPlaying(getTrainWordKey({ pair, side }));
  const word = pair.words[side];
  const tone = SIDE_TONES[side];
  const stateStyle = isPlaying
    ? { backgroundColor: colors[tone.tint], borderColor: colors[tone.color], borderWidth: 2 }
    : { backgroundColor: colors.surface, borderColor: colors.divider, borderWidth: 1, padding: 1 };
  return (
    <Touchable
      accessibilityLabel={word.text}
      onPress={() => onPress({ pair, side })}
      style={[styles.card, isCompact && styles.compactCard, stateStyle]}
    >
      <WordText variant={isCompact ? 'wordSmall' : 'word'} word={word} side={side} />
      <Text variant="ipa" color="textMuted" style={isCompact ? styles.compactIpa : styles.ipa}>
        /{selectIpa(word.ipa, accent)}/
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  symbol: { flex: 1 },
  row: { flexGrow: 1, maxHeight: 120 },
  card: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
  compactCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 6,
    borderRadius: RADIUS.tile,
  },
  compactIpa: { fontSize: 14 },
  ipa: { marginBottom: SPACING.xs },
});
