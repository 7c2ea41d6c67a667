import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, ThemeContext } from './theme';

/** Subscribes to the color scheme once, instead of in each component that has a color. */
export function ThemeProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
