import { useLingui } from '@lingui/react/macro';
import { Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useDeferredValue } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

const TAB_BAR_HEIGHT = 62;

export function TabNavigator(): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The hidden tab mounts in an interruptible render, after the visible one is on screen.
  const isFirstRender = useDeferredValue(false, true);
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        lazy: isFirstRender,
        // A hidden tab skips the renders that a finished round or a setting would cause.
        freezeOnBlur: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.divider,
        },
      }}
    >
      <Tabs.Screen
        name="index"
        options={createTabOptions(
          t({ message: 'Map', comment: 'Tab: the grid of vowel pairs.' }),
          LayoutGrid,
        )}
      />
      <Tabs.Screen name="history" options={createTabOptions(t`History`, ChartLine)} />
    </Tabs>
  );
}

function createTabOptions(
  title: string,
  glyph: LucideIcon,
): ComponentProps<typeof Tabs.Screen>['options'] {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon glyph={glyph} size={24} color={focused ? 'text' : 'textMuted'} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant={focused ? 'captionStrong' : 'caption'}
        color={focused ? 'text' : 'textMuted'}
        maxScale={1.15}
      >
        {title}
      </Text>
    ),
  };
}
