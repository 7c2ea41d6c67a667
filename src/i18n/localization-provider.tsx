import { I18nProvider } from '@lingui/react';
import { useMemo } from 'react';
import type { ReactNode } from 'react';

import { useIsForeground, useServices } from '../services/services-context';
import { createI18n } from './create-i18n';
import { resolveLocale } from './supported-locales';

interface LocalizationProviderProps {
  /** A locale, or "system". */
  readonly preference: string;
  readonly children: ReactNode;
}

export function LocalizationProvider({
  preference,
  children,
}: LocalizationProviderProps): ReactNode {
  const { systemSettings } = useServices();
  // Android keeps the app running when its language changes, so each return reads it again.
  useIsForeground();
  const locale = resolveLocale(preference, systemSettings.getLanguageTags());
  const i18n = useMemo(() => createI18n(locale), [locale]);
  return <I18nProvider i18n={i18n}>{children}</I18nProvider>;
}
