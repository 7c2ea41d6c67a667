import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { BORDER_GROUPS } from '../../domain/border';
import { IconButton } from '../../ui/icon-button';
import { PageTitle } from '../../ui/page-title';
import { Screen } from '../../ui/screen';
import { BorderGroupSection } from './border-group-section';
import { IntroductionCard } from './introduction-card';
import { MainActionCard } from './main-action-card';

export function MapScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen bar="tabs">
      <PageTitle title={t`Your vowel map`}>
        <IconButton
          icon={SettingsIcon}
          accessibilityLabel={t`Settings`}
          onPress={() => router.navigate('/settings')}
        />
      </PageTitle>
      <MainActionCard />
      <IntroductionCard />
      {BORDER_GROUPS.map((group) => (
        <BorderGroupSection key={group} group={group} />
      ))}
    </Screen>
  );
}
