import * as v from 'valibot';

import type { FileStore } from '../services/file-store';
import { createCacheFileName } from './cache-file-name';

const VERDICTS_SCHEMA = v.record(v.string(), v.boolean());

/** Whether the contrast is audible, by pair id. */
export type Verdicts = Record<string, boolean | undefined>;

/** The contrast check's verdicts, in one cache file per voice. */
export class VerdictCache {
  private readonly verdictsByVoiceId = new Map<string, Promise<Verdicts>>();

  constructor(private readonly fileStore: FileStore) {}

  loadVerdicts(voiceId: string): Promise<Verdicts> {
    const verdicts = this.verdictsByVoiceId.get(voiceId) ?? this.readVerdicts(voiceId);
    this.verdictsByVoiceId.set(voiceId, verdicts);
    return verdicts;
  }

  async saveVerdict(voiceId: string, pairId: string, isAudible: boolean): Promise<void> {
    const verdicts = await this.loadVerdicts(voiceId);
    verdicts[pairId] = isAudible;
    // After a failed write the verdict still holds for this process.
    await this.fileStore
      .writeFile(this.getFileUri(voiceId), JSON.stringify(verdicts))
      .catch(console.warn);
  }

  private async readVerdicts(voiceId: string): Promise<Verdicts> {
    try {
      const text = await this.fileStore.readText(this.getFileUri(voiceId));
      return v.parse(VERDICTS_SCHEMA, JSON.parse(text));
    } catch {
      // The file is missing, purged or truncated, so the pairs are checked again.
      return {};
    }
  }

  private getFileUri(voiceId: string): string {
    return `${this.fileStore.cacheDirectory}/verdicts-${createCacheFileName([voiceId])}.json`;
  }
}
