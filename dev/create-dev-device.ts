import { getLocales } from 'expo-localization';
import { AccessibilityInfo } from 'react-native';

import { createFakeDevice } from '../test/fakes/fake-device';
import type { FakeDevice } from '../test/fakes/fake-device';

/** Returns the fakes, with the host's languages and Reduce Motion setting. */
export async function createDevDevice(): Promise<FakeDevice> {
  const device = createFakeDevice();
  device.systemSettings.languageTags = getLocales().map((locale) => locale.languageTag);
  device.accessibilitySettings.updateState({
    isReduceMotionEnabled: await AccessibilityInfo.isReduceMotionEnabled(),
  });
  return device;
}
