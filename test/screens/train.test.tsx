import { screen } from 'expo-router/testing-library';

import { SOUND_DURATION_MS } from '../fakes/fake-loudspeaker';
import { DANIEL, SAMANTHA } from '../fakes/sample-voices';
import { failPlayback, restorePlayback, setForeground } from '../support/device-events';
import { moveSlider, navigateBack, pressButton } from '../support/learner-actions';
import { getLastSound, getLastVoiceName, getPlayedWords } from '../support/played-sounds';
import { advanceTime, launchOnNewPhone, performAction } from '../support/render-app';
import { SIDE_A_WORDS, SIDE_B_WORDS, TRAIN_URL } from '../support/round-fixtures';
import { getButton } from '../support/screen-queries';

const ERROR_TEXT = 'That word couldn’t be played. Please try again.';

describe('with several voices', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchOnNewPhone(TRAIN_URL);
  });

  it('plays all pairs in order, once', async () => {
    await pressButton('Play all');
    await advanceTime(12 * SOUND_DURATION_MS);

    const expectedWords = SIDE_A_WORDS.flatMap((word, index) => [word, SIDE_B_WORDS[index]]);
    expect(getPlayedWords(phone)).toEqual(expectedWords);
    expect(getButton('Play all')).toBeOnTheScreen();
  });

  it('ends after the current pass when Repeat is turned off', async () => {
    await pressButton('Repeat', 'switch');
    await pressButton('Play all');
    await advanceTime(12 * SOUND_DURATION_MS);

    await pressButton('Repeat', 'switch');
    await advanceTime(20 * SOUND_DURATION_MS);

    expect(getPlayedWords(phone)).toHaveLength(20);
  });

  it('applies a new speed to the next word of Play all', async () => {
    await pressButton('Play all');

    await moveSlider('Speed', 0.8500000238);
    await advanceTime(SOUND_DURATION_MS);

    expect(getLastSound(phone)).toMatchObject({ text: 'sheep', speed: 0.85 });
  });

  it('ends Play all when a word is tapped', async () => {
    await pressButton('Play all');

    await pressButton('green');
    await advanceTime(1000);

    expect(getPlayedWords(phone)).toEqual(['ship', 'green']);
    expect(getButton('Play all')).toBeOnTheScreen();
  });

  it('plays one word at a time after a double tap', async () => {
    await pressButton('ship');
    await pressButton('ship');

    expect(phone.loudspeaker.overlapCount).toBe(0);
  });

  it.each([
    ['on Stop', () => pressButton('Stop')],
    ['when the screen is left', navigateBack],
    ['in the background', () => setForeground(phone, false)],
    ['on an interruption', () => performAction(() => phone.loudspeaker.interrupt())],
  ])('stops Play all %s', async (_description, stopPlayback) => {
    await pressButton('Play all');

    await stopPlayback();

    expect(phone.loudspeaker.isPlaying()).toBe(false);
  });

  it('keeps the screen awake during Play all only', async () => {
    await pressButton('Play all');
    expect(phone.appLifecycle.keepAwakeCount).toBe(1);

    await pressButton('Stop');
    expect(phone.appLifecycle.keepAwakeCount).toBe(0);
  });

  it('holds the audio route until the screen is left', async () => {
    expect(phone.audioPlayer.routeHoldCount).toBe(1);

    await navigateBack();
    expect(phone.audioPlayer.routeHoldCount).toBe(0);
  });

  it('visits every eligible voice through the chip', async () => {
    const voiceNames = [];
    for (let switchCount = 0; switchCount < 3; switchCount += 1) {
      await pressButton(/Switch voice$/);
      await pressButton('ship');
      voiceNames.push(getLastVoiceName(phone));
    }

    expect(voiceNames.sort()).toEqual(['Aaron', 'Nicky', 'Samantha']);
  });

  it('skips to the next voice when a voice fails', async () => {
    await pressButton('ship');
    const failingVoiceId = getLastSound(phone).voiceId;
    failPlayback(phone, ({ voiceId }) => voiceId === failingVoiceId);

    await pressButton('sheep');

    expect(getLastSound(phone).text).toBe('sheep');
    expect(screen.getByText(`Now speaking: ${getLastVoiceName(phone)} · US`)).toBeOnTheScreen();
  });

  it('shows an error when the next voice fails too', async () => {
    failPlayback(phone);

    await pressButton('ship');

    expect(screen.getByText(ERROR_TEXT)).toBeOnTheScreen();
  });

  it('clears the error once a word plays', async () => {
    failPlayback(phone);
    await pressButton('ship');
    restorePlayback(phone);

    await pressButton('ship');

    expect(screen.queryByText(ERROR_TEXT)).toBeNull();
  });
});

it('says that only one voice is available', async () => {
  await launchOnNewPhone(TRAIN_URL, { voices: [SAMANTHA] });

  expect(getButton('Samantha · US, Only one voice available')).toBeDisabled();
});

it('shows the hint when no voice is eligible', async () => {
  await launchOnNewPhone('/train/thought-north', { voices: [DANIEL] });

  expect(screen.getByText('Enable more voices in Settings')).toBeOnTheScreen();
});

it('shows the symbols of the accent of the voice', async () => {
  await launchOnNewPhone('/train/lot-goat', { voices: [DANIEL] });

  expect(screen.getAllByText(/^\/.*əʊ.*\/$/)).toHaveLength(5);
});
