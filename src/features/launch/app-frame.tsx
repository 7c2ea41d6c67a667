import { useLingui } from '@lingui/react';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LocalizationProvider } from '../../i18n/localization-provider';
import { getDirection } from '../../i18n/supported-locales';
import { LayoutMetricsProvider } from '../../ui/layout-metrics-provider';
import { useTheme } from '../../ui/theme';
import { ThemeProvider } from '../../ui/theme-provider';
import { ToastHost } from '../../ui/toast';
import { ErrorBoundary } from './error-boundary';

interface AppFrameProps {
  readonly localePreference: string;
  readonly children: ReactNode;
}

/** What every screen needs: language, theme, layout, status bar, notices and error recovery. */
export function AppFrame({ localePreference, children }: AppFrameProps): ReactNode {
  return (
    <LocalizationProvider preference={localePreference}>
      <ThemeProvider>
        <LayoutMetricsProvider>
          <DirectionalView>
            <StatusBar style="auto" />
            <ErrorBoundary>{children}</ErrorBoundary>
            <ToastHost />
          </DirectionalView>
        </LayoutMetricsProvider>
      </ThemeProvider>
    </LocalizationProvider>
  );
}

/** The direction style applies at once, whereas I18nManager.forceRTL needs a reload. */
function DirectionalView({ children }: { readonly children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const direction = getDirection(useLingui().i18n.locale);
  return <View style={{ flex: 1, direction, backgroundColor: colors.background }}>{children}</View>;
}
