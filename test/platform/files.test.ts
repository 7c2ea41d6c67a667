import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { createFileExchange } from '../../src/platform/file-exchange';
import { createFileStore } from '../../src/platform/file-store';

jest.mock('expo-file-system', () => jest.requireActual('./mock-file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileStore = createFileStore();
const { cacheDirectory } = fileStore;
const fileUri = `${cacheDirectory}/ship.wav`;
const missingUri = `${cacheDirectory}/missing`;

beforeEach(() => fileStore.createDirectory(cacheDirectory));
afterEach(() => fileStore.deleteDirectory(cacheDirectory));

describe('FileStore', () => {
  it('has a cache directory without a trailing slash', () => {
    expect(cacheDirectory).toMatch(/^file:.*[^/]$/);
  });

  it('creates the missing parents of a directory', async () => {
    await expect(fileStore.createDirectory(`${cacheDirectory}/clips/v1`)).resolves.toBeUndefined();
  });

  it('accepts the creation of an existing directory', async () => {
    await fileStore.createDirectory(`${cacheDirectory}/clips/v1`);

    await expect(fileStore.createDirectory(`${cacheDirectory}/clips/v1`)).resolves.toBeUndefined();
  });

  it('lists files and omits directories', async () => {
    await fileStore.createDirectory(`${cacheDirectory}/clips`);
    await fileStore.writeFile(fileUri, Uint8Array.of(1, 2, 3));

    await expect(fileStore.listFiles(cacheDirectory)).resolves.toEqual([
      { uri: fileUri, sizeBytes: 3, modifiedAtMs: expect.any(Number) },
    ]);
  });

  it.each([
    ['listFiles', []],
    ['hasFile', false],
    ['deleteFile', undefined],
    ['deleteDirectory', undefined],
  ])('resolves %s for a purged path', async (methodName, expectedResult) => {
    await expect(fileStore[methodName](missingUri)).resolves.toEqual(expectedResult);
  });

  it('replaces the destination of a move', async () => {
    await fileStore.writeFile(fileUri, 'old');
    await fileStore.writeFile(`${fileUri}.partial`, 'new');

    await fileStore.moveFile(`${fileUri}.partial`, fileUri);

    await expect(fileStore.readText(fileUri)).resolves.toBe('new');
  });

  it('rejects when a synchronous write throws', async () => {
    await expect(fileStore.writeFile(`${missingUri}/ship.wav`, 'text')).rejects.toBeDefined();
  });
});

describe('FileExchange', () => {
  const fileExchange = createFileExchange();

  it('shares a file that still holds the text after the sheet closes', async () => {
    await fileExchange.shareJsonFile('backup.json', '{"version":1}');

    await expect(fileStore.readText(shareAsync.mock.lastCall[0])).resolves.toBe('{"version":1}');
  });

  it('deletes the previous export', async () => {
    await fileExchange.shareJsonFile('first.json', '{}');
    const [firstUri] = shareAsync.mock.lastCall;

    await fileExchange.shareJsonFile('second.json', '{}');

    await expect(fileStore.hasFile(firstUri)).resolves.toBe(false);
  });

  it('resolves null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await expect(fileExchange.pickFile()).resolves.toBeNull();
  });

  it('reads the size of a picked file when the provider omits it', async () => {
    await fileStore.writeFile(fileUri, Uint8Array.of(1, 2));
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'backup.json', uri: fileUri }] });

    await expect(fileExchange.pickFile()).resolves.toMatchObject({
      name: 'backup.json',
      sizeBytes: 2,
    });
  });
});
