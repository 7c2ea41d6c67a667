import { screen } from 'expo-router/testing-library';

import { LIGHT_COLORS } from '../../src/ui/theme';
import { createSampleHistory } from '../fakes/sample-history';
import { navigateBack, pressButton, respondToDialog, selectTab } from '../support/learner-actions';
import { launchOnNewPhone } from '../support/render-app';
import { getBackgroundColor, getTiles } from '../support/screen-queries';

beforeEach(async () => {
  const phone = await launchOnNewPhone('/', { rounds: createSampleHistory(12, 1, '2026-03-10') });
  await pressButton('Settings');
  await pressButton('Reset progress');
  await respondToDialog(phone, true);
  await navigateBack();
});

it('turns all tiles grey', () => {
  expect(getTiles().map(getBackgroundColor)).toEqual(Array(21).fill(LIGHT_COLORS.neutralTint));
});

it('empties History', async () => {
  await selectTab('History');

  expect(screen.getByText('No rounds yet — pick a border on the map.')).toBeOnTheScreen();
});
