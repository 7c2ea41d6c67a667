import { EMPTY_PROGRESS } from '../../../src/domain/progress';
import {
  findLatestSnapshot,
  restoreLatestSnapshot,
  startFresh,
} from '../../../src/storage/recovery';
import {
  CORRUPT_CONTENT,
  createActiveRound,
  createRound,
  openWithRounds,
  readState,
  SAMPLE_VOICE,
} from './storage-environment';

const FIRST_SNAPSHOT_NAME = 'snapshot-0-2026-03-10.db';

async function openWithSnapshot() {
  const environment = await openWithRounds([createRound(6), createRound(9)]);
  await environment.storage.takeDailySnapshot();
  return environment;
}

async function createUnreadableInstall() {
  const environment = await openWithSnapshot();
  const snapshotState = await readState(environment.storage);
  await environment.storage.close();
  environment.writeFile('progress.db', CORRUPT_CONTENT);
  return { ...environment, snapshotState };
}

describe('takeDailySnapshot', () => {
  it('takes one snapshot a day', async () => {
    const { storage, readFile } = await openWithSnapshot();
    const bytes = readFile(FIRST_SNAPSHOT_NAME);
    await storage.commitRound(createRound());

    await storage.takeDailySnapshot();

    expect(readFile(FIRST_SNAPSHOT_NAME).equals(bytes)).toBe(true);
  });

  it.each(['2026-03-11', '2020-01-01'])('replaces the snapshot on %s', async (localDate) => {
    const { storage, provider, setLocalDate } = await openWithSnapshot();
    setLocalDate(localDate);

    await storage.takeDailySnapshot();

    expect(await provider.listNames()).toEqual(['progress.db', `snapshot-0-${localDate}.db`]);
  });

  it('takes none without a finished round', async () => {
    const { storage, provider } = await openWithRounds();

    await storage.takeDailySnapshot();

    expect(await findLatestSnapshot(provider)).toBeNull();
  });

  it('rejects as unreadable and keeps the old snapshot when a page is corrupt', async () => {
    const { storage, provider, setLocalDate, readFile, writeFile } = await openWithSnapshot();
    const bytes = readFile('progress.db');
    writeFile('progress.db', bytes.fill(0xff, bytes.length / 2));
    setLocalDate('2026-03-11');

    await expect(storage.takeDailySnapshot()).rejects.toMatchObject({ reason: 'unreadable' });

    expect(await provider.listNames()).toEqual(['progress.db', FIRST_SNAPSHOT_NAME]);
  });

  it('keeps the snapshot of the old progress after starting fresh', async () => {
    const { provider, clock, open, setLocalDate } = await createUnreadableInstall();
    await startFresh(provider, clock);
    const storage = await open();
    await storage.commitRound(createRound());

    for (const localDate of ['2026-03-10', '2026-03-11', '2026-03-12']) {
      setLocalDate(localDate);
      await storage.takeDailySnapshot();
    }

    expect(await provider.listNames()).toEqual([
      'progress.db',
      FIRST_SNAPSHOT_NAME,
      'snapshot-1-2026-03-12.db',
      'unreadable-0-2026-03-10.db',
    ]);
  });
});

describe('openStorage', () => {
  it('rejects a corrupt file as unreadable and leaves it unchanged', async () => {
    const { open, readFile } = await createUnreadableInstall();

    await expect(open()).rejects.toMatchObject({ reason: 'unreadable' });

    expect(readFile('progress.db').toString()).toBe(CORRUPT_CONTENT);
  });

  it('rejects a zero-length file as unreadable when a snapshot exists', async () => {
    const { open, writeFile } = await createUnreadableInstall();
    writeFile('progress.db', '');

    await expect(open()).rejects.toMatchObject({ reason: 'unreadable' });
  });

  it.each([
    ['is invalid', `UPDATE documents SET content = '{}' WHERE name = 'progress'`],
    ['is missing', 'DELETE FROM documents'],
    ['counts rounds that are missing', 'DELETE FROM finished_rounds'],
  ])('rejects as unreadable when the progress %s', async (_, sql) => {
    const { open, executeSql } = await openWithRounds([createRound()]);
    await executeSql(sql);

    await expect(open()).rejects.toMatchObject({ reason: 'unreadable' });
  });

  it('opens an existing database on a full disk', async () => {
    const { open, setFault } = await openWithRounds([createRound()]);
    setFault('diskFull');

    expect((await open()).getProgress().finishedRoundCount).toBe(1);
  });
});

describe('recovery', () => {
  it('finds the date of the latest snapshot', async () => {
    const { provider } = await createUnreadableInstall();

    expect(await findLatestSnapshot(provider)).toMatchObject({ localDate: '2026-03-10' });
  });

  it('prefers a later generation to a later date', async () => {
    const { provider, readFile, writeFile } = await createUnreadableInstall();
    writeFile('snapshot-1-2020-01-01.db', readFile(FIRST_SNAPSHOT_NAME));

    expect(await findLatestSnapshot(provider)).toMatchObject({ generation: 1 });
  });

  it('prefers the later date within a generation', async () => {
    const { provider, readFile, writeFile } = await createUnreadableInstall();
    writeFile('snapshot-0-2026-03-11.db', readFile(FIRST_SNAPSHOT_NAME));

    expect(await findLatestSnapshot(provider)).toMatchObject({ localDate: '2026-03-11' });
  });

  it.each([CORRUPT_CONTENT, ''])('skips a snapshot that is not intact (%#)', async (content) => {
    const { provider, writeFile } = await createUnreadableInstall();
    writeFile('snapshot-0-2026-03-11.db', content);

    expect(await findLatestSnapshot(provider)).toMatchObject({ localDate: '2026-03-10' });
  });

  it('restores all that the snapshot holds', async () => {
    const { provider, clock, open, snapshotState } = await createUnreadableInstall();

    await restoreLatestSnapshot(provider, clock);

    expect(await readState(await open())).toEqual(snapshotState);
  });

  it('starts fresh with no progress', async () => {
    const { provider, clock, open } = await createUnreadableInstall();

    await startFresh(provider, clock);

    expect((await open()).getProgress()).toEqual(EMPTY_PROGRESS);
  });

  it('keeps every unreadable file of one day', async () => {
    const { provider, clock, readFile, writeFile } = await createUnreadableInstall();
    await restoreLatestSnapshot(provider, clock);
    writeFile('progress.db', 'second');

    await startFresh(provider, clock);

    expect(readFile('unreadable-0-2026-03-10.db').toString()).toBe(CORRUPT_CONTENT);
    expect(readFile('unreadable-1-2026-03-10.db').toString()).toBe('second');
  });
});

describe('resetProgress', () => {
  it.each([
    ['progress', EMPTY_PROGRESS],
    ['results', []],
    ['activeRound', null],
  ])('clears the stored %s', async (key, expectedValue) => {
    const { storage, open } = await openWithSnapshot();
    await storage.saveActiveRound(createActiveRound());

    await storage.resetProgress();

    expect((await readState(await open()))[key]).toEqual(expectedValue);
  });

  it('keeps the settings and the voices', async () => {
    const { storage, open } = await openWithSnapshot();
    await storage.updateSettings({ speed: 0.8 });
    await storage.updateVoices(() => [SAMPLE_VOICE]);

    await storage.resetProgress();

    expect(await readState(await open())).toMatchObject({
      settings: { speed: 0.8 },
      voices: [SAMPLE_VOICE],
    });
  });

  it('deletes the snapshots and the kept unreadable files', async () => {
    const { provider, clock, open } = await createUnreadableInstall();
    await restoreLatestSnapshot(provider, clock);

    await (await open()).resetProgress();

    expect(await provider.listNames()).toEqual(['progress.db']);
  });
});
