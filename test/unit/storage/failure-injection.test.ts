import { noop } from 'es-toolkit';

import {
  findLatestSnapshot,
  restoreLatestSnapshot,
  startFresh,
} from '../../../src/storage/recovery';
import { StorageError } from '../../../src/storage/storage-error';
import { loadSampleRounds } from '../../fakes/sample-history';
import {
  BORDER_ID,
  CORRUPT_CONTENT,
  createActiveRound,
  createEnvironment,
  createRound,
  openWithRounds,
  readState,
  SAMPLE_VOICE,
} from './storage-environment';

const STORED_ROUNDS = [createRound(6), createRound(9)];
const NEW_ROUND = createRound(8, { id: 'active', finishedAt: '2026-03-01T12:00:00.000Z' });

const OPERATIONS = Object.entries({
  updateSettings: ({ storage }) => storage.updateSettings({ speed: 0.8 }),
  updateVoices: ({ storage }) => storage.updateVoices(() => [SAMPLE_VOICE]),
  recordTrainingVisit: ({ storage }) => storage.recordTrainingVisit(BORDER_ID),
  saveActiveRound: ({ storage }) => storage.saveActiveRound(createActiveRound('other')),
  discardActiveRound: ({ storage }) => storage.discardActiveRound(),
  abandonActiveRound: ({ storage }) => storage.abandonActiveRound(),
  commitRound: ({ storage }) => storage.commitRound(NEW_ROUND),
  restoreBackup: ({ storage }) => loadSampleRounds(storage, [NEW_ROUND]),
  exportBackup: ({ storage }) => storage.exportBackup(noop),
  resetProgress: ({ storage }) => storage.resetProgress(),
  takeDailySnapshot: ({ storage }) => storage.takeDailySnapshot(),
  openStorage: ({ open }) => open(),
});
const RECOVERIES = Object.entries({
  restoreLatestSnapshot: ({ provider, clock }) => restoreLatestSnapshot(provider, clock),
  startFresh: ({ provider, clock }) => startFresh(provider, clock),
});

async function createUsedInstall() {
  const environment = await openWithRounds(STORED_ROUNDS);
  await environment.storage.takeDailySnapshot();
  await environment.storage.saveActiveRound(createActiveRound());
  environment.setLocalDate('2026-03-11');
  return environment;
}

async function createUnreadableInstall() {
  const environment = await createUsedInstall();
  await environment.storage.close();
  environment.writeFile('progress.db', CORRUPT_CONTENT);
  return environment;
}

/**
 * Runs runOperation once without a failure, and then once per storage call with that call failing.
 * Yields each failed environment with its error, and the state that the first run produced.
 */
async function* failEachCall(createInstall, runOperation, timing) {
  const reference = await createInstall();
  const firstCallIndex = reference.getCallCount();
  await runOperation(reference);
  const callCount = reference.getCallCount() - firstCallIndex;
  const expectedState = await readState(await reference.open());
  expect(callCount).toBeGreaterThan(0);

  for (let callIndex = 0; callIndex < callCount; callIndex += 1) {
    const environment = await createInstall();
    environment.scheduleFailure(callIndex, timing);
    const [outcome] = await Promise.allSettled([runOperation(environment)]);
    environment.cancelFailure();
    if (outcome.status === 'rejected') expect(outcome.reason).toBeInstanceOf(StorageError);
    yield { environment, isRejected: outcome.status === 'rejected', expectedState };
  }
}

describe.each(['before', 'after', 'persistent'])('a failure with timing=%s', (timing) => {
  it.each(OPERATIONS)(
    'at any call of %s leaves the old or the new state',
    async (_, runOperation) => {
      const oldState = await readState((await createUsedInstall()).storage);

      for await (const run of failEachCall(createUsedInstall, runOperation, timing)) {
        await run.environment.storage.close();
        const state = await readState(await run.environment.open());

        const allowedStates = run.isRejected ? [oldState, run.expectedState] : [run.expectedState];
        expect(allowedStates).toContainEqual(state);
      }
    },
  );

  it.each(OPERATIONS)('at any call of %s is repaired by a retry', async (_, runOperation) => {
    for await (const run of failEachCall(createUsedInstall, runOperation, timing)) {
      await runOperation(run.environment);

      expect(await readState(run.environment.storage)).toEqual(run.expectedState);
      expect(await readState(await run.environment.open())).toEqual(run.expectedState);
    }
  });

  it('at any call of the first launch is repaired by a retry', async () => {
    for await (const run of failEachCall(createEnvironment, ({ open }) => open(), timing)) {
      expect(await readState(await run.environment.open())).toEqual(run.expectedState);
    }
  });

  it('at any call of takeDailySnapshot leaves an intact snapshot', async () => {
    const runOperation = ({ storage }) => storage.takeDailySnapshot();

    for await (const run of failEachCall(createUsedInstall, runOperation, timing)) {
      expect(await findLatestSnapshot(run.environment.provider)).not.toBeNull();
    }
  });

  it.each(RECOVERIES)('at any call of %s is repaired by a retry', async (_, runOperation) => {
    for await (const run of failEachCall(createUnreadableInstall, runOperation, timing)) {
      await runOperation(run.environment);

      expect(await readState(await run.environment.open())).toEqual(run.expectedState);
    }
  });

  it.each(RECOVERIES)('at any call of %s destroys no file', async (_, runOperation) => {
    for await (const { environment } of failEachCall(
      createUnreadableInstall,
      runOperation,
      timing,
    )) {
      const names = await environment.provider.listNames();

      expect(names.map((name) => environment.readFile(name).toString())).toContain(CORRUPT_CONTENT);
      expect(await findLatestSnapshot(environment.provider)).not.toBeNull();
    }
  });
});
