// Writes rounds until it is killed. Prints the number of stored rounds after each acknowledgement.
import { writeSync } from 'node:fs';

import { openStorage } from '../../src/storage/storage';
import { createNodeDatabaseProvider } from '../../test/fakes/node-database';
import { loadSampleRounds } from '../../test/fakes/sample-history';
import { createScenarioClock, createScenarioRound } from './scenario';

/** Every round at this interval arrives through a restore, which rewrites the whole history. */
const RESTORE_INTERVAL = 10;
const STDOUT_DESCRIPTOR = 1;

async function writeRounds(directory: string): Promise<never> {
  let roundCount = 0;
  const clock = createScenarioClock(() => roundCount);
  const storage = await openStorage(createNodeDatabaseProvider(directory), clock);
  for (;;) {
    roundCount = storage.getProgress().finishedRoundCount;
    // process.stdout could buffer the line, and SIGKILL would then discard it.
    writeSync(STDOUT_DESCRIPTOR, `${roundCount}\n`);
    const round = createScenarioRound(roundCount + 1);
    await storage.takeDailySnapshot();
    await storage.saveActiveRound(round);
    if ((roundCount + 1) % RESTORE_INTERVAL === 0) await loadSampleRounds(storage, [round]);
    else await storage.commitRound(round);
  }
}

void writeRounds(process.cwd());
