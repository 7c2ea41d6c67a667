import { useLingui } from '@lingui/react/macro';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Voice } from '../../domain/voice';
import { formatVoice } from '../../i18n/labels';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface VoiceChipProps {
  readonly voice: Voice;
  /** Undefined when there is no other voice to switch to. */
  readonly onPress: (() => void) | undefined;
}

export function VoiceChip({ voice, onPress }: VoiceChipProps): ReactNode {
  const { i18n, t } = useLingui();
  const { colors } = useTheme();
  const voiceName = formatVoice(i18n, voice);
  const hint = onPress ? t`Switch voice` : t`Only one voice available`;
  return (
    <Touchable
      accessibilityLabel={`${voiceName}, ${hint}`}
      isDisabled={!onPress}
      onPress={() => onPress?.()}
      style={[styles.target, onPress && styles.singleLineTarget]}
    >
      <Row gap="sm" style={[styles.chip, { backgroundColor: colors.neutralTint }]}>
        <Icon glyph={AudioLines} size={16} />
        <Column align="flex-start" style={styles.text}>
          <Text variant="captionStrong">{voiceName}</Text>
          {!onPress && (
            <Text variant="small" color="textMuted">
              {hint}
            </Text>
          )}
        </Column>
        {onPress && <Icon glyph={RefreshCw} size={14} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center', justifyContent: 'center', maxWidth: '100%' },
  // Spaces the chip, not its 48-point target.
  singleLineTarget: { marginVertical: -6 },
  chip: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderRadius: RADIUS.button },
  text: { flexShrink: 1 },
});
