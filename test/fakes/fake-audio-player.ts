import type { AudioPlayer } from '../../src/services/audio-player';
import type { PlaybackEnd, PlaybackOptions, Utterance } from '../../src/services/speech-engine';
import type { FakeLoudspeaker, SoundFault } from './fake-loudspeaker';
import type { MemoryFileStore } from './memory-file-store';

export class FakeAudioPlayer implements AudioPlayer {
  getFault: (utterance: Utterance) => SoundFault | null = () => null;
  private readonly routeListeners = new Set<{ onInterruption: () => void }>();

  constructor(
    private readonly fileStore: MemoryFileStore,
    private readonly loudspeaker: FakeLoudspeaker,
  ) {}

  play(fileUri: string, options: PlaybackOptions): Promise<PlaybackEnd> {
    const utterance = this.fileStore.files.get(fileUri)?.utterance;
    if (!utterance) return Promise.reject(new Error(`No such clip: fileUri=${fileUri}`));
    const sound = { ...utterance, source: 'clip' } as const;
    return this.loudspeaker.play(sound, options, this.getFault(utterance));
  }

  get routeHoldCount(): number {
    return this.routeListeners.size;
  }

  holdRoute(_silenceUri: string, onInterruption: () => void): () => void {
    const listener = { onInterruption };
    this.routeListeners.add(listener);
    return () => this.routeListeners.delete(listener);
  }

  /** Reports a call or unplugged headphones while no word sounds. */
  interruptRoute(): void {
    for (const { onInterruption } of this.routeListeners) onInterruption();
  }
}
