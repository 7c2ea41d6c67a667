import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Ear from 'lucide-react-native/icons/ear';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';

import { LOCALE_NAMES, resolveLocale } from '../../i18n/supported-locales';
import { useSetting } from '../../storage/store-hooks';
import { ListCard } from '../../ui/card';
import { LinkRow } from '../../ui/list-row';
import { useUpdateSettings } from '../../ui/save-hooks';
import { Screen } from '../../ui/screen';
import { Column } from '../../ui/stack';
import { ReminderRows } from './reminder-rows';
import { ResetProgressRow } from './reset-progress-row';
import { SpeechSection } from './speech-section';
import { SwitchRow } from './switch-row';

export function SettingsScreen(): ReactNode {
  const { i18n, t } = useLingui();
  const isAutoCompareEnabled = useSetting('isAutoCompareEnabled');
  const updateSettings = useUpdateSettings();
  return (
    <Screen bar="header">
      <Column gap="xl">
        <SpeechSection />
        <ListCard title={t({ message: 'Practice', comment: 'Noun: heading in Settings.' })}>
          <SwitchRow
            icon={Ear}
            title={t`Compare after a mistake`}
            subtitle={t`Plays both words automatically`}
            isOn={isAutoCompareEnabled}
            onChange={(isOn) => updateSettings({ isAutoCompareEnabled: isOn })}
          />
          <ReminderRows />
        </ListCard>
        <ListCard title={t`Your progress`}>
          <LinkRow
            icon={Archive}
            title={t`Backup`}
            subtitle={t`Export or restore a file`}
            onPress={() => router.navigate('/settings/backup')}
          />
          <ResetProgressRow />
        </ListCard>
        <ListCard>
          <LinkRow
            icon={Languages}
            title={t`Language`}
            subtitle={LOCALE_NAMES[resolveLocale(i18n.locale, [])]}
            onPress={() => router.navigate('/settings/language')}
          />
          <LinkRow
            icon={Info}
            title={t`About`}
            onPress={() => router.navigate('/settings/about')}
          />
        </ListCard>
      </Column>
    </Screen>
  );
}
