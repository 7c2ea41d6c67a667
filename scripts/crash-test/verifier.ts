import { isDeepStrictEqual } from 'node:util';

import { applyRound, EMPTY_PROGRESS } from '../../src/domain/progress';
import { listDatabaseFiles, MAIN_DATABASE_NAME } from '../../src/storage/database-files';
import { isDatabaseIntact } from '../../src/storage/snapshots';
import { openStorage } from '../../src/storage/storage';
import { createNodeDatabaseProvider } from '../../test/fakes/node-database';
import { createScenarioClock, createScenarioRound } from './scenario';

interface Damage {
  readonly lostRoundCount: number;
  /** Rounds that differ from what was written. Progress that differs from them counts as one. */
  readonly tornRoundCount: number;
}

/** Reopens the killed writer's files. Rejects when one of them fails to load or is corrupt. */
export async function findDamage(directory: string, acknowledgedCount: number): Promise<Damage> {
  const provider = createNodeDatabaseProvider(directory);
  const storage = await openStorage(
    provider,
    createScenarioClock(() => acknowledgedCount),
  );
  const storedProgress = storage.getProgress();

  let expectedProgress = EMPTY_PROGRESS;
  let tornRoundCount = 0;
  while (expectedProgress.finishedRoundCount < storedProgress.finishedRoundCount) {
    const round = createScenarioRound(expectedProgress.finishedRoundCount + 1);
    const { progress, result } = applyRound(expectedProgress, round);
    const storedResult = await storage.history.getRoundResult(round.id);
    if (!isDeepStrictEqual(storedResult, result)) tornRoundCount += 1;
    expectedProgress = progress;
  }
  if (!isDeepStrictEqual(storedProgress, expectedProgress)) tornRoundCount += 1;
  await storage.close();

  const { snapshots } = await listDatabaseFiles(provider);
  for (const name of [MAIN_DATABASE_NAME, ...snapshots.map((snapshot) => snapshot.name)]) {
    if (!(await isDatabaseIntact(provider, name))) {
      throw new Error(`Integrity check failed: directory=${directory}, name=${name}`);
    }
  }
  const lostRoundCount = Math.max(0, acknowledgedCount - storedProgress.finishedRoundCount);
  return { lostRoundCount, tornRoundCount };
}
