import type { Clip } from '../audio/clip';
import { prepareWav } from '../audio/prepare-wav';
import { decodeWav, encodeWav } from '../audio/wav';
import type { FileStore } from '../services/file-store';
import type { Utterance } from '../services/speech-engine';
import { createCacheFileName } from './cache-file-name';
import { throwIfAborted } from './cancellation';
import type { GuardedEngine } from './guarded-engine';
import { LruDirectory } from './lru-directory';
import { SynthesisQueue } from './synthesis-queue';
import type { SynthesisJob } from './synthesis-queue';

const MAX_CACHE_SIZE_BYTES = 50 * 1024 * 1024;
const SILENCE_SAMPLE_RATE = 8000;

/** Normalized WAV files by voice, word, speed and pitch. */
export class ClipCache {
  private readonly directory: LruDirectory;
  private readonly queue = new SynthesisQueue();
  private temporaryFileCount = 0;

  constructor(
    private readonly fileStore: FileStore,
    private readonly engine: GuardedEngine,
  ) {
    const directoryUri = `${fileStore.cacheDirectory}/clips`;
    this.directory = new LruDirectory(fileStore, directoryUri, MAX_CACHE_SIZE_BYTES);
  }

  /** Returns the clip's URI, and synthesizes it first if the file is missing. */
  async prepareClip(utterance: Utterance, job: SynthesisJob): Promise<string> {
    const { voiceId, text, speed, pitch } = utterance;
    const clipUri = `${this.directory.uri}/${createCacheFileName([voiceId, text, speed, pitch])}.wav`;

    if (await this.fileStore.hasFile(clipUri)) {
      await this.directory.markUsed(clipUri);
    } else {
      await this.queue.runTask(clipUri, job, (signal) =>
        this.renderClip(utterance, clipUri, signal),
      );
    }
    throwIfAborted(job.signal);
    return clipUri;
  }

  async readClip(utterance: Utterance, job: SynthesisJob): Promise<Clip> {
    return decodeWav(await this.fileStore.readBytes(await this.prepareClip(utterance, job)));
  }

  /** Returns the URI of two seconds of silence. */
  async prepareSilence(): Promise<string> {
    const silenceUri = `${this.fileStore.cacheDirectory}/silence.wav`;
    if (!(await this.fileStore.hasFile(silenceUri))) {
      const samples = new Float32Array(2 * SILENCE_SAMPLE_RATE);
      const temporaryUri = this.createTemporaryUri(silenceUri);
      const bytes = encodeWav({ samples, sampleRate: SILENCE_SAMPLE_RATE });
      await this.fileStore.writeFile(temporaryUri, bytes);
      await this.fileStore.moveFile(temporaryUri, silenceUri);
    }
    return silenceUri;
  }

  deleteClip(clipUri: string): Promise<void> {
    return this.directory.deleteFile(clipUri);
  }

  deleteAllClips(): Promise<void> {
    return this.directory.deleteAllFiles();
  }

  private async renderClip(
    utterance: Utterance,
    clipUri: string,
    signal: AbortSignal,
  ): Promise<void> {
    const { fileStore } = this;
    // An earlier task in the queue may have rendered the same clip.
    if (await fileStore.hasFile(clipUri)) return;

    const temporaryUri = this.createTemporaryUri(clipUri);
    await fileStore.createDirectory(this.directory.uri);
    try {
      await this.engine.synthesizeToFile(utterance, temporaryUri, signal);
      const bytes = prepareWav(await fileStore.readBytes(temporaryUri));
      await fileStore.writeFile(temporaryUri, bytes);
      await fileStore.moveFile(temporaryUri, clipUri);
      await this.directory.addFile(clipUri, bytes.length);
    } finally {
      await fileStore.deleteFile(temporaryUri);
    }
  }

  /** Unique per attempt, because an engine can still write to a file after its timeout. */
  private createTemporaryUri(fileUri: string): string {
    this.temporaryFileCount += 1;
    return `${fileUri}.${this.temporaryFileCount}.tmp.wav`;
  }
}
