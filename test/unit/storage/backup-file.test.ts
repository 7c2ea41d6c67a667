import { noop } from 'es-toolkit';

import { MAX_BACKUP_SIZE_MB, readBackupFile } from '../../../src/storage/backup-file';
import { createPickedFile, createRound } from './storage-environment';

const ROUND = createRound();
const FILE_JSON = {
  format: 'english-vowel-ear-training-backup',
  version: 1,
  exportedAt: '2026-03-10T12:00:00.000Z',
  abxUnlocks: [],
  trainingVisits: [],
  rounds: [ROUND],
};
const FILE_TEXT = JSON.stringify(FILE_JSON, null, 2);

function readText(text, name) {
  return readBackupFile(createPickedFile(text, name), noop);
}

function changeFile(changes) {
  return JSON.stringify({ ...FILE_JSON, ...changes });
}

function changeRound(changes) {
  return changeFile({ rounds: [{ ...ROUND, ...changes }] });
}

function changeTrials(changes) {
  return changeRound({ trials: ROUND.trials.map((trial) => ({ ...trial, ...changes })) });
}

it.each([
  ['a byte order mark', `\uFEFF${FILE_TEXT}`],
  ['CRLF line endings', FILE_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(FILE_JSON, null, '\t')],
  ['no whitespace', JSON.stringify(FILE_JSON)],
  ['an unknown field', changeRound({ comment: 'edited' })],
  ['another extension', FILE_TEXT, 'backup.txt'],
])('reads a file with %s', async (_, text, name = 'backup.json') => {
  expect((await readText(text, name)).rounds).toEqual([ROUND]);
});

it.each([
  ['no bytes', '', 'empty'],
  ['only whitespace', '\uFEFF \r\n', 'empty'],
  ['truncated text', FILE_TEXT.slice(0, 500), 'notJson'],
  ['binary content', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), 'notJson'],
  ['JSON null', 'null', 'notBackup'],
  ['the JSON of another app', '{"version":1,"rounds":[]}', 'notBackup'],
  ['a newer version', changeFile({ version: 2, rounds: 'changed' }), 'newerVersion'],
])('rejects a file with %s', async (_, content, reason) => {
  await expect(readText(content)).rejects.toMatchObject({ reason, path: null });
});

it.each([
  ['version', changeFile({ version: '1' })],
  ['rounds', changeFile({ rounds: undefined })],
  ['rounds.0', changeFile({ rounds: [null] })],
  ['rounds.1.id', changeFile({ rounds: [ROUND, ROUND] })],
  ['rounds.0.finishedAt', changeRound({ finishedAt: '10/03/2026' })],
  ['rounds.0.localDate', changeRound({ localDate: '2026-02-30' })],
  ['rounds.0.trials', changeRound({ trials: ROUND.trials.slice(1) })],
  ['rounds.0.trials.0.answer', changeTrials({ answer: null })],
  ['rounds.0.trials.0.borderId', changeTrials({ borderId: 'constructor' })],
])('names the invalid value at %s', async (path, text) => {
  await expect(readText(text)).rejects.toMatchObject({ reason: 'invalidData', path });
});

it('rejects a file above the size limit without reading it', async () => {
  const sizeBytes = MAX_BACKUP_SIZE_MB * 1_000_000 + 1;
  const file = { name: 'video.mov', sizeBytes, readBytes: jest.fn() };

  await expect(readBackupFile(file, noop)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});
