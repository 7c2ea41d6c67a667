import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { createSampleRound } from '../fakes/sample-history';
import { DANIEL, SAMANTHA } from '../fakes/sample-voices';
import { failPlayback } from '../support/device-events';
import { pressButton, toggleSwitch } from '../support/learner-actions';
import { getLastSound, getPlayedWords } from '../support/played-sounds';
import { advanceTime, launchOnNewPhone, performAction } from '../support/render-app';
import {
  BORDER_URL,
  createRounds,
  SIDE_A_WORDS,
  SIDE_B_WORDS,
  updateTrials,
} from '../support/round-fixtures';
import { getButton, getHeader, queryButton } from '../support/screen-queries';

const SYNTHESIS_DURATION_MS = 150;

describe('ABX lock', () => {
  it('stays locked at exactly 70% and says that more is needed', async () => {
    await launchOnNewPhone(BORDER_URL, { rounds: createRounds(7) });

    expect(getButton('Quiz ABX, Needs just over 70%')).toBeDisabled();
  });

  it('stays unlocked after the score drops', async () => {
    await launchOnNewPhone(BORDER_URL, { rounds: createRounds(8, 2) });

    expect(getButton('Quiz ABX, Match the sound')).toBeEnabled();
  });
});

describe('sounds', () => {
  it('speaks the keyword of a tapped card', async () => {
    const phone = await launchOnNewPhone(BORDER_URL);

    await pressButton(/^The sound in “ship”\. Tongue high/);

    expect(getPlayedWords(phone)).toEqual(['ship']);
  });

  it('shows a notice when the keyword cannot be played', async () => {
    const phone = await launchOnNewPhone(BORDER_URL);
    failPlayback(phone);

    await pressButton(/^The sound in “ship”/);

    expect(screen.getByText(/^That word couldn’t be played/)).toBeOnTheScreen();
  });

  it('shows the vowel chart', async () => {
    await launchOnNewPhone(BORDER_URL);

    expect(screen.getByLabelText(/^Chart of the tongue’s position/)).toBeOnTheScreen();
  });
});

describe('score', () => {
  it('says what guessing scores', async () => {
    await launchOnNewPhone(BORDER_URL, { rounds: createRounds(6) });

    expect(screen.getByText('Guessing scores about 50%.')).toBeOnTheScreen();
  });

  it('names the direction of a one-sided confusion', async () => {
    const rounds = createRounds(10, 10).map((round) => updateTrials(round, { answer: 'B' }));
    await launchOnNewPhone(BORDER_URL, { rounds });

    expect(screen.getByText('You often hear “ship” as “sheep”')).toBeOnTheScreen();
  });

  it('names no direction when the errors are on both sides', async () => {
    await launchOnNewPhone(BORDER_URL, { rounds: createRounds(4, 4) });

    expect(screen.queryByText(/^You often hear/)).toBeNull();
  });
});

describe('new words', () => {
  const createNewWordsRound = (options) =>
    createSampleRound({ mode: 'newWords', correctCount: 3, ...options });

  it('asks a word that Train does not show', async () => {
    const phone = await launchOnNewPhone(BORDER_URL);

    await pressButton(/^New words,/);

    expect([...SIDE_A_WORDS, ...SIDE_B_WORDS]).not.toContain(getLastSound(phone).text);
  });

  it('shows the accuracy at first hearing', async () => {
    const rounds = [createNewWordsRound({ borderId: 'kit-fleece' })];
    await launchOnNewPhone(BORDER_URL, { rounds });

    expect(getButton('New words, Right at first hearing: 3 of 5')).toBeOnTheScreen();
  });

  it('is called More words once all pairs have been heard', async () => {
    const rounds = [createNewWordsRound({ borderId: 'square-fire' })];
    await launchOnNewPhone('/border/square-fire', { rounds });

    expect(getButton(/^More words,/)).toBeOnTheScreen();
  });

  it('is absent on a border without five further pairs', async () => {
    await launchOnNewPhone('/border/foot-strut');

    expect(queryButton(/^(New|More) words,/)).toBeNull();
  });
});

describe('without an eligible voice', () => {
  it('disables Train', async () => {
    await launchOnNewPhone('/border/thought-north', { voices: [DANIEL] });

    expect(getButton('Train')).toBeDisabled();
  });

  it('leads to the steps to add a voice when no installed one would do', async () => {
    await launchOnNewPhone('/border/thought-north', { voices: [DANIEL] });

    await pressButton('Add more voices');

    expect(getHeader('Voices come from your phone')).toBeOnTheScreen();
  });

  it('enables the quiz once the offered voice is turned on', async () => {
    await launchOnNewPhone('/settings/voices', { voices: [SAMANTHA] });
    await toggleSwitch('Samantha · US');
    await performAction(() => router.navigate(BORDER_URL));

    await pressButton('Turn on Samantha · US');

    expect(getButton(/^Quiz AB,/)).toBeEnabled();
  });
});

describe('prefetch', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchOnNewPhone(BORDER_URL);
    phone.speechEngine.synthesisDurationMs = SYNTHESIS_DURATION_MS;
  });

  it.each([
    ['the quiz', [/^Quiz AB,/]],
    ['Train', ['Train', 'Play all']],
  ])('leaves nothing to synthesize for %s', async (_screenName, buttonNames) => {
    await advanceTime(4000);
    phone.speechEngine.synthesisRequests.length = 0;

    for (const name of buttonNames) await pressButton(name);

    expect(getPlayedWords(phone)).toHaveLength(1);
    expect(phone.speechEngine.synthesisRequests).toEqual([]);
  });

  it('lets a tap go ahead of the background work', async () => {
    await advanceTime(400);

    await pressButton(/^The sound in “sheep”/);
    await advanceTime(SYNTHESIS_DURATION_MS);

    expect(getPlayedWords(phone)).toEqual(['sheep']);
  });

  it('is cancelled when the screen is left', async () => {
    await advanceTime(400);

    await performAction(() => router.navigate('/settings'));
    phone.speechEngine.synthesisRequests.length = 0;
    await advanceTime(2000);

    expect(phone.speechEngine.synthesisRequests).toEqual([]);
  });
});
