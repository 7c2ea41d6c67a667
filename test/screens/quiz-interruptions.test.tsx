import { router } from 'expo-router';

import { AARON } from '../fakes/sample-voices';
import {
  failPlayback,
  leaveAppAndReturn,
  restorePlayback,
  setForeground,
} from '../support/device-events';
import {
  navigateBack,
  pressButton,
  respondToDialog,
  waitForNextTrial,
} from '../support/learner-actions';
import { clearPlayedSounds, getLastSound, getPlayedWords } from '../support/played-sounds';
import { advanceTime, launchOnNewPhone, performAction, restartApp } from '../support/render-app';
import { createActiveRound } from '../support/round-fixtures';
import {
  getAnswerButtons,
  getButton,
  getHeader,
  getQuestionLabel,
  queryButton,
} from '../support/screen-queries';

let phone;

// The round is at its second question, whose target is "seat". The third target is "rich".
beforeEach(async () => {
  phone = await launchOnNewPhone('/quiz', { activeRound: createActiveRound(1) });
  clearPlayedSounds(phone);
});

it('holds the round when the headphones are unplugged between two words', async () => {
  await pressButton('seat');

  await performAction(() => phone.audioPlayer.interruptRoute());
  await advanceTime(3000);

  expect(getPlayedWords(phone)).toEqual([]);
  expect(getButton('Resume')).toBeOnTheScreen();
});

describe('quitting', () => {
  it.each([
    ['the close button', () => pressButton('Quit round')],
    ['the back button or gesture', navigateBack],
  ])('asks for confirmation on %s', async (_description, requestQuit) => {
    await requestQuit();

    expect(phone.dialogs.openDialog.getValue().title).toBe('Quit this round?');
  });

  it('holds the round while the dialog is open', async () => {
    await pressButton('seat');

    await pressButton('Quit round');
    await advanceTime(3000);

    expect(getPlayedWords(phone)).toEqual([]);
  });

  it('replays the question when the learner keeps going', async () => {
    await navigateBack();

    await respondToDialog(phone, false);

    expect(getPlayedWords(phone)).toEqual(['seat']);
  });

  it('discards the round when confirmed', async () => {
    await navigateBack();

    await respondToDialog(phone, true);

    expect(getButton('ship or sheep, No score yet')).toBeOnTheScreen();
    expect(queryButton(/^Resume your round/)).toBeNull();
  });

  it('releases the wake lock and the audio route', async () => {
    const getHoldCounts = () => [
      phone.appLifecycle.keepAwakeCount,
      phone.audioPlayer.routeHoldCount,
    ];
    expect(getHoldCounts()).toEqual([1, 1]);

    await pressButton('Quit round');
    await respondToDialog(phone, true);

    expect(getHoldCounts()).toEqual([0, 0]);
  });
});

describe('audio failure', () => {
  async function failNextTrial() {
    await pressButton('seat');
    failPlayback(phone);
    await waitForNextTrial();
  }

  it('explains the failure and offers no answer', async () => {
    await failNextTrial();

    expect(getHeader('That word didn’t play')).toBeOnTheScreen();
    expect(getAnswerButtons()).toEqual([]);
  });

  it('asks the same trial on Try again', async () => {
    await failNextTrial();
    restorePlayback(phone);

    await pressButton('Try again');

    expect(getQuestionLabel()).toBe('Question 3 of 10');
    expect(getButton('rich')).toBeEnabled();
  });

  it('continues in another voice when the voice is uninstalled', async () => {
    phone.speechEngine.voices = [AARON];
    phone.fileStore.files.clear();

    await leaveAppAndReturn(phone);

    expect(getLastSound(phone)).toMatchObject({ text: 'seat', voiceId: AARON.identifier });
  });
});

describe('backgrounding', () => {
  it('stops the word', async () => {
    await setForeground(phone, false);

    expect(phone.loudspeaker.isPlaying()).toBe(false);
  });

  it('replays the question exactly once on return', async () => {
    await leaveAppAndReturn(phone);
    await advanceTime(3000);

    expect(getPlayedWords(phone)).toEqual(['seat']);
  });

  it('holds the feedback until the return', async () => {
    await pressButton('seat');

    await setForeground(phone, false);
    await advanceTime(3000);
    expect(getPlayedWords(phone)).toEqual([]);

    await setForeground(phone, true);
    await waitForNextTrial();
    expect(getPlayedWords(phone)).toEqual(['rich']);
  });
});

describe('a call or unplugged headphones', () => {
  beforeEach(() => performAction(() => phone.loudspeaker.interrupt()));

  it('pauses the round', () => {
    expect(getHeader('Paused')).toBeOnTheScreen();
  });

  it('lets the screen turn off', () => {
    expect(phone.appLifecycle.keepAwakeCount).toBe(0);
  });

  it('replays the question once on Resume', async () => {
    await pressButton('Resume');
    await advanceTime(3000);

    expect(getPlayedWords(phone)).toEqual(['seat']);
  });
});

it('resumes at the next question after the process has ended', async () => {
  await pressButton('seat');
  await restartApp(phone);

  await pressButton(/^Resume your round/);

  expect(getQuestionLabel()).toBe('Question 3 of 10');
  expect(getPlayedWords(phone)).toEqual(['rich']);
});

it('holds the round while a link covers it with another screen', async () => {
  await pressButton('seat');

  await performAction(() => router.navigate('/settings'));
  await waitForNextTrial();

  expect(getPlayedWords(phone)).toEqual([]);
});

describe('30-minute limit', () => {
  it('continues after 29 minutes', async () => {
    await leaveAppAndReturn(phone, 29);

    expect(getButton('seat')).toBeEnabled();
  });

  it('abandons the round on a return after 31 minutes', async () => {
    await leaveAppAndReturn(phone, 31);

    expect(getHeader('This round timed out')).toBeOnTheScreen();
  });

  it('does not count a round that is answered too late', async () => {
    phone.clock.addMinutes(31);

    await pressButton('seat');
    await pressButton('Back to map');

    expect(getButton('ship or sheep, No score yet')).toBeOnTheScreen();
  });
});
