import { delay } from 'es-toolkit';

import { areFeaturesDistinct, extractFeatures } from '../audio/contrast';
import { catalog } from '../content/catalog';
import type { Side, WordPair } from '../domain/border';
import { PAIRS_PER_ROUND } from '../domain/round';
import { NATURAL_PITCH } from '../domain/trial-generation';
import type { AppStorage } from '../storage/storage';
import type { ClipCache } from './clip-cache';
import type { SynthesisJob } from './synthesis-queue';
import type { VerdictCache } from './verdict-cache';

/** Decides whether a voice makes a pair's contrast, and excludes it from a border that it merges. */
export class ContrastChecker {
  constructor(
    private readonly clipCache: ClipCache,
    private readonly verdictCache: VerdictCache,
    private readonly storage: AppStorage,
  ) {}

  /** Rejects when a clip cannot be rendered. */
  async isPairAudible(voiceId: string, pair: WordPair, job: SynthesisJob): Promise<boolean> {
    // The consonants of such a pair differ too, so a comparison says nothing about the vowel.
    if (!catalog.findBorder(pair.borderId)?.hasMinimalPairs) return true;

    const cachedVerdict = (await this.verdictCache.loadVerdicts(voiceId))[pair.id];
    if (cachedVerdict !== undefined) return cachedVerdict;

    const isAudible = await this.compareWords(voiceId, pair, job);
    await this.verdictCache.saveVerdict(voiceId, pair.id, isAudible);
    await this.excludeVoiceIfMerged(voiceId, pair.borderId);
    return isAudible;
  }

  private async compareWords(voiceId: string, pair: WordPair, job: SynthesisJob): Promise<boolean> {
    const { speed } = this.storage.getSettings();
    const loadFeatures = async (side: Side): Promise<ReturnType<typeof extractFeatures>> => {
      const utterance = { text: pair.words[side].text, voiceId, speed, pitch: NATURAL_PITCH };
      const clip = await this.clipCache.readClip(utterance, job);
      // Yields to the event loop, so that a tap is handled between two computations.
      await delay(0);
      return extractFeatures(clip);
    };
    return areFeaturesDistinct(await loadFeatures('A'), await loadFeatures('B'));
  }

  private async excludeVoiceIfMerged(voiceId: string, borderId: string): Promise<void> {
    const verdicts = await this.verdictCache.loadVerdicts(voiceId);
    const checkedPairs = catalog.getPairs(borderId).filter((pair) => pair.id in verdicts);
    const mergedCount = checkedPairs.filter((pair) => !verdicts[pair.id]).length;
    if (mergedCount * 2 <= Math.max(checkedPairs.length, PAIRS_PER_ROUND)) return;

    await this.storage.updateVoices((voices) =>
      voices.map((voice) =>
        voice.id === voiceId
          ? { ...voice, mergedBorderIds: [...new Set([...voice.mergedBorderIds, borderId])] }
          : voice,
      ),
    );
  }
}
