import { LruDirectory } from '../../../src/speech/lru-directory';
import { MemoryFileStore } from '../../fakes/memory-file-store';

let fileStore;
let directory;
beforeEach(async () => {
  fileStore = new MemoryFileStore();
  await fileStore.writeFile('clips/old', new Uint8Array(10));
  await fileStore.writeFile('clips/new', new Uint8Array(10));
  directory = new LruDirectory(fileStore, 'clips', 25);
});

async function addFile(sizeBytes) {
  await fileStore.writeFile('clips/added', new Uint8Array(sizeBytes));
  await directory.addFile('clips/added', sizeBytes);
  return [...fileStore.files.keys()];
}

it('keeps all files at the size limit', async () => {
  expect(await addFile(5)).toEqual(['clips/old', 'clips/new', 'clips/added']);
});

it('evicts the oldest file of an earlier process above the size limit', async () => {
  expect(await addFile(6)).toEqual(['clips/new', 'clips/added']);
});

it('evicts by last use, not by age', async () => {
  await directory.markUsed('clips/old');
  expect(await addFile(6)).toEqual(['clips/old', 'clips/added']);
});
