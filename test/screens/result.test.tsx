import { screen } from 'expo-router/testing-library';

import { SOUND_DURATION_MS } from '../fakes/fake-loudspeaker';
import { createSampleRound } from '../fakes/sample-history';
import { AARON, SAMANTHA } from '../fakes/sample-voices';
import { navigateBack, pressButton, waitForNextTrial } from '../support/learner-actions';
import { getLastSound, getLastVoiceName, getPlayedWords } from '../support/played-sounds';
import { advanceTime, launchOnNewPhone, restartApp } from '../support/render-app';
import {
  createActiveRound,
  createRounds,
  SIDE_A_WORDS,
  SIDE_B_WORDS,
  updateTrials,
} from '../support/round-fixtures';
import {
  getButton,
  getHeader,
  getLabel,
  getQuestionLabel,
  queryButton,
} from '../support/screen-queries';

const openResult = (round, options) =>
  launchOnNewPhone(`/result/${round.id}`, { rounds: [round], ...options });

/** Trial 9 is missed: "green" was played and "grin" was chosen. */
const createRoundWithOneMiss = () => createRounds(9)[0];

describe('summary', () => {
  it('shows each border of a mixed round, with its score or its progress', async () => {
    const round = createSampleRound({ borderIds: ['dress-trap', 'kit-fleece'], correctCount: 10 });
    await openResult(round, { rounds: [...createRounds(5), round] });

    expect(screen.getByLabelText('bed or bad, 6 of 10 answers')).toBeOnTheScreen();
    expect(screen.getByLabelText('ship or sheep, Score went from 50% to 64%')).toBeOnTheScreen();
  });

  it('lists no missed word after a perfect round', async () => {
    await openResult(createRounds(10)[0]);

    expect(screen.getByText('You heard every word right')).toBeOnTheScreen();
  });

  it('announces the ABX unlock', async () => {
    await openResult(createRounds(8)[0]);

    expect(screen.getByText('Quiz ABX unlocked')).toBeOnTheScreen();
  });

  it('does not announce an earlier unlock again', async () => {
    const rounds = createRounds(8, 9);
    await openResult(rounds[1], { rounds });

    expect(screen.queryByText('Quiz ABX unlocked')).toBeNull();
  });
});

describe('missed row', () => {
  async function playComparison() {
    await pressButton(/^green\. You chose “grin”/);
    await advanceTime(3 * SOUND_DURATION_MS);
  }

  it('plays the comparison in the voice of the trial', async () => {
    const phone = await openResult(createRoundWithOneMiss());

    await playComparison();

    expect(phone.loudspeaker.sounds).toMatchObject(
      ['green', 'grin', 'green'].map((text) => ({ text, voiceId: SAMANTHA.identifier })),
    );
  });

  it('keeps the name of a removed voice and plays in another', async () => {
    const phone = await openResult(createRoundWithOneMiss(), { voices: [AARON] });

    await playComparison();

    expect(getButton(/Samantha · US/)).toBeOnTheScreen();
    expect(getLastVoiceName(phone)).toBe('Aaron');
  });

  it('plays the stored words of a pair that the catalog no longer has', async () => {
    const removedPair = { pairId: 'kit-fleece:grid-greed', wordA: 'grid', wordB: 'greed' };
    const phone = await openResult(updateTrials(createRoundWithOneMiss(), removedPair));

    await pressButton(/^greed\. You chose “grid”/);

    expect(getPlayedWords(phone)).toEqual(['greed']);
  });
});

describe('actions', () => {
  it('starts a prepared round on the same border on Again', async () => {
    const phone = await openResult(createRoundWithOneMiss());
    await advanceTime(500);
    phone.speechEngine.synthesisRequests.length = 0;

    await pressButton('Again');

    expect([...SIDE_A_WORDS, ...SIDE_B_WORDS]).toContain(getLastSound(phone).text);
    expect(phone.speechEngine.synthesisRequests).toEqual([]);
  });

  it('starts another mixed round on Again after a mixed round', async () => {
    await openResult(
      createSampleRound({ borderIds: ['dress-trap', 'kit-fleece'], correctCount: 5 }),
    );

    await pressButton('Again');

    expect(getQuestionLabel()).toBe('Question 1 of 10');
  });

  it('offers the same next step as the map', async () => {
    await openResult(createRoundWithOneMiss());
    const stepLabel = getLabel(getButton(/^Practice next/));

    await pressButton('Back to map');

    expect(getLabel(getButton(/^Practice next/))).toBe(stepLabel);
  });

  it('starts the next step with one tap', async () => {
    await openResult(createRoundWithOneMiss());

    await pressButton(/^Practice next/);

    expect(getQuestionLabel()).toBe('Question 1 of 10');
  });
});

describe('voice tip', () => {
  it('shows once with fewer than three voices', async () => {
    const round = createRounds(5)[0];
    const phone = await openResult(round, { voices: [SAMANTHA, AARON] });
    expect(getButton('Choose voices')).toBeOnTheScreen();

    await restartApp(phone, `/result/${round.id}`);
    expect(queryButton('Choose voices')).toBeNull();
  });

  it('does not show with three voices', async () => {
    await openResult(createRounds(5)[0]);

    expect(queryButton('Choose voices')).toBeNull();
  });
});

describe('saving', () => {
  let phone;

  async function finishOnFullDisk() {
    phone.database.setFault('diskFull');
    await pressButton('green');
    await waitForNextTrial();
  }

  beforeEach(async () => {
    phone = await launchOnNewPhone('/quiz', { activeRound: createActiveRound(9) });
  });

  it('keeps a round when the process ends right after the last answer', async () => {
    await pressButton('green');

    await restartApp(phone);

    expect(getButton('ship or sheep, 100%')).toBeOnTheScreen();
  });

  it('shows the result instead of discarding it on a quit after the last answer', async () => {
    await pressButton('green');

    await navigateBack();

    expect(getHeader('Round complete')).toBeOnTheScreen();
  });

  it('keeps the result on screen with a message when the disk is full', async () => {
    await finishOnFullDisk();

    expect(screen.getByLabelText('10 of 10 correct')).toBeOnTheScreen();
    expect(screen.getByText(/^Your phone is out of storage space/)).toBeOnTheScreen();
  });

  it('frees the clip cache when the disk is full', async () => {
    await finishOnFullDisk();

    expect(await phone.fileStore.listFiles(`${phone.fileStore.cacheDirectory}/clips`)).toEqual([]);
  });

  it('saves the round on a retry', async () => {
    await finishOnFullDisk();
    phone.database.setFault(null);

    await pressButton('Save again');
    await restartApp(phone);

    expect(getButton('ship or sheep, 100%')).toBeOnTheScreen();
  });

  it('leads from the map back to an unsaved result', async () => {
    await finishOnFullDisk();
    await pressButton('Back to map');

    await pressButton(/^Round complete: Not saved yet/);

    expect(getButton('Save again')).toBeOnTheScreen();
  });
});
