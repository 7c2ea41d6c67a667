import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { LOCALE_NAMES, LOCALES, resolveLocale } from '../../i18n/supported-locales';
import { useServices } from '../../services/services-context';
import { useSetting } from '../../storage/store-hooks';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { useUpdateSettings } from '../../ui/save-hooks';
import { Screen } from '../../ui/screen';
import { Touchable } from '../../ui/touchable';

export function LanguageScreen(): ReactNode {
  const { t } = useLingui();
  const { systemSettings } = useServices();
  const preference = useSetting('locale');
  const updateSettings = useUpdateSettings();
  const systemLocale = resolveLocale('system', systemSettings.getLanguageTags());
  const options = [
    { value: 'system', title: t`Phone’s language`, subtitle: LOCALE_NAMES[systemLocale] },
    ...LOCALES.map((locale) => ({
      value: locale,
      title: LOCALE_NAMES[locale],
      subtitle: undefined,
    })),
  ];

  return (
    <Screen bar="header">
      <ListCard role="radiogroup">
        {options.map(({ value, title, subtitle }) => (
          <Touchable
            key={value}
            accessibilityRole="radio"
            accessibilityLabel={title}
            isSelected={value === preference}
            onPress={() => void updateSettings({ locale: value })}
          >
            <ListRow title={title} subtitle={subtitle}>
              {value === preference && <Icon glyph={Check} />}
            </ListRow>
          </Touchable>
        ))}
      </ListCard>
    </Screen>
  );
}
