import { moveSlider, pressButton } from '../support/learner-actions';
import { getLastVoiceName } from '../support/played-sounds';
import { launchOnNewPhone } from '../support/render-app';
import { BORDER_URL } from '../support/round-fixtures';
import { getButton } from '../support/screen-queries';

let phone;

beforeEach(async () => {
  phone = await launchOnNewPhone(BORDER_URL);
  await pressButton('Train');
  await moveSlider('Speed', 0.8);
  await pressButton('sheep');
});

it('speaks the tapped word at speed 0.8', () => {
  expect(phone.loudspeaker.sounds).toMatchObject([{ text: 'sheep', speed: 0.8 }]);
});

it('speaks in the voice that the chip names', () => {
  expect(getButton(`${getLastVoiceName(phone)} · US, Switch voice`)).toBeOnTheScreen();
});
