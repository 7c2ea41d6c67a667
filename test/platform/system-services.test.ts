import { startActivityAsync } from 'expo-intent-launcher';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Alert, Linking, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import { createAppLifecycle } from '../../src/platform/app-lifecycle';
import { createDialogs } from '../../src/platform/dialogs';
import { createHaptics } from '../../src/platform/haptics';
import { systemClock } from '../../src/platform/system-clock';
import { createSystemSettings } from '../../src/platform/system-settings';
import { mockAppState } from './mock-app-state';
import { flushPromises } from './start-playback';

jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    TTS_SETTINGS: 'com.android.settings.TTS_SETTINGS',
    SETTINGS: 'android.settings.SETTINGS',
  },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

describe('AppLifecycle', () => {
  it('reports one change for inactive followed by background', () => {
    const setAppState = mockAppState();
    const listener = jest.fn();
    createAppLifecycle().subscribe(listener);

    ['inactive', 'background', 'active'].forEach((state) => setAppState(state));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('counts the unknown state at launch as foreground', () => {
    mockAppState()('unknown');

    expect(createAppLifecycle().isForeground()).toBe(true);
  });

  it('keeps the screen awake while one of two holders remains', async () => {
    const activeTags = new Set();
    activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
    deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
    const appLifecycle = createAppLifecycle();
    appLifecycle.keepScreenAwake();

    appLifecycle.keepScreenAwake()();
    await flushPromises();

    expect(activeTags.size).toBe(1);
  });
});

describe('Dialogs', () => {
  const pressButton = (label) => (buttons) => buttons.find(({ text }) => text === label).onPress();

  it.each([
    ['the confirm button', pressButton('Quit'), true],
    ['the cancel button', pressButton('Keep going'), false],
    ['a dismissal', (_buttons, options) => options.onDismiss(), false],
  ])('resolves %s', async (_description, respond, isConfirmed) => {
    jest
      .spyOn(Alert, 'alert')
      .mockImplementation((_title, _message, buttons, options) => respond(buttons, options));

    await expect(
      createDialogs().confirm({ confirmLabel: 'Quit', cancelLabel: 'Keep going' }),
    ).resolves.toBe(isConfirmed);
  });
});

describe('SystemSettings', () => {
  if (Platform.OS === 'ios') {
    it('opens the Settings app for the speech settings', async () => {
      await createSystemSettings().openSpeechSettings();

      expect(Linking.openSettings).toHaveBeenCalled();
    });
  }

  if (Platform.OS === 'android') {
    it('falls back to the voice installer and then to the general settings', async () => {
      startActivityAsync.mockImplementation(async (action) => {
        if (action !== 'android.settings.SETTINGS') throw new Error('No activity found');
      });

      await createSystemSettings().openSpeechSettings();

      expect(startActivityAsync.mock.calls.flat()).toEqual([
        'com.android.settings.TTS_SETTINGS',
        'android.speech.tts.engine.INSTALL_TTS_DATA',
        'android.settings.SETTINGS',
      ]);
    });

    it('starts one activity for a double tap', async () => {
      startActivityAsync.mockResolvedValue({});
      const settings = createSystemSettings();

      await Promise.all([settings.openSpeechSettings(), settings.openSpeechSettings()]);

      expect(startActivityAsync).toHaveBeenCalledTimes(1);
    });
  }
});

it.each([
  [true, 'notificationSuccess'],
  [false, 'notificationError'],
])('signals isCorrect=%s with the haptic %s', (isCorrect, hapticType) => {
  createHaptics().signalAnswer(isCorrect);

  expect(trigger).toHaveBeenCalledWith(hapticType);
});

it('formats the local date with leading zeros', () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 4, 23, 59) });

  expect(systemClock.getLocalDate()).toBe('2027-03-04');
});
