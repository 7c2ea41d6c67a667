import { useLingui } from '@lingui/react/macro';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useFormatters } from '../i18n/formatters';
import { useServices } from '../services/services-context';
import { Button } from './button';
import { Card } from './card';
import { Row } from './stack';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';
import { useShowToast } from './toast';

export function AddVoiceSteps(): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  // iOS permits no link to its voice settings, so its steps start from the Settings app.
  const steps =
    Platform.OS === 'ios'
      ? [
          t`Open the Settings app and go to Accessibility.`,
          t`Tap Read & Speak (or Spoken Content), then Voices.`,
          t`Choose English and download a voice.`,
        ]
      : [
          t`Open your phone’s text-to-speech settings.`,
          t`Tap the gear beside the preferred engine, then Install voice data.`,
          t`Choose English and download a voice.`,
        ];

  return (
    <Card style={{ gap: SPACING.md }}>
      {steps.map((step, index) => (
        <Row key={step} gap="md" accessible>
          <View style={[styles.number, { backgroundColor: colors.neutralTint }]}>
            <Text variant="captionStrong" maxScale={1.2}>
              {formatNumber(index + 1)}
            </Text>
          </View>
          <Text style={{ flex: 1 }}>{step}</Text>
        </Row>
      ))}
    </Card>
  );
}

export function OpenSpeechSettingsButton(): ReactNode {
  const { t } = useLingui();
  const { systemSettings } = useServices();
  const showToast = useShowToast();
  const openSettings = (): void => {
    systemSettings
      .openSpeechSettings()
      .catch(() => showToast(t`Couldn’t open the settings. Please open them yourself.`));
  };
  return (
    <Button
      variant="filled"
      icon={ExternalLink}
      label={Platform.OS === 'ios' ? t`Open Settings` : t`Open speech settings`}
      onPress={openSettings}
    />
  );
}

const styles = StyleSheet.create({
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
