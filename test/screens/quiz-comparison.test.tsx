import { pressButton, waitForNextTrial } from '../support/learner-actions';
import { clearPlayedSounds, getLastSound, getPlayedWords } from '../support/played-sounds';
import { advanceTime, launchOnNewPhone } from '../support/render-app';
import { createActiveRound } from '../support/round-fixtures';
import { queryButton } from '../support/screen-queries';

const COMPARISON_WORDS = ['ship', 'sheep', 'ship'];

async function answerWrongly(settings = {}) {
  const phone = await launchOnNewPhone('/quiz', { activeRound: createActiveRound(), settings });
  clearPlayedSounds(phone);
  await pressButton('sheep');
  return phone;
}

it('plays the target, the choice and the target, and holds the round', async () => {
  const phone = await answerWrongly();

  await pressButton('Compare the two');
  await advanceTime(5000);

  expect(getPlayedWords(phone)).toEqual(COMPARISON_WORDS);
});

it('plays the next trial on Continue', async () => {
  const phone = await answerWrongly();
  await pressButton('Compare the two');

  await pressButton('Continue');

  expect(getLastSound(phone).text).toBe('seat');
});

it('pauses the next trial and replays it afterward', async () => {
  const phone = await answerWrongly();
  await waitForNextTrial();

  await pressButton('Compare the two, The last word was “ship”');
  await advanceTime(2000);

  expect(getPlayedWords(phone)).toEqual(['seat', ...COMPARISON_WORDS, 'seat']);
});

it('is withdrawn by the next correct answer', async () => {
  await answerWrongly();
  await waitForNextTrial();

  await pressButton('seat');

  expect(queryButton(/^Compare the two/)).toBeNull();
});

it('starts automatically when the setting is on', async () => {
  const phone = await answerWrongly({ isAutoCompareEnabled: true });

  await advanceTime(2000);

  expect(getPlayedWords(phone)).toEqual(COMPARISON_WORDS);
});
