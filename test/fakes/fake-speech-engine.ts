import { delay } from 'es-toolkit';

import type { DeviceVoice } from '../../src/domain/voice';
import type {
  PlaybackEnd,
  PlaybackOptions,
  SpeechEngine,
  Utterance,
} from '../../src/services/speech-engine';
import type { FakeLoudspeaker, SoundFault } from './fake-loudspeaker';
import type { MemoryFileStore } from './memory-file-store';
import { SAMPLE_VOICES } from './sample-voices';
import { renderSyntheticWord } from './synthetic-word';

type SynthesisFault = 'error' | 'noCallback' | 'emptyFile' | 'truncatedFile';

/** An engine with a fixed voice list. Assign its fields to make it misbehave as a real one does. */
export class FakeSpeechEngine implements SpeechEngine {
  canSynthesizeToFile = true;
  voices: readonly DeviceVoice[] = SAMPLE_VOICES;
  listFault: 'error' | 'noCallback' | null = null;
  /** The number of upcoming listVoices calls that return an empty list. */
  emptyListCount = 0;
  synthesisDurationMs = 0;
  getSynthesisFault: (utterance: Utterance) => SynthesisFault | null = () => null;
  getSpeechFault: (utterance: Utterance) => SoundFault | null = () => null;
  /** Returns the WAV file of an utterance. Rendering another word makes the voice merge the two. */
  renderWord: (utterance: Utterance) => Uint8Array = renderSyntheticWord;
  readonly synthesisRequests: Utterance[] = [];

  constructor(
    private readonly fileStore: MemoryFileStore,
    private readonly loudspeaker: FakeLoudspeaker,
  ) {}

  async listVoices(): Promise<DeviceVoice[]> {
    await injectCallFault(this.listFault);
    if (this.emptyListCount === 0) return [...this.voices];
    this.emptyListCount -= 1;
    return [];
  }

  speak(utterance: Utterance, options: PlaybackOptions): Promise<PlaybackEnd> {
    const sound = { ...this.substituteUnknownVoice(utterance), source: 'live' } as const;
    return this.loudspeaker.play(sound, options, this.getSpeechFault(utterance));
  }

  async synthesizeToFile(
    utterance: Utterance,
    fileUri: string,
    signal: AbortSignal,
  ): Promise<void> {
    this.synthesisRequests.push(utterance);
    const fault = this.getSynthesisFault(utterance);
    if (this.synthesisDurationMs > 0) await delay(this.synthesisDurationMs, { signal });
    await injectCallFault(fault);

    const spokenUtterance = this.substituteUnknownVoice(utterance);
    let bytes = this.renderWord(spokenUtterance);
    if (fault === 'emptyFile') bytes = new Uint8Array();
    if (fault === 'truncatedFile') bytes = bytes.slice(0, bytes.length / 2);
    await this.fileStore.writeFile(fileUri, bytes, spokenUtterance);
  }

  /** Android speaks in its default voice when it does not know voiceId, and reports success. */
  private substituteUnknownVoice(utterance: Utterance): Utterance {
    const isKnown = this.voices.some((voice) => voice.identifier === utterance.voiceId);
    return isKnown ? utterance : { ...utterance, voiceId: 'default' };
  }
}

async function injectCallFault(fault: SynthesisFault | null): Promise<void> {
  if (fault === 'error') throw new Error('Injected engine error');
  if (fault === 'noCallback') await new Promise(() => undefined);
}
