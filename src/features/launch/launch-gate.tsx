import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo } from 'react';
import type { ReactNode } from 'react';

import { RoundContext } from '../../round/round-hooks';
import { createRoundServices } from '../../round/round-services';
import { useServices } from '../../services/services-context';
import { createSpeech } from '../../speech/speech';
import { SpeechContext } from '../../speech/speech-hooks';
import { StorageContext, useStorage } from '../../storage/storage-context';
import { useSetting } from '../../storage/store-hooks';
import { FONT_FILES } from '../../ui/typography';
import { AppFrame } from './app-frame';
import { StorageFailureScreen } from './storage-failure-screen';
import { useOpenedStorage } from './use-opened-storage';
import { VoiceGate } from './voice-gate';

void SplashScreen.preventAutoHideAsync();

interface LaunchGateProps {
  readonly children: ReactNode;
}

/** Keeps the splash screen until fonts and storage have loaded, then provides the app's contexts. */
export function LaunchGate({ children }: LaunchGateProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const { state, reopenStorage } = useOpenedStorage();
  const isLoading = state.status === 'opening' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (state.status === 'failed') {
    return (
      <AppFrame localePreference="system">
        <StorageFailureScreen error={state.error} reopenStorage={reopenStorage} />
      </AppFrame>
    );
  }
  return (
    <StorageContext value={state.storage}>
      <OpenedApp>{children}</OpenedApp>
    </StorageContext>
  );
}

function OpenedApp({ children }: LaunchGateProps): ReactNode {
  const services = useServices();
  const storage = useStorage();
  const localePreference = useSetting('locale');
  const roundServices = useMemo(
    () => createRoundServices({ services, storage, speech: createSpeech(services, storage) }),
    [services, storage],
  );

  return (
    <AppFrame localePreference={localePreference}>
      <SpeechContext value={roundServices.speech}>
        <RoundContext value={roundServices}>
          <VoiceGate>{children}</VoiceGate>
        </RoundContext>
      </SpeechContext>
    </AppFrame>
  );
}
