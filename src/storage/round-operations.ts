import * as v from 'valibot';

import { applyRound } from '../domain/progress';
import type { CompletedRound, Round, RoundResult } from '../domain/round';
import type { Connection } from './connection';
import { writeDocument } from './documents';
import { findRoundResult, insertRoundResults } from './finished-rounds';
import { CompletedRoundSchema } from './round-schemas';
import { deleteUnfinishedRound, writeUnfinishedRound } from './unfinished-rounds';

export interface RoundOperations {
  /** Any other active round becomes abandoned. Does nothing for a round that is committed. */
  readonly saveActiveRound: (round: Round) => Promise<void>;
  readonly discardActiveRound: () => Promise<void>;
  readonly abandonActiveRound: () => Promise<void>;
  /** Returns the stored result when round.id is already committed, so a retry is safe. */
  readonly commitRound: (round: CompletedRound) => Promise<RoundResult>;
}

export function createRoundOperations({ reader, write }: Connection): RoundOperations {
  return {
    saveActiveRound: (round) =>
      write(async ({ database, commit }) => {
        const previousRound = reader.getActiveRound();
        const isNewRound = previousRound?.id !== round.id;
        if (isNewRound && (await findRoundResult(database, round.id)) !== null) return;
        await commit({ activeRound: round }, async () => {
          if (isNewRound && previousRound !== null) {
            await writeUnfinishedRound(database, previousRound, 'abandoned');
          }
          await writeUnfinishedRound(database, round, 'active');
        });
      }),

    discardActiveRound: () =>
      write(async ({ database, commit }) => {
        const round = reader.getActiveRound();
        if (round === null) return;
        await commit({ activeRound: null }, () => deleteUnfinishedRound(database, round.id));
      }),

    abandonActiveRound: () =>
      write(async ({ database, commit }) => {
        const round = reader.getActiveRound();
        if (round === null) return;
        await commit({ activeRound: null }, () =>
          writeUnfinishedRound(database, round, 'abandoned'),
        );
      }),

    commitRound: (round) =>
      write(async ({ database, commit }) => {
        const storedResult = await findRoundResult(database, round.id);
        if (storedResult !== null) return storedResult;
        // Restore applies this schema, so one invalid stored round would invalidate every backup.
        const validRound = v.parse(CompletedRoundSchema, round);
        const { progress, result } = applyRound(reader.getProgress(), validRound);
        const isActiveRound = reader.getActiveRound()?.id === round.id;
        await commit(isActiveRound ? { progress, activeRound: null } : { progress }, async () => {
          await insertRoundResults(database, [result]);
          await writeDocument(database, 'progress', progress);
          await deleteUnfinishedRound(database, round.id);
        });
        return result;
      }),
  };
}
