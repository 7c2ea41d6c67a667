import { Platform } from 'react-native';

import { speechSynthesisModule } from '../../modules/speech-synthesis';
import type { SpeechEngine } from '../services/speech-engine';
import { createExpoSpeechEngine } from './expo-speech-engine';
import { runPlayback } from './playback';
import type { SubscribeToRouteLoss } from './playback';

/** Only Android emits the event. On iOS, expo-audio pauses its players itself. */
export const subscribeToRouteLoss: SubscribeToRouteLoss = (listener) => {
  if (Platform.OS !== 'android') return () => undefined;
  const subscription = speechSynthesisModule.addListener('onRouteLoss', listener);
  return () => subscription.remove();
};

function cancelRequest(requestId: string): void {
  speechSynthesisModule.cancel(requestId).catch(console.warn);
}

export function createDeviceSpeechEngine(): SpeechEngine {
  let requestCount = 0;
  function createRequestId(): string {
    requestCount += 1;
    return `request-${requestCount}`;
  }

  const synthesizeToFile: SpeechEngine['synthesizeToFile'] = (utterance, fileUri, signal) =>
    new Promise((resolve, reject) => {
      const requestId = createRequestId();
      const abortError = new Error(`synthesizeToFile was aborted: fileUri=${fileUri}`);
      if (signal.aborted) throw abortError;

      function abortRequest(): void {
        cancelRequest(requestId);
        reject(abortError);
      }
      signal.addEventListener('abort', abortRequest);
      speechSynthesisModule
        .synthesizeToFile(requestId, utterance, fileUri)
        .finally(() => signal.removeEventListener('abort', abortRequest))
        .then(() => resolve(), reject);
    });

  if (Platform.OS !== 'android') {
    return { ...createExpoSpeechEngine(), canSynthesizeToFile: true, synthesizeToFile };
  }

  // On Android, expo-speech hides the network and installation flags and cannot change the engine.
  return {
    canSynthesizeToFile: true,
    synthesizeToFile,
    listVoices: () => speechSynthesisModule.listVoices(),
    speak: (utterance, options) =>
      runPlayback(options, ({ reportStart, reportEnd, reportError }) => {
        const requestId = createRequestId();
        const startSubscription = speechSynthesisModule.addListener('onSpeechStart', (event) => {
          if (event.requestId === requestId) reportStart();
        });
        const unsubscribeFromRouteLoss = subscribeToRouteLoss(() => reportEnd('interrupted'));
        speechSynthesisModule
          .speak(requestId, utterance)
          .then((isFinished) => reportEnd(isFinished ? 'finished' : 'interrupted'), reportError);
        return (isFinished) => {
          startSubscription.remove();
          unsubscribeFromRouteLoss();
          if (!isFinished) cancelRequest(requestId);
        };
      }),
  };
}
