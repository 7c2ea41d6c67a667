import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createExpoDatabaseProvider } from '../../src/platform/expo-database';

const DIRECTORY_URI = 'file:///data/files/SQLite';

/** File contents by URI. */
const mockFiles = new Map();

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/data/files/SQLite',
  backupDatabaseAsync: jest.fn(),
  openDatabaseAsync: jest.fn(async (name) => ({
    name,
    runAsync: jest.fn(),
    getAllAsync: jest.fn(async () => [{ id: 'first' }]),
    closeAsync: jest.fn(),
  })),
}));

// As on a phone, list, delete and rename throw for a missing source, and rename never overwrites.
jest.mock('expo-file-system', () => ({
  Directory: class {
    constructor(uri) {
      this.uri = uri;
    }
    get exists() {
      return [...mockFiles.keys()].some((uri) => uri.startsWith(`${this.uri}/`));
    }
    list() {
      if (!this.exists) throw new Error('Directory does not exist');
      return [...mockFiles.keys()].map((uri) => ({ name: uri.split('/').at(-1) }));
    }
  },
  File: class {
    constructor(directory, name) {
      this.directoryUri = directory.uri;
      this.uri = `${directory.uri}/${name}`;
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    delete() {
      if (!mockFiles.delete(this.uri)) throw new Error('File does not exist');
    }
    rename(name) {
      const destinationUri = `${this.directoryUri}/${name}`;
      if (mockFiles.has(destinationUri)) throw new Error('Destination exists');
      const content = mockFiles.get(this.uri);
      this.delete();
      mockFiles.set(destinationUri, content);
    }
  },
}));

function createProvider(contentByName = {}) {
  jest.clearAllMocks();
  mockFiles.clear();
  for (const [name, content] of Object.entries(contentByName)) {
    mockFiles.set(`${DIRECTORY_URI}/${name}`, content);
  }
  return createExpoDatabaseProvider();
}

function getContentByName() {
  return Object.fromEntries(
    [...mockFiles].map(([uri, content]) => [uri.split('/').at(-1), content]),
  );
}

function getConnections() {
  return Promise.all(openDatabaseAsync.mock.results.map((result) => result.value));
}

it('opens a new connection in the default directory', async () => {
  await createProvider().open('a.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('a.db', { useNewConnection: true });
});

it('binds the parameters of a query and returns its rows', async () => {
  const database = await createProvider().open('a.db');

  const rows = await database.query('SELECT ?, ?', ['text', null]);

  const [connection] = await getConnections();
  expect(connection.getAllAsync).toHaveBeenCalledWith('SELECT ?, ?', ['text', null]);
  expect(rows).toEqual([{ id: 'first' }]);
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
