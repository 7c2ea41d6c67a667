import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '../services/system-services';

const INSTALL_TTS_DATA_ACTION = 'android.speech.tts.engine.INSTALL_TTS_DATA';

/** Some manufacturers remove the text-to-speech page. Resolves when the user returns. */
async function openAndroidSpeechSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.TTS_SETTINGS)
    .catch(() => startActivityAsync(INSTALL_TTS_DATA_ACTION))
    .catch(() => startActivityAsync(ActivityAction.SETTINGS));
}

export function createSystemSettings(): SystemSettings {
  let pendingLaunch: Promise<void> | null = null;

  return {
    openSpeechSettings() {
      // iOS has no public link to the voice settings.
      if (Platform.OS !== 'android') return Linking.openSettings();
      // startActivityAsync rejects while another call is pending, so a double tap shares the first.
      pendingLaunch ??= openAndroidSpeechSettings().finally(() => {
        pendingLaunch = null;
      });
      return pendingLaunch;
    },
    openAppSettings: () => Linking.openSettings(),
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  };
}
