import { useLingui } from '@lingui/react/macro';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { useProgress, useSetting } from '../../storage/store-hooks';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { useUpdateSettings } from '../../ui/save-hooks';
import { Column } from '../../ui/stack';
import { SPACING } from '../../ui/theme';
import { useBackupExport } from '../../ui/use-backup-export';

const MIN_ROUND_COUNT = 20;

export function BackupNote(): ReactNode {
  const { t } = useLingui();
  const { finishedRoundCount } = useProgress();
  const isDismissed = useSetting('isBackupNoteDismissed');
  const updateSettings = useUpdateSettings();
  const { fraction, errorText, exportBackup } = useBackupExport();
  if (isDismissed || finishedRoundCount < MIN_ROUND_COUNT) return null;

  return (
    <Column gap="md" style={{ marginTop: SPACING.sm, marginBottom: SPACING.xs }}>
      <Notice
        icon={Archive}
        title={t`Keep a copy of your progress`}
        body={errorText ?? t`Your phone’s own backup leaves your progress out, to keep it private.`}
        action={{ label: t`Export a backup`, onPress: exportBackup }}
        onDismiss={() => void updateSettings({ isBackupNoteDismissed: true })}
      />
      {fraction !== null && <ProgressBar fraction={fraction} />}
    </Column>
  );
}
