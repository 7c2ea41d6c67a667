import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Notice } from './notice';

export function LoadFailureNotice({ onRetry }: { readonly onRetry: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <Notice
      variant="alert"
      icon={CircleAlert}
      title={t`Your history couldn’t be loaded`}
      action={{ label: t`Try again`, onPress: onRetry }}
    />
  );
}
