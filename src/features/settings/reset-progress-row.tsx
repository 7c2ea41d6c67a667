import { useLingui } from '@lingui/react/macro';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { useRoundServices } from '../../round/round-hooks';
import { useServices } from '../../services/services-context';
import { ListRow } from '../../ui/list-row';
import { useReportSaveError } from '../../ui/save-hooks';
import { useShowToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';

export function ResetProgressRow(): ReactNode {
  const { t } = useLingui();
  const { dialogs } = useServices();
  const { storage, resultSaver } = useRoundServices();
  const showToast = useShowToast();
  const reportSaveError = useReportSaveError();

  const resetProgress = async (): Promise<void> => {
    const isConfirmed = await dialogs.confirm({
      title: t`Reset progress?`,
      message: t`This deletes all your rounds and scores from this phone. It can’t be undone.`,
      confirmLabel: t`Reset`,
      cancelLabel: t`Cancel`,
    });
    if (!isConfirmed) return;
    await storage.resetProgress();
    resultSaver.discardUnsavedResults();
    showToast(t`Your progress was reset`);
  };

  return (
    <Touchable
      accessibilityLabel={t`Reset progress`}
      onPress={() => void resetProgress().catch(reportSaveError)}
    >
      <ListRow icon={RotateCcw} title={t`Reset progress`} />
    </Touchable>
  );
}
