import { setAudioModeAsync } from 'expo-audio';

/**
 * Returns a function that sets the audio mode until one call has succeeded, and never rejects.
 * Setting it before every word is unsafe: iOS can drop an utterance around a category change.
 */
export function createAudioModeSetter(): () => Promise<void> {
  let isAudioModeSet = false;

  return async () => {
    if (isAudioModeSet) return;
    try {
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: false,
        // Music masks a vowel contrast, and Android reports a call only to the audio focus holder.
        interruptionMode: 'doNotMix',
      });
      isAudioModeSet = true;
    } catch (error) {
      console.warn('setAudioModeAsync failed, so the silent switch can mute playback', error);
    }
  };
}
