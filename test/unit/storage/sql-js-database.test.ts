import initSqlJs from 'sql.js';

import { restoreLatestSnapshot } from '../../../src/storage/recovery';
import { openStorage } from '../../../src/storage/storage';
import { createSqlJsDatabaseProvider } from '../../fakes/sql-js-database';
import { createRound, openWithRounds, readState } from './storage-environment';

const ROUNDS = [createRound(6), createRound(9)];

async function openOnSqlJs() {
  const { clock, storage: nodeStorage } = await openWithRounds(ROUNDS);
  const files = new Map();
  const onChange = jest.fn();
  const provider = createSqlJsDatabaseProvider(await initSqlJs(), files, onChange);
  const storage = await openStorage(provider, clock);
  for (const round of ROUNDS) await storage.commitRound(round);
  return { provider, clock, storage, files, onChange, expectedState: await readState(nodeStorage) };
}

it('holds each commit in files without a close', async () => {
  const { provider, clock, expectedState } = await openOnSqlJs();

  expect(await readState(await openStorage(provider, clock))).toEqual(expectedState);
});

it('reports one change per transaction', async () => {
  const { storage, onChange } = await openOnSqlJs();
  onChange.mockClear();

  await storage.commitRound(createRound());

  expect(onChange.mock.calls).toEqual([['progress.db']]);
});

it('restores a snapshot over a corrupt file', async () => {
  const { provider, clock, storage, files, expectedState } = await openOnSqlJs();
  await storage.takeDailySnapshot();
  files.set('progress.db', new Uint8Array(4096).fill(1));

  await restoreLatestSnapshot(provider, clock);

  expect(await readState(await openStorage(provider, clock))).toEqual(expectedState);
});
