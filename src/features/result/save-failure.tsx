import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useRoundServices } from '../../round/round-hooks';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useShowToast } from '../../ui/toast';

export function SaveFailureNotice({ isDiskFull }: { readonly isDiskFull: boolean }): ReactNode {
  const { t } = useLingui();
  return (
    <Notice
      variant="alert"
      icon={TriangleAlert}
      title={t`Not saved yet`}
      body={
        isDiskFull
          ? t`Your phone is out of storage space. Free some and try again.`
          : t`This result couldn’t be written to your phone. It’s kept while the app stays open.`
      }
    />
  );
}

export function SaveRetryButton(): ReactNode {
  const { t } = useLingui();
  const { resultSaver } = useRoundServices();
  const showToast = useShowToast();
  const [isSaving, setIsSaving] = useState(false);

  const retrySave = async (): Promise<void> => {
    setIsSaving(true);
    await resultSaver.retrySave();
    setIsSaving(false);
    showToast(resultSaver.unsavedResults.getValue().length === 0 ? t`Saved` : t`Not saved yet`);
  };
  return (
    <Button
      variant="filled"
      label={t`Save again`}
      isDisabled={isSaving}
      onPress={() => void retrySave()}
    />
  );
}
