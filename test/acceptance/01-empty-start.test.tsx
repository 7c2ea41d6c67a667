import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { catalog } from '../../src/content/catalog';
import { LIGHT_COLORS } from '../../src/ui/theme';
import { selectTab } from '../support/learner-actions';
import { launchOnNewPhone, performAction } from '../support/render-app';
import { getBackgroundColor, getButton, getTiles } from '../support/screen-queries';

beforeEach(() => launchOnNewPhone('/'));

it('shows 21 grey tiles', () => {
  expect(getTiles().map(getBackgroundColor)).toEqual(Array(21).fill(LIGHT_COLORS.neutralTint));
});

it('shows the empty message in History', async () => {
  await selectTab('History');

  expect(screen.getByText('No rounds yet — pick a border on the map.')).toBeOnTheScreen();
});

it('locks ABX on every border', async () => {
  for (const border of catalog.borders) {
    await performAction(() => router.replace(`/border/${border.id}`));

    expect(getButton('Quiz ABX, Unlocks at 70%')).toBeDisabled();
  }
});
