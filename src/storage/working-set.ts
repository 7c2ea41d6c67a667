import type { Round } from '../domain/round';
import type { Database } from '../services/database';
import { readDocuments } from './documents';
import type { Documents } from './documents';
import { readLastSequenceNumber } from './finished-rounds';
import { readActiveRound } from './unfinished-rounds';

/** The data that startup loads and that screens read synchronously. */
export interface WorkingSet extends Documents {
  readonly activeRound: Round | null;
}

export async function loadWorkingSet(database: Database): Promise<WorkingSet> {
  const documents = await readDocuments(database);
  const { finishedRoundCount } = documents.progress;
  const lastSequenceNumber = await readLastSequenceNumber(database);
  if (finishedRoundCount !== lastSequenceNumber) {
    throw new Error(
      `Progress does not match the history: finishedRoundCount=${finishedRoundCount}, lastSequenceNumber=${lastSequenceNumber}`,
    );
  }
  return { ...documents, activeRound: await readActiveRound(database) };
}
