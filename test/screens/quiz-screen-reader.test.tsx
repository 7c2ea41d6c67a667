import { FakeAccessibilitySettings } from '../fakes/fake-system-services';
import { setScreenReaderEnabled } from '../support/device-events';
import { pressButton, waitForNextTrial } from '../support/learner-actions';
import { clearPlayedSounds, getPlayedWords } from '../support/played-sounds';
import { advanceTime, launchOnNewPhone } from '../support/render-app';
import { createActiveRound } from '../support/round-fixtures';
import { getQuestionLabel } from '../support/screen-queries';

const { ANNOUNCEMENT_DURATION_MS } = FakeAccessibilitySettings;

let phone;

// The round is at its second question, whose target is "seat". The third target is "rich".
beforeEach(async () => {
  phone = await launchOnNewPhone('/quiz', { activeRound: createActiveRound(1) });
  clearPlayedSounds(phone);
});

describe('with a screen reader', () => {
  beforeEach(async () => {
    await setScreenReaderEnabled(phone, true);
    await advanceTime(ANNOUNCEMENT_DURATION_MS);
    clearPlayedSounds(phone);
    await pressButton('seat');
  });

  it('announces the verdict once the word has stopped', () => {
    expect(phone.accessibilitySettings.announcements.at(-1)).toBe('Correct. It was seat.');
    expect(phone.loudspeaker.isPlaying()).toBe(false);
  });

  it('waits for Next', async () => {
    await advanceTime(5000);
    expect(getQuestionLabel()).toBe('Question 2 of 10');

    await pressButton('Next');
    expect(getQuestionLabel()).toBe('Question 3 of 10');
  });

  it('plays the word only after the question number is announced', async () => {
    await pressButton('Next');
    expect(phone.accessibilitySettings.announcements.at(-1)).toBe('Question 3 of 10');
    expect(getPlayedWords(phone)).toEqual([]);

    await advanceTime(ANNOUNCEMENT_DURATION_MS);
    expect(getPlayedWords(phone)).toEqual(['rich']);
  });

  it('advances automatically when the screen reader is turned off during the feedback', async () => {
    await setScreenReaderEnabled(phone, false);
    await waitForNextTrial();

    expect(getQuestionLabel()).toBe('Question 3 of 10');
  });
});
