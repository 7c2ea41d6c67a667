import { screen } from 'expo-router/testing-library';

import { MAIN_DATABASE_NAME, runWithDatabase } from '../../src/storage/database-files';
import { createDeviceVoice, DANIEL, SAMANTHA, SAMPLE_VOICES } from '../fakes/sample-voices';
import { takeConsoleErrors } from '../support/console-errors';
import { leaveAppAndReturn } from '../support/device-events';
import { answerTrial, pressButton, respondToDialog } from '../support/learner-actions';
import {
  advanceTime,
  createPhone,
  launchApp,
  launchOnNewPhone,
  runWithStorage,
  seedPhone,
} from '../support/render-app';
import { BORDER_URL, createRounds } from '../support/round-fixtures';
import { getButton, getHeader, isSwitchOn } from '../support/screen-queries';

const MAP_TITLE = 'Your vowel map';
const GERMAN_VOICE = createDeviceVoice('Anna', 'de-DE');
const SNAPSHOT_DELAY_MS = 5000;

async function listSnapshotNames(phone) {
  return (await phone.databaseProvider.listNames()).filter((name) => name.startsWith('snapshot'));
}

describe('voices', () => {
  it('enables another English voice when there is no US voice', async () => {
    await launchOnNewPhone('/settings/voices', { voices: [DANIEL] });

    expect(isSwitchOn('Daniel · UK')).toBe(true);
  });

  it('blocks the app without an English voice, and opens the speech settings', async () => {
    const phone = await launchOnNewPhone('/', { voices: [GERMAN_VOICE] });

    await pressButton(/^Open (Settings|speech settings)$/);

    expect(getHeader('Add an English voice')).toBeOnTheScreen();
    expect(phone.systemSettings.openedPages).toEqual(['speech']);
  });

  it('unblocks the app automatically once a voice is installed', async () => {
    const phone = await launchOnNewPhone('/', { voices: [GERMAN_VOICE] });

    phone.speechEngine.voices = [GERMAN_VOICE, SAMANTHA];
    await advanceTime(3000);

    expect(getHeader(MAP_TITLE)).toBeOnTheScreen();
  });

  it('keeps the active round while all English voices are uninstalled', async () => {
    const phone = await launchOnNewPhone(BORDER_URL);
    await pressButton(/^Quiz AB,/);
    await answerTrial(phone, true);
    phone.speechEngine.voices = [GERMAN_VOICE];
    await leaveAppAndReturn(phone);

    phone.speechEngine.voices = SAMPLE_VOICES;
    await leaveAppAndReturn(phone);

    expect(screen.getByLabelText(/Question 2 of 10$/)).toBeOnTheScreen();
  });

  it('retries an empty first voice list', async () => {
    const phone = createPhone();
    phone.speechEngine.emptyListCount = 1;
    await launchApp(phone);
    expect(getHeader('Finding your phone’s voices…')).toBeOnTheScreen();

    await advanceTime(500);
    expect(getButton(/^Practice next/)).toBeOnTheScreen();
  });

  it('opens the map on Try again after the engine failed to start', async () => {
    const phone = createPhone();
    phone.speechEngine.listFault = 'error';
    await launchApp(phone);
    expect(getHeader('Speech didn’t start')).toBeOnTheScreen();

    phone.speechEngine.listFault = null;
    await pressButton('Try again');
    expect(getHeader(MAP_TITLE)).toBeOnTheScreen();
  });
});

describe('unreadable storage', () => {
  let phone;
  let backupText;

  // The snapshot holds a score of 40%, the backup 50% and the unreadable file 60%.
  beforeEach(async () => {
    phone = createPhone();
    await seedPhone(phone, { rounds: createRounds(4) });
    await runWithStorage(phone, (storage) => storage.takeDailySnapshot());
    await seedPhone(phone, { rounds: createRounds(6) });
    backupText = await runWithStorage(phone, (storage) => storage.exportBackup(() => undefined));
    await seedPhone(phone, { rounds: createRounds(8) });
    phone.database.setFault('unreadable');
    await launchApp(phone);
  });

  it('opens the progress on Try again once it is readable', async () => {
    phone.database.setFault(null);

    await pressButton('Try again');

    expect(getButton('ship or sheep, 60%')).toBeOnTheScreen();
  });

  it('restores the automatic snapshot', async () => {
    await pressButton(/^Restore the automatic copy/);

    expect(getButton('ship or sheep, 40%')).toBeOnTheScreen();
  });

  it('restores a backup', async () => {
    phone.fileExchange.setTextToPick(backupText);

    await pressButton('Restore a backup');
    await respondToDialog(phone, true);

    expect(getButton('ship or sheep, 50%')).toBeOnTheScreen();
  });

  it('names the cause when the picked file is invalid', async () => {
    phone.fileExchange.setTextToPick('');

    await pressButton('Restore a backup');

    expect(screen.getByText('This file is empty.')).toBeOnTheScreen();
  });

  it('starts fresh and keeps the unreadable file and the snapshot', async () => {
    await pressButton('Start fresh');
    await respondToDialog(phone, true);

    expect(getButton('ship or sheep, No score yet')).toBeOnTheScreen();
    expect((await phone.databaseProvider.listNames()).sort()).toEqual([
      MAIN_DATABASE_NAME,
      'snapshot-0-2026-03-10.db',
      'unreadable-0-2026-03-10.db',
    ]);
  });

  it('stays on the explanation when Start fresh is cancelled', async () => {
    await pressButton('Start fresh');
    await respondToDialog(phone, false);

    expect(getHeader('Your progress can’t be opened')).toBeOnTheScreen();
  });
});

it('refuses data from a newer version and offers no way to replace it', async () => {
  const phone = createPhone();
  await runWithDatabase(phone.databaseProvider, MAIN_DATABASE_NAME, (database) =>
    database.execute('PRAGMA user_version = 999'),
  );

  await launchApp(phone);

  expect(getHeader('Update the app')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button')).toEqual([]);
});

describe('snapshot', () => {
  it('is taken after the map is shown', async () => {
    const phone = await launchOnNewPhone('/', { rounds: createRounds(6) });
    expect(await listSnapshotNames(phone)).toEqual([]);

    await advanceTime(SNAPSHOT_DELAY_MS);
    expect(await listSnapshotNames(phone)).toHaveLength(1);
  });

  it('offers the recovery when its integrity check fails', async () => {
    const phone = await launchOnNewPhone('/', { rounds: createRounds(6) });
    phone.database.setFault('unreadable');

    await advanceTime(SNAPSHOT_DELAY_MS);

    expect(getHeader('Your progress can’t be opened')).toBeOnTheScreen();
  });
});

describe('render error', () => {
  beforeEach(async () => {
    const phone = createPhone();
    phone.TimePicker = () => {
      throw new Error('Injected render error');
    };
    await seedPhone(phone, { rounds: createRounds(6), settings: { isReminderEnabled: true } });
    await launchApp(phone);
    await pressButton('Settings');
    expect(takeConsoleErrors()).toEqual([expect.stringContaining('Injected render error')]);
  });

  it('shows the recovery screen', () => {
    expect(getHeader('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to the map on Try again, although the screen would fail again', async () => {
    await pressButton('Try again');

    expect(getButton('ship or sheep, 60%')).toBeOnTheScreen();
  });
});
