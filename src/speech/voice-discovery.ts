import { delay } from 'es-toolkit';
import pTimeout from 'p-timeout';

import { catalog } from '../content/catalog';
import type { DeviceVoice } from '../domain/voice';
import { reconcileVoices } from '../domain/voice-reconciliation';
import { selectUsableVoices } from '../domain/voice-selection';
import { Observable } from '../services/observable';
import type { SpeechEngine } from '../services/speech-engine';
import type { AppStorage } from '../storage/storage';

// Long enough for the Android module to try the other installed engines.
const LIST_TIMEOUT_MS = 20_000;
const MAX_LIST_ATTEMPT_COUNT = 3;
const LIST_RETRY_DELAY_MS = 500;

type DiscoveryStatus = 'loading' | 'ready' | 'noEnglishVoice' | 'engineFailed';

/** Keeps the stored voices in step with the voices that the device lists. */
export class VoiceDiscovery {
  readonly status = new Observable<DiscoveryStatus>('loading');
  private listedVoiceIds = new Set<string>();
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly engine: SpeechEngine,
    private readonly storage: AppStorage,
  ) {}

  /** Never rejects. Concurrent calls share one listing. */
  refreshVoices(): Promise<void> {
    this.pendingRefresh ??= this.updateVoices().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** For an unknown voiceId, iOS emits no callback and Android speaks in another voice. */
  async assertVoiceIsListed(voiceId: string): Promise<void> {
    await (this.status.getValue() === 'loading' ? this.refreshVoices() : this.pendingRefresh);
    if (!this.listedVoiceIds.has(voiceId)) {
      throw new Error(`The speech engine does not list the voice: voiceId=${voiceId}`);
    }
  }

  private async updateVoices(): Promise<void> {
    const deviceVoices = await this.listVoices();
    if (deviceVoices.length === 0) {
      // An engine that has worked in this process keeps its last list.
      if (this.status.getValue() !== 'ready') this.status.setValue('engineFailed');
      return;
    }

    const usableVoices = selectUsableVoices(deviceVoices);
    this.listedVoiceIds = new Set(usableVoices.map((voice) => voice.id));
    if (usableVoices.length === 0) {
      this.status.setValue('noEnglishVoice');
      return;
    }

    await this.storage
      .updateVoices((storedVoices) =>
        reconcileVoices({ storedVoices, usableVoices, borders: catalog.borders }),
      )
      // The next refresh repeats the write. Until then listedVoiceIds guards against a stale row.
      .catch(console.warn);
    this.status.setValue('ready');
  }

  /** Returns an empty list when the engine fails. A list can also be empty during its startup. */
  private async listVoices(): Promise<DeviceVoice[]> {
    try {
      for (let attemptCount = 1; ; attemptCount += 1) {
        const voices = await pTimeout(this.engine.listVoices(), { milliseconds: LIST_TIMEOUT_MS });
        if (voices.length > 0 || attemptCount === MAX_LIST_ATTEMPT_COUNT) return voices;
        await delay(LIST_RETRY_DELAY_MS);
      }
    } catch {
      return [];
    }
  }
}
