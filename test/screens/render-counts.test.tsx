import { screen } from 'expo-router/testing-library';

import { SOUND_DURATION_MS } from '../fakes/fake-loudspeaker';
import { answerTrial, pressButton, selectTab, waitForNextTrial } from '../support/learner-actions';
import { advanceTime, launchOnNewPhone } from '../support/render-app';
import { createRounds, TRAIN_URL } from '../support/round-fixtures';
import { getAnswerButtons, getLabel } from '../support/screen-queries';

const findHostElements = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');

/** A host element receives a new props object each time that its owner renders. */
async function findRerenderedElements(elements, action) {
  const previousProps = elements.map((element) => element.props);
  await action();
  return elements.filter((element, index) => element.props !== previousProps[index]);
}

/** Returns the label of the control that contains element, or else the type of element. */
function describeElement(element) {
  let ancestor = element;
  while (ancestor && !getLabel(ancestor)) ancestor = ancestor.parent;
  return ancestor ? getLabel(ancestor) : element.type;
}

async function describeRerenders(action, elements = findHostElements()) {
  return [...new Set((await findRerenderedElements(elements, action)).map(describeElement))];
}

describe('an answer', () => {
  let phone;
  let coveredElements;

  beforeEach(async () => {
    phone = await launchOnNewPhone('/', { rounds: createRounds(6) });
    await selectTab('History');
    await selectTab('Map');
    await pressButton(/^ship or sheep,/);
    coveredElements = findHostElements();
    await pressButton(/^Quiz AB,/);
  });

  it('re-renders the answer buttons', async () => {
    const rerenders = await describeRerenders(() => answerTrial(phone, true), getAnswerButtons());

    expect(rerenders).toHaveLength(2);
  });

  it('re-renders nothing outside the quiz', async () => {
    const rerenders = await describeRerenders(async () => {
      await answerTrial(phone, true);
      await waitForNextTrial();
    }, coveredElements);

    expect(rerenders).toEqual([]);
  });
});

describe('playback in Train', () => {
  beforeEach(() => launchOnNewPhone(TRAIN_URL));

  it('re-renders only the tapped word', async () => {
    expect(await describeRerenders(() => pressButton('seat'))).toEqual(['seat']);
  });

  it('re-renders only the previous and the next word during Play all', async () => {
    await pressButton('Play all');

    const rerenders = await describeRerenders(() => advanceTime(SOUND_DURATION_MS));

    expect(rerenders).toEqual(['ship', 'sheep']);
  });
});
