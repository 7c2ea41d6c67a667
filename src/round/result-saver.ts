import { applyRound } from '../domain/progress';
import type { CompletedRound, RoundResult } from '../domain/round';
import { Observable } from '../services/observable';
import { hasStorageErrorReason } from '../storage/storage-error';
import type { RoundDependencies } from './round-dependencies';

export interface UnsavedResult {
  /** The result that the round has once it is saved. */
  readonly result: RoundResult;
  readonly isDiskFull: boolean;
}

/** Commits completed rounds, and keeps in memory those whose commit failed. */
export class ResultSaver {
  /** Oldest first. */
  readonly unsavedResults = new Observable<readonly UnsavedResult[]>([]);

  constructor(private readonly dependencies: Pick<RoundDependencies, 'storage' | 'speech'>) {}

  /** Saves the unsaved rounds and then round. Never rejects. */
  saveRound(round: CompletedRound): Promise<void> {
    return this.saveRounds([...this.getUnsavedRounds(), round]);
  }

  retrySave(): Promise<void> {
    return this.saveRounds(this.getUnsavedRounds());
  }

  discardUnsavedResults(): void {
    this.unsavedResults.setValue([]);
  }

  private getUnsavedRounds(): CompletedRound[] {
    return this.unsavedResults.getValue().map(({ result }) => result);
  }

  private async saveRounds(rounds: readonly CompletedRound[]): Promise<void> {
    for (const [index, round] of rounds.entries()) {
      try {
        await this.commitRound(round);
      } catch (error) {
        this.keepUnsaved(rounds.slice(index), hasStorageErrorReason(error, 'diskFull'));
        return;
      }
    }
    this.discardUnsavedResults();
  }

  private async commitRound(round: CompletedRound): Promise<void> {
    const { storage, speech } = this.dependencies;
    try {
      await storage.commitRound(round);
    } catch (error) {
      if (!hasStorageErrorReason(error, 'diskFull')) throw error;
      await speech.clipCache.deleteAllClips().catch(console.warn);
      await storage.commitRound(round);
    }
  }

  private keepUnsaved(rounds: readonly CompletedRound[], isDiskFull: boolean): void {
    let progress = this.dependencies.storage.getProgress();
    const unsavedResults: UnsavedResult[] = [];
    for (const round of rounds) {
      const applied = applyRound(progress, round);
      progress = applied.progress;
      unsavedResults.push({ result: applied.result, isDiskFull });
    }
    this.unsavedResults.setValue(unsavedResults);
  }
}
