import { AccessibilityInfo, Dimensions } from 'react-native';

import { createAccessibilitySettings } from '../../src/platform/accessibility-settings';

let listenersByEventName;

async function createSettings({ isScreenReaderEnabled }) {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isScreenReaderEnabled);
  const settings = createAccessibilitySettings();
  await jest.advanceTimersByTimeAsync(0);
  return settings;
}

async function startAnnouncement(settings, text) {
  const onFinished = jest.fn();
  settings.announce(text).then(onFinished);
  await jest.advanceTimersByTimeAsync(0);
  return onFinished;
}

beforeEach(() => {
  jest.useFakeTimers();
  listenersByEventName = {};
  AccessibilityInfo.addEventListener.mockImplementation((eventName, listener) => {
    listenersByEventName[eventName] = listener;
    return { remove: jest.fn() };
  });
});

it('reads the initial screen reader state', async () => {
  const settings = await createSettings({ isScreenReaderEnabled: true });

  expect(settings.getState().isScreenReaderEnabled).toBe(true);
});

it('notifies a subscriber only when a value changes', async () => {
  const settings = await createSettings({ isScreenReaderEnabled: false });
  const listener = jest.fn();
  settings.subscribe(listener);

  listenersByEventName.reduceMotionChanged(true);
  listenersByEventName.reduceMotionChanged(true);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('follows the font scale', async () => {
  const settings = await createSettings({ isScreenReaderEnabled: false });

  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.35 } });

  expect(settings.getState().fontScale).toBe(1.35);
});

it('resolves an announcement at once without a screen reader', async () => {
  const settings = await createSettings({ isScreenReaderEnabled: false });

  expect(await startAnnouncement(settings, 'Correct')).toHaveBeenCalled();
});

it.each([
  ['Correct', 1],
  ['Another announcement', 0],
])('after the end of %j has resolved "Correct" %i times', async (announcement, callCount) => {
  const settings = await createSettings({ isScreenReaderEnabled: true });
  const onFinished = await startAnnouncement(settings, 'Correct');

  listenersByEventName.announcementFinished({ announcement });
  await jest.advanceTimersByTimeAsync(0);

  expect(onFinished).toHaveBeenCalledTimes(callCount);
});

it('resolves an announcement whose end is never reported', async () => {
  const settings = await createSettings({ isScreenReaderEnabled: true });
  const onFinished = await startAnnouncement(settings, 'Correct');

  await jest.advanceTimersByTimeAsync(2000);

  expect(onFinished).toHaveBeenCalled();
});
