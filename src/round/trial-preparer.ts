import { TimeoutError } from 'p-timeout';

import { catalog } from '../content/catalog';
import type { WordPair } from '../domain/border';
import { generateId } from '../domain/random';
import type { Trial } from '../domain/round';
import type { TrialDraft } from '../domain/trial-generation';
import { getTrialPair } from '../domain/trial-words';
import { canVoiceSpeakBorder } from '../domain/voice';
import type { Voice } from '../domain/voice';
import { throwIfAborted } from '../speech/cancellation';
import type { SynthesisJob } from '../speech/synthesis-queue';
import type { RoundDependencies } from './round-dependencies';
import { createQuestionPlaylist } from './trial-playlists';

const MAX_VOICE_ATTEMPT_COUNT = 2;

/** "unrendered": there are no clips to compare, so the accent table alone decides. */
type PairVerdict = 'audible' | 'merged' | 'unrendered';

/** Gives the trials of one round their voices and clips. */
export class TrialPreparer {
  private readonly timedOutVoiceIds = new Set<string>();

  constructor(
    private readonly dependencies: RoundDependencies,
    private readonly job: SynthesisJob,
  ) {}

  async checkPair(voice: Voice, pair: WordPair): Promise<PairVerdict> {
    const { contrastChecker, verdictCache } = this.dependencies.speech;
    const cachedVerdict = (await verdictCache.loadVerdicts(voice.id))[pair.id];
    if (cachedVerdict === false || !canVoiceSpeakBorder(voice, pair.borderId)) return 'merged';

    const isAudible = await this.tryRendering(voice.id, () =>
      contrastChecker.isPairAudible(voice.id, pair, this.job),
    );
    if (isAudible === null) return 'unrendered';
    return isAudible ? 'audible' : 'merged';
  }

  /**
   * Renders the trial in the first of voices that makes its contrast. After a failure it tries one
   * other voice, and then falls back to live speech. Returns null when every voice merges the pair.
   */
  async prepareTrial(draft: TrialDraft, voices: readonly Voice[]): Promise<Trial | null> {
    const pair = getTrialPair(draft, catalog);
    const failedTrials: Trial[] = [];

    for (const voice of voices) {
      const verdict = await this.checkPair(voice, pair);
      if (verdict === 'merged') continue;

      const trial = await this.assignVoices(draft, voice, voices);
      if (verdict === 'audible' && (await this.renderTrial(trial))) return trial;
      failedTrials.push(trial);
      if (failedTrials.length === MAX_VOICE_ATTEMPT_COUNT) break;
    }
    return failedTrials[0] ? { ...failedTrials[0], isLiveSpeech: true } : null;
  }

  private async assignVoices(
    draft: TrialDraft,
    voice: Voice,
    voices: readonly Voice[],
  ): Promise<Trial> {
    const referenceVoice =
      draft.referenceOrder === null ? null : await this.selectReferenceVoice(draft, voice, voices);
    return {
      ...draft,
      id: generateId(this.dependencies.services.random),
      voiceId: voice.id,
      voiceName: voice.name,
      voiceAccent: voice.accent,
      referenceVoiceId: referenceVoice?.id ?? null,
      isLiveSpeech: false,
    };
  }

  /** With per-word rotation, the ABX references take another voice of the target's accent. */
  private async selectReferenceVoice(
    draft: TrialDraft,
    targetVoice: Voice,
    voices: readonly Voice[],
  ): Promise<Voice> {
    if (this.dependencies.storage.getSettings().rotation === 'round') return targetVoice;

    const pair = getTrialPair(draft, catalog);
    for (const voice of voices) {
      if (voice === targetVoice || voice.language !== targetVoice.language) continue;
      const verdict = await this.checkPair(voice, pair);
      // A voice that fails to render is skipped, unless the engine renders no voice at all.
      const isUsable = this.dependencies.services.speechEngine.canSynthesizeToFile
        ? verdict === 'audible'
        : verdict !== 'merged';
      if (isUsable) return voice;
    }
    return targetVoice;
  }

  private async renderTrial(trial: Trial): Promise<boolean> {
    const { speech, storage } = this.dependencies;
    for (const { utterance } of createQuestionPlaylist(trial, storage.getSettings().speed)) {
      const clipUri = await this.tryRendering(utterance.voiceId, () =>
        speech.clipCache.prepareClip(utterance, this.job),
      );
      if (clipUri === null) return false;
    }
    return true;
  }

  /** Returns null on failure. A voice times out once at most, and two timeouts end all rendering. */
  private async tryRendering<Result>(
    voiceId: string,
    render: () => Promise<Result>,
  ): Promise<Result | null> {
    throwIfAborted(this.job.signal);
    const isUnresponsive =
      this.timedOutVoiceIds.has(voiceId) || this.timedOutVoiceIds.size >= MAX_VOICE_ATTEMPT_COUNT;
    if (isUnresponsive || !this.dependencies.services.speechEngine.canSynthesizeToFile) return null;

    try {
      return await render();
    } catch (error) {
      throwIfAborted(this.job.signal);
      if (error instanceof TimeoutError) this.timedOutVoiceIds.add(voiceId);
      return null;
    }
  }
}
