import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Paths } from 'expo-file-system';
import { backupDatabaseAsync, defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import { createExpoDatabaseProvider } from '../../src/platform/expo-database';

jest.mock('expo-file-system', () => jest.requireActual('./mock-file-system'));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: `${jest.requireMock('expo-file-system').Paths.cache.path}SQLite`,
  backupDatabaseAsync: jest.fn(),
  openDatabaseAsync: jest.fn(async (name) => ({
    name,
    runAsync: jest.fn(),
    getAllAsync: jest.fn(async () => [{ id: 'first' }]),
    closeAsync: jest.fn(),
  })),
}));

beforeEach(() => jest.clearAllMocks());
afterEach(() => rmSync(Paths.cache.path, { recursive: true, force: true }));

/** Without a file in contentByName, the database directory does not exist. */
function createProvider(contentByName = {}) {
  for (const [name, content] of Object.entries(contentByName)) {
    mkdirSync(defaultDatabaseDirectory, { recursive: true });
    writeFileSync(join(defaultDatabaseDirectory, name), content);
  }
  return createExpoDatabaseProvider();
}

function getContentByName() {
  return Object.fromEntries(
    readdirSync(defaultDatabaseDirectory).map((name) => [
      name,
      readFileSync(join(defaultDatabaseDirectory, name), 'utf8'),
    ]),
  );
}

function getConnections() {
  return Promise.all(openDatabaseAsync.mock.results.map((result) => result.value));
}

it('opens a new connection in the default directory', async () => {
  await createProvider().open('a.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('a.db', { useNewConnection: true });
});

it('binds the parameters of a query', async () => {
  const database = await createProvider().open('a.db');

  await database.query('SELECT ?, ?', ['text', null]);

  const [connection] = await getConnections();
  expect(connection.getAllAsync).toHaveBeenCalledWith('SELECT ?, ?', ['text', null]);
});

it('returns the rows of a query', async () => {
  const database = await createProvider().open('a.db');

  expect(await database.query('SELECT id FROM rounds')).toEqual([{ id: 'first' }]);
});

it('lists no names before the directory exists', async () => {
  expect(await createProvider().listNames()).toEqual([]);
});

it('lists databases without their journals', async () => {
  const provider = createProvider({ 'a.db': 'data', 'a.db-journal': 'journal' });

  expect(await provider.listNames()).toEqual(['a.db']);
});

it('renames a database together with its journal', async () => {
  await createProvider({ 'a.db': 'data', 'a.db-journal': 'journal' }).rename('a.db', 'b.db');

  expect(getContentByName()).toEqual({ 'b.db': 'data', 'b.db-journal': 'journal' });
});

it('deletes a leftover journal at the destination of a rename', async () => {
  await createProvider({ 'a.db': 'data', 'b.db-journal': 'leftover' }).rename('a.db', 'b.db');

  expect(getContentByName()).toEqual({ 'b.db': 'data' });
});

it('deletes a database together with its journal', async () => {
  await createProvider({ 'a.db': 'data', 'a.db-journal': 'journal' }).delete('a.db');

  expect(getContentByName()).toEqual({});
});

it('accepts the deletion of a missing database', async () => {
  await expect(createProvider().delete('a.db')).resolves.toBeUndefined();
});

it('copies from the source to the destination', async () => {
  await createProvider().copy('a.db', 'b.db');

  expect(backupDatabaseAsync.mock.calls).toMatchObject([
    [{ sourceDatabase: { name: 'a.db' }, destDatabase: { name: 'b.db' } }],
  ]);
});

it('closes both connections when a copy fails', async () => {
  const provider = createProvider();
  backupDatabaseAsync.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(provider.copy('a.db', 'b.db')).rejects.toThrow('disk is full');

  const connections = await getConnections();
  expect(connections.map(({ closeAsync }) => closeAsync.mock.calls.length)).toEqual([1, 1]);
});
