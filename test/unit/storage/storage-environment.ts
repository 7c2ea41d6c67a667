import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { noop } from 'es-toolkit';

import { catalog } from '../../../src/content/catalog';
import { applyRound, EMPTY_PROGRESS } from '../../../src/domain/progress';
import { readBackupFile } from '../../../src/storage/backup-file';
import { openStorage } from '../../../src/storage/storage';
import { createFaultyDatabaseProvider } from '../../fakes/faulty-database';
import { createNodeDatabaseProvider } from '../../fakes/node-database';
import { createSampleRound } from '../../fakes/sample-history';

export const [BORDER_ID, OTHER_BORDER_ID] = catalog.borders.map((border) => border.id);

export const CORRUPT_CONTENT = 'This text is not an SQLite database. '.repeat(10);

export const SAMPLE_VOICE = {
  id: 'com.apple.voice.compact.en-US.Samantha',
  talkerId: 'en-US.Samantha',
  name: 'Samantha',
  language: 'en-US',
  accent: 'US',
  quality: 'Default',
  isEnabled: true,
  isAvailable: true,
  excludedBorderIds: [],
  mergedBorderIds: [],
};

const directories = [];
const openedStorages = [];

afterEach(async () => {
  await Promise.allSettled(openedStorages.splice(0).map((storage) => storage.close()));
  for (const directory of directories.splice(0)) rmSync(directory, { recursive: true });
});

/** Returns an empty install: real SQLite files in a temporary directory, and a settable date. */
export function createEnvironment() {
  const directory = mkdtempSync(join(tmpdir(), 'storage-test-'));
  directories.push(directory);
  const faults = createFaultyDatabaseProvider(createNodeDatabaseProvider(directory));
  const { provider } = faults;
  let localDate = '2026-03-10';
  const clock = { getNow: () => new Date(`${localDate}T12:00:00Z`), getLocalDate: () => localDate };
  return {
    ...faults,
    clock,
    setLocalDate: (date) => (localDate = date),
    open: async () => {
      const storage = await openStorage(provider, clock);
      openedStorages.push(storage);
      return storage;
    },
    readFile: (name) => readFileSync(join(directory, name)),
    writeFile: (name, content) => writeFileSync(join(directory, name), content),
    executeSql: async (sql) => {
      const database = await provider.open('progress.db');
      await database.execute(sql);
      await database.close();
    },
  };
}

export async function openWithRounds(rounds = []) {
  const environment = createEnvironment();
  const storage = await environment.open();
  for (const round of rounds) await storage.commitRound(round);
  return { ...environment, storage };
}

export function createRound(correctCount = 7, options = {}) {
  return createSampleRound({ borderId: BORDER_ID, correctCount, ...options });
}

export function createActiveRound(id = 'active') {
  const { borderId, mode, startedAt, trials } = createRound(10, { id });
  const unansweredTrials = trials.map((trial) => ({ ...trial, answer: null, answeredAt: null }));
  return { id, borderId, mode, startedAt, trials: unansweredTrials };
}

export function createPickedFile(content, name = 'backup.json') {
  const bytes = Buffer.from(content);
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export async function exportAndRead(storage) {
  return readBackupFile(createPickedFile(await storage.exportBackup(noop)), noop);
}

/** Returns every result that History can reach, in the order in which the rounds count. */
export async function readAllResults({ history }) {
  const results = [];
  for (const { localDate } of await history.listDays(10_000)) {
    for (const { id } of await history.listRoundsOfDay(localDate)) {
      results.push(await history.getRoundResult(id));
    }
  }
  return results.sort((left, right) => left.sequenceNumber - right.sequenceNumber);
}

/** Returns all that the screens can read. */
export async function readState(storage) {
  const results = await readAllResults(storage);
  return {
    results,
    borderScores: await Promise.all(
      catalog.borders.map(({ id }) => storage.history.listBorderScores(id, 10_000)),
    ),
    progress: storage.getProgress(),
    settings: storage.getSettings(),
    voices: storage.getVoices(),
    activeRound: storage.getActiveRound(),
  };
}

export function recomputeProgress(rounds) {
  return rounds.reduce((progress, round) => applyRound(progress, round).progress, EMPTY_PROGRESS);
}
