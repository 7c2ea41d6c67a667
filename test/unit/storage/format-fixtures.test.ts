import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { noop } from 'es-toolkit';

import { computeBorderScore } from '../../../src/domain/score';
import { readBackupFile } from '../../../src/storage/backup-file';
import { MIGRATIONS } from '../../../src/storage/migrations';
import {
  createEnvironment,
  createPickedFile,
  openWithRounds,
  readAllResults,
  readState,
} from './storage-environment';

// The fixtures are files as users have them. A new version adds a fixture and changes none.
const DATABASE_VERSIONS = MIGRATIONS.map((_, index) => index + 1);

function readFixture(name) {
  return readFileSync(join(__dirname, '../../fixtures/storage', name));
}

function openFixtureDatabase(version) {
  const { writeFile, open } = createEnvironment();
  writeFile('progress.db', readFixture(`database-v${version}.db`));
  return open();
}

describe.each(DATABASE_VERSIONS)('a database of version %i', (version) => {
  it.each([
    ['settings', { speed: 0.85, locale: 'de', isOnboarded: true }],
    ['voices', [{ name: 'Samantha', isEnabled: true }]],
    ['activeRound', { id: 'active' }],
  ])('loads its %s', async (key, expectedValue) => {
    const state = await readState(await openFixtureDatabase(version));

    expect(state[key]).toMatchObject(expectedValue);
  });

  it('loads its history', async () => {
    const results = await readAllResults(await openFixtureDatabase(version));

    expect(results.map(({ mode, correctCount }) => [mode, correctCount])).toEqual([
      ['AB', 6],
      ['AB', 10],
      ['ABX', 5],
      ['mixed', 7],
    ]);
  });

  it('loads its progress', async () => {
    const [border] = Object.values((await openFixtureDatabase(version)).getProgress().borders);

    expect(computeBorderScore(border.recentAnswers)).toBe(69);
    expect(border).toMatchObject({ isAbxUnlocked: true, roundCountAtLastTraining: 2 });
  });
});

it('restores a backup of version 1 to the progress and history of its database', async () => {
  const { progress, results } = await readState(await openFixtureDatabase(1));
  const { storage } = await openWithRounds();
  const backup = await readBackupFile(createPickedFile(readFixture('backup-v1.json')), noop);

  await storage.restoreBackup(backup, noop);

  expect(storage.getProgress()).toEqual(progress);
  expect(await readAllResults(storage)).toEqual(results);
});
