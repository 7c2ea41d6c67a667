import type { Services } from '../services/services';
import type { PlaybackEnd, PlaybackOptions, Utterance } from '../services/speech-engine';
import { callDevice } from './cancellation';
import type { VoiceDiscovery } from './voice-discovery';

const SYNTHESIS_TIMEOUT_MS = 5000;
const SPEECH_TIMEOUT_MS = 5000;
// iOS can report start and finish within 100 ms for a word that it did not speak.
const MIN_SPEECH_DURATION_MS = 120;

/** The speech engine with a timeout and a voice check on every call. */
export class GuardedEngine {
  constructor(
    private readonly services: Pick<Services, 'speechEngine' | 'clock'>,
    private readonly discovery: VoiceDiscovery,
  ) {}

  async synthesizeToFile(
    utterance: Utterance,
    fileUri: string,
    signal: AbortSignal,
  ): Promise<void> {
    await this.discovery.assertVoiceIsListed(utterance.voiceId);
    await callDevice({
      name: 'synthesizeToFile',
      details: describeUtterance(utterance),
      timeoutMs: SYNTHESIS_TIMEOUT_MS,
      signal,
      run: (callSignal) =>
        this.services.speechEngine.synthesizeToFile(utterance, fileUri, callSignal),
    });
  }

  async speak(utterance: Utterance, { signal, onStart }: PlaybackOptions): Promise<PlaybackEnd> {
    const { speechEngine, clock } = this.services;
    await this.discovery.assertVoiceIsListed(utterance.voiceId);

    let startedAtMs = clock.getNow().getTime();
    const recordStart = (): void => {
      startedAtMs = clock.getNow().getTime();
      onStart();
    };
    const end = await callDevice({
      name: 'speak',
      details: describeUtterance(utterance),
      timeoutMs: SPEECH_TIMEOUT_MS,
      signal,
      run: (callSignal) =>
        speechEngine.speak(utterance, { signal: callSignal, onStart: recordStart }),
    });

    const durationMs = clock.getNow().getTime() - startedAtMs;
    if (end === 'finished' && durationMs < MIN_SPEECH_DURATION_MS) {
      throw new Error(`speak finished after ${durationMs} ms: ${describeUtterance(utterance)}`);
    }
    return end;
  }
}

function describeUtterance({ voiceId, text }: Utterance): string {
  return `voiceId=${voiceId}, text="${text}"`;
}
