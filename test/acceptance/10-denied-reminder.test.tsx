import { screen } from 'expo-router/testing-library';

import { toggleSwitch } from '../support/learner-actions';
import { launchOnNewPhone } from '../support/render-app';
import { isSwitchOn } from '../support/screen-queries';

beforeEach(async () => {
  const phone = await launchOnNewPhone('/settings');
  phone.reminderScheduler.isPermitted = false;
  await toggleSwitch('Daily reminder');
});

it('returns the toggle to off', () => {
  expect(isSwitchOn('Daily reminder')).toBe(false);
});

it('shows the explanation', () => {
  expect(screen.getByText('Allow notifications in system settings')).toBeOnTheScreen();
});
