import type { ReactNode } from 'react';

import { LaunchGate } from '../features/launch/launch-gate';
import { StackNavigator } from '../features/navigation/stack-navigator';
import { ReminderSync } from '../features/settings/reminder-sync';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <LaunchGate>
      <StackNavigator />
      <ReminderSync />
    </LaunchGate>
  );
}
