import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Message } from '../../ui/message';
import { Screen } from '../../ui/screen';

interface ErrorBoundaryState {
  readonly hasError: boolean;
}

/** expo-router's own boundary would render outside the language and storage providers. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <UnexpectedErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function UnexpectedErrorScreen({ onRetry }: { readonly onRetry: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <Screen bar="none" footer={<Button variant="filled" label={t`Try again`} onPress={onRetry} />}>
      <Message
        icon={CircleAlert}
        title={t`Something went wrong`}
        body={t`This screen couldn’t be shown. Your finished rounds are safe.`}
      />
    </Screen>
  );
}
