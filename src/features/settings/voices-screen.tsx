import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { ACCENTS } from '../../domain/voice';
import { ACCENT_TITLES } from '../../i18n/labels';
import { useVoices } from '../../storage/store-hooks';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { usePlayWords } from '../../ui/use-play-words';
import { VoiceRow } from './voice-row';

export function VoicesScreen(): ReactNode {
  const { i18n, t } = useLingui();
  const playWords = usePlayWords();
  const voices = useVoices().filter((voice) => voice.isAvailable);
  return (
    <Screen
      bar="header"
      footer={
        <Button
          icon={Plus}
          label={t`Add more voices`}
          onPress={() => router.navigate('/settings/add-voices')}
        />
      }
    >
      <Column gap="xl">
        <Text color="textMuted">{t`Hearing several speakers helps you understand real people.`}</Text>
        {ACCENTS.map((accent) => {
          const accentVoices = voices.filter((voice) => voice.accent === accent);
          return (
            accentVoices.length > 0 && (
              <ListCard key={accent} title={i18n._(ACCENT_TITLES[accent])}>
                {accentVoices.map((voice) => (
                  <VoiceRow key={voice.talkerId} voice={voice} playWords={playWords} />
                ))}
              </ListCard>
            )
          );
        })}
      </Column>
    </Screen>
  );
}
