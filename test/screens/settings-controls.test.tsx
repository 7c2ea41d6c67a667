import { fireEvent, screen } from 'expo-router/testing-library';

import { leaveAppAndReturn, setScreenReaderEnabled } from '../support/device-events';
import { toggleSwitch } from '../support/learner-actions';
import { advanceTime, launchOnNewPhone, performAction } from '../support/render-app';
import { getSwitch, isSwitchOn } from '../support/screen-queries';

const DENIAL_TEXT = 'Allow notifications in system settings';

let phone;
beforeEach(async () => {
  phone = await launchOnNewPhone('/settings');
});

it('moves a switch before its setting is written', async () => {
  fireEvent(getSwitch('Compare after a mistake'), 'valueChange', true);

  expect(isSwitchOn('Compare after a mistake')).toBe(true);
  await advanceTime(100);
});

it('moves a switch back when its setting cannot be written', async () => {
  phone.database.setFault('diskFull');

  await toggleSwitch('Compare after a mistake');

  expect(isSwitchOn('Compare after a mistake')).toBe(false);
});

it('lets a screen reader lower the speed by one step', async () => {
  const slider = screen.getByRole('adjustable', { name: 'Default speed' });

  await performAction(() =>
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
  );

  expect(slider).toHaveAccessibilityValue({ text: '0.95×' });
});

describe('after a denied notification permission', () => {
  beforeEach(async () => {
    await setScreenReaderEnabled(phone, true);
    phone.reminderScheduler.isPermitted = false;
    await toggleSwitch('Daily reminder');
  });

  it('announces the explanation', () => {
    expect(phone.accessibilitySettings.announcements).toEqual([DENIAL_TEXT]);
  });

  it('removes the explanation once the permission is granted', async () => {
    phone.reminderScheduler.isPermitted = true;

    await leaveAppAndReturn(phone);

    expect(screen.queryByText(DENIAL_TEXT)).toBeNull();
  });
});
