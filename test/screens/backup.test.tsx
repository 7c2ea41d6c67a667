import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { createSampleHistory } from '../fakes/sample-history';
import { navigateBack, pressButton, selectOption, selectTab } from '../support/learner-actions';
import {
  createPhone,
  launchOnNewPhone,
  performAction,
  restartApp,
  runWithStorage,
  seedPhone,
} from '../support/render-app';
import { createActiveRound, createRounds } from '../support/round-fixtures';
import { getButton, getLabel, queryButton, queryButtonsByLabel } from '../support/screen-queries';

const BACKUP_URL = '/settings/backup';

let backupText;

async function pickBackup(phone, text) {
  phone.fileExchange.setTextToPick(text);
  await pressButton('Restore a backup');
}

async function restoreBackup(phone, text) {
  await pickBackup(phone, text);
  await pressButton('Restore');
}

/** Starts on the map, and returns the labels of the map, of both History tabs and of the charts. */
async function readProgressLabels() {
  const labels = queryButtonsByLabel(/^Practice next|^\w+ or \w+, /).map(getLabel);
  await selectTab('History');
  labels.push(...queryButtonsByLabel(/% correct$/).map(getLabel));
  await selectOption('By border');
  return [...labels, ...screen.getAllByRole('img').map(getLabel)];
}

beforeAll(async () => {
  const phone = createPhone();
  await seedPhone(phone, { rounds: createRounds(6, 8) });
  backupText = await runWithStorage(phone, (storage) => storage.exportBackup(() => undefined));
});

it('reproduces the map and the history on an empty install', async () => {
  const rounds = createSampleHistory(15, 1, '2026-03-10');
  const oldPhone = await launchOnNewPhone('/', { rounds });
  const expectedLabels = await readProgressLabels();
  await performAction(() => router.navigate(BACKUP_URL));
  await pressButton('Export a backup');
  screen.unmount();

  const newPhone = await launchOnNewPhone(BACKUP_URL);
  await restoreBackup(newPhone, oldPhone.fileExchange.sharedFiles[0].text);
  await pressButton('Back to map');

  expect(await readProgressLabels()).toEqual(expectedLabels);
});

it('discards the active round on a restore', async () => {
  const phone = await launchOnNewPhone(BACKUP_URL, { activeRound: createActiveRound(3) });

  await restoreBackup(phone, backupText);
  await pressButton('Back to map');

  expect(queryButton(/^Resume your round/)).toBeNull();
});

describe('on an empty install', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchOnNewPhone(BACKUP_URL);
  });

  it('shows what the file holds before restoring', async () => {
    await pickBackup(phone, backupText);

    expect(screen.getByText('Rounds in the file')).toBeOnTheScreen();
    expect(screen.getAllByText('2')).toHaveLength(2);
  });

  it('restores nothing when the preview is cancelled', async () => {
    await pickBackup(phone, backupText);

    await pressButton('Cancel');
    await navigateBack();

    expect(getButton('ship or sheep, No score yet')).toBeOnTheScreen();
  });

  it('adds nothing on a second restore', async () => {
    await restoreBackup(phone, backupText);
    await restartApp(phone, BACKUP_URL);

    await restoreBackup(phone, backupText);

    expect(screen.getByText('This phone already had every round in the file.')).toBeOnTheScreen();
  });

  it('restores a file that an editor has resaved', async () => {
    await restoreBackup(phone, `\uFEFF${backupText.replaceAll('\n', '\r\n  ')}`);

    expect(screen.getByText('2 rounds were added.')).toBeOnTheScreen();
  });

  it.each([
    ['an empty file', () => '', /^This file is empty/],
    ['a truncated file', () => backupText.slice(0, 500), /^This file is incomplete/],
    ['other JSON', () => '{"name": "other"}', /^This file isn’t a backup/],
    ['a newer version', () => backupText.replace('"version": 1', '"version": 2'), /newer version/],
    [
      'a damaged entry',
      () => backupText.replace('"answer":"A"', '"answer":"C"'),
      /damaged entry: rounds\.0\.trials\.0\.answer/,
    ],
  ])('names the cause for %s', async (_description, createText, expectedMessage) => {
    await pickBackup(phone, createText());

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('refuses an oversized file before reading it', async () => {
    const readBytes = jest.fn();
    phone.fileExchange.fileToPick = { name: 'video.mp4', sizeBytes: 1e9, readBytes };

    await pressButton('Restore a backup');

    expect(screen.getByText(/^This file is larger than 150 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('reports a full disk during a restore', async () => {
    phone.database.setFault('diskFull');

    await restoreBackup(phone, backupText);

    expect(screen.getByText(/^Your phone is out of storage space/)).toBeOnTheScreen();
  });
});
