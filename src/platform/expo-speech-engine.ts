import * as Speech from 'expo-speech';

import type { SpeechEngine } from '../services/speech-engine';
import { createAudioModeSetter } from './audio-mode';
import { runPlayback } from './playback';

/** Android parses this option as a bare language code, and voice then selects the accent. */
const LANGUAGE = 'en';

export function createExpoSpeechEngine(): SpeechEngine {
  // expo-speech never sets the audio category, so the silent switch would mute it.
  const setAudioMode = createAudioModeSetter();

  return {
    canSynthesizeToFile: false,

    async listVoices() {
      const voices = await Speech.getAvailableVoicesAsync();
      return voices.map(({ identifier, name, language, quality }) => ({
        identifier,
        name,
        language,
        quality,
        // expo-speech omits both flags. Every voice that iOS lists is installed and local.
        isNetworkRequired: false,
        isInstalled: true,
      }));
    },

    async speak({ text, voiceId, speed, pitch }, options) {
      await setAudioMode();
      return runPlayback(options, ({ reportStart, reportEnd, reportError }) => {
        // Android keeps the previous rate and pitch when an option is omitted.
        Speech.speak(text, {
          voice: voiceId,
          language: LANGUAGE,
          rate: speed,
          pitch,
          onStart: reportStart,
          onDone: () => reportEnd('finished'),
          onStopped: () => reportEnd('interrupted'),
          onError: (cause) =>
            reportError(new Error(`speak failed: voiceId=${voiceId}, text="${text}"`, { cause })),
        });
        return (isFinished) => {
          if (!isFinished) Speech.stop().catch(console.warn);
        };
      });
    },

    synthesizeToFile: () => Promise.reject(new Error('expo-speech cannot synthesize to a file')),
  };
}
