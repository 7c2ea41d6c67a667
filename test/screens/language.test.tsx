import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { leaveAppAndReturn } from '../support/device-events';
import { navigateBack, selectOption } from '../support/learner-actions';
import { launchOnNewPhone } from '../support/render-app';
import { TRAIN_URL } from '../support/round-fixtures';
import { getButton } from '../support/screen-queries';

function getLayoutDirection(element) {
  return StyleSheet.flatten(element.props.style)?.direction ?? getLayoutDirection(element.parent);
}

it('applies at once', async () => {
  await launchOnNewPhone('/settings/language');

  await selectOption('Deutsch');
  await navigateBack();

  expect(getButton('Einstellungen')).toBeOnTheScreen();
});

it('follows the language of the phone by default', async () => {
  const phone = await launchOnNewPhone('/');
  phone.systemSettings.languageTags = ['de-AT'];

  await leaveAppAndReturn(phone);

  expect(getButton('Einstellungen')).toBeOnTheScreen();
});

it('lays out Arabic right to left', async () => {
  await launchOnNewPhone('/settings/language');

  await selectOption('العربية');

  expect(getLayoutDirection(screen.getByRole('radio', { checked: true }))).toBe('rtl');
});

it('keeps English words left to right in Arabic', async () => {
  await launchOnNewPhone(TRAIN_URL, { settings: { locale: 'ar' } });

  expect(getLayoutDirection(getButton('ship'))).toBe('ltr');
});
