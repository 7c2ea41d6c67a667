import type { I18n } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { catalog } from '../../content/catalog';
import { GROUP_TITLES } from '../../i18n/labels';
import { getDirection } from '../../i18n/supported-locales';
import { useAccessibilityState } from '../../services/services-context';
import { useLayoutMetrics } from '../../ui/layout-metrics';
import { useTheme } from '../../ui/theme';
import { getInterfaceFont, TEXT_VARIANTS } from '../../ui/typography';

export function StackNavigator(): ReactNode {
  const { i18n, t } = useLingui();
  const { colors, isDark } = useTheme();
  const { isReduceMotionEnabled } = useAccessibilityState();
  const { isNarrowWindow } = useLayoutMetrics();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const themeColors = {
    ...baseTheme.colors,
    primary: colors.text,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.divider,
  };

  return (
    <ThemeProvider value={{ ...baseTheme, colors: themeColors }}>
      <LocaleProvider direction={getDirection(i18n.locale)}>
        <Stack
          screenOptions={{
            animation: isReduceMotionEnabled ? 'fade' : 'default',
            headerShadowVisible: false,
            headerTitleAlign: 'center',
            headerTintColor: colors.text,
            headerBackButtonDisplayMode: 'minimal',
            headerBackTitle: t({ message: 'Back', comment: 'Return to the previous screen.' }),
            headerTitleStyle: {
              ...getInterfaceFont('600', i18n.locale),
              fontSize: TEXT_VARIANTS[isNarrowWindow ? 'label' : 'heading'].size,
            },
          }}
        >
          <Stack.Screen name="(tabs)" options={{ headerShown: false, title: t`Map` }} />
          <Stack.Screen name="quiz" options={{ headerShown: false }} />
          <Stack.Screen
            name="result/[roundId]"
            options={{ headerShown: false, animation: 'fade' }}
          />
          <Stack.Screen
            name="border/[borderId]"
            options={({ route }) => ({ title: getBorderTitle(i18n, route.params) })}
          />
          <Stack.Screen name="train/[borderId]" options={{ title: t`Train` }} />
          <Stack.Screen name="round/[roundId]" options={{ title: t`Round result` }} />
          <Stack.Screen name="settings/index" options={{ title: t`Settings` }} />
          <Stack.Screen name="settings/voices" options={{ title: t`Voices` }} />
          <Stack.Screen name="settings/add-voices" options={{ title: t`Add more voices` }} />
          <Stack.Screen name="settings/language" options={{ title: t`Language` }} />
          <Stack.Screen name="settings/backup" options={{ title: t`Backup` }} />
          <Stack.Screen name="settings/about" options={{ title: t`About` }} />
        </Stack>
      </LocaleProvider>
    </ThemeProvider>
  );
}

function getBorderTitle(i18n: I18n, params: { borderId?: string } | undefined): string {
  const border = catalog.findBorder(params?.borderId ?? '');
  return border ? i18n._(GROUP_TITLES[border.group]) : '';
}
