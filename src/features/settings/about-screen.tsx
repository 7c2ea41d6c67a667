import { useLingui } from '@lingui/react/macro';
import Constants from 'expo-constants';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { OverlappingSounds } from '../../ui/overlapping-sounds';
import { Screen } from '../../ui/screen';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { APP_NAME, CREDITS } from './credits';

// Keeps the leading "©" and years of an English notice in order in a right-to-left locale.
const LEFT_TO_RIGHT_MARK = '\u200E';

export function AboutScreen(): ReactNode {
  const { i18n, t } = useLingui();
  const version = Constants.expoConfig?.version ?? '';
  return (
    <Screen bar="header">
      <Column gap="xl">
        <Column gap="md" style={{ paddingTop: SPACING.md }}>
          <OverlappingSounds />
          <Column>
            <Text variant="title" isCentered accessibilityRole="header">
              {APP_NAME}
            </Text>
            <Text variant="caption" color="textMuted" isCentered>{t`Version ${version}`}</Text>
          </Column>
        </Column>
        <Notice
          icon={ShieldCheck}
          title={t`Private by design`}
          body={t`The app works offline. It has no account, ads or tracking. Your results stay on this phone and out of its cloud backup, and leave it only in a file that you export.`}
        />
        <ListCard title={t({ message: 'Credits', comment: 'Heading: acknowledgements.' })}>
          {CREDITS.map(({ name, purpose, notice }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={`${i18n._(purpose)}\n${LEFT_TO_RIGHT_MARK}${notice}`}
            />
          ))}
        </ListCard>
      </Column>
    </Screen>
  );
}
