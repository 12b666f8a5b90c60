import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';

type ErrorStateProps = { onRetry: () => unknown; title?: string; message?: string };

export function ErrorState({
  onRetry,
  title = 'We couldn’t load this',
  message = 'Check your connection, then try again.',
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="error-outline"
      tone="error"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
