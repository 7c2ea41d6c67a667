import { SOUND_DURATION_MS } from '../fakes/fake-loudspeaker';
import { pressButton, selectOption } from '../support/learner-actions';
import { clearPlayedSounds, getPlayedWords } from '../support/played-sounds';
import { advanceTime, launchOnNewPhone } from '../support/render-app';
import { SIDE_A_WORDS, SIDE_B_WORDS, TRAIN_URL } from '../support/round-fixtures';

const SEQUENCE = [...SIDE_A_WORDS, ...SIDE_B_WORDS];

let phone;

beforeEach(async () => {
  phone = await launchOnNewPhone(TRAIN_URL);
  await selectOption('One side first');
  await pressButton('Repeat', 'switch');
  await pressButton('Play all');
  await advanceTime(20 * SOUND_DURATION_MS);
});

it('plays the five A words, then the five B words, and loops', () => {
  expect(getPlayedWords(phone)).toEqual([...SEQUENCE, ...SEQUENCE, 'ship']);
});

it('ends the loop on Stop', async () => {
  await pressButton('Stop');
  clearPlayedSounds(phone);
  await advanceTime(5000);

  expect(getPlayedWords(phone)).toEqual([]);
});
