import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { AARON, DANIEL, NICKY, SAMANTHA } from '../fakes/sample-voices';
import { leaveAppAndReturn } from '../support/device-events';
import {
  answerTrial,
  moveSlider,
  navigateBack,
  pressButton,
  respondToDialog,
  selectOption,
  toggleSwitch,
  waitForNextTrial,
} from '../support/learner-actions';
import { getLastSound, getLastVoiceName } from '../support/played-sounds';
import { launchOnNewPhone, performAction, restartApp } from '../support/render-app';
import { createActiveRound, createRounds, QUIZ_URL } from '../support/round-fixtures';
import {
  getButton,
  getHeader,
  getLabel,
  isSwitchOn,
  queryButton,
  querySwitches,
} from '../support/screen-queries';

const getEnabledVoiceLabels = () => querySwitches().map(getLabel).filter(isSwitchOn).sort();

describe('voices', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchOnNewPhone('/settings/voices', { voices: [SAMANTHA, AARON, DANIEL] });
  });

  it('groups the voices by accent', () => {
    expect(getHeader('American English')).toBeOnTheScreen();
    expect(getHeader('British English')).toBeOnTheScreen();
  });

  it('keeps the toggles after a restart', async () => {
    await toggleSwitch('Daniel · UK');
    await toggleSwitch('Aaron · US');

    await restartApp(phone, '/settings/voices');

    expect(getEnabledVoiceLabels()).toEqual(['Daniel · UK', 'Samantha · US']);
  });

  it('previews a voice that is turned off', async () => {
    await pressButton('Preview Daniel · UK');

    expect(getLastVoiceName(phone)).toBe('Daniel');
  });

  it('names the borders for which a voice is skipped', () => {
    expect(screen.getByText(/^Skipped for saw\/sore/)).toBeOnTheScreen();
  });

  it('follows the installed voices on a return, and enables a new US voice', async () => {
    phone.speechEngine.voices = [SAMANTHA, NICKY, DANIEL];

    await leaveAppAndReturn(phone);

    expect(getEnabledVoiceLabels()).toEqual(['Nicky · US', 'Samantha · US']);
  });

  it('opens the speech settings to add voices', async () => {
    await pressButton('Add more voices');
    await pressButton(Platform.select({ ios: 'Open Settings', android: 'Open speech settings' }));

    expect(phone.systemSettings.openedPages).toEqual(['speech']);
  });
});

describe('main screen', () => {
  let phone;

  const openUrl = (url) => performAction(() => router.navigate(url));

  beforeEach(async () => {
    phone = await launchOnNewPhone('/settings', { rounds: createRounds(6) });
  });

  it.each([
    ['Every round', 1],
    ['Every word', 2],
  ])('with "%s", speaks two trials in %i voice(s)', async (optionName, voiceCount) => {
    await selectOption(optionName);

    await openUrl(QUIZ_URL);
    await answerTrial(phone, true);
    await waitForNextTrial();

    expect(new Set(phone.loudspeaker.sounds.map((sound) => sound.voiceId)).size).toBe(voiceCount);
  });

  it('changes the voice between two rounds', async () => {
    await openUrl(QUIZ_URL);
    const firstVoiceName = getLastVoiceName(phone);
    await pressButton('Quit round');
    await respondToDialog(phone, true);

    await openUrl(QUIZ_URL);

    expect(getLastVoiceName(phone)).not.toBe(firstVoiceName);
  });

  it('applies the default speed to the quiz', async () => {
    await moveSlider('Default speed', 0.9);

    await openUrl(QUIZ_URL);

    expect(getLastSound(phone).speed).toBe(0.9);
  });

  it('turns on the automatic comparison', async () => {
    await toggleSwitch('Compare after a mistake');

    await openUrl(QUIZ_URL);
    await answerTrial(phone, false);

    expect(getButton('Continue')).toBeOnTheScreen();
  });

  it('reports a change that cannot be saved', async () => {
    phone.database.setFault('diskFull');

    await selectOption('Every word');

    expect(screen.getByText('Not saved: your phone is out of storage space.')).toBeOnTheScreen();
  });

  it('keeps the progress when a reset is cancelled', async () => {
    await pressButton('Reset progress');
    await respondToDialog(phone, false);
    await navigateBack();

    expect(getButton('ship or sheep, 60%')).toBeOnTheScreen();
  });

  it('shows the privacy statement and the credits in About', async () => {
    await pressButton('About');

    for (const text of ['Private by design', 'CMU Pronouncing Dictionary', 'Britfone', 'Inter']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

it('discards the active round on a reset', async () => {
  const phone = await launchOnNewPhone('/settings', { activeRound: createActiveRound(3) });

  await pressButton('Reset progress');
  await respondToDialog(phone, true);
  await navigateBack();

  expect(queryButton(/^Resume your round/)).toBeNull();
});

describe('reminder', () => {
  let phone;

  const getReminder = () => phone.reminderScheduler.scheduledReminder;

  beforeEach(async () => {
    phone = await launchOnNewPhone('/settings');
    await toggleSwitch('Daily reminder');
  });

  it('is scheduled at the default time', () => {
    expect(getReminder()).toMatchObject({ hour: 19, minute: 0, title: 'A minute for your ears?' });
  });

  it('is replaced when the time changes', async () => {
    await performAction(() => fireEvent(screen.getByLabelText('Reminder time'), 'change', '07:30'));

    expect(getReminder()).toMatchObject({ hour: 7, minute: 30 });
  });

  it('is replaced when the language changes', async () => {
    const englishTitle = getReminder().title;

    await pressButton(/^Language,/);
    await selectOption('Deutsch');

    expect(getReminder().title).not.toBe(englishTitle);
  });

  it('is cancelled when turned off', async () => {
    await toggleSwitch('Daily reminder');

    expect(getReminder()).toBeNull();
  });

  it('reverts the toggle when scheduling is refused', async () => {
    await toggleSwitch('Daily reminder');
    phone.reminderScheduler.isScheduleRefused = true;

    await toggleSwitch('Daily reminder');

    expect(isSwitchOn('Daily reminder')).toBe(false);
    expect(screen.getByText(/^Your phone didn’t accept the reminder/)).toBeOnTheScreen();
  });

  it('reverts the toggle when the permission is revoked', async () => {
    phone.reminderScheduler.isPermitted = false;

    await leaveAppAndReturn(phone);

    expect(isSwitchOn('Daily reminder')).toBe(false);
    expect(screen.getByText('Allow notifications in system settings')).toBeOnTheScreen();
  });
});
