import type { ReactNode } from 'react';
import { useRefresh } from '../api/useRefresh';
import { useMessages } from '../i18n/useMessages';
import { SlantButton } from './SlantButton';
import { StatusMessage } from './StatusMessage';

/** Shown in place of content that failed to load and is not cached. */
export function LoadError({ title }: { title: string }): ReactNode {
  const messages = useMessages();
  const { isRefreshing, startRefresh } = useRefresh();
  return (
    <StatusMessage
      icon="cloud-off-outline"
      title={title}
      description={messages.connection.checkConnection}
    >
      <SlantButton
        label={messages.common.retry}
        icon="refresh"
        isBusy={isRefreshing}
        onPress={startRefresh}
      />
    </StatusMessage>
  );
}
