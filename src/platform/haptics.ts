import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../services/system-services';

export function createHaptics(): Haptics {
  return {
    signalAnswer: (isCorrect) => trigger(isCorrect ? 'notificationSuccess' : 'notificationError'),
  };
}
