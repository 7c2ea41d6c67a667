import { noop } from 'es-toolkit';

import { createSampleHistory, loadSampleRounds } from '../../fakes/sample-history';
import {
  BORDER_ID,
  createActiveRound,
  createRound,
  exportAndRead,
  openWithRounds,
  OTHER_BORDER_ID,
  readAllResults,
  readState,
  recomputeProgress,
} from './storage-environment';

/** Returns a round that finished on the given day of March 2026. */
function createRoundOnDay(day, correctCount = 5) {
  const finishedAt = new Date(Date.UTC(2026, 2, day, 12)).toISOString();
  return createRound(correctCount, { id: String(day), finishedAt });
}

async function createBackup(rounds) {
  return exportAndRead((await openWithRounds(rounds)).storage);
}

async function moveToEmptyInstall(source) {
  const { storage } = await openWithRounds();
  await storage.restoreBackup(await exportAndRead(source), noop);
  return storage;
}

/** Returns the fractions that a restore of three batches reports. */
async function recordRestoreProgress() {
  const { storage } = await openWithRounds();
  const backup = { ...(await createBackup([])), rounds: createSampleHistory(250, 1, '2026-03-10') };
  const fractions = [];
  await storage.restoreBackup(backup, (fraction) => fractions.push(fraction));
  return fractions;
}

describe('export followed by restore on an empty install', () => {
  it('reproduces the progress and the history', async () => {
    const { storage } = await openWithRounds(createSampleHistory(230, 1, '2026-03-10'));
    await storage.recordTrainingVisit(OTHER_BORDER_ID);
    await storage.commitRound(createRoundOnDay(1));

    expect(await readState(await moveToEmptyInstall(storage))).toEqual(await readState(storage));
  });

  it('keeps a border, a pair and a voice that the app does not know', async () => {
    const round = createRound();
    const unknownFields = { borderId: 'removed', pairId: 'removed', voiceName: 'Zoë 李' };
    const trials = round.trials.map((trial) => ({ ...trial, ...unknownFields }));
    const { storage } = await openWithRounds([{ ...round, borderId: 'removed', trials }]);

    expect(await readState(await moveToEmptyInstall(storage))).toEqual(await readState(storage));
  });

  it('reproduces an unlock that an earlier merge kept', async () => {
    const { storage } = await openWithRounds([createRoundOnDay(2, 8)]);
    await storage.restoreBackup(await createBackup([createRoundOnDay(1, 5)]), noop);
    await storage.commitRound(createRoundOnDay(3, 10));

    expect(await readState(await moveToEmptyInstall(storage))).toEqual(await readState(storage));
  });

  it('leaves the settings out', async () => {
    const { storage } = await openWithRounds();
    await storage.updateSettings({ speed: 0.8 });

    expect((await moveToEmptyInstall(storage)).getSettings().speed).toBe(1);
  });
});

describe('restoreBackup', () => {
  it.each([
    ['interleaves two devices by time', [1, 3], [2, 4], [1, 2, 3, 4]],
    ['keeps a local order that runs backward', [5, 1], [3], [3, 5, 1]],
    ['keeps an imported order that runs backward', [3], [5, 1], [3, 5, 1]],
    ['keeps an imported round after a shared one', [5], [5, 1], [5, 1]],
    ['keeps an imported round before a shared one', [1], [5, 1], [5, 1]],
    ['keeps the local order of shared rounds', [1, 2], [2, 1], [1, 2]],
  ])('%s', async (_, localDays, importedDays, expectedDays) => {
    const { storage } = await openWithRounds(localDays.map((day) => createRoundOnDay(day)));
    const backup = await createBackup(importedDays.map((day) => createRoundOnDay(day)));

    await storage.restoreBackup(backup, noop);

    const results = await readAllResults(storage);
    expect(results.map((result) => Number(result.id))).toEqual(expectedDays);
  });

  it('recomputes the scores in the merged order', async () => {
    const rounds = [createRoundOnDay(1, 2), createRoundOnDay(2, 6), createRoundOnDay(3, 7)];
    const { storage } = await openWithRounds([rounds[1]]);

    await storage.restoreBackup(await createBackup([rounds[0], rounds[2]]), noop);

    expect(storage.getProgress()).toEqual(recomputeProgress(rounds));
  });

  it('changes nothing the second time', async () => {
    const { storage } = await openWithRounds([createRoundOnDay(2, 8)]);
    const backup = await createBackup([createRoundOnDay(1), createRoundOnDay(3)]);
    await storage.restoreBackup(backup, noop);
    const state = await readState(storage);

    expect(await storage.restoreBackup(backup, noop)).toEqual({ addedRoundCount: 0 });
    expect(await readState(storage)).toEqual(state);
  });

  it.each([
    ['local', createRoundOnDay(2, 8), createRoundOnDay(1, 0)],
    ['imported', createRoundOnDay(1, 0), createRoundOnDay(2, 8)],
  ])('keeps the %s ABX unlock when the merged score is low', async (_, local, imported) => {
    const { storage } = await openWithRounds([local]);

    await storage.restoreBackup(await createBackup([imported]), noop);

    expect(storage.getBorderProgress(BORDER_ID).isAbxUnlocked).toBe(true);
  });

  it('keeps a Train visit after the round that preceded it', async () => {
    const { storage } = await openWithRounds([createRoundOnDay(2)]);
    await storage.recordTrainingVisit(BORDER_ID);

    await loadSampleRounds(storage, [createRoundOnDay(1), createRoundOnDay(3)]);

    expect(storage.getBorderProgress(BORDER_ID).roundCountAtLastTraining).toBe(2);
  });

  it('discards the active round', async () => {
    const { storage, open } = await openWithRounds();
    await storage.saveActiveRound(createActiveRound());

    await storage.restoreBackup(await createBackup([]), noop);

    expect((await open()).getActiveRound()).toBeNull();
  });

  it('reports progress that never decreases', async () => {
    const fractions = await recordRestoreProgress();

    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  });

  it('reports progress that ends at 1', async () => {
    expect((await recordRestoreProgress()).at(-1)).toBe(1);
  });

  it('lets a timer run before it finishes', async () => {
    const { storage } = await openWithRounds();
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);

    await loadSampleRounds(storage, createSampleHistory(150, 1, '2026-03-10'));

    expect(onTimer).toHaveBeenCalled();
  });
});

describe('summarizeBackup', () => {
  it('counts the rounds that the device does not have', async () => {
    const { storage } = await openWithRounds([createRoundOnDay(2)]);
    const backup = await createBackup([3, 1, 2].map((day) => createRoundOnDay(day)));

    const summary = await storage.summarizeBackup(backup);

    expect(summary).toMatchObject({ roundCount: 3, newRoundCount: 2 });
  });

  it('finds the date range of rounds in any order', async () => {
    const { storage } = await openWithRounds();
    const backup = await createBackup([3, 1, 2].map((day) => createRoundOnDay(day)));

    const summary = await storage.summarizeBackup(backup);

    expect(summary).toMatchObject({ firstDate: '2026-03-01', lastDate: '2026-03-03' });
  });

  it('has no dates for a backup without rounds', async () => {
    const { storage } = await openWithRounds();

    const summary = await storage.summarizeBackup(await createBackup([]));

    expect(summary).toMatchObject({ roundCount: 0, firstDate: null, lastDate: null });
  });
});
