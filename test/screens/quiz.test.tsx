import { fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { SOUND_DURATION_MS } from '../fakes/fake-loudspeaker';
import { DANIEL, SAMANTHA } from '../fakes/sample-voices';
import { renderSyntheticWord } from '../fakes/synthetic-word';
import { answerTrial, pressButton, waitForNextTrial } from '../support/learner-actions';
import { clearPlayedSounds, getLastVoiceName, getPlayedWords } from '../support/played-sounds';
import {
  advanceTime,
  createPhone,
  launchApp,
  launchOnNewPhone,
  performAction,
} from '../support/render-app';
import {
  BORDER_URL,
  createActiveRound,
  createRounds,
  QUIZ_URL,
  updateTrials,
} from '../support/round-fixtures';
import {
  getAnswerButtons,
  getButton,
  getHeader,
  getLabel,
  getQuestionLabel,
} from '../support/screen-queries';

const resumeRound = (activeRound = createActiveRound()) =>
  launchOnNewPhone('/quiz', { activeRound });

describe('preparation', () => {
  it('shows a spinner and plays nothing until all clips are ready', async () => {
    const phone = createPhone();
    phone.speechEngine.synthesisDurationMs = 150;
    await launchApp(phone, QUIZ_URL);

    await advanceTime(1000);
    expect(getHeader('Preparing your round…')).toBeOnTheScreen();
    expect(getPlayedWords(phone)).toEqual([]);

    await advanceTime(1000);
    expect(getQuestionLabel()).toBe('Question 1 of 10');
  });

  it('starts a blocked round once the offered voice is turned on', async () => {
    const phone = createPhone();
    phone.speechEngine.voices = [SAMANTHA, DANIEL];
    phone.speechEngine.renderWord = (utterance) =>
      renderSyntheticWord(
        utterance.voiceId === SAMANTHA.identifier ? { ...utterance, text: 'ship' } : utterance,
      );
    await launchApp(phone, QUIZ_URL);

    await pressButton('Turn on Daniel · UK');

    expect(getLastVoiceName(phone)).toBe('Daniel');
  });
});

describe('AB trial', () => {
  let phone;

  beforeEach(async () => {
    phone = await resumeRound();
  });

  it('offers the two words of the pair', () => {
    expect(getAnswerButtons().map(getLabel)).toEqual(['ship', 'sheep']);
  });

  it('replays the word', async () => {
    await pressButton('Play again');

    expect(getPlayedWords(phone)).toEqual(['ship', 'ship']);
  });

  it.each([
    ['Correct', true],
    ['Wrong', false],
  ])('shows "%s" with the target and the voice', async (verdict, isCorrect) => {
    await answerTrial(phone, isCorrect);

    expect(screen.getByRole('img', { name: verdict })).toBeOnTheScreen();
    expect(getHeader('It was ship')).toBeOnTheScreen();
    expect(screen.getByText('Samantha · US')).toBeOnTheScreen();
  });

  it('plays the next trial 1.2 s after the answer', async () => {
    await answerTrial(phone, true);

    await advanceTime(1190);
    expect(getPlayedWords(phone)).toEqual(['ship']);

    await advanceTime(20);
    expect(getPlayedWords(phone)).toEqual(['ship', 'seat']);
  });

  it('signals each answer with haptics', async () => {
    await answerTrial(phone, true);
    await waitForNextTrial();
    await answerTrial(phone, false);

    expect(phone.haptics.signals).toEqual([true, false]);
  });

  it('accepts one answer from two taps that precede a render', async () => {
    const buttons = getAnswerButtons();

    await performAction(() => buttons.forEach((button) => fireEvent.press(button)));

    expect(phone.haptics.signals).toEqual([true]);
  });
});

describe('ABX trial', () => {
  const createAbxRound = (referenceOrder) =>
    updateTrials(createActiveRound(0, { mode: 'ABX' }), { referenceOrder });
  const waitForTarget = () => advanceTime(2 * SOUND_DURATION_MS);

  it('plays X as another recording than its reference', async () => {
    const phone = await launchOnNewPhone(BORDER_URL, { rounds: createRounds(8) });

    await pressButton(/^Quiz ABX,/);
    await waitForTarget();

    const [firstReference, secondReference, target] = phone.loudspeaker.sounds;
    expect([firstReference.text, secondReference.text]).toContain(target.text);
    expect([firstReference, secondReference]).not.toContainEqual(target);
  });

  it('accepts no answer until X starts', async () => {
    await resumeRound(createAbxRound('AB'));
    expect(getButton('Matched A')).toBeDisabled();

    await waitForTarget();
    expect(getButton('Matched A')).toBeEnabled();
  });

  it.each([
    ['AB', ['ship', 'sheep', 'ship'], 'Correct'],
    ['BA', ['sheep', 'ship', 'ship'], 'Wrong'],
  ])('calls the first reference A in the order %s', async (order, expectedWords, verdict) => {
    const phone = await resumeRound(createAbxRound(order));
    await waitForTarget();

    await pressButton('Matched A');

    expect(getPlayedWords(phone)).toEqual(expectedWords);
    expect(screen.getByRole('img', { name: verdict })).toBeOnTheScreen();
  });

  it.each([
    ['A', 'sheep'],
    ['B', 'ship'],
    ['X', 'ship'],
  ])('replays %s alone', async (letter, expectedWord) => {
    const phone = await resumeRound(createAbxRound('BA'));
    await waitForTarget();
    clearPlayedSounds(phone);

    await pressButton(`Play ${letter}`);
    await waitForTarget();

    expect(getPlayedWords(phone)).toEqual([expectedWord]);
  });
});

it('asks which sound was heard on a border without minimal pairs', async () => {
  await launchOnNewPhone('/quiz?mode=AB&borderIds=foot-goose');

  expect(getHeader('Which sound did you hear?')).toBeOnTheScreen();
  expect(getAnswerButtons().map(getLabel)).toEqual(['The sound in “put”', 'The sound in “blue”']);
});

it.each([
  ['an AB', {}],
  ['an ABX', { mode: 'ABX' }],
  ['a sound', { borderId: 'foot-goose' }],
])('renders %s trial the same for either target', async (_description, options) => {
  const renderQuestion = async (target) => {
    await resumeRound(updateTrials(createActiveRound(0, options), { target }));
    await advanceTime(2 * SOUND_DURATION_MS);
    const elements = screen.root.findAll((element) => typeof element.type === 'string');
    const appearance = elements.map((element) => ({
      label: getLabel(element),
      style: StyleSheet.flatten(element.props.style),
      texts: element.children.filter((child) => typeof child === 'string'),
    }));
    screen.unmount();
    return JSON.stringify(appearance);
  };

  expect(await renderQuestion('A')).toEqual(await renderQuestion('B'));
});
