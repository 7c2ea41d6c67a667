import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { navigateBack, pressButton, toggleSwitch } from '../support/learner-actions';
import { launchOnNewPhone, performAction } from '../support/render-app';
import { getButton, getHeader } from '../support/screen-queries';

const HINT = 'Enable more voices in Settings';

beforeEach(async () => {
  await launchOnNewPhone('/settings');
  await pressButton(/^Voices,/);
  for (const name of ['Daniel · UK', 'Martha · UK', 'Samantha · US', 'Aaron · US', 'Nicky · US']) {
    await toggleSwitch(name);
  }
  await navigateBack();
  await navigateBack();
});

it('blocks the quiz of a border that UK voices exclude, with the hint', async () => {
  await pressButton(/^saw or sore,/);

  expect(getButton(/^Quiz AB,/)).toBeDisabled();
  expect(screen.getByText(HINT)).toBeOnTheScreen();
});

it('blocks a link to that quiz too', async () => {
  await performAction(() => router.navigate('/quiz?mode=AB&borderIds=thought-north'));

  expect(getHeader(HINT)).toBeOnTheScreen();
});
