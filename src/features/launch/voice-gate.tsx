import { useLingui } from '@lingui/react/macro';
import Speech from 'lucide-react-native/icons/speech';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, useState, useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useIsForeground } from '../../services/services-context';
import { useSpeech } from '../../speech/speech-hooks';
import { useVoices } from '../../storage/store-hooks';
import { AddVoiceSteps, OpenSpeechSettingsButton } from '../../ui/add-voice-steps';
import { Button } from '../../ui/button';
import { Message } from '../../ui/message';
import { Screen } from '../../ui/screen';

// A voice can finish downloading while the app is in front.
const VOICE_POLL_INTERVAL_MS = 3000;

/** Refreshes the voices on each return to the foreground, and blocks the app when it has none. */
export function VoiceGate({ children }: { readonly children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const { discovery, player } = useSpeech();
  const status = useSyncExternalStore(discovery.status.subscribe, discovery.status.getValue);
  const hasStoredVoices = useVoices().length > 0;
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    void discovery.refreshVoices();
    return () => player.stopPlayback();
  }, [discovery, player, isForeground]);

  useEffect(() => {
    if (!isForeground || status !== 'noEnglishVoice') return;
    const timer = setInterval(() => void discovery.refreshVoices(), VOICE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [discovery, isForeground, status]);

  if (status === 'noEnglishVoice') return <NoEnglishVoiceScreen />;
  if (status === 'engineFailed') return <EngineFailedScreen />;
  if (status === 'ready' || hasStoredVoices) return children;
  return (
    <Screen bar="none">
      <Message icon="spinner" title={t`Finding your phone’s voices…`} />
    </Screen>
  );
}

function NoEnglishVoiceScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen bar="none" footer={<OpenSpeechSettingsButton />}>
      <Message
        icon={Speech}
        title={t`Add an English voice`}
        body={t`The app speaks with your phone’s own voices, and none of them is English yet.`}
      >
        <AddVoiceSteps />
      </Message>
    </Screen>
  );
}

function EngineFailedScreen(): ReactNode {
  const { t } = useLingui();
  const { discovery } = useSpeech();
  const [isRetrying, setIsRetrying] = useState(false);
  const retryDiscovery = (): void => {
    setIsRetrying(true);
    void discovery.refreshVoices().then(() => setIsRetrying(false));
  };
  return (
    <Screen
      bar="none"
      footer={
        <>
          <OpenSpeechSettingsButton />
          <Button
            variant="plain"
            label={t`Try again`}
            isDisabled={isRetrying}
            onPress={retryDiscovery}
          />
        </>
      }
    >
      <Message
        icon={isRetrying ? 'spinner' : VolumeX}
        title={t`Speech didn’t start`}
        body={
          Platform.OS === 'ios'
            ? t`Your phone’s voices aren’t responding. Try again, or restart your phone.`
            : t`Your phone’s speech engine isn’t responding. Choose another preferred engine, such as Google’s, in the speech settings.`
        }
      />
    </Screen>
  );
}
