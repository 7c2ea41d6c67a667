import { migrateAndLoad, MIGRATIONS, readSchemaVersion } from '../../../src/storage/migrations';
import { createRound, openWithRounds } from './storage-environment';

const NEXT_MIGRATIONS = [
  ...MIGRATIONS,
  (database) => database.execute('ALTER TABLE finished_rounds ADD COLUMN note TEXT'),
  (database) => database.execute("UPDATE finished_rounds SET note = 'migrated'"),
];

async function migrateDatabase(provider, load = (database) => readSchemaVersion(database)) {
  const database = await provider.open('progress.db');
  try {
    return await migrateAndLoad(database, NEXT_MIGRATIONS, () => load(database));
  } finally {
    await database.close();
  }
}

it('applies the pending migrations in order', async () => {
  const { provider } = await openWithRounds([createRound()]);

  const rows = await migrateDatabase(provider, (database) =>
    database.query('SELECT note FROM finished_rounds'),
  );

  expect(rows).toEqual([{ note: 'migrated' }]);
});

it('applies a migration only once', async () => {
  const { provider } = await openWithRounds();
  await migrateDatabase(provider);

  expect(await migrateDatabase(provider)).toBe(NEXT_MIGRATIONS.length);
});

it('leaves the file unchanged when the migrated data fails to load', async () => {
  const { provider, readFile } = await openWithRounds([createRound()]);
  const bytes = readFile('progress.db');

  await expect(
    migrateDatabase(provider, () => Promise.reject(new Error('invalid'))),
  ).rejects.toThrow();

  expect(readFile('progress.db').equals(bytes)).toBe(true);
});

it.each([
  ['BEGIN', 1],
  ['the version query', 2],
  ['the first migration', 3],
  ['the second migration', 4],
  ['the version update', 5],
  ['the load', 6],
  ['COMMIT', 7],
])('leaves the file unchanged when %s fails', async (_, callIndex) => {
  const { provider, readFile, scheduleFailure } = await openWithRounds([createRound()]);
  const bytes = readFile('progress.db');
  scheduleFailure(callIndex, 'persistent');

  await expect(migrateDatabase(provider)).rejects.toThrow('disk I/O error');

  expect(readFile('progress.db').equals(bytes)).toBe(true);
});

it('refuses a newer version and leaves the file unchanged', async () => {
  const { provider, readFile, open } = await openWithRounds([createRound()]);
  await migrateDatabase(provider);
  const bytes = readFile('progress.db');

  await expect(open()).rejects.toMatchObject({ reason: 'newerVersion' });

  expect(readFile('progress.db').equals(bytes)).toBe(true);
});
