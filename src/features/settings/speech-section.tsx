import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../i18n/formatters';
import { useSetting, useVoices } from '../../storage/store-hooks';
import { ListCard } from '../../ui/card';
import { LinkRow } from '../../ui/list-row';
import { useUpdateSettings } from '../../ui/save-hooks';
import { SegmentedControl } from '../../ui/segmented-control';
import { SpeedSlider } from '../../ui/speed-slider';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

export function SpeechSection(): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  const rotation = useSetting('rotation');
  const speed = useSetting('speed');
  const updateSettings = useUpdateSettings();
  const voices = useVoices().filter((voice) => voice.isAvailable);
  const count = formatNumber(voices.filter((voice) => voice.isEnabled).length);
  const total = formatNumber(voices.length);

  return (
    <ListCard title={t`Speech`}>
      <LinkRow
        icon={AudioLines}
        title={t`Voices`}
        subtitle={t({ message: `${count} of ${total} turned on`, comment: 'Counts voices.' })}
        onPress={() => router.navigate('/settings/voices')}
      />
      <Column gap="sm" style={styles.rotation}>
        <Text variant="label">
          {t({
            message: 'Change the voice',
            comment: 'Label above "Every round" and "Every word".',
          })}
        </Text>
        <SegmentedControl
          accessibilityLabel={t`Change the voice`}
          options={[
            { value: 'round', label: t`Every round` },
            { value: 'word', label: t`Every word` },
          ]}
          value={rotation}
          onChange={(value) => void updateSettings({ rotation: value })}
        />
      </Column>
      <Column style={styles.speed}>
        <Text variant="label">{t`Default speed`}</Text>
        <SpeedSlider
          accessibilityLabel={t`Default speed`}
          speed={speed}
          onChange={(value) => void updateSettings({ speed: value })}
        />
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  rotation: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  speed: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
