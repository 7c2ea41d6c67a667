import { useLingui } from '@lingui/react/macro';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIDES } from '../../domain/border';
import type { Border, Side } from '../../domain/border';
import { getDirection } from '../../i18n/supported-locales';
import { useIsPlaying } from '../../speech/speech-hooks';
import { fitWords } from '../../ui/fit-word';
import { Icon } from '../../ui/icon';
import { useLayoutMetrics } from '../../ui/layout-metrics';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RADIUS, SIDE_TONES, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { WordText } from '../../ui/word-text';
import { getKeywordKey } from './use-border-detail';

/** The card's padding and the speaker icon. */
const SYMBOL_MARGIN = 72;

interface SoundCardProps {
  readonly border: Border;
  readonly side: Side;
  readonly isDisabled: boolean;
  readonly onPress: (side: Side) => void;
}

export function SoundCard({ border, side, isDisabled, onPress }: SoundCardProps): ReactNode {
  const { i18n, t } = useLingui();
  const { colors } = useTheme();
  const isPlaying = useIsPlaying(getKeywordKey(side));
  const { ipa, keyword, cue } = border.sounds[side];
  const tone = SIDE_TONES[side];
  const symbols = SIDES.map((eachSide) => border.sounds[eachSide].ipa.us);
  const symbolWidth = useLayoutMetrics().contentWidth / 2 - SYMBOL_MARGIN;
  const word = keyword.text;
  const soundName = t`The sound in “${word}”`;

  return (
    <Touchable
      accessibilityLabel={`${soundName}. ${i18n._(cue)}`}
      isDisabled={isDisabled}
      onPress={() => onPress(side)}
      style={[
        styles.card,
        {
          direction: getDirection(i18n.locale),
          backgroundColor: colors[tone.tint],
          borderColor: colors[isPlaying ? tone.color : tone.tint],
        },
      ]}
    >
      <Row style={styles.symbolRow}>
        <Text
          variant="symbol"
          color={tone.color}
          style={fitWords(symbols, 'symbol', symbolWidth, 1)}
        >
          {ipa.us}
        </Text>
        {!isDisabled && <Icon glyph={Volume2} size={22} color={tone.color} />}
      </Row>
      <Column align="flex-start" style={styles.description}>
        <WordText variant="wordSmall" word={keyword} side={side} />
        <Text variant="caption" color="textMuted">
          {i18n._(cue)}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md + 2,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  symbolRow: { justifyContent: 'space-between', minHeight: 72, marginBottom: -6 },
  description: { gap: 2 },
});
