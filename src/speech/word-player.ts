import { delay } from 'es-toolkit';

import { Observable } from '../services/observable';
import type { Services } from '../services/services';
import type { PlaybackEnd, PlaybackOptions, Utterance } from '../services/speech-engine';
import { callDevice, throwIfAborted } from './cancellation';
import type { ClipCache } from './clip-cache';
import type { GuardedEngine } from './guarded-engine';

const PLAYBACK_TIMEOUT_MS = 5000;
// A clip ends in silence. Live speech does not, so its words need a gap.
const LIVE_SPEECH_GAP_MS = 450;

export interface PlaylistItem {
  /** Identifies the control that is highlighted while the word sounds. */
  readonly key: string;
  readonly utterance: Utterance;
  /** Omitted: the clip, or live speech if the clip fails. */
  readonly source?: 'clip' | 'live';
  readonly onStart?: () => void;
}

export type PlaylistEnd = PlaybackEnd | 'stopped' | 'failed';

/** The only producer of sound in the app. A new playlist stops the current one. */
export class WordPlayer {
  readonly playingKey = new Observable<string | null>(null);
  /** Changes at each call or loss of headphones that the open audio route reports. */
  readonly interruptionCount = new Observable(0);
  private controller = new AbortController();

  constructor(
    private readonly services: Pick<Services, 'speechEngine' | 'audioPlayer'>,
    private readonly engine: GuardedEngine,
    private readonly clipCache: ClipCache,
  ) {}

  /** Reads each item only when its turn comes, so items may be endless. Never rejects. */
  async playWords(items: Iterable<PlaylistItem>): Promise<PlaylistEnd> {
    this.stopPlayback();
    const { signal } = this.controller;
    try {
      let isFirstWord = true;
      for (const item of items) {
        const end = await this.playWord(item, isFirstWord, signal);
        if (end === 'interrupted') return end;
        isFirstWord = false;
      }
      return 'finished';
    } catch {
      return signal.aborted ? 'stopped' : 'failed';
    }
  }

  stopPlayback(): void {
    this.controller.abort();
    this.controller = new AbortController();
    this.playingKey.setValue(null);
  }

  reportInterruption(): void {
    this.stopPlayback();
    this.interruptionCount.setValue(this.interruptionCount.getValue() + 1);
  }

  private async playWord(
    item: PlaylistItem,
    isFirstWord: boolean,
    signal: AbortSignal,
  ): Promise<PlaybackEnd> {
    if (item.source !== 'live' && this.services.speechEngine.canSynthesizeToFile) {
      try {
        return await this.trackPlayback(item, signal, (options) => this.playClip(item, options));
      } catch (error) {
        if (item.source === 'clip' || signal.aborted) throw error;
      }
    }
    if (!isFirstWord) await delay(LIVE_SPEECH_GAP_MS, { signal });
    return this.trackPlayback(item, signal, (options) =>
      this.engine.speak(item.utterance, options),
    );
  }

  /** Reports the start of item at most once, and ignores a callback that arrives after its end. */
  private async trackPlayback(
    item: PlaylistItem,
    signal: AbortSignal,
    play: (options: PlaybackOptions) => Promise<PlaybackEnd>,
  ): Promise<PlaybackEnd> {
    let isAwaitingStart = true;
    const onStart = (): void => {
      if (!isAwaitingStart || signal.aborted) return;
      isAwaitingStart = false;
      this.playingKey.setValue(item.key);
      item.onStart?.();
    };
    try {
      const end = await play({ signal, onStart });
      throwIfAborted(signal);
      // A device can finish a word without having reported its start.
      if (end === 'finished') onStart();
      return end;
    } finally {
      isAwaitingStart = false;
      if (!signal.aborted) this.playingKey.setValue(null);
    }
  }

  private async playClip(
    { utterance }: PlaylistItem,
    { signal, onStart }: PlaybackOptions,
  ): Promise<PlaybackEnd> {
    const clipUri = await this.clipCache.prepareClip(utterance, { priority: 'foreground', signal });
    try {
      return await callDevice({
        name: 'play',
        details: `fileUri=${clipUri}`,
        timeoutMs: PLAYBACK_TIMEOUT_MS,
        signal,
        run: (callSignal) =>
          this.services.audioPlayer.play(clipUri, { signal: callSignal, onStart }),
      });
    } catch (error) {
      // The file may be damaged, so the next attempt synthesizes it again.
      if (!signal.aborted) await this.clipCache.deleteClip(clipUri);
      throw error;
    }
  }
}
