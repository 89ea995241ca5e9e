import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useMessages } from '../i18n/useMessages';
import { Screen } from '../ui/Screen';
import { SlantButton } from '../ui/SlantButton';
import { StatusMessage } from '../ui/StatusMessage';

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const messages = useMessages();
  return (
    <Screen>
      <StatusMessage icon="alert-circle-outline" title={messages.common.unexpectedError}>
        <SlantButton label={messages.common.retry} icon="refresh" onPress={onRetry} />
      </StatusMessage>
    </Screen>
  );
}
