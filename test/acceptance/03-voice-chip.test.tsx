import { pressButton } from '../support/learner-actions';
import { getLastVoiceName } from '../support/played-sounds';
import { launchOnNewPhone } from '../support/render-app';
import { TRAIN_URL } from '../support/round-fixtures';
import { getButton, getLabel } from '../support/screen-queries';

let phone;
let initialChipLabel;

beforeEach(async () => {
  phone = await launchOnNewPhone(TRAIN_URL);
  initialChipLabel = getLabel(getButton(/Switch voice$/));
  await pressButton(/Switch voice$/);
});

it('changes the voice name on the chip', () => {
  expect(getLabel(getButton(/Switch voice$/))).not.toBe(initialChipLabel);
});

it('plays the next word in the new voice', async () => {
  await pressButton('ship');

  expect(getButton(`${getLastVoiceName(phone)} · US, Switch voice`)).toBeOnTheScreen();
});
